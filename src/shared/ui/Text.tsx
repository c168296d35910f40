import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { makeStyles, mostTextScale, typography } from '../theme';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  tone?: 'ink' | 'muted' | 'accent' | 'danger' | 'onAccent';
}

/** A title is large already, and any larger it would break in the middle of an address. */
const MOST_SCALE: Partial<Record<keyof typeof typography, number>> = {
  title: mostTextScale.title,
  monoTitle: mostTextScale.title,
};

export function Text({ variant = 'body', tone = 'ink', style, ...rest }: TextProps) {
  const tones = useTones();
  return (
    <NativeText
      maxFontSizeMultiplier={MOST_SCALE[variant]}
      {...rest}
      style={[styles.text, styles[variant], tones[tone], style]}
    />
  );
}

// Without a least width of 0, a browser will not break a long word that stands in a row.
const styles = StyleSheet.create({ ...typography, text: { minWidth: 0 } });

const useTones = makeStyles(theme => ({
  ink: { color: theme.ink },
  muted: { color: theme.muted },
  accent: { color: theme.accent },
  danger: { color: theme.danger },
  onAccent: { color: theme.onAccent },
}));
