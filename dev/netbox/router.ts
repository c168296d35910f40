import type { IncomingHttpHeaders } from 'node:http';
import { extname } from 'node:path';
import type { Behaviour } from './behaviour';
import { DATA_ORIGIN, type Dataset } from './dataset';
import { mayRead, type Login } from './logins';
import { recordsReply } from './records';
import { htmlReply, jsonReply, pageReply, type Call, type Reply } from './reply';

export interface SeenRequest {
  method: string;
  /** The path and the query. */
  url: string;
  headers: IncomingHttpHeaders;
  body: string;
}

export interface ServerState {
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
  if (!token.startsWith('nbt_')) return 'Invalid v1 token';
  if (!token.includes('.')) {
    return "Invalid authorization header: Could not parse key from v2 token. Did you mean to use 'Token' instead of 'Bearer'?";
  }
  const login = Object.values(logins).find(known => known.token === token);
  return login ? (login.rejection ?? login) : 'Invalid v2 token';
}

function mediaReply({ data, behaviour }: ServerState, path: string, login: Login | string): Reply {
  if (login === NO_CREDENTIALS) {
    return htmlReply(302, '', { Location: `${behaviour.subPath}/login/?next=${path}` });
  }
  if (typeof login === 'string') return htmlReply(403, 'Invalid token');
  const body =
    mayRead(login, 'extras/image-attachments') && data.media(path.slice('/media/'.length));
  if (!body) return htmlReply(404, 'Page Not Found');
  const format = extname(path).slice(1).replace('jpg', 'jpeg');
  return { status: 200, headers: { 'Content-Type': `image/${format}` }, body };
}

function tokensReply(call: Call, { logins }: ServerState): Reply {
  const own = Object.values(logins).filter(({ user }) => user.id === call.login.user.id);
  return pageReply(call, own, ({ token, mayWrite, expiresInDays: days }) => ({
    key: token.slice('nbt_'.length, token.indexOf('.')),
    expires: days === undefined ? null : new Date(Date.now() + days * DAY_MS).toISOString(),
    write_enabled: mayWrite,
  }));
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
    return htmlReply(301, '', { Location: `${subPath}${url.pathname}/${url.search}` });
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
      return jsonReply(200, {
        'netbox-version': version,
        'netbox-full-version': version,
        plugins: {},
      });
    case '/api/authentication-check/': {
      const { id, username } = login.user;
      if (login === ANYONE) return jsonReply(403, { detail: NO_CREDENTIALS });
      const user = {
        id,
        url: `${DATA_ORIGIN}/api/users/users/${id}/`,
        display: username,
        username,
      };
      return jsonReply(200, user);
    }
    case '/api/users/tokens/':
      return tokensReply(call, state);
    default:
      return recordsReply(call);
  }
}
