import { z } from 'zod';
import type { KeyValueStore } from './services';

interface Format<T> {
  key: string;
  version: number;
  schema: z.ZodType<T>;
}

/** One stored JSON value with its format version. `read` rejects where it cannot be understood. */
export function storedDocument<T>(store: KeyValueStore, { key, version, schema }: Format<T>) {
  const envelope = z.object({ version: z.literal(version), value: z.unknown() });
  return {
    async read(): Promise<T | null> {
      const text = await store.get(key);
      return text === null ? null : schema.parse(envelope.parse(JSON.parse(text)).value);
    },
    write: (value: T) => store.set(key, JSON.stringify({ version, value })),
  };
}
