import type { IncomingHttpHeaders, IncomingMessage, ServerResponse } from 'node:http';
import type { Agent } from 'node:https';
import { text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import type { HttpRequest } from '../../src/shared/services/transport';
import { redirectOf, send } from '../node/transport';
import { NO_ANSWER, relayUrl } from './routes';

const only = (headers: IncomingHttpHeaders, ...names: string[]) =>
  Object.fromEntries(names.flatMap(name => (headers[name] ? [[name, String(headers[name])]] : [])));

/** Makes a request for the page, which may not call another origin or trust the stand-in's CA. */
export async function relay(agent: Agent, incoming: IncomingMessage, response: ServerResponse) {
  const query = new URL(incoming.url ?? '', 'http://localhost').searchParams;
  const url = query.get('url') ?? '';
  const redirect = query.get('redirect');
  const cancelling = new AbortController();
  response.on('close', () => response.writableEnded || cancelling.abort());
  response.setHeader('Cache-Control', 'no-store');

  try {
    const answer = await send(agent, {
      url,
      method: incoming.method as HttpRequest['method'],
      headers: {
        ...only(incoming.headers, 'accept', 'accept-language', 'accept-encoding', 'content-type'),
        // iOS follows a redirect without the token.
        ...(redirect !== 'followed' && only(incoming.headers, 'authorization')),
      },
      body: (await text(incoming)) || undefined,
      signal: cancelling.signal,
    });
    const next = redirect !== 'keep' && redirectOf(answer, url);
    response.writeHead(answer.statusCode ?? NO_ANSWER, {
      ...only(answer.headers, 'content-type', 'content-length', 'content-encoding'),
      ...(next && { location: relayUrl({ url: next, redirect: 'followed' }) }),
    });
    await pipeline(answer, response);
  } catch (error) {
    if (response.headersSent) response.destroy();
    else response.writeHead(NO_ANSWER).end(error instanceof Error ? error.message : '');
  }
}
