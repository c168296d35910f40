import { ACTIONS } from './actions';
import { changeBookmarks, visibleBookmarks } from './bookmarks';
import { findRecord, pick, type Endpoint, type Item } from './dataset';
import { filtered, filterErrors } from './filters';
import { mayRead } from './logins';
import { forbiddenReply, htmlReply, jsonReply, missingReply, pageReply } from './reply';
import type { Call, Reply } from './reply';

const BOOKMARKS = 'extras/bookmarks';

function trimmed(record: Item, endpoint: Endpoint, query: URLSearchParams) {
  const omitted = query.get('omit')?.split(',') ?? [];
  const excluded = query.get('exclude') === 'config_context' ? ['config_context'] : [];
  const fields =
    query.get('fields')?.split(',') ??
    (query.get('brief') ? endpoint.briefFields : Object.keys(record));
  return pick(
    record,
    fields.filter(field => ![...omitted, ...excluded].includes(field)),
  );
}

/** Serves `/api/<app>/<endpoint>/`, one record of it, or an action on that record. */
export function recordsReply(call: Call): Reply {
  const { data, url, method } = call;
  const query = url.searchParams;
  const [, path = '', id, action] =
    /^\/api\/(.+?)(?:\/(\d+)(?:\/(\w+))?)?\/$/.exec(url.pathname) ?? [];
  const endpoint = data.endpoints[path];
  const act = ACTIONS[`${path}/${action}`];
  if (!endpoint || (action && !act)) return htmlReply(404, 'Page Not Found');

  if (path === BOOKMARKS && method !== 'GET') return changeBookmarks(call, endpoint, id);
  if (method !== 'GET' || (path !== BOOKMARKS && !mayRead(call.login, path))) {
    return forbiddenReply(call);
  }

  if (id) {
    const record = findRecord(data, path, id);
    if (!record) return missingReply(endpoint.objectType);
    return act ? act(call, record) : jsonReply(200, trimmed(record, endpoint, query));
  }
  const errors = filterErrors(data, query);
  if (errors) return jsonReply(400, errors);
  const records = path === BOOKMARKS ? visibleBookmarks(call, endpoint) : endpoint.records;
  return pageReply(call, filtered(data, path, records, query), row =>
    trimmed(row, endpoint, query),
  );
}
