import { StyleSheet, View } from 'react-native';
import { radius, space, typography, useTheme } from '../../../../shared/theme';
import { Icon, Text } from '../../../../shared/ui';

const HUES = { link_off: 'yellow', warning: 'yellow', lock: 'gray', info: 'gray' } as const;

/** A remark under a path. Unlike a banner, it does not interrupt a screen reader. */
export function PathNote({ icon, text }: { icon: keyof typeof HUES; text: string }) {
  const { ink, wash } = useTheme().hues[HUES[icon]];
  return (
    <View style={[styles.note, { backgroundColor: wash }]}>
      <Icon name={icon} size={typography.strongCaption.lineHeight} color={ink} />
      <Text variant="strongCaption" style={[styles.words, { color: ink }]}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    gap: space.sm,
    marginTop: space.sm,
    padding: space.md,
    borderRadius: radius.md,
  },
  words: { flex: 1 },
});
