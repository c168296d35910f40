import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { makeStyles, radius, space, TOUCH_TARGET, typography, useTheme } from '../theme';
import { IconButton } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  icon?: IconName;
  mono?: boolean;
  invalid?: boolean;
  /** Buttons inside the box, after the text. */
  trailing?: ReactNode;
}

function Input({ label, icon, mono, invalid, trailing, onFocus, onBlur, ...rest }: InputProps) {
  const styles = useStyles();
  const theme = useTheme();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.box, focused && styles.focused, invalid && styles.invalid]}>
      {icon && <Icon name={icon} size={20} />}
      <TextInput
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
        spellCheck={false}
        {...rest}
        aria-label={label}
        keyboardAppearance={theme.dark ? 'dark' : 'light'}
        placeholderTextColor={theme.muted}
        onFocus={event => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, mono && styles.mono]}
      />
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

interface TextFieldProps extends InputProps {
  error?: string;
  /** A line under the field: what to do about the error, or else what to type. */
  note?: string;
}

export function TextField({ error, note, ...input }: TextFieldProps) {
  const styles = useStyles();
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <Text variant="strong" aria-hidden>
        {input.label}
      </Text>
      <Input {...input} accessibilityHint={error ?? note} invalid={error !== undefined} />
      {error && (
        <Text variant="strong" tone="danger" role="alert">
          {error}
        </Text>
      )}
      {note && (
        <Text variant="caption" tone="muted">
          {note}
        </Text>
      )}
    </View>
  );
}

interface SearchBoxProps extends InputProps {
  value: string;
  onChangeText(text: string): void;
}

export function SearchBox(props: SearchBoxProps) {
  const { t } = useTranslation();
  const { muted } = useTheme();
  const clear = () => props.onChangeText('');
  return (
    <Input
      icon="search"
      placeholder={props.label}
      returnKeyType="search"
      {...props}
      trailing={
        props.value !== '' && (
          <IconButton icon="close" label={t('common.clear')} color={muted} onPress={clear} />
        )
      }
    />
  );
}

const useStyles = makeStyles(theme => ({
  field: { gap: space.xs },
  box: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    paddingLeft: space.md,
    borderWidth: 1,
    borderColor: theme.outline,
    borderRadius: radius.md,
    backgroundColor: theme.panel,
  },
  focused: { borderColor: theme.accent, boxShadow: `0 0 0 1px ${theme.accent}` },
  invalid: { borderColor: theme.danger, boxShadow: `0 0 0 1px ${theme.danger}` },
  input: {
    flex: 1,
    // Buttons that would leave it less go to a line of their own.
    minWidth: '40%',
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 0,
    paddingVertical: space.sm,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: theme.ink,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  },
  mono: { fontFamily: typography.mono.fontFamily, fontSize: typography.mono.fontSize },
  trailing: { flexDirection: 'row', marginLeft: 'auto' },
}));
