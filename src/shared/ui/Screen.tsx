import { useNavigation } from '@react-navigation/native';
import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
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

export interface PageProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
  /** Keeps a notice at the top, where a keyboard does not cover it. */
  fromTop?: boolean;
}

/** Scrolling content with the page's margins, clear of the home bar. */
export function Page({ fromTop, contentContainerStyle, ...rest }: PageProps) {
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom + space.xl;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...rest}
      contentContainerStyle={[
        styles.page,
        { paddingBottom, flexGrow: fromTop ? 0 : 1 },
        contentContainerStyle,
      ]}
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
  page: { ...column, paddingHorizontal: space.md },
}));
