import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { makeStyles, typography } from '../theme';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  tone?: 'ink' | 'muted' | 'accent' | 'danger' | 'onAccent';
}

export function Text({ variant = 'body', tone = 'ink', style, ...rest }: TextProps) {
  const tones = useTones();
  return <NativeText {...rest} style={[styles.text, styles[variant], tones[tone], style]} />;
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
