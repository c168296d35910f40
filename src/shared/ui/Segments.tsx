import { View } from 'react-native';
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
            style={[styles.segment, chosen && styles.chosen]}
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
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radius.md,
  },
  chosen: { borderColor: theme.accent, backgroundColor: theme.panel },
}));
