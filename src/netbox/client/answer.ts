import { URL } from 'react-native-url-polyfill';
import type { HttpAnswer } from '../../shared/services/transport';
import { holdsToken } from '../connection/token';
import { Failure, type Cause, type TokenFault } from '../failure';
import { Source } from '../records/source';

/** NetBox never translates these, which is all that tells a bad token from a missing permission. */
const TOKEN_FAULTS: [RegExp, TokenFault][] = [
  [/^Token expired/, 'expired'],
  [/^Token disabled/, 'disabled'],
  [/^(Source|Client) IP /, 'address'],
  [/^User inactive/, 'inactive'],
  [/^Invalid (v\d token|authorization header)/, 'invalid'],
  [/^Authentication credentials/, 'unseen'],
];

const place = (url: URL) => url.origin + url.pathname;

function redirectTarget(askedUrl: string, answeredUrl: string): string | undefined {
  if (askedUrl === answeredUrl) return undefined;
  const asked = new URL(askedUrl);
  const answered = new URL(answeredUrl, askedUrl);
  const same =
    place(asked) === place(answered) && `${asked.searchParams}` === `${answered.searchParams}`;
  if (same) return undefined;
  return holdsToken(answered.pathname) ? answered.origin : place(answered);
}

function jsonOf(body: string): unknown {
  try {
    return JSON.parse(body);
  } catch {
    return undefined;
  }
}

function causeOfStatus(status: number, json: Source): Cause {
  const detail = json.text('detail');
  const fault = TOKEN_FAULTS.find(([words]) => words.test(detail ?? ''))?.[1];
  if (status === 401 || (status === 403 && fault)) {
    return { kind: 'token', fault: fault ?? 'unseen' };
  }
  // Only NetBox's own 403 and 404 say anything about a record. A proxy's have no `detail`.
  if (status === 403 && detail) return { kind: 'forbidden' };
  if (status === 404 && detail) return { kind: 'gone' };
  if (status === 400 && json.keys().length > 0) return { kind: 'refused' };
  return status < 400 || status === 404 ? { kind: 'notApi' } : { kind: 'server', status };
}

/** The JSON of an answer that came from the URL asked for, with the status expected. */
export function readAnswer(answer: HttpAnswer, askedUrl: string, expectedStatus: number): unknown {
  const to = redirectTarget(askedUrl, answer.url);
  if (to) throw new Failure({ kind: 'redirect', to });

  const json = jsonOf(answer.body);
  if (answer.status !== expectedStatus) {
    throw new Failure(causeOfStatus(answer.status, new Source(json)));
  }
  if (json === undefined && expectedStatus !== 204) {
    throw new Failure({ kind: answer.contentType.includes('json') ? 'cutOff' : 'notApi' });
  }
  return json;
}
