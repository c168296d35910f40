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
const DOTS = [1, 5];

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
  /** It is one of several cables in a bundle, so only its own arm shows its colour and status. */
  isBundled?: boolean;
}

/** A piece of cable down the left of its parent: in its colour, and dashed unless connected. */
export function Strand({ cable, shape, isBundled }: StrandProps) {
  const { outline } = useTheme();
  const pieces = SHAPES[shape].map(line => {
    const own = isBundled && line !== arm ? undefined : cable;
    const isDashed = own !== undefined && unusualStatus(own) !== undefined;
    return {
      ...line,
      stroke: own?.look?.color ?? outline,
      ...(isDashed ? { strokeDasharray: DASHES } : { strokeLinecap: 'round' as const }),
    };
  });
  // A wider stroke beneath outlines it, so that white and black cables show in both themes.
  const layers = cable
    ? [{ stroke: outline, strokeWidth: CORE + 2 }, { strokeWidth: CORE }]
    : [{ strokeWidth: CORE / 2, strokeDasharray: DOTS }];
  return (
    <View aria-hidden style={styles.track}>
      <Svg width={TRACK} height="100%">
        {layers.flatMap((layer, depth) =>
          pieces.map((piece, part) => <Line key={`${depth}.${part}`} {...piece} {...layer} />),
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { position: 'absolute', top: 0, bottom: 0, left: 0, width: TRACK, pointerEvents: 'none' },
});
