import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { targetKey, type BookmarkTarget } from '../../../netbox/bookmarks';
import { MAIN_KINDS } from '../../../netbox/kinds';
import { typeLabel } from '../../../netbox/records/labels';
import { column, space } from '../../../shared/theme';
import {
  Hairline,
  LongList,
  Notice,
  Page,
  PlaceholderRows,
  Screen,
  Section,
  Text,
} from '../../../shared/ui';
import { CachedLabel, ScreenFailure, usePullToRefresh } from '../../../workspace';
import { BookmarkRow } from '../components/BookmarkRow';
import { useBookmarks } from '../hooks/useBookmarks';

type Line = BookmarkTarget | { title: string; count: number };

const titleOf = ({ link, objectType }: BookmarkTarget) =>
  link ? typeLabel(link.type, 'many') : objectType;

/** Under a heading for each type: those with a tile in the tiles' order, then the others by name. */
function grouped(bookmarks: BookmarkTarget[]): Line[] {
  const titles = bookmarks.map(titleOf);
  const tiles = MAIN_KINDS.map(({ type }) => typeLabel(type, 'many'));
  return [...new Set([...tiles, ...[...titles].sort()])].flatMap(title => {
    const members = bookmarks.filter((_, index) => titles[index] === title);
    return members.length > 0 ? [{ title, count: members.length }, ...members] : [];
  });
}

export function BookmarksScreen() {
  const { t } = useTranslation();
  const { reading, starred, choose, canChange } = useBookmarks('now');
  const refreshControl = usePullToRefresh();

  const renderLine = ({ item }: { item: Line }) => (
    <>
      {'title' in item ? (
        <View style={styles.heading}>
          <Section {...item} />
        </View>
      ) : (
        // Without a key, a recycled row would still be swiped open.
        <BookmarkRow
          key={targetKey(item)}
          bookmark={item}
          onDelete={canChange ? () => choose(item, false) : undefined}
        />
      )}
      <Hairline />
    </>
  );

  return (
    <Screen title={t('common.tabs.Bookmarks')} note={<CachedLabel />}>
      <View style={styles.list}>
        <ScreenFailure reading={reading} />
        {!reading.value && !reading.failure && <PlaceholderRows count={4} />}
        {reading.value && starred.length === 0 && (
          <Page refreshControl={refreshControl}>
            <Notice icon="star" {...t('bookmarks.none', { returnObjects: true })} />
          </Page>
        )}
        {reading.value && starred.length > 0 && (
          <LongList
            data={grouped(starred)}
            renderItem={renderLine}
            keyExtractor={line => ('title' in line ? line.title : targetKey(line))}
            refreshControl={refreshControl}
            ListFooterComponent={
              <Text variant="caption" tone="muted" style={styles.hint}>
                {t(canChange ? 'bookmarks.swipeHint' : 'bookmarks.offlineHint')}
              </Text>
            }
          />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { ...column, flex: 1 },
  heading: { paddingHorizontal: space.md },
  hint: { padding: space.lg, textAlign: 'center' },
});
