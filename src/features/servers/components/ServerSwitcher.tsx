import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { mostTextScale, radius, space, useTheme } from '../../../shared/theme';
import { Icon, Tappable, Text } from '../../../shared/ui';
import { useStack } from '../../../workspace';
import { useActiveProfile } from '../profiles';

/** The active server's name in a header, leading to the list of servers. */
export function ServerSwitcher() {
  const { t } = useTranslation();
  const stack = useStack();
  const profile = useActiveProfile();
  const { accent } = useTheme();
  return (
    <Tappable
      accessibilityHint={t('servers.switcherHint')}
      onPress={() => stack.navigate('Servers')}
      style={styles.switcher}
    >
      <Text
        variant="strong"
        tone="accent"
        numberOfLines={1}
        maxFontSizeMultiplier={mostTextScale.header}
        style={styles.name}
      >
        {profile?.name}
      </Text>
      <Icon name="keyboard_arrow_down" size={20} color={accent} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  switcher: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '50%',
    gap: 2,
    paddingHorizontal: space.sm,
    borderRadius: radius.md,
  },
  name: { flexShrink: 1 },
});
