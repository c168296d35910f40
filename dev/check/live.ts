import { Agent } from 'node:https';
import { t } from '../../src/i18n';
import { cleanServerUrl } from '../../src/netbox/connection/serverUrl';
import { cleanToken } from '../../src/netbox/connection/token';
import { asFailure } from '../../src/netbox/failure';
import { failureText } from '../../src/netbox/failureText';
import { MAIN_KINDS } from '../../src/netbox/kinds';
import { connectPhone } from './phone';
import { checkReading, type Reach } from './reading';
import type { Checks } from './result';

const PAGES = 2;
const RECORDS_OF_A_TYPE = 10;
const LINKS_TO_A_TYPE = 3;

const spread = <T>(items: T[], most: number) =>
  items.filter((_, index) => index % Math.ceil(items.length / most) === 0);

/** About a thousand requests, however large the server is. */
const SAMPLE: Reach = {
  types: MAIN_KINDS.map(kind => kind.type),
  mostPages: PAGES,
  recordsOf: (_, rows) => spread(rows, RECORDS_OF_A_TYPE),
  follow: found =>
    [...new Set(found.map(one => one.type))]
      .map(type => found.filter(one => one.type === type))
      .flatMap(ofType => spread(ofType, LINKS_TO_A_TYPE)),
  isLimited: true,
};

const refusal = ({ title, advice }: { title: string; advice: string }) =>
  new Error(`${title}. ${advice}`);

/** Reads a sample of a server. What was typed is never repeated, as either may hold the token. */
export async function* checkServer(typed: { url: string; token: string }): Checks {
  const url = cleanServerUrl(typed.url);
  const token = cleanToken(typed.token);
  if ('fault' in url) throw refusal(t(`servers.faults.url.${url.fault}`, { returnObjects: true }));
  if (!token) throw refusal(failureText({ kind: 'token', fault: 'incomplete' }));

  const agent = new Agent({ keepAlive: true });
  const phone = await connectPhone({ ...url, token }, agent).catch((error: unknown) => {
    throw refusal(failureText(asFailure(error).why));
  });
  yield `NetBox ${phone.identity.serverVersion} at ${url.baseUrl}, as ${phone.identity.username}`;
  yield* checkReading(phone, SAMPLE);
  phone.close();
}
