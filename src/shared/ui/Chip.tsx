import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { groundFor, radius, readableOn, space, useTheme, type Hue } from '../theme';
import { Text } from './Text';

/** A status: a dot and its label, in one of the theme's hues. */
export function Chip({ label, hue }: { label: string; hue: Hue }) {
  const { ink, wash } = useTheme().hues[hue];
  return (
    <View style={[styles.chip, { backgroundColor: wash }]}>
      <Svg width={6} height={6} style={styles.dot} aria-hidden>
        <Circle cx={3} cy={3} r={3} fill={ink} />
      </Svg>
      <Text variant="label" style={[styles.label, { color: ink }]}>
        {label}
      </Text>
    </View>
  );
}

/** A label on a colour that comes from the data, such as a tag's. */
export function ColorChip({ label, color }: { label: string; color: string }) {
  const ground = groundFor(color);
  return (
    <View style={[styles.chip, { backgroundColor: ground }]}>
      <Text variant="label" style={[styles.label, { color: readableOn(ground) }]}>
        {label}
      </Text>
    </View>
  );
}

/** A patch of a colour from the data, outlined so that white and black show too. */
export function Swatch({ color }: { color: string }) {
  const { outline } = useTheme();
  return <View style={[styles.swatch, { backgroundColor: color, borderColor: outline }]} />;
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: 5,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.sm,
  },
  dot: { flexShrink: 0 },
  label: { flexShrink: 1 },
  swatch: { width: 16, height: 16, marginRight: space.xs, borderRadius: 4, borderWidth: 1 },
});
