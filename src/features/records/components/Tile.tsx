import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { failedWith } from '../../../netbox/failure';
import { typeLabel } from '../../../netbox/records/labels';
import { numberText } from '../../../shared/format';
import { makeStyles, radius, space, useTheme } from '../../../shared/theme';
import { Icon, Placeholder, Tappable, Text, type IconName } from '../../../shared/ui';
import { useLinks, type Reading } from '../../../workspace';

interface TileProps {
  type: string;
  icon: IconName;
  count: Reading<number> | undefined;
}

export function Tile({ type, icon, count }: TileProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const theme = useTheme();
  const { value, failure } = count ?? {};
  const locked = failedWith(failure, 'forbidden');
  return (
    <Tappable style={styles.tile} {...useLinks().toList({ type })}>
      <View style={styles.line}>
        <Icon name={locked ? 'lock' : icon} size={24} color={locked ? theme.muted : theme.accent} />
        <Text variant="strong" style={styles.words}>
          {typeLabel(type, 'many')}
        </Text>
      </View>
      <View style={styles.line}>
        {value !== undefined && <Text variant="title">{numberText(value)}</Text>}
        {value === undefined && !failure && <Placeholder width={48} height={20} />}
        {locked && (
          <Text variant="label" tone="muted" style={styles.words}>
            {t('failures.forbidden.title')}
          </Text>
        )}
        {value === undefined && failure && !locked && (
          <Text variant="title" tone="muted" aria-hidden>
            –
          </Text>
        )}
      </View>
    </Tappable>
  );
}

const useStyles = makeStyles(theme => ({
  tile: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: space.sm,
    padding: space.md,
    paddingRight: space.xs,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: theme.line,
    borderRadius: radius.lg,
    backgroundColor: theme.panel,
  },
  line: { flexDirection: 'row', alignItems: 'center', minHeight: 32, gap: space.sm },
  words: { flex: 1 },
}));
