import { StyleSheet, View } from 'react-native';
import { withUnit } from '../../../netbox/records/units';
import { space, typography } from '../../../shared/theme';
import { Loading, Meter, Placeholder, Text } from '../../../shared/ui';

/** In characters. IPv6 counts are set smaller, so that a number stays on one line. */
const LONG_AMOUNTS = 32;

/** One decimal, as in NetBox, but rounding never makes something look empty or full. */
function percentText(percent: number): string {
  const rounded = Number(percent.toFixed(1));
  if (rounded === 0 && percent > 0) return `< ${withUnit(0.1, '%')}`;
  if (rounded === 100 && percent < 100) return `> ${withUnit(99.9, '%')}`;
  return withUnit(rounded, '%');
}

interface GaugeProps {
  label: string;
  /** Null where it cannot be known. Then there is no bar either. */
  percent: number | null;
  /** The amounts in words. */
  amounts: string;
  note?: string;
}

/** How full something is. */
export function Gauge({ label, percent, amounts, note }: GaugeProps) {
  return (
    <View style={styles.gauge}>
      {percent === null ? (
        amounts !== '' && <Text variant="heading">{amounts}</Text>
      ) : (
        <>
          <View accessible style={styles.figures}>
            <Text variant="title">{percentText(percent)}</Text>
            <Text
              variant={amounts.length > LONG_AMOUNTS ? 'caption' : 'body'}
              tone="muted"
              style={styles.amounts}
            >
              {amounts}
            </Text>
          </View>
          <Meter label={label} percent={percent} />
        </>
      )}
      {note && (
        <Text variant="caption" tone="muted">
          {note}
        </Text>
      )}
    </View>
  );
}

export function GaugePlaceholder({ withNote }: { withNote?: boolean }) {
  return (
    <Loading style={styles.gauge}>
      <Placeholder width="30%" height={typography.title.lineHeight} />
      <Placeholder width="100%" height={space.sm} />
      {withNote && <Placeholder width="70%" height={typography.caption.lineHeight} />}
    </Loading>
  );
}

const styles = StyleSheet.create({
  gauge: { gap: space.sm, padding: space.lg },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  amounts: { flexShrink: 1, maxWidth: '100%' },
});
