import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { failedWith } from '../../../netbox/failure';
import { MAIN_KINDS } from '../../../netbox/kinds';
import { recordCount } from '../../../netbox/records/lists';
import { useLargeText } from '../../../shared/hooks/useLargeText';
import { space } from '../../../shared/theme';
import { Page, Screen } from '../../../shared/ui';
import { CachedLabel, usePullToRefresh, useResources } from '../../../workspace';
import { ServerBanner, ServerSwitcher } from '../../servers';
import { Tile } from '../components/Tile';

export function BrowseScreen() {
  const { t } = useTranslation();
  const counts = useResources(MAIN_KINDS.map(({ type }) => recordCount(type)));
  const trouble = counts.find(({ failure }) => failure && !failedWith(failure, 'forbidden'));
  const width = useLargeText() ? '100%' : '50%';
  return (
    <Screen title={t('common.tabs.Browse')} note={<CachedLabel />} accessory={<ServerSwitcher />}>
      <Page refreshControl={usePullToRefresh()} contentContainerStyle={styles.page}>
        <ServerBanner trouble={trouble} />
        <View style={styles.grid}>
          {MAIN_KINDS.map((kind, index) => (
            <View key={kind.type} style={[styles.cell, { width }]}>
              <Tile {...kind} count={counts[index]} />
            </View>
          ))}
        </View>
      </Page>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { paddingTop: space.xs, paddingBottom: space.sm, paddingHorizontal: 0 },
  // The tiles share the whole height, which brings the lower ones under the thumb.
  grid: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'stretch',
    paddingTop: space.xs,
    paddingHorizontal: space.sm,
  },
  cell: { padding: space.xs },
});
