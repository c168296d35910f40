import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { connected, see, tap, visit } from '../support/app';

const CRASHED = 'This screen ran into a problem';

/** Opens Servers on a phone whose clock throws, which that screen reads as it is drawn. */
async function crashServers() {
  const { phone } = await connected();
  phone.transport = jest.fn(phone.transport);
  visit(phone, '/settings');
  await see('Active server');
  await whenQuiet(phone.transport);

  // React logs what a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const brokenClock = jest.spyOn(phone.clock, 'now').mockImplementation(() => {
    throw new Error('The clock is broken');
  });
  const waysOut = [
    phone.transport.mockClear(),
    jest.spyOn(globalThis, 'fetch'),
    jest.spyOn(phone.storage, 'set'),
    ...['getProducts', 'getEntitlement', 'purchase', 'restore'].map(call =>
      jest.spyOn(phone.billing, call),
    ),
  ];
  await tap(/^Servers/);
  await see(CRASHED);
  await whenQuiet(phone.transport);
  return { brokenClock, waysOut };
}

/** Waits until every request has its answer, and no answer has led to another request. */
async function whenQuiet({ mock }) {
  for (let answered = -1; answered < mock.results.length;) {
    answered = (await Promise.allSettled(mock.results.map(({ value }) => value))).length;
    await new Promise(resolve => setTimeout(resolve, 100));
  }
}

afterEach(() => [console.error, globalThis.fetch].forEach(spy => spy.mockRestore()));

test('a screen that throws says so, offers a way back, and sends and stores nothing', async () => {
  const { brokenClock, waysOut } = await crashServers();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(CRASHED);
  expect(waysOut.flatMap(way => way.mock.calls)).toEqual([]);

  brokenClock.mockRestore();
  await tap('Back');
  expect(await see('Active server')).toBeOnTheScreen();
  expect(screen.queryByText(CRASHED)).toBeNull();
});

test('Retry draws the screen once the cause has gone', async () => {
  const { brokenClock } = await crashServers();
  await tap('Retry');
  expect(await see(CRASHED)).toBeOnTheScreen();

  brokenClock.mockRestore();
  await tap('Retry');
  expect(await see('Add server')).toBeOnTheScreen();
});
