import { once } from 'node:events';
import type { IncomingMessage } from 'node:http';
import { Agent, request } from 'node:https';
import { readFileSync } from 'node:fs';
import { createSecureContext, rootCertificates } from 'node:tls';
import type { HttpRequest, HttpTransport } from '../../src/shared/services/transport';

const MOST_REDIRECTS = 10;

/** Trusts what Node does, `NODE_EXTRA_CA_CERTS` included, and the stand-in's CA. */
export function trustingAgent(standInCa: string) {
  const extra = process.env.NODE_EXTRA_CA_CERTS;
  const ca = [...rootCertificates, standInCa, ...(extra ? [readFileSync(extra, 'utf8')] : [])];
  return new Agent({ keepAlive: true, secureContext: createSecureContext({ ca }) });
}

/** Sends one HTTPS request, and gives the answer as soon as it begins. */
export async function send(
  agent: Agent,
  { url, body, ...options }: Omit<HttpRequest, 'onProgress'>,
) {
  const [answer] = await once(request(url, { ...options, agent }).end(body), 'response');
  return answer as IncomingMessage;
}

export const redirectOf = ({ statusCode = 0, headers }: IncomingMessage, url: string) =>
  statusCode >= 300 && statusCode < 400 && headers.location
    ? new URL(headers.location, url).href
    : undefined;

export async function bodyOf(answer: IncomingMessage, onProgress: (bytes: number) => void) {
  const chunks: Buffer[] = [];
  let bytes = 0;
  for await (const chunk of answer) {
    chunks.push(chunk);
    onProgress((bytes += chunk.length));
  }
  return Buffer.concat(chunks);
}

/** The app's transport on Node. As iOS does, it follows a redirect, and without the token. */
export function nodeTransport(agent: Agent): HttpTransport {
  return async function transport(asked, redirects = 0) {
    const answer = await send(agent, asked);
    const body = (await bodyOf(answer, asked.onProgress)).toString();
    const url = redirectOf(answer, asked.url);
    if (url && redirects < MOST_REDIRECTS) {
      return transport(
        { ...asked, url, method: 'GET', headers: {}, body: undefined },
        redirects + 1,
      );
    }
    const contentType = answer.headers['content-type'] ?? '';
    return { status: answer.statusCode ?? 0, url: asked.url, contentType, body };
  };
}
