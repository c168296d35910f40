import { useTranslation } from 'react-i18next';
import { View, type DimensionValue, type ViewProps } from 'react-native';
import { makeStyles, radius, space } from '../theme';
import { Divided } from './Panel';

/** A grey bar where text will be. */
export function Placeholder({ width, height = 12 }: { width: DimensionValue; height?: number }) {
  return <View style={[useStyles().bar, { width, height }]} />;
}

/** Holds placeholders, and tells a screen reader that something is loading. */
export function Loading(props: ViewProps) {
  const { t } = useTranslation();
  return <View {...props} role="progressbar" aria-label={t('common.loading')} accessible />;
}

const WIDTHS = ['46%', '34%', '52%', '40%'] as const;

/** The loading state: rows of the same height as those that are coming. */
export function PlaceholderRows({ count }: { count: number }) {
  const styles = useStyles();
  return (
    <Loading>
      <Divided>
        {Array.from({ length: count }, (_, index) => (
          <View key={index} style={styles.row}>
            <Placeholder width={WIDTHS[index % WIDTHS.length] ?? WIDTHS[0]} height={14} />
            <Placeholder width="68%" />
          </View>
        ))}
      </Divided>
    </Loading>
  );
}

const useStyles = makeStyles(theme => ({
  bar: { borderRadius: radius.sm, backgroundColor: theme.inset },
  row: {
    height: 62,
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    backgroundColor: theme.panel,
  },
}));
