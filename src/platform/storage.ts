import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from '../shared/services';

export function openStorage(name: string): KeyValueStore {
  const database = createAsyncStorage(name);
  return {
    get: key => database.getItem(key),
    set: (key, value) => database.setItem(key, value),
    remove: keys => database.removeMany(keys),
    keys: () => database.getAllKeys(),
  };
}
