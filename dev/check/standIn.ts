import type { HttpRequest } from '../../src/shared/services/transport';
import type { Behaviour } from '../netbox/behaviour';
import type { Dataset } from '../netbox/dataset';
import { LOGINS } from '../netbox/logins';
import { startStandIn } from '../netbox/server';
import { bodyOf, send, trustingAgent } from '../node/transport';

export type Served = Awaited<ReturnType<typeof serve>>;

/** Starts a stand-in, with the way to ask it directly. */
export async function serve(data: Dataset, behaviour?: Partial<Behaviour>) {
  const standIn = await startStandIn({ data, ...behaviour });
  const agent = trustingAgent(standIn.ca);
  const { token } = LOGINS.field;

  async function ask(path: string, request?: Partial<HttpRequest>) {
    const answer = await send(agent, {
      method: 'GET',
      headers: { Authorization: `Bearer ${token}` },
      signal: new AbortController().signal,
      ...request,
      // The slash keeps a recorded path from naming another host.
      url: `${standIn.url}/${path.replace(/^\//, '')}`,
    });
    const body = await bodyOf(answer, () => undefined);
    return { status: answer.statusCode, headers: answer.headers, body };
  }

  /** A page of a list, or undefined where the request is refused. */
  async function list(endpoint: string, query: string[][]) {
    const { status, body } = await ask(`/api/${endpoint}/?${new URLSearchParams(query)}`);
    if (status !== 200) return undefined;
    return JSON.parse(body.toString()) as { count: number; results: { id: number }[] };
  }

  return { ...standIn, agent, credentials: { baseUrl: standIn.url, token }, ask, list };
}
