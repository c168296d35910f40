import { createAccess } from '../../src/features/access';
import {
  DAY,
  delayNext,
  freezeTime,
  MINUTE,
  newAccount,
  settle,
  watchForeground,
  WEEK,
} from './support/stores';

freezeTime();

let phone, billing, clock, foreground, access, stop;
/** Each verdict that has been on show since launch. */
let shown;

async function launch() {
  stop?.();
  access = createAccess(phone);
  shown = [];
  access.store.subscribe(({ verdict }) => {
    if (verdict && verdict !== shown.at(-1)) shown.push(verdict);
  });
  stop = access.start();
  await settle();
}

const state = () => access.store.getState();

async function after(action) {
  await action();
  await settle();
  return state().verdict;
}

beforeEach(async () => {
  foreground = watchForeground();
  phone = newAccount('the local billing');
  ({ billing, clock } = phone);
  await launch();
});

describe('before a purchase', () => {
  test('a store that never answers holds up the paywall for three seconds', async () => {
    billing.setMode('hang');
    await launch();
    expect(shown).toEqual([]);
    await jest.advanceTimersByTimeAsync(3000);
    expect(shown).toEqual(['unpaid']);
  });

  test('a purchase from another phone opens a fresh install with no paywall first', async () => {
    await billing.purchase('lifetime');
    phone.storage.values.clear();
    await launch();
    expect(shown).toEqual(['open']);
  });

  test('a check that began before a purchase cannot undo it', async () => {
    const release = delayNext(billing, 'getEntitlement');
    await after(foreground);
    await access.purchase('monthly');
    expect(await after(release)).toBe('open');
    phone.setOnline(false);
    expect(await after(launch)).toBe('open');
  });

  test('a check made behind the password prompt cannot undo a restore', async () => {
    billing.restore = async () => {
      await after(foreground);
      return (await billing.purchase('annual')).entitlement;
    };
    expect(await access.restore()).toBe('restored');
    expect(state().verdict).toBe('open');
  });

  test('a restore that found nothing cannot undo an approval that came meanwhile', async () => {
    billing.setMode('approval');
    await access.purchase('monthly');
    const release = delayNext(billing, 'restore');
    await after(() => void access.restore());
    await after(billing.approve);
    expect(await after(release)).toBe('open');
  });
});

describe('after a purchase', () => {
  beforeEach(() => access.purchase('monthly'));

  test('launch does not wait for the store', async () => {
    billing.setMode('hang');
    await launch();
    expect(shown).toEqual(['open']);
  });

  test.each([
    ['at launch', () => launch()],
    ['on return to the foreground', () => foreground()],
    ['on reconnecting', () => [false, true].forEach(online => phone.setOnline(online))],
    ['when the store announces a change', () => billing.spendTrial()],
  ])('the seven days start again %s', async (_, trigger) => {
    await after(() => clock.move(3 * DAY));
    expect(Date.parse(state().entitlement.checkedAt)).toBe(clock.now() - 3 * DAY);
    await after(trigger);
    expect(Date.parse(state().entitlement.checkedAt)).toBe(clock.now());
  });

  test('the seven days run out while the app is open, and reconnecting opens it', async () => {
    phone.setOnline(false);
    expect(await after(() => clock.move(WEEK - 1))).toBe('open');
    expect(await after(() => jest.advanceTimersByTimeAsync(1))).toBe('unconfirmed');
    expect(await after(() => phone.setOnline(true))).toBe('open');
  });

  test('it opens by itself when a network with no internet gets some', async () => {
    billing.setMode('offline');
    expect(await after(() => clock.move(WEEK))).toBe('unconfirmed');
    billing.setMode('works');
    expect(await after(() => jest.advanceTimersByTimeAsync(MINUTE))).toBe('open');
  });

  test('coming back online after a month shows no paywall, running or restarted', async () => {
    await launch();
    await after(() => clock.move(30 * DAY));
    expect(shown).toEqual(['open']);
    stop();
    clock.move(30 * DAY);
    await launch();
    expect(shown).toEqual(['open']);
  });

  test('a slow store earns no time beyond the seven days', async () => {
    billing.setMode('hang');
    expect(await after(() => clock.move(WEEK))).toBeNull();
    expect(await after(() => jest.advanceTimersByTimeAsync(3000))).toBe('unconfirmed');
  });

  test.each(['offline', 'hang'])('a check of a store set to %s changes nothing', async mode => {
    const before = state();
    billing.setMode(mode);
    await billing.refund();
    await jest.advanceTimersByTimeAsync(MINUTE);
    expect(state()).toEqual(before);
  });

  test('an answer that arrives after the phone went offline changes nothing', async () => {
    const release = delayNext(billing, 'getEntitlement');
    await after(billing.refund);
    phone.setOnline(false);
    expect(await after(release)).toBe('open');
  });

  test('“not active” closes it at once, and an offline restart does not open it', async () => {
    expect(await after(billing.refund)).toBe('lapsed');
    phone.setOnline(false);
    await launch();
    expect(shown).toEqual(['lapsed']);
  });

  test('a clock set back before the last check needs a new one', async () => {
    phone.setOnline(false);
    clock.move(-DAY);
    expect(await after(foreground)).toBe('unconfirmed');
    expect(await after(() => phone.setOnline(true))).toBe('open');
  });

  test.each([
    ['cut short', text => text.slice(0, -5)],
    ['without a readable date', text => text.replace(/"checkedAt":"[^"]+"/, '"checkedAt":"soon"')],
  ])('a stored entitlement %s opens nothing until the store answers', async (_, damage) => {
    phone.storage.values.set('entitlement', damage(phone.storage.values.get('entitlement')));
    phone.setOnline(false);
    await launch();
    expect(shown).toEqual([expect.not.stringMatching('open')]);
    expect(await after(() => phone.setOnline(true))).toBe('open');
  });

  test('storage that could not be read at launch is read again', async () => {
    phone.setOnline(false);
    jest.spyOn(phone.storage, 'get').mockRejectedValueOnce(new Error('Locked'));
    expect(await after(launch)).toBe('unpaid');
    expect(await after(foreground)).toBe('open');
  });
});

test('a full disk does not keep a buyer out', async () => {
  phone.storage.set = () => Promise.reject(new Error('Disk full'));
  expect(await after(() => access.purchase('annual'))).toBe('open');
});
