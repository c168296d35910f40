import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { column, makeStyles, mostTextScale, space } from '../theme';
import { IconButton } from './Button';
import { Text } from './Text';

interface ScreenProps {
  title: string | undefined;
  /** A second line under the title. It fits without making the header taller. */
  note?: ReactNode;
  back?: boolean;
  accessory?: ReactNode;
  children: ReactNode;
}

/** A header over the screen's content, clear of the status bar and any notch. */
export function Screen({ title, note, back, accessory, children }: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sides = { paddingLeft: insets.left, paddingRight: insets.right };
  return (
    <View style={styles.screen}>
      <View style={[styles.bar, sides, { paddingTop: insets.top }]}>
        <View style={styles.header}>
          {back && <BackButton />}
          <View style={[styles.titles, !back && styles.rootTitles]}>
            {title ? (
              <Text
                variant="heading"
                role="heading"
                numberOfLines={1}
                maxFontSizeMultiplier={mostTextScale.header}
              >
                {title}
              </Text>
            ) : null}
            {note}
          </View>
          {accessory}
        </View>
      </View>
      <View style={[styles.content, sides]}>{children}</View>
    </View>
  );
}

function BackButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="arrow_back_ios_new"
      label={t('common.back')}
      onPress={() => navigation.goBack()}
    />
  );
}

const useStyles = makeStyles(theme => ({
  screen: { flex: 1, backgroundColor: theme.page },
  bar: {
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: theme.line,
    backgroundColor: theme.panel,
  },
  header: {
    ...column,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 52,
    gap: space.xs,
    paddingHorizontal: space.xs,
  },
  titles: { flex: 1 },
  rootTitles: { paddingLeft: space.md },
  content: { flex: 1 },
}));
