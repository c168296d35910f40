import { recordDetail } from '../../src/netbox/records/detail';
import type { HttpTransport } from '../../src/shared/services/transport';
import { nodeTransport } from '../node/transport';
import { openDetail, preview, recordsByPath, scroll } from './browse';
import { connectPhone, type Phone } from './phone';
import { check, type Checks } from './result';
import type { Served } from './standIn';

/** A recording has this in each of its secrets. */
const MARKER = 'must-not-be-stored';

/** As a server that sends whole records, whatever it is asked to leave out. */
const untrimmed =
  (transport: HttpTransport): HttpTransport =>
  async request => {
    const url = new URL(request.url);
    ['fields', 'omit', 'exclude'].forEach(name => url.searchParams.delete(name));
    return { ...(await transport({ ...request, url: url.href })), url: request.url };
  };

/** `browsed` is a phone that has been through every record. */
export async function* checkSecrets(netbox: Served, browsed: Phone): Checks {
  const { data, agent, credentials } = netbox;
  const { api, written, close } = await connectPhone(
    credentials,
    agent,
    untrimmed(nodeTransport(agent)),
  );
  const holders = [...recordsByPath(data, ...Object.keys(data.endpoints))].filter(([, { json }]) =>
    JSON.stringify(json).includes(MARKER),
  );

  yield check('records with a secret are stored, sent whole', holders, async ({ type, id }) => {
    const { detail } = await openDetail(api, { type, id });
    for (const relation of detail.relations) await preview(api, relation);
    await scroll(api, { type });
    return !written.some(([key]) => key.endsWith(recordDetail(detail).key)) && 'is not stored';
  });
  close();

  yield check(
    `stored values are free of "${MARKER}"`,
    [...browsed.written, ...written],
    value => value.includes(MARKER) && 'holds a secret',
  );
}
