import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { makeStyles, typography } from '../theme';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  tone?: 'ink' | 'muted' | 'accent' | 'danger' | 'onAccent';
}

export function Text({ variant = 'body', tone = 'ink', style, ...rest }: TextProps) {
  const tones = useTones();
  return <NativeText {...rest} style={[variants[variant], tones[tone], style]} />;
}

const variants = StyleSheet.create(typography);

const useTones = makeStyles(theme => ({
  ink: { color: theme.ink },
  muted: { color: theme.muted },
  accent: { color: theme.accent },
  danger: { color: theme.danger },
  onAccent: { color: theme.onAccent },
}));
