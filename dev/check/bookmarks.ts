import { addBookmark, bookmarksOf, removeBookmark, targetFor } from '../../src/netbox/bookmarks';
import { MAIN_KINDS } from '../../src/netbox/kinds';
import { isSameRecord } from '../../src/netbox/records/model';
import { preview } from './browse';
import type { Phone } from './phone';
import { check, difference } from './result';

/** The app's only writes. This runs against a stand-in, never against a real server. */
export function checkBookmarks({ api, workspace: { client, userId } }: Phone) {
  const lists = MAIN_KINDS.map(({ type }) => [type, { type }] as const);
  return check('types can be bookmarked, twice over, and removed', lists, async list => {
    const [row] = await preview(api, list);
    const target = row && targetFor(row);
    if (!target) return 'has nothing to bookmark';
    const countKept = async () =>
      (await bookmarksOf(userId).load(api)).filter(({ link }) => link && isSameRecord(link, row))
        .length;

    await addBookmark(client, userId, target);
    const bookmark = await addBookmark(client, userId, target);
    const afterAdding = await countKept();
    await removeBookmark(client, userId, bookmark);
    return [
      difference(afterAdding, 1, 'the count after adding'),
      difference(await countKept(), 0, 'the count after removing'),
    ];
  });
}
