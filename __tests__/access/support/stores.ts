import { AppState } from 'react-native';
import { createStore } from 'zustand';
import { createLocalBilling } from '../../../dev/billing';
import { createMovableClock } from '../../../dev/clock';
import { appStore } from '../../../modules/store-billing/src/appStore';
import { googlePlay } from '../../../modules/store-billing/src/googlePlay';
import { createStoreBilling } from '../../../modules/store-billing/src/storeBilling';
import { memoryStore } from '../../support/phone';
import { fakePlayBilling } from './playBilling';
import { fakeStoreKit } from './storeKit';

export const MINUTE = 60_000;
export const DAY = 24 * 60 * MINUTE;
export const WEEK = 7 * DAY;

/** Each gives the store's switches, and `connect`, which makes the billing as a launch does. */
const STORES = {
  'the local billing'(services) {
    const store = createLocalBilling({ ...services, storage: memoryStore() });
    return { store, connect: () => store };
  },
  'the App Store'(services) {
    const store = fakeStoreKit(services);
    return { store, connect: () => createStoreBilling(appStore(store.native), services) };
  },
  'Google Play'(services) {
    const store = fakePlayBilling(services);
    return {
      store,
      connect: () => createStoreBilling(googlePlay(store.native, services), services),
    };
  },
};

export const STORE_NAMES = Object.keys(STORES);

/** A store account that has bought nothing, on a phone that is online. */
export function newAccount(storeName) {
  const online = createStore(() => true);
  const services = {
    clock: createMovableClock(),
    storage: memoryStore(),
    connectivity: { isOnline: online.getState, onChange: online.subscribe },
  };
  const { store, connect } = STORES[storeName](services);
  return { ...services, setOnline: online.setState, store, connect, billing: connect() };
}

/** Stops time for a file's tests, so that only they move it. */
export function freezeTime() {
  beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-10T12:00:00Z') }));
  afterEach(() => jest.useRealTimers());
}

/** With time frozen, lets everything happen that can. */
export const settle = () => jest.advanceTimersByTimeAsync(0);

/** Stands in for the phone's side of AppState. Returns the way to bring the app to the front. */
export function watchForeground() {
  const listeners = new Set();
  AppState.addEventListener.mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return () => [...listeners].forEach(listener => listener('active'));
}

/** Has the next call of a method work out its answer at once, and give it only when released. */
export function delayNext(object, method) {
  const original = object[method];
  let release;
  const released = new Promise(resolve => (release = resolve));
  object[method] = (...args) => {
    object[method] = original;
    return Promise.all([original(...args), released]).then(([answer]) => answer);
  };
  return release;
}
