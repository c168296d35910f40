import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { unusualStatus } from '../../../../netbox/pictures/pathStages';
import type { PathCable } from '../../../../netbox/pictures/pathSteps';
import { useTheme } from '../../../../shared/theme';

/** The width of the column in which cables run. */
export const TRACK = 40;
const MIDDLE = TRACK / 2;
const CORE = 4;
const DASHES = [7, 4];

const upright = (y1: string, y2: string) => ({ x1: MIDDLE, x2: MIDDLE, y1, y2 });
const arm = { x1: MIDDLE, x2: TRACK, y1: '50%', y2: '50%' };

const SHAPES = {
  straight: [upright('0%', '100%')],
  firstBranch: [upright('50%', '100%'), arm],
  branch: [upright('0%', '100%'), arm],
  lastBranch: [upright('0%', '50%'), arm],
};

interface StrandProps {
  /** Without one it is a thin dotted line: a link that is no cable. */
  cable: PathCable | undefined;
  shape: keyof typeof SHAPES;
}

/** A piece of cable down the left of its parent: in its colour, and dashed unless connected. */
export function Strand({ cable, shape }: StrandProps) {
  const theme = useTheme();
  const isDashed = cable !== undefined && unusualStatus(cable) !== undefined;
  const dashes = isDashed ? DASHES : undefined;
  // A wider stroke beneath outlines it, so that white and black cables show in both themes.
  const strokes = cable
    ? [
        { stroke: theme.outline, strokeWidth: CORE + 2, strokeDasharray: dashes },
        { stroke: cable.look?.color ?? theme.outline, strokeWidth: CORE, strokeDasharray: dashes },
      ]
    : [{ stroke: theme.outline, strokeWidth: 2, strokeDasharray: [1, 5] }];
  return (
    <View aria-hidden style={styles.track}>
      <Svg width={TRACK} height="100%">
        {strokes.flatMap((stroke, layer) =>
          SHAPES[shape].map((line, part) => (
            <Line
              key={`${layer}.${part}`}
              {...line}
              {...stroke}
              strokeLinecap={isDashed ? 'butt' : 'round'}
            />
          )),
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { position: 'absolute', top: 0, bottom: 0, left: 0, width: TRACK, pointerEvents: 'none' },
});
