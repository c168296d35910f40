/** Starts `index.js` and uses the app. `ios.test.ts` and `android.test.ts` each run this file. */
import { once } from 'node:events';
import { createServer } from 'node:https';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { AppRegistry, Platform } from 'react-native';
import { localCertificate } from '../../dev/netbox/certificate';
import { LOGINS } from '../../dev/netbox/logins';
import { see, tap, testAndSave } from '../support/app';
import { newNetBox } from '../support/netbox';
import { phone } from './nativeHalves';

const { token } = LOGINS.field;
const launch = () => {
  const Root = registered.get('Rackpocket')();
  render(<Root />);
};
const goBack = () => (Platform.OS === 'android' ? act(phone.pressBack) : tap('Back'));
let registered, netbox, site;

async function connect() {
  launch();
  await testAndSave({ url: netbox.url });
  await screen.findByRole('tab', { name: 'Browse' });
}

beforeAll(async () => {
  // Hermes has no `crypto`. Making the certificate is the last thing that needs Node's.
  await localCertificate();
  delete globalThis.crypto;
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../../index');
  registered = new Map(register.mock.calls);
});

beforeEach(async () => {
  netbox = await newNetBox();
  [site] = netbox.data.endpoints['dcim/sites'].records;
  phone.rows.clear();
  phone.keychain.clear();
  phone.account.paid = true;
  phone.joinNetwork('unknown');
  phone.network.sent.length = 0;
  phone.network.trust(netbox.ca);
});

test("a fresh install stops at the paywall, with the store's price", async () => {
  phone.account.paid = false;
  launch();
  await screen.findAllByText(/€89\.00/);
  expect(screen.queryByLabelText('Server URL')).toBeNull();
});

test("the token is kept in this device's keychain alone, and goes to the server alone", async () => {
  await connect();
  screen.unmount();
  launch();
  await tap('Sites');
  await see(site.display);

  expect([...phone.keychain.values()]).toMatchObject([
    { password: token, accessible: 'AccessibleWhenUnlockedThisDeviceOnly' },
  ]);
  expect([...phone.rows.values()].join()).not.toContain(token);
  for (const { url, headers, withCredentials } of phone.network.sent) {
    expect(new URL(url).origin).toBe(netbox.url);
    expect(headers).toEqual({ authorization: `Bearer ${token}` });
    expect(withCredentials).toBe(false);
  }
});

test("a server is refused until the phone trusts its certificate's CA", async () => {
  phone.network.trust(undefined);
  launch();
  await testAndSave({ url: netbox.url });
  await see('Server certificate not trusted');

  phone.network.trust(netbox.ca);
  await tap('Test & Save');
  expect(await screen.findByRole('tab', { name: 'Browse' })).toBeOnTheScreen();
});

test('a list that was left with Back opens again without a network', async () => {
  await connect();
  await tap('Sites');
  await see(site.display);
  await goBack();
  await waitFor(() => expect(screen.queryByText(site.display)).toBeNull());

  act(() => phone.joinNetwork('none'));
  await tap('Sites');
  await see(site.display);
  expect(await see(/^Cached/)).toBeOnTheScreen();
});

test('an answer that never ends is refused for its size', async () => {
  const { cert, key } = await localCertificate();
  const server = createServer({ cert, key }, (_, answer) => answer.write(' '.repeat(21e6)));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  try {
    launch();
    await testAndSave({ url: `https://localhost:${server.address().port}` });
    expect(await see('The answer is larger than 20 MB')).toBeOnTheScreen();
  } finally {
    server.close().closeAllConnections();
  }
});

test('a large cache that an old profile left is removed at launch', async () => {
  for (let entry = 0; entry < 2500; entry++) phone.rows.set(`cache/old/entry/${entry}`, '{}');
  await connect();
  await waitFor(() => expect([...phone.rows.keys()].join()).not.toContain('cache/old/'));
});
