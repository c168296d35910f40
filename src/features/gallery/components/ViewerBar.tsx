import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { bottomBar, column, makeStyles, space } from '../../../shared/theme';
import { Button, IconButton, Text } from '../../../shared/ui';
import type { Paging } from '../hooks/usePager';
import { placeText } from '../wording';

/** What the swipes do, as buttons within reach of a thumb. */
export function ViewerBar({ index, count, onTurn, onClose }: Paging) {
  const { t } = useTranslation();
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom;
  return (
    <View style={[styles.bar, { paddingBottom }]}>
      <View style={styles.controls}>
        <Button variant="plain" icon="close" label={t('common.close')} onPress={onClose} />
        <View style={styles.paging}>
          <IconButton
            icon="chevron_left"
            label={t('gallery.previous')}
            disabled={index === 0}
            onPress={() => onTurn(index - 1)}
          />
          <Text variant="strong">{placeText(index, count)}</Text>
          <IconButton
            icon="chevron_right"
            label={t('gallery.next')}
            disabled={index === count - 1}
            onPress={() => onTurn(index + 1)}
          />
        </View>
      </View>
    </View>
  );
}

const useStyles = makeStyles(theme => ({
  bar: bottomBar(theme),
  controls: {
    ...column,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    padding: space.xs,
  },
  paging: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
}));
