import { randomBytes } from 'node:crypto';
import { DeviceEventEmitter, NativeModules } from 'react-native';
import { nativeNetworking } from './nativeNetworking';

const LIBRARIES = 'react-native/Libraries';
const ANDROID_FILES = ['Utilities/Platform', 'Utilities/BackHandler', 'Network/RCTNetworking'];
const LIFETIME = 'app.rackpocket.lifetime';

const emit = (event, payload) => DeviceEventEmitter.emit(event, payload);
const emitter = { addListener() {}, removeListeners() {} };
const subscribe = () => ({ remove() {} });

const asyncStorage = rows => ({
  getValues: async (_, keys) => keys.map(key => ({ key, value: rows.get(key) ?? null })),
  setValues: async (_, entries) => entries.forEach(({ key, value }) => rows.set(key, value)),
  async removeValues(_, keys) {
    if (keys.length > 999) throw new Error('too many SQL variables');
    keys.forEach(key => rows.delete(key));
  },
  getKeys: async () => [...rows.keys()],
});

const keychainManager = items => ({
  async setGenericPasswordForOptions(options, username, password) {
    items.set(options.service, { ...options, username, password });
    return { service: options.service };
  },
  getGenericPasswordForOptions: async ({ service }) => items.get(service) ?? false,
  resetGenericPasswordForOptions: async ({ service }) => items.delete(service),
  getAllGenericPasswordServices: async () => [...items.keys()],
});

/** Each store with one product on sale, which the account may own. */
const stores = account => ({
  ios: {
    StoreKitIOS: {
      products: async () => [{ id: LIFETIME, displayPrice: '€89.00', price: 89 }],
      currentEntitlements: async () =>
        account.paid
          ? [{ id: '1', productID: LIFETIME, isVerified: true, isFreeTrial: false }]
          : [],
      unfinished: async () => [],
      observeUpdates() {},
      onUpdate: subscribe,
    },
  },
  android: {
    PlayBillingAndroid: {
      startConnection: async () => ({ responseCode: 0 }),
      async queryProductDetails(type) {
        const price = { formattedPrice: '€89.00', priceAmountMicros: 89e6 };
        const product = { productId: LIFETIME, oneTimePurchaseOfferDetails: price };
        return { responseCode: 0, products: type === 'inapp' ? [product] : [] };
      },
      async queryPurchases(type) {
        const purchase = {
          products: [LIFETIME],
          purchaseToken: '1',
          purchaseState: 1,
          isAcknowledged: true,
        };
        return { responseCode: 0, purchases: type === 'inapp' && account.paid ? [purchase] : [] };
      },
      onPurchasesUpdated: subscribe,
    },
  },
});

/** What the native halves hold, and what a user can do to the phone. */
export const phone = {
  rows: new Map(),
  keychain: new Map(),
  account: { paid: false },
  network: nativeNetworking(emit),
  joinNetwork(type) {
    const isConnected = !['none', 'unknown'].includes(type);
    emit('netInfo.networkStatusDidChange', { type, isConnected });
  },
  pressBack: () => emit('hardwareBackPress'),
};

/** Makes the test file's React Native a phone's. Every library's JavaScript stays its own. */
export function installNativeHalves(os) {
  // Jest's preset picks the iOS files.
  for (const file of os === 'android' ? ANDROID_FILES : []) {
    jest.doMock(`${LIBRARIES}/${file}`, () => jest.requireActual(`${LIBRARIES}/${file}.android`));
  }

  const { rows, keychain, account, network } = phone;
  Object.assign(NativeModules, stores(account)[os], {
    Networking: { ...emitter, ...network.module },
    RNAsyncStorage: asyncStorage(rows),
    RNKeychainManager: keychainManager(keychain),
    RNGetRandomValues: { getRandomBase64: length => randomBytes(length).toString('base64') },
    RNCClipboard: emitter,
    RNCNetInfo: {
      ...emitter,
      configure() {},
      // What it says until the system has told it more.
      getCurrentState: async () => ({ type: 'unknown', isConnected: false }),
    },
    ReactNativeBlobUtil: {
      ...emitter,
      getConstants: () => ({ CacheDir: '/caches' }),
      fetchBlob() {},
      fetchBlobForm() {},
      exists: (_, answer) => answer(false),
    },
  });

  Object.assign(globalThis, {
    // Tells get-random-values that it may call its native half.
    nativeCallSyncHook() {},
    XMLHttpRequest: jest.requireActual(`${LIBRARIES}/Network/XMLHttpRequest`).default,
    AbortController: jest.requireActual('abort-controller/dist/abort-controller').AbortController,
    fetch: jest.requireActual('whatwg-fetch').fetch,
  });
}
