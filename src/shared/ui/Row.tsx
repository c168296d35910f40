import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, space } from '../theme';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

interface RowProps extends Omit<TappableProps, 'children' | 'style'> {
  title: string;
  subtitle?: string;
  /** For a title that people read out or type. */
  mono?: boolean;
  tone?: 'ink' | 'accent' | 'danger';
  /** A chip or a value beside the title. It moves under a title that leaves it no room. */
  aside?: ReactNode;
  /** The icon at the end, which says where a tap leads. */
  cue?: IconName;
}

/** One line of a list or a panel. It is a button where it has `onPress`. */
export function Row({ title, subtitle, mono, tone = 'ink', aside, cue, ...tap }: RowProps) {
  const styles = useStyles();
  const content = (
    <>
      <View style={styles.words}>
        <View style={styles.firstLine}>
          <Text variant={mono ? 'monoStrong' : 'strong'} tone={tone} style={styles.title}>
            {title}
          </Text>
          {aside}
        </View>
        {subtitle ? (
          <Text variant="caption" tone="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {cue && <Icon name={cue} size={20} />}
    </>
  );
  return tap.onPress ? (
    <Tappable {...tap} style={styles.row}>
      {content}
    </Tappable>
  ) : (
    <View accessible style={styles.row}>
      {content}
    </View>
  );
}

const useStyles = makeStyles(theme => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 48,
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
    backgroundColor: theme.panel,
  },
  words: { flex: 1, gap: 2 },
  firstLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
    rowGap: 2,
  },
  title: { flexShrink: 1, maxWidth: '100%' },
}));
