import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from '../shared/services';

/** Before Android 12, SQLite takes no more in one statement. */
const MOST_KEYS = 999;

export function openStorage(name: string): KeyValueStore {
  const database = createAsyncStorage(name);
  return {
    get: key => database.getItem(key),
    set: (key, value) => database.setItem(key, value),
    async remove(keys) {
      for (let at = 0; at < keys.length; at += MOST_KEYS) {
        await database.removeMany(keys.slice(at, at + MOST_KEYS));
      }
    },
    keys: () => database.getAllKeys(),
  };
}
