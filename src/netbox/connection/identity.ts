import { satisfies } from 'compare-versions';
import type { AttemptOptions, Client } from '../client';
import { failedWith, Failure } from '../failure';
import { LARGEST_PAGE } from '../records/pages';
import { Source } from '../records/source';

export const CONNECTION_STEPS = ['server', 'version', 'user'] as const;
export type ConnectionStep = (typeof CONNECTION_STEPS)[number];

export interface Identity {
  serverVersion: string;
  username: string;
  userId: number;
  /** Null where the server would not list the token. */
  tokenTerms: { mayWrite: boolean; expiresAt: string | null } | null;
}

/** Whatever follows the three numbers, such as `-Docker-4.0.2` or `-beta1`, does not count. */
function isSupported(version: string): boolean {
  const numbers = /^v?(\d+\.\d+(\.\d+)?)/.exec(version)?.[1];
  return numbers !== undefined && satisfies(numbers, '^4.6.0');
}

/** The token is picked out here, so that no part of it is in a URL. The app works without it. */
async function termsOf(
  client: Client,
  userId: number,
  options: AttemptOptions,
): Promise<Identity['tokenTerms']> {
  const listing = { user_id: userId, fields: 'key,write_enabled,expires', limit: LARGEST_PAGE };
  const answer = await client.get('users/tokens', listing, options).catch((error: unknown) => {
    if (failedWith(error, 'cancelled')) throw error;
  });
  const own = new Source(answer).list('results').find(token => client.hasKey(token.text('key')));
  if (!own) return null;
  return {
    mayWrite: own.flag('write_enabled') !== false,
    expiresAt: own.moment('expires') ?? null,
  };
}

interface IdentifyOptions extends AttemptOptions {
  onPassed?(step: ConnectionStep, finding?: string): void;
}

/** Checks that the server is a supported NetBox that accepts the token, and learns whose it is. */
export async function identify(client: Client, options: IdentifyOptions): Promise<Identity> {
  const { onPassed } = options;

  // These two calls name no record and need no permission: a 403 in any language is the token's.
  const ask = async (path: string) => {
    try {
      return new Source(await client.get(path, {}, options));
    } catch (error) {
      if (failedWith(error, 'gone', 'refused')) throw new Failure({ kind: 'notApi' });
      if (failedWith(error, 'token', 'forbidden')) onPassed?.('server');
      throw failedWith(error, 'forbidden')
        ? new Failure({ kind: 'token', fault: 'unseen' })
        : error;
    }
  };

  const serverVersion = (await ask('status')).text('netbox-version')?.slice(0, 40);
  if (!serverVersion) throw new Failure({ kind: 'notApi' });
  onPassed?.('server');
  if (!isSupported(serverVersion)) throw new Failure({ kind: 'version', version: serverVersion });
  onPassed?.('version', serverVersion);

  const user = await ask('authentication-check');
  const userId = user.number('id');
  const username = user.text('username');
  if (userId === undefined || !username) throw new Failure({ kind: 'token', fault: 'unseen' });
  onPassed?.('user', username);

  return { serverVersion, username, userId, tokenTerms: await termsOf(client, userId, options) };
}
