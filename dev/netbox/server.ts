import { once } from 'node:events';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { createServer } from 'node:https';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { gzipSync } from 'node:zlib';
import { USUAL_BEHAVIOUR, type Behaviour, type Fault } from './behaviour';
import { localCertificate, type Certificate } from './certificate';
import { DATA_ORIGIN, type Dataset } from './dataset';
import { LOGINS } from './logins';
import { htmlReply, jsonReply, type Reply } from './reply';
import { replyTo, type SeenRequest } from './router';

interface StandInOptions extends Partial<Behaviour> {
  data: Dataset;
  /** Default: any free one. */
  port?: number;
  certificate?: Certificate;
}

export type StandIn = Awaited<ReturnType<typeof startStandIn>>;

function faultyReply(fault: Fault | null): Reply | undefined {
  if (fault?.kind === 'status') return jsonReply(fault.status, { detail: 'Failed on demand.' });
  if (fault?.kind === 'html') return htmlReply(fault.status, 'Sign in to continue');
  return fault?.kind === 'redirect' ? htmlReply(302, '', { Location: fault.to }) : undefined;
}

/** Starts a stand-in NetBox: a real HTTPS server on loopback. */
export async function startStandIn({ data, port = 0, certificate, ...changes }: StandInOptions) {
  const { ca, cert, key } = certificate ?? (await localCertificate());
  const behaviour = { ...USUAL_BEHAVIOUR, ...changes };
  const state = { data, behaviour, logins: structuredClone(LOGINS) };
  const requests: SeenRequest[] = [];

  async function serve(incoming: IncomingMessage, response: ServerResponse) {
    const delay = sleep(behaviour.delayMs, undefined, { ref: false });
    const { method = '', url = '', headers } = incoming;
    const request = { method, url, headers, body: await text(incoming) };
    requests.push(request);

    const isHit = new RegExp(behaviour.fault?.match ?? '').test(`${method} ${url}`);
    const fault = isHit ? behaviour.fault : null;
    if (fault?.kind === 'hang') return;
    if (fault?.kind === 'drop') return void response.destroy();

    const reply = faultyReply(fault) ?? replyTo(request, state);
    const home = (behaviour.linkOrigin ?? `https://${headers.host}`) + behaviour.subPath;
    const plain =
      typeof reply.body === 'string' ? reply.body.replaceAll(DATA_ORIGIN, home) : reply.body;
    const zipped =
      typeof plain === 'string' && plain && headers['accept-encoding']?.includes('gzip');
    const body = zipped ? gzipSync(plain) : Buffer.from(plain);

    await delay;
    response.writeHead(reply.status, {
      ...reply.headers,
      ...(zipped && { 'Content-Encoding': 'gzip' }),
      'Content-Length': body.length,
    });
    if (fault?.kind !== 'cutOff') response.end(body);
    else response.write(body.subarray(0, body.length / 2), () => response.destroy());
  }

  const server = createServer({ cert, key }, (incoming, response) => {
    serve(incoming, response).catch((error: unknown) => response.writeHead(500).end(String(error)));
  });
  server.keepAliveTimeout = 0;
  await once(server.listen(port, '127.0.0.1'), 'listening');

  return {
    ...state,
    url: `https://localhost:${(server.address() as AddressInfo).port}${behaviour.subPath}`,
    ca,
    /** Every request so far, oldest first. */
    requests,
    async close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
