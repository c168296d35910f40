import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { targetKey, type BookmarkTarget } from '../../../netbox/bookmarks';
import { MAIN_KINDS } from '../../../netbox/kinds';
import { typeLabel } from '../../../netbox/records/labels';
import { space } from '../../../shared/theme';
import { Notice, Page, Panel, PlaceholderRows, Screen, Section, Text } from '../../../shared/ui';
import { CachedLabel, ScreenFailure, usePullToRefresh } from '../../../workspace';
import { BookmarkRow } from '../components/BookmarkRow';
import { useBookmarks } from '../hooks/useBookmarks';

const titleOf = ({ link, objectType }: BookmarkTarget) =>
  link ? typeLabel(link.type, 'many') : objectType;

/** By type: those with a tile in the tiles' order, then the others by name. */
function grouped(bookmarks: BookmarkTarget[]) {
  const titles = bookmarks.map(titleOf);
  const order = new Set([
    ...MAIN_KINDS.map(({ type }) => typeLabel(type, 'many')),
    ...[...titles].sort(),
  ]);
  return [...order]
    .map(title => ({ title, members: bookmarks.filter((_, index) => titles[index] === title) }))
    .filter(({ members }) => members.length > 0);
}

export function BookmarksScreen() {
  const { t } = useTranslation();
  const { reading, starred, choose, canChange } = useBookmarks('now');
  const refreshControl = usePullToRefresh();
  return (
    <Screen title={t('common.tabs.Bookmarks')} note={<CachedLabel />}>
      <ScreenFailure reading={reading} />
      {!reading.value && !reading.failure && <PlaceholderRows count={4} />}
      {reading.value && (
        <Page refreshControl={refreshControl}>
          {grouped(starred).map(({ title, members }) => (
            <Section key={title} title={title} count={members.length}>
              <Panel>
                {members.map(bookmark => (
                  <BookmarkRow
                    key={targetKey(bookmark)}
                    bookmark={bookmark}
                    onDelete={canChange ? () => choose(bookmark, false) : undefined}
                  />
                ))}
              </Panel>
            </Section>
          ))}
          {starred.length === 0 ? (
            <Notice icon="star" {...t('bookmarks.none', { returnObjects: true })} />
          ) : (
            <Text variant="caption" tone="muted" style={styles.hint}>
              {t(canChange ? 'bookmarks.swipeHint' : 'bookmarks.offlineHint')}
            </Text>
          )}
        </Page>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ hint: { paddingTop: space.lg, textAlign: 'center' } });
