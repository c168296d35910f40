import {
  at,
  DATA_ORIGIN,
  findRecord,
  pick,
  type Dataset,
  type Endpoint,
  type Item,
} from './dataset';
import {
  API_HEADERS,
  forbiddenReply,
  jsonReply,
  missingReply,
  type Call,
  type Reply,
} from './reply';

function withObject(data: Dataset, bookmark: Item): Item {
  const [path = '', endpoint] =
    Object.entries(data.endpoints).find(([, one]) => one.objectType === bookmark.object_type) ?? [];
  const record = findRecord(data, path, bookmark.object_id);
  // Only a record's own endpoint works out its counts.
  const fields = endpoint?.briefFields.filter(field => !field.endsWith('_count'));
  return {
    ...bookmark,
    display: record?.display ?? `Bookmark object (${bookmark.id})`,
    object: record && fields ? pick(record, fields) : null,
  };
}

/** A user sees their own bookmarks, and a superuser everyone's. */
export const visibleBookmarks = ({ data, login: { user } }: Call, { records }: Endpoint) =>
  records
    .filter(bookmark => user.superuser || at(bookmark, 'user', 'id') === user.id)
    .map(bookmark => withObject(data, bookmark));

let lastId = 1000;

function create(call: Call, bookmarks: Endpoint): Reply {
  const { json, login, say, data } = call;
  const missing = ['object_type', 'object_id', 'user'].filter(key => at(json, key) == null);
  if (missing.length > 0) {
    return jsonReply(
      400,
      Object.fromEntries(missing.map(key => [key, ['This field is required.']])),
    );
  }
  const { object_type, object_id, user } = json as Item;
  const isSame = (other: Item) =>
    other.object_type === object_type &&
    other.object_id === object_id &&
    at(other, 'user', 'id') === user;
  if (bookmarks.records.some(isSame)) {
    const duplicate = say(
      'Bookmark with this Object type, Object id and User already exists.',
      'Lesezeichen mit diesem Wert für das Feld Object type, Object id und User existiert bereits.',
    );
    return jsonReply(400, { __all__: [duplicate] });
  }
  const id = ++lastId;
  const { username } = login.user;
  const bookmark = withObject(data, {
    id,
    url: `${DATA_ORIGIN}/api/extras/bookmarks/${id}/`,
    object_type,
    object_id,
    user: { id: user, url: `${DATA_ORIGIN}/api/users/users/${user}/`, display: username, username },
    created: new Date().toISOString(),
  });
  bookmarks.records = [...bookmarks.records, bookmark];
  return jsonReply(201, bookmark, { Location: bookmark.url });
}

/** POST without an id, and DELETE with one. */
export function changeBookmarks(call: Call, bookmarks: Endpoint, id: string | undefined): Reply {
  if (!call.login.mayWrite) return forbiddenReply(call);
  if (call.method === 'POST' && !id) return create(call, bookmarks);
  if (call.method !== 'DELETE') return jsonReply(405, { detail: 'Method not allowed.' });
  const isTarget = (bookmark: Item) => bookmark.id === Number(id);
  if (!visibleBookmarks(call, bookmarks).some(isTarget)) return missingReply(bookmarks.objectType);
  bookmarks.records = bookmarks.records.filter(bookmark => !isTarget(bookmark));
  return { status: 204, headers: API_HEADERS, body: '' };
}
