import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { reservationAt, type RackContents } from '../../../../netbox/pictures/rack';
import { makeStyles, radius, space, typography, useTheme } from '../../../../shared/theme';
import { Text } from '../../../../shared/ui';
import { ROOF } from './layout';

const POST = 10;
const HOLE = 3;
const HOLES_PER_UNIT = 3;
/** IBM Plex Mono's characters are 0.6 em wide. */
const DIGIT_WIDTH = 0.6 * typography.monoCaption.fontSize;

interface FrameProps {
  rack: RackContents;
  unitHeight: number;
  /** The half units of the highlighted device, whose unit numbers stand out. */
  lit: number[] | undefined;
  /** The width of the column of unit numbers. */
  gutter: number;
}

/** A post's mounting holes, as one dashed line. It is narrow because Android keeps it as a bitmap. */
function Holes({ height, pitch }: { height: number; pitch: number }) {
  return (
    <Svg width={POST} height={height}>
      <Line
        x1={POST / 2}
        x2={POST / 2}
        y1={(pitch - HOLE) / 2}
        y2={height}
        stroke={useTheme().panel}
        strokeWidth={HOLE}
        strokeDasharray={[HOLE, pitch - HOLE]}
      />
    </Svg>
  );
}

const Frame = memo(function Frame({ rack, unitHeight, lit, gutter }: FrameProps) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const numbers = rack.halves.map(half => half.position).filter(Number.isInteger);
  const height = numbers.length * unitHeight;
  const holes = <Holes height={height} pitch={unitHeight / HOLES_PER_UNIT} />;
  const cell = {
    height: unitHeight,
    paddingTop: (unitHeight - typography.monoCaption.lineHeight * fontScale) / 2,
  };
  const stripe = { height: unitHeight, marginTop: unitHeight };
  return (
    <View aria-hidden style={styles.frame}>
      <View style={[styles.numbers, { width: gutter }]}>
        {numbers.map(unit => (
          <Text
            key={unit}
            variant="monoCaption"
            tone="muted"
            style={[
              styles.number,
              cell,
              reservationAt(rack, unit) && styles.reserved,
              lit?.some(half => Math.floor(half) === unit) && styles.lit,
            ]}
          >
            {unit}
          </Text>
        ))}
      </View>
      <View style={styles.cabinet}>
        {holes}
        <View style={styles.bay}>
          {/* The two edges of every second unit rule off all of them. */}
          {numbers.map(
            (unit, index) => index % 2 === 1 && <View key={unit} style={[styles.ruled, stripe]} />,
          )}
        </View>
        {holes}
      </View>
    </View>
  );
});

interface CabinetProps extends Omit<FrameProps, 'gutter'> {
  label: string;
  /** What is mounted, each placed by its distance from the cabinet's top. */
  children: ReactNode;
}

/** The empty rack with its unit numbers, and the bay between its posts. */
export function Cabinet({ label, children, ...frame }: CabinetProps) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const highest = Math.floor(Math.max(...frame.rack.halves.map(half => half.position)));
  const gutter = Math.ceil(String(highest).length * DIGIT_WIDTH * fontScale) + space.md;
  return (
    <View>
      <Frame {...frame} gutter={gutter} />
      <View role="group" aria-label={label} style={[styles.mounted, { left: gutter + POST }]}>
        {children}
      </View>
    </View>
  );
}

const useStyles = makeStyles(theme => ({
  frame: { flexDirection: 'row' },
  numbers: { paddingTop: ROOF, paddingRight: space.xs },
  number: { textAlign: 'center' },
  reserved: { color: theme.hues.yellow.ink, backgroundColor: theme.hues.yellow.wash },
  lit: { color: theme.panel, backgroundColor: theme.ink },
  cabinet: {
    flex: 1,
    flexDirection: 'row',
    paddingVertical: ROOF,
    borderRadius: radius.sm,
    backgroundColor: theme.line,
  },
  bay: { flex: 1, backgroundColor: theme.page },
  ruled: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: theme.dark ? theme.inset : theme.line,
  },
  mounted: { position: 'absolute', top: 0, right: POST, bottom: 0 },
}));
