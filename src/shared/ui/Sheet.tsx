import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { column, makeStyles, radius, space } from '../theme';
import { Button, IconButton } from './Button';
import { Text } from './Text';

interface SheetProps {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** A panel over the bottom of the screen, open for as long as it is rendered. */
export function Sheet({ title, onClose, children }: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      animationType={useReducedMotion() ? 'none' : 'fade'}
      aria-label={title}
      onRequestClose={onClose}
    >
      <View style={[styles.scrim, { paddingTop: insets.top + space.xxl }]}>
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <View style={styles.sheet} onAccessibilityEscape={onClose}>
          <View style={styles.top}>
            <Text variant="heading" role="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          <ScrollView
            tabIndex={0}
            contentContainerStyle={[styles.body, { paddingBottom: insets.bottom + space.lg }]}
          >
            {children}
          </ScrollView>
        </View>
      </View>
    </Modal>
  );
}

interface ConfirmSheetProps extends Omit<SheetProps, 'children'> {
  message: string;
  confirmLabel: string;
  onConfirm(): void;
}

/** Asks before something that cannot be undone. */
export function ConfirmSheet({ message, confirmLabel, onConfirm, ...sheet }: ConfirmSheetProps) {
  const { t } = useTranslation();
  const confirm = () => {
    sheet.onClose();
    onConfirm();
  };
  return (
    <Sheet {...sheet}>
      <Text tone="muted">{message}</Text>
      <Button variant="danger" label={confirmLabel} onPress={confirm} />
      <Button variant="secondary" label={t('common.cancel')} onPress={sheet.onClose} />
    </Sheet>
  );
}

const useStyles = makeStyles(theme => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: theme.scrim },
  sheet: {
    ...column,
    flexShrink: 1,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
    backgroundColor: theme.panel,
  },
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.xs,
    paddingVertical: space.sm,
  },
  title: { flex: 1 },
  body: { gap: space.md, paddingHorizontal: space.lg },
}));
