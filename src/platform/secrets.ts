import * as Keychain from 'react-native-keychain';
import type { KeyValueStore } from '../shared/services';

const PREFIX = 'app.rackpocket.token.';

export const secrets: KeyValueStore = {
  async get(key) {
    const found = await Keychain.getGenericPassword({ service: PREFIX + key });
    return found ? found.password : null;
  },
  async set(key, value) {
    const saved = await Keychain.setGenericPassword('token', value, {
      service: PREFIX + key,
      accessible: Keychain.ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!saved) throw new Error('The keychain refused the token');
  },
  async remove(keys) {
    for (const key of keys) await Keychain.resetGenericPassword({ service: PREFIX + key });
  },
  async keys() {
    const services = await Keychain.getAllGenericPasswordServices();
    return services.filter(name => name.startsWith(PREFIX)).map(name => name.slice(PREFIX.length));
  },
};
