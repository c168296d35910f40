import type { ListRenderItem } from '@shopify/flash-list';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { failedWith } from '../../../netbox/failure';
import { recordCount } from '../../../netbox/records/lists';
import type { ListQuery, RecordSummary } from '../../../netbox/records/model';
import { column } from '../../../shared/theme';
import { Hairline, LongList, Notice, Page, PlaceholderRows } from '../../../shared/ui';
import { PartFailure, ScreenFailure, usePullToRefresh, useWorkspace } from '../../../workspace';
import { usePagedRows } from '../hooks/usePagedRows';
import { RecordRow } from './RecordRow';

const renderRow: ListRenderItem<RecordSummary> = ({ item }) => (
  <>
    <RecordRow record={item} />
    <Hairline />
  </>
);

const keyOf = (record: RecordSummary) => record.url;

interface RecordListProps {
  query: ListQuery;
  text: string;
  onCount(count: number | undefined): void;
}

export function RecordList({ query, text, onCount }: RecordListProps) {
  const { t } = useTranslation();
  const { reconcile } = useWorkspace();
  const refreshControl = usePullToRefresh();
  const { rows, count, viewed, next, loadMore, onRowsInView } = usePagedRows(query, text);
  const locked = failedWith(viewed.failure, 'forbidden');
  const total = text || query.filter ? undefined : count;

  useEffect(() => onCount(count), [count, onCount]);
  // Keeps the type's tile in step with what its list has just learnt.
  useEffect(() => {
    if (locked || total !== undefined) reconcile(recordCount(query.type), total);
  }, [locked, query.type, reconcile, total]);

  return (
    <View style={styles.list}>
      <ScreenFailure reading={viewed} />
      {count === undefined && !viewed.failure && <PlaceholderRows count={8} />}
      {count !== undefined && rows.length === 0 && (
        <Page refreshControl={refreshControl} fromTop={text !== ''}>
          <Notice
            icon="search_off"
            title={text ? t('records.noMatches.title', { text }) : t('records.none.title')}
            advice={t(text ? 'records.noMatches.advice' : 'records.none.advice')}
          />
        </Page>
      )}
      {rows.length > 0 && (
        <LongList
          data={rows}
          renderItem={renderRow}
          keyExtractor={keyOf}
          refreshControl={refreshControl}
          onEndReached={loadMore}
          onEndReachedThreshold={1.5}
          onViewableItemsChanged={({ viewableItems }) =>
            onRowsInView(viewableItems.flatMap(item => item.index ?? []))
          }
          ListFooterComponent={
            next?.failure ? (
              <PartFailure {...next} failure={next.failure} />
            ) : (
              next && <PlaceholderRows count={2} />
            )
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ list: { ...column, flex: 1, overflow: 'hidden' } });
