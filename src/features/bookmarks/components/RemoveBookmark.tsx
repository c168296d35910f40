import { useTranslation } from 'react-i18next';
import type { RecordLink } from '../../../netbox/records/model';
import { Button } from '../../../shared/ui';
import { useBookmarks } from '../hooks/useBookmarks';

/** The offer that a record which no longer exists makes, where it has a bookmark. */
export function RemoveBookmark({ record }: { record: RecordLink }) {
  const { t } = useTranslation();
  const { find, choose, canChange } = useBookmarks();
  const bookmark = find(record);
  if (!bookmark) return null;
  return (
    <Button
      label={t('bookmarks.remove')}
      disabled={!canChange}
      onPress={() => choose(bookmark, false)}
    />
  );
}
