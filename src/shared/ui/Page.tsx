import type { Ref } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { column, space } from '../theme';

export interface PageProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
  /** Keeps a notice at the top, where a keyboard does not cover it. */
  fromTop?: boolean;
}

/** Scrolling content with the page's margins, clear of the home bar. */
export function Page({ fromTop, contentContainerStyle, ...rest }: PageProps) {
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

const styles = StyleSheet.create({ page: { ...column, paddingHorizontal: space.md } });
