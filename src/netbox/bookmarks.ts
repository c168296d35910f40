import type { Client } from './client';
import { failedWith, Failure } from './failure';
import { KINDS } from './kinds';
import { objectTypeOf } from './kinds/objectType';
import type { RecordLink } from './records/model';
import { getAll } from './records/pages';
import { Source } from './records/source';
import type { Params, Resource } from './resource';

/** What is, or could be, bookmarked. */
export interface BookmarkTarget {
  objectType: string;
  objectId: number;
  display: string;
  /** Null where the record is gone and its type is unknown to the app. */
  link: RecordLink | null;
  isGone: boolean;
}

export interface Bookmark extends BookmarkTarget {
  id: number;
  created: string | null;
}

export const targetKey = ({ objectType, objectId }: BookmarkTarget) => `${objectType}:${objectId}`;

export function targetFor({ type, id, display, host }: RecordLink): BookmarkTarget | undefined {
  const objectType = objectTypeOf(type);
  if (!objectType) return undefined;
  return { objectType, objectId: id, display, link: { type, id, display, host }, isGone: false };
}

function parseBookmark(source: Source): Bookmark[] {
  const id = source.number('id');
  const objectType = source.text('object_type');
  const objectId = source.number('object_id');
  if (id === undefined || !objectType || objectId === undefined) return [];

  const record = source.link('object');
  const display = record?.display ?? `#${objectId}`;
  const type = KINDS.find(kind => objectTypeOf(kind.type) === objectType)?.type;
  const link = record ?? (type ? { type, id: objectId, display } : null);
  const created = source.moment('created') ?? null;
  return [{ id, objectType, objectId, display, link, isGone: !record, created }];
}

/** Without `user_id`, a superuser would get everyone's. */
async function list(api: Pick<Client, 'get'>, userId: number, filter?: Params) {
  const sources = await getAll(api, 'extras/bookmarks', { user_id: userId, ...filter });
  return [...new Map(sources.flatMap(parseBookmark).map(mark => [mark.id, mark])).values()];
}

export const bookmarksOf = (userId: number): Resource<Bookmark[]> => ({
  key: `bookmarks:${userId}`,
  load: api => list(api, userId),
});

const objectOf = (target: BookmarkTarget) => ({
  object_type: target.objectType,
  object_id: target.objectId,
});

/** Gives the new bookmark, or the one that was there already. */
export async function addBookmark(client: Client, userId: number, target: BookmarkTarget) {
  const object = objectOf(target);
  try {
    const [made] = parseBookmark(new Source(await client.addBookmark({ ...object, user: userId })));
    if (made) return made;
    throw new Failure({ kind: 'notApi' });
  } catch (error) {
    // NetBox words a duplicate in the phone's language, so ask whether the bookmark exists.
    const [existing] = failedWith(error, 'refused') ? await list(client, userId, object) : [];
    if (!existing) throw error;
    return existing;
  }
}

/** One that is already gone counts as removed, unless it has since been made anew elsewhere. */
export async function removeBookmark(client: Client, userId: number, bookmark: Bookmark) {
  try {
    await client.removeBookmark(bookmark.id);
  } catch (error) {
    if (!failedWith(error, 'gone')) throw error;
    const [successor] = await list(client, userId, objectOf(bookmark));
    if (successor) await client.removeBookmark(successor.id);
  }
}
