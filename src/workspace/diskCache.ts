import { str as checksumOf } from 'crc-32';
import { z } from 'zod';
import { bestEffort, oneAtATime } from '../shared/promises';
import type { KeyValueStore, WorkspaceServices } from '../shared/services';
import { createLedger } from './ledger';

/** Raise it when the shape of any resource's value changes: older entries are then misses. */
const FORMAT_VERSION = 1;
/** The limit is 20 MB. The rest is room for the ledger, and for what it has yet to count. */
const MAX_BYTES = 18e6;
/** Android cannot read back a stored value that is much larger. */
const MAX_ENTRY_BYTES = 1e6;
const ROOT = 'cache/';

const cacheEntry = z.object({
  version: z.literal(FORMAT_VERSION),
  key: z.string(),
  profileId: z.string(),
  payload: z.unknown(),
  fetchedAt: z.iso.datetime(),
  checksum: z.number(),
});
type CacheEntry = z.infer<typeof cacheEntry>;

/** At most what the text takes as UTF-8. */
const sizeOf = (text: string) => text.length + 2 * (text.match(/[^ -~]/g)?.length ?? 0);

async function removeKeys(storage: KeyValueStore, matches: (key: string) => boolean) {
  const keys = (await storage.keys()).filter(matches);
  if (keys.length > 0) await storage.remove(keys);
}

export const removeCachesExcept = (storage: KeyValueStore, scope: string | undefined) =>
  removeKeys(storage, key => key.startsWith(ROOT) && !key.startsWith(`${ROOT}${scope}/`));

/** Parsed answers on the device, one stored value each. Only `clear` ever rejects. */
export function createDiskCache(services: WorkspaceServices, scope: string, profileId: string) {
  const { storage } = services;
  const home = `${ROOT}${scope}/`;
  const entries = `${home}entry/`;
  const inTurn = oneAtATime();
  let closed = false;

  const ledger = createLedger(services, {
    key: `${home}ledger`,
    maxBytes: MAX_BYTES,
    evict: keys => storage.remove(keys.map(key => entries + key)),
    async survey(known) {
      const names = (await storage.keys()).filter(name => name.startsWith(entries));
      return Promise.all(
        names.map(async name => {
          const key = name.slice(entries.length);
          return [key, known.get(key) ?? sizeOf((await storage.get(name)) ?? '')];
        }),
      );
    },
  });

  async function read(key: string) {
    const text = await storage.get(entries + key);
    if (text === null || closed) return undefined;
    const { payload, fetchedAt, checksum } = cacheEntry.parse(JSON.parse(text));
    if (checksum !== checksumOf(JSON.stringify(payload))) return undefined;
    ledger.note(key, sizeOf(text));
    return { payload, fetchedAt: Date.parse(fetchedAt) };
  }

  async function remove(key: string) {
    await storage.remove([entries + key]);
    ledger.note(key, null);
  }

  async function write(key: string, payload: unknown, fetchedAt: number) {
    const text = JSON.stringify({
      version: FORMAT_VERSION,
      key,
      profileId,
      payload,
      fetchedAt: new Date(fetchedAt).toISOString(),
      checksum: checksumOf(JSON.stringify(payload)),
    } satisfies CacheEntry);
    const bytes = sizeOf(text);
    if (bytes > MAX_ENTRY_BYTES) return remove(key);
    await storage.set(entries + key, text);
    ledger.note(key, bytes);
  }

  const whileOpen = (change: () => Promise<void>) =>
    bestEffort(inTurn(async () => (closed ? undefined : change())));

  return {
    /** Where the workspace keeps anything else that goes when the cache does. */
    home,
    read: (key: string) => bestEffort(read(key)),
    write: (key: string, payload: unknown, fetchedAt: number) =>
      whileOpen(() => write(key, payload, fetchedAt)),
    remove: (key: string) => whileOpen(() => remove(key)),
    clear: () =>
      inTurn(async () => {
        await ledger.reset();
        await removeKeys(storage, key => key.startsWith(home));
      }),
    /** Resolves once nothing more will be written. */
    close() {
      closed = true;
      return inTurn(ledger.reset);
    },
  };
}
