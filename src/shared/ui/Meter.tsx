import { View } from 'react-native';
import { makeStyles } from '../theme';

interface MeterProps {
  label: string;
  /** From 0 to 100. */
  percent: number;
}

/** A bar for how much of something is used or done. */
export function Meter({ label, percent }: MeterProps) {
  const styles = useStyles();
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      accessible
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = makeStyles(theme => ({
  track: { height: 8, overflow: 'hidden', borderRadius: 4, backgroundColor: theme.line },
  fill: { height: '100%', backgroundColor: theme.accent },
}));
