import { screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { createRuntime } from '../../src/app/runtime';
import { connected } from '../support/app';
import {
  DAY,
  freezeTime,
  MINUTE,
  newAccount,
  settle,
  STORE_NAMES,
  watchForeground,
  WEEK,
} from './support/stores';

const shifts = fc.oneof(
  fc.constantFrom(1, -1, DAY, WEEK - 1, WEEK, -WEEK),
  fc.integer({ min: -3 * DAY, max: 10 * DAY }),
);
const step = (name, argument = fc.constant(undefined)) => fc.tuple(fc.constant(name), argument);
const steps = fc.array(
  fc.oneof(
    { weight: 3, arbitrary: step('buy', fc.constantFrom('monthly', 'annual', 'lifetime')) },
    { weight: 5, arbitrary: step('moveClock', shifts) },
    { weight: 2, arbitrary: step('setOnline', fc.boolean()) },
    { weight: 2, arbitrary: step('setStoreUp', fc.boolean()) },
    ...['lapse', 'refund', 'restart', 'restore'].map(name => step(name)),
  ),
  { maxLength: 40, size: 'max' },
);

/** A phone with a saved server, whose storage each run starts from. */
let setUp;
beforeEach(async () => {
  setUp = (await connected()).phone;
  screen.unmount();
  setUp.storage.values.delete('entitlement');
});

freezeTime();

async function run(storeName, sequence) {
  const foreground = watchForeground();
  const { store, connect, setOnline, clock, connectivity, storage } = newAccount(storeName);
  setUp.storage.values.forEach((value, key) => storage.values.set(key, value));
  let runtime, stop;

  // What should be so, worked out without the app.
  const owned = new Set();
  let storeUp = true;
  let lastCheck;
  const reachable = () => storeUp && connectivity.isOnline();
  const recent = () => clock.now() >= lastCheck.at && clock.now() < lastCheck.at + WEEK;
  function expectCheck() {
    if (reachable()) lastCheck = { active: owned.size > 0, at: clock.now() };
  }

  /** This happens in the store's own app, from which the user then returns. */
  async function lose(event, ...kinds) {
    await store[event]();
    kinds.forEach(kind => owned.delete(kind));
    foreground();
    expectCheck();
  }

  const actions = {
    async buy(plan) {
      await runtime.access.purchase(plan);
      if (reachable()) owned.add(plan === 'lifetime' ? plan : 'subscription');
      expectCheck();
    },
    lapse: () => lose('lapse', 'subscription'),
    refund: () => lose('refund', 'subscription', 'lifetime'),
    restore: () => runtime.access.restore().then(expectCheck),
    setOnline(online) {
      const reconnecting = online && !connectivity.isOnline();
      setOnline(online);
      if (reconnecting) expectCheck();
    },
    setStoreUp(up) {
      storeUp = up;
      store.setMode(up ? 'works' : 'offline');
    },
    moveClock(shift) {
      // The last minute passes as time does, so that the gate looks at the clock.
      clock.move(shift - MINUTE);
      clock.move(MINUTE);
      if (lastCheck.active && !recent()) expectCheck();
    },
    restart() {
      stop?.();
      runtime = createRuntime({ ...setUp, clock, connectivity, storage, billing: connect() });
      stop = runtime.start();
      expectCheck();
    },
  };

  try {
    for (const [name, argument] of [['restart'], ...sequence]) {
      await actions[name](argument);
      await settle();
      expect(runtime.current.getState().workspace !== null).toBe(lastCheck.active && recent());
    }
  } finally {
    stop();
  }
}

test.each(STORE_NAMES)(
  'on %s, the workspace is open exactly when the last successful check was active and is under seven days old',
  async storeName => {
    expect.hasAssertions();
    await fc.assert(fc.asyncProperty(steps, sequence => run(storeName, sequence)));
  },
);
