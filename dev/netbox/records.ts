import { ACTIONS } from './actions';
import { changeBookmarks, visibleBookmarks } from './bookmarks';
import { at, findRecord, pick, type Endpoint, type Item } from './dataset';
import { filtered, filterErrors } from './filters';
import { mayRead } from './logins';
import {
  API_HEADERS,
  forbiddenReply,
  htmlReply,
  jsonReply,
  missingReply,
  pageReply,
} from './reply';
import type { Call, Reply } from './reply';

const BOOKMARKS = 'extras/bookmarks';

const GERMAN_STATUSES: Record<string, string> = {
  active: 'Aktiv',
  connected: 'Verbunden',
  decommissioning: 'Außerbetriebnahme',
  deprecated: 'Veraltet',
  failed: 'Fehlgeschlagen',
  planned: 'Geplant',
  reserved: 'Reserviert',
};

/** NetBox translates every label. The stand-in does so for the usual statuses. */
function translated({ say }: Call, record: Item): Item {
  const value = String(at(record, 'status', 'value'));
  const german = GERMAN_STATUSES[value];
  if (!german) return record;
  const english = at(record, 'status', 'label') as string;
  const label = say(english, german);
  return label === english ? record : { ...record, status: { value, label } };
}

function asAsked(call: Call, record: Item, endpoint: Endpoint) {
  const query = call.url.searchParams;
  const omitted = query.get('omit')?.split(',') ?? [];
  const excluded = query.get('exclude') === 'config_context' ? ['config_context'] : [];
  const fields =
    query.get('fields')?.split(',') ??
    (query.get('brief') ? endpoint.briefFields : Object.keys(record));
  return pick(
    translated(call, record),
    fields.filter(field => ![...omitted, ...excluded].includes(field)),
  );
}

export function routeOf({ pathname }: URL) {
  const [, endpoint = '', id, action] =
    /^\/api\/(.+?)(?:\/(\d+)(?:\/(\w+))?)?\/$/.exec(pathname) ?? [];
  return { endpoint, id, action };
}

/** Serves `/api/<app>/<endpoint>/`, one record of it, or an action on that record. */
export function recordsReply(call: Call): Reply {
  const { data, url, method } = call;
  const query = url.searchParams;
  const { endpoint: path, id, action } = routeOf(url);
  const endpoint = data.endpoints[path];
  const act = ACTIONS[`${path}/${action}`];
  if (!endpoint || (action && !act)) return htmlReply(404, 'Page Not Found', API_HEADERS);

  if (path === BOOKMARKS && method !== 'GET') return changeBookmarks(call, endpoint, id);
  if (method !== 'GET' || (path !== BOOKMARKS && !mayRead(call.login, path))) {
    return forbiddenReply(call);
  }

  if (id) {
    const record = findRecord(data, path, id);
    if (!record) return missingReply(endpoint.objectType);
    return act ? act(call, record) : jsonReply(200, asAsked(call, record, endpoint));
  }
  const errors = filterErrors(data, query);
  if (errors) return jsonReply(400, errors);
  const records = path === BOOKMARKS ? visibleBookmarks(call, endpoint) : endpoint.records;
  return pageReply(call, filtered(data, path, records, query), row => asAsked(call, row, endpoint));
}
