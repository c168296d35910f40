import { View } from 'react-native';
import { useLargeText } from '../hooks/useLargeText';
import { makeStyles, radius, space } from '../theme';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface SegmentsProps<T> {
  label: string;
  options: { value: T; label: string }[];
  value: T;
  onChange(value: T): void;
}

/** A choice of one among a few. */
export function Segments<T>({ label, options, value, onChange }: SegmentsProps<T>) {
  const styles = useStyles();
  const share = useLargeText() ? styles.fitted : styles.equal;
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const chosen = option.value === value;
        return (
          <Tappable
            key={option.label}
            role="radio"
            aria-checked={chosen}
            feedback="fade"
            onPress={() => onChange(option.value)}
            style={[styles.segment, share, chosen && styles.chosen]}
          >
            <Text variant="strong" tone={chosen ? 'accent' : 'muted'}>
              {option.label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(theme => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.md,
    backgroundColor: theme.inset,
  },
  segment: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radius.md,
  },
  equal: { flex: 1 },
  fitted: { flexGrow: 1, paddingVertical: space.xs },
  chosen: { borderColor: theme.accent, backgroundColor: theme.panel },
}));
