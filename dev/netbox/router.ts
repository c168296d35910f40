import type { IncomingHttpHeaders } from 'node:http';
import { extname } from 'node:path';
import type { Behaviour } from './behaviour';
import { DATA_ORIGIN, pick, type Dataset } from './dataset';
import { filtered } from './filters';
import { mayRead, type Login } from './logins';
import { recordsReply } from './records';
import { bareReply, htmlReply, jsonReply, pageReply, type Call, type Reply } from './reply';

export interface SeenRequest {
  method: string;
  /** The path and the query. */
  url: string;
  headers: IncomingHttpHeaders;
  body: string;
}

interface ServerState {
  data: Dataset;
  behaviour: Behaviour;
  logins: Record<string, Login>;
}

const NO_CREDENTIALS = 'Authentication credentials were not provided.';
const ANYONE: Login = { token: '', about: '', user: { id: 0, username: '' }, mayWrite: false };
const DAY_MS = 24 * 60 * 60 * 1000;

/** The login behind an authorization header, or NetBox's words for why there is none. */
function authenticate({ logins, behaviour }: ServerState, header = ''): Login | string {
  if (behaviour.anonymous) return ANYONE;
  const [keyword = '', token, ...more] = header.split(' ');
  if (!/^(bearer|token)$/i.test(keyword)) return NO_CREDENTIALS;
  if (!token || more.length > 0) {
    return 'Invalid authorization header: Must be in the form "Bearer <key>.<token>" or "Token <token>"';
  }
  const login = Object.values(logins).find(known => known.token === token);
  if (login) return login.rejection ?? login;
  if (!token.startsWith('nbt_')) return 'Invalid v1 token';
  if (!token.includes('.')) {
    return "Invalid authorization header: Could not parse key from v2 token. Did you mean to use 'Token' instead of 'Bearer'?";
  }
  return 'Invalid v2 token';
}

function mediaReply({ data, behaviour }: ServerState, path: string, login: Login | string): Reply {
  if (login === NO_CREDENTIALS) {
    return bareReply(302, '', { Location: `${behaviour.subPath}/login/?next=${path}` });
  }
  if (typeof login === 'string') return bareReply(403, 'Invalid token');
  const body =
    mayRead(login, 'extras/image-attachments') && data.media(path.slice('/media/'.length));
  if (!body) return htmlReply(404, 'Page Not Found');
  const format = extname(path).slice(1).replace('jpg', 'jpeg');
  return { status: 200, headers: { 'Content-Type': `image/${format}` }, body };
}

const statusReply = (version: string) =>
  jsonReply(200, {
    'django-version': '6.0.3',
    hostname: 'netbox',
    installed_apps: {
      django_filters: '25.2',
      django_prometheus: '2.5.0',
      django_rq: '4.2.0',
      django_tables2: '2.7.5',
      drf_spectacular: '0.30.0',
      mptt: '0.18.0',
      rest_framework: '3.17.0',
      social_django: '6.0.1',
      taggit: '6.1.0',
      timezone_field: '7.2.2',
    },
    'netbox-version': version,
    'netbox-full-version': version,
    plugins: {},
    'python-version': '3.12.15',
    'rq-workers-running': 0,
  });

function userReply({ login, data }: Call): Reply {
  if (login === ANYONE) return jsonReply(403, { detail: NO_CREDENTIALS });
  const { id, username, superuser, reads = Object.keys(data.endpoints) } = login.user;
  const permission = {
    id: 2,
    url: `${DATA_ORIGIN}/api/users/permissions/2/`,
    display: `${username} view`,
    name: `${username} view`,
    description: '',
    enabled: true,
    object_types: reads.flatMap(path => data.endpoints[path]?.objectType ?? []),
    actions: ['view'],
  };
  return jsonReply(200, {
    id,
    url: `${DATA_ORIGIN}/api/users/users/${id}/`,
    display_url: `${DATA_ORIGIN}/users/users/${id}/`,
    display: username,
    username,
    first_name: '',
    last_name: '',
    email: '',
    is_active: true,
    date_joined: '2026-01-05T09:00:00Z',
    last_login: null,
    groups: [],
    permissions: superuser ? [] : [permission],
  });
}

/** A user sees their own tokens and a superuser everyone's, newest first. A v1 token has no key. */
function tokensReply(call: Call, { logins }: ServerState): Reply {
  const asker = call.login.user;
  const tokens = Object.values(logins)
    .map(({ token, user, mayWrite, expiresInDays: days }, index) => ({
      id: index + 1,
      user,
      key: /^nbt_(\w+)\./.exec(token)?.[1] ?? null,
      expires: days === undefined ? null : new Date(Date.now() + days * DAY_MS).toISOString(),
      write_enabled: mayWrite,
    }))
    .filter(({ user }) => asker.superuser || user.id === asker.id)
    .reverse();
  return pageReply(
    call,
    filtered(call.data, 'users/tokens', tokens, call.url.searchParams),
    token => pick(token, ['key', 'expires', 'write_enabled']),
  );
}

/** What NetBox would answer. */
export function replyTo(request: SeenRequest, state: ServerState): Reply {
  const { subPath, version, pageCap } = state.behaviour;
  if (!request.url.startsWith(`${subPath}/`)) return htmlReply(404, 'Not Found');
  const url = new URL(DATA_ORIGIN + request.url.slice(subPath.length));
  const login = authenticate(state, request.headers.authorization);

  if (url.pathname.startsWith('/media/')) return mediaReply(state, url.pathname, login);
  if (!url.pathname.startsWith('/api/')) return htmlReply(200, 'This stand-in has only an API');
  if (!url.pathname.endsWith('/')) {
    return bareReply(301, '', { Location: `${subPath}${url.pathname}/${url.search}` });
  }
  if (typeof login === 'string') return jsonReply(403, { detail: login });
  if (request.body && request.headers['content-type'] !== 'application/json') {
    return jsonReply(415, { detail: 'Unsupported media type in request.' });
  }

  const inGerman = request.headers['accept-language']?.startsWith('de');
  const call: Call = {
    method: request.method,
    url,
    json: request.body ? JSON.parse(request.body) : undefined,
    login,
    data: state.data,
    pageCap,
    say: (english, german) => (inGerman ? german : english),
  };
  switch (url.pathname) {
    case '/api/status/':
      return statusReply(version);
    case '/api/authentication-check/':
      return userReply(call);
    case '/api/users/tokens/':
      return tokensReply(call, state);
    default:
      return recordsReply(call);
  }
}
