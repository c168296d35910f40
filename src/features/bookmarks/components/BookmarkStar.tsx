import { useTranslation } from 'react-i18next';
import { targetFor } from '../../../netbox/bookmarks';
import type { RecordLink } from '../../../netbox/records/model';
import { useTheme } from '../../../shared/theme';
import { IconButton } from '../../../shared/ui';
import { useBookmarks } from '../hooks/useBookmarks';

export function BookmarkStar({ record }: { record: RecordLink }) {
  const { t } = useTranslation();
  const { accent } = useTheme();
  const { find, choose, canChange } = useBookmarks();
  const bookmark = find(record);
  const target = bookmark ?? targetFor(record);
  if (!target) return null;
  return (
    <IconButton
      icon={bookmark ? 'star-fill' : 'star'}
      label={t(bookmark ? 'bookmarks.remove' : 'bookmarks.add')}
      color={bookmark && accent}
      disabled={!canChange}
      onPress={() => choose(target, !bookmark)}
    />
  );
}
