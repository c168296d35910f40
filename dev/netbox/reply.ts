import type { Dataset } from './dataset';
import type { Login } from './logins';

export interface Reply {
  status: number;
  headers: Record<string, string>;
  body: string | Buffer;
}

/** A request under `/api/` from a token that was accepted. */
export interface Call {
  method: string;
  /** Under `DATA_ORIGIN`, as the data's own URLs are. */
  url: URL;
  json: unknown;
  login: Login;
  data: Dataset;
  pageCap: number;
  /** Picks the words in the language that the request asks for. */
  say(english: string, german: string): string;
}

/** NetBox sends these with every answer from under `/api/`. */
export const API_HEADERS = { 'API-Version': '4.6' };

export const jsonReply = (status: number, json: unknown, headers = {}): Reply => ({
  status,
  headers: { 'Content-Type': 'application/json', ...API_HEADERS, ...headers },
  body: JSON.stringify(json),
});

/** Django calls whatever it sends HTML, a redirect's empty body too. */
export const bareReply = (status: number, body: string, headers = {}): Reply => ({
  status,
  headers: { 'Content-Type': 'text/html; charset=utf-8', ...headers },
  body,
});

export const htmlReply = (status: number, title: string, headers = {}) =>
  bareReply(status, `<!DOCTYPE html><html><body><h1>${title}</h1></body></html>`, headers);

export const forbiddenReply = ({ say }: Call) =>
  jsonReply(403, {
    detail: say(
      'You do not have permission to perform this action.',
      'Sie sind nicht berechtigt, diese Aktion durchzuführen.',
    ),
  });

export function missingReply(objectType: string) {
  const model = objectType.replace(/^\w+\.(\w)/, (_, initial: string) => initial.toUpperCase());
  return jsonReply(404, { detail: `No ${model} matches the given query.` });
}

/** One page of the rows, with the links that NetBox gives to its neighbours. */
export function pageReply<T>({ url, pageCap }: Call, rows: T[], shape = (row: T): unknown => row) {
  const limit = Math.min(Number(url.searchParams.get('limit') ?? 50) || pageCap, pageCap);
  const offset = Number(url.searchParams.get('offset')) || 0;
  const pageAt = (start: number) => {
    const link = new URL(url);
    link.searchParams.set('limit', String(limit));
    if (start > 0) link.searchParams.set('offset', String(start));
    else link.searchParams.delete('offset');
    link.searchParams.sort();
    return link.href;
  };
  return jsonReply(200, {
    count: rows.length,
    next: offset + limit < rows.length ? pageAt(offset + limit) : null,
    previous: offset > 0 ? pageAt(offset - limit) : null,
    results: rows.slice(offset, offset + limit).map(shape),
  });
}
