import type { HttpRequest } from '../../src/shared/services/transport';
import { at, DATA_ORIGIN, type Dataset, type Item } from '../netbox/dataset';
import { LOGINS } from '../netbox/logins';
import { loadRecording, readJson } from '../netbox/recording';
import { routeOf } from '../netbox/records';
import { oneAtATime } from '../../src/shared/promises';
import { check, difference, PassedOver } from './result';
import { serve, type Served } from './standIn';

interface Exchange {
  request: Pick<HttpRequest, 'method'> & {
    path: string;
    /** The name of a login. A header has `<token>` in its place. */
    token?: string;
    headers?: Record<string, string>;
    body?: unknown;
  };
  response: { status: number; headers: Record<string, string>; body: unknown };
}

/** Token keys and timestamps, of which only the presence can be compared. */
const UNREPEATABLE = ['key', 'expires', 'created', 'date_joined'];

export function checkQueries(netbox: Served, folder: string) {
  const queries = Object.entries(readJson(folder, 'queries.json') as Record<string, number[]>);
  return check('queries get the recorded records, in order', queries, async (expected, path) => {
    const url = new URL(path, DATA_ORIGIN);
    const ids: number[] = [];
    for (;;) {
      const range = Object.entries({ fields: 'id', limit: '0', offset: String(ids.length) });
      const page = await netbox.list(routeOf(url).endpoint, [...url.searchParams, ...range]);
      if (!page) return 'is refused';
      ids.push(...page.results.map(record => record.id));
      if (ids.length >= page.count || page.results.length === 0) return difference(ids, expected);
    }
  });
}

function headersOf({ token: name, headers = {}, body }: Exchange['request']) {
  const token = name && at(LOGINS, name, 'token');
  if (name && !token) throw new PassedOver(`token ${name}: the stand-in has no such login`);
  const authorization = token
    ? `Bearer ${token}`
    : headers.Authorization?.replace('<token>', LOGINS.field.token);
  return {
    ...headers,
    ...(authorization && { Authorization: authorization }),
    ...(body !== undefined && { 'Content-Type': 'application/json' }),
  };
}

const comparable = (json: string): unknown =>
  JSON.parse(json, (key, value) => (value && UNREPEATABLE.includes(key) ? typeof value : value));

function bodyDifference(body: Buffer, { headers, body: recorded }: Exchange['response']) {
  if (typeof recorded !== 'string') {
    return difference(comparable(body.toString()), comparable(JSON.stringify(recorded)), 'body');
  }
  if (!/^<\d+ bytes>$/.test(recorded)) return difference(body.toString(), recorded, 'body');
  // Of a web page, only its size is recorded, and the app reads none of it.
  const isPage = headers['Content-Type']?.startsWith('text/html');
  return !isPage && difference(`<${body.length} bytes>`, recorded, 'body');
}

/** The recorded records are what one user sees. Other users' bookmarks show only in exchanges. */
function addEveryBookmark({ endpoints }: Dataset, exchanges: Exchange[]) {
  const bookmarks = endpoints['extras/bookmarks'];
  if (!bookmarks) return;
  const listed = exchanges
    .filter(({ request }) => request.path.startsWith('/api/extras/bookmarks/'))
    .flatMap(({ response }) => (at(response.body, 'results') ?? []) as Item[]);
  const all = [...bookmarks.records, ...listed].map(bookmark => [bookmark.id, bookmark] as const);
  bookmarks.records = [...new Map(all).values()];
}

/** Plays the exchanges in their order against a stand-in of their own, as some change bookmarks. */
export async function checkExchanges(folder: string) {
  const exchanges = readJson(folder, 'exchanges.json') as Record<string, Exchange>;
  const data = loadRecording(folder);
  addEveryBookmark(data, Object.values(exchanges));
  const netbox = await serve(data, { linkOrigin: DATA_ORIGIN });
  const inTurn = oneAtATime();
  /** Where the stand-in keeps each record that an exchange made. */
  const newPaths = new Map<string, string>();

  async function replay({ request, response }: Exchange) {
    const answer = await netbox.ask(newPaths.get(request.path) ?? request.path, {
      method: request.method,
      headers: headersOf(request),
      body: JSON.stringify(request.body),
    });
    if (answer.status !== response.status) {
      return difference(answer.status, response.status, 'status');
    }
    if (answer.status === 201) {
      const [ownId, id] = [JSON.parse(answer.body.toString()).id, at(response.body, 'id')];
      const renumbered = (text = '') => text.replace(new RegExp(`\\b${ownId}\\b`, 'g'), `${id}`);
      newPaths.set(`${request.path}${id}/`, `${request.path}${ownId}/`);
      answer.body = Buffer.from(renumbered(answer.body.toString()));
      answer.headers.location = renumbered(answer.headers.location);
    }
    return [
      Object.entries(response.headers).map(([name, value]) =>
        difference(answer.headers[name.toLowerCase()], value, name),
      ),
      bodyDifference(answer.body, response),
    ];
  }

  const name = 'exchanges get the recorded status, headers and body';
  const result = await check(name, Object.entries(exchanges), one => inTurn(() => replay(one)));
  await netbox.close();
  return result;
}
