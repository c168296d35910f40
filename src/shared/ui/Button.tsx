import { ActivityIndicator } from 'react-native';
import { makeStyles, radius, space, useTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

const TONES = {
  primary: 'onAccent',
  secondary: 'accent',
  plain: 'accent',
  danger: 'danger',
} as const;

interface ButtonProps extends TappableProps {
  label: string;
  variant?: keyof typeof TONES;
  icon?: IconName;
  /** Shows a spinner and ignores taps. */
  busy?: boolean;
}

export function Button(props: ButtonProps) {
  const { label, variant = 'primary', icon, busy, onPress, style, ...rest } = props;
  const styles = useStyles();
  const tone = TONES[variant];
  const color = useTheme()[tone];
  return (
    <Tappable
      {...rest}
      aria-busy={busy}
      feedback="fade"
      onPress={busy ? undefined : onPress}
      style={[styles.button, styles[variant], style]}
    >
      {busy && <ActivityIndicator color={color} aria-hidden />}
      {icon && !busy && <Icon name={icon} size={20} color={color} />}
      <Text variant="strong" tone={tone} style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

interface IconButtonProps extends TappableProps {
  icon: IconName;
  label: string;
  color?: string;
}

export function IconButton({ icon, label, color, ...rest }: IconButtonProps) {
  const styles = useStyles();
  const theme = useTheme();
  return (
    <Tappable {...rest} aria-label={label} style={styles.icon}>
      <Icon name={icon} size={24} color={color ?? theme.ink} />
    </Tappable>
  );
}

const useStyles = makeStyles(theme => {
  const outlined = {
    minHeight: 48,
    borderWidth: 1,
    borderColor: theme.line,
    backgroundColor: theme.panel,
  };
  return {
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: space.sm,
      paddingHorizontal: space.lg,
      paddingVertical: space.sm,
      borderRadius: radius.md,
    },
    primary: { minHeight: 48, backgroundColor: theme.accent },
    secondary: outlined,
    danger: outlined,
    plain: { paddingHorizontal: space.md },
    label: { flexShrink: 1, textAlign: 'center' },
    icon: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.md },
  };
});
