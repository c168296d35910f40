import { screen, waitFor } from '@testing-library/react-native';
import { LOGINS } from '../../dev/netbox/logins';
import { connected, restart, see, tap, type } from '../support/app';
import { browsing, card, moveApp, savedProfiles } from './support';

const DAY_MS = 24 * 60 * 60 * 1000;
const LOCKED = 'Your token cannot read this type';
const MOVED_ON = 'Unsupported NetBox version 5.0.0; needs 4.6.0+ in 4.x';

/** Connects, and waits for the check that runs behind the new workspace. */
async function settled(options) {
  const { phone, netbox } = await connected(options);
  const checks = () => netbox.requests.filter(({ url }) => url.includes('users/tokens'));
  await waitFor(() => expect(checks()).toHaveLength(2));
  await tap('Lab');
  await tap('Back');
  return { phone, netbox };
}

test('the workspace opens from what is stored while the server is silent', async () => {
  const { phone, netbox } = await connected();
  netbox.behaviour.fault = { kind: 'hang' };
  restart(phone);
  await tap('Settings', 'tab');
  expect(await see('4.6.8')).toBeOnTheScreen();
  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

test.each([
  ['a launch', restart],
  ['a return to the app', () => moveApp('active')],
])('%s refreshes the version, the user and the time of the connection', async (_, open) => {
  const { phone, netbox } = await settled();
  netbox.behaviour.version = '4.7.2';
  netbox.logins.field.user.username = 'renamed';
  phone.clock.move(DAY_MS);
  const before = phone.clock.now();
  open(phone);
  await tap('Settings', 'tab');
  await see('4.7.2');
  await see('renamed');
  expect(Date.parse(savedProfiles(phone)[0].lastConnectedAt)).toBeGreaterThanOrEqual(before);
});

test('a server that has left 4.x says so for as long as that is true', async () => {
  const { phone, netbox } = await connected();
  netbox.behaviour.version = '5.0.0';
  restart(phone);
  await see(MOVED_ON);

  netbox.behaviour.fault = { kind: 'hang', match: '/status/' };
  netbox.requests.length = 0;
  await tap('Settings', 'tab');
  await waitFor(() => expect(netbox.requests.map(({ url }) => url)).toContain('/api/status/'));
  expect(screen.getByText(MOVED_ON)).toBeOnTheScreen();
  expect(screen.getByText('5.0.0')).toBeOnTheScreen();

  Object.assign(netbox.behaviour, { version: '4.6.9', fault: null });
  restart(phone);
  await tap('Settings', 'tab');
  await see('4.6.9');
  expect(screen.queryByText(MOVED_ON)).not.toBeOnTheScreen();
});

test('a token that has stopped working locks no tile, and Edit replaces it', async () => {
  const { phone, netbox } = await connected();
  netbox.logins.field.rejection = 'Token expired';
  restart(phone);
  await see('Token rejected');
  await see(/has expired/);
  expect(screen.queryByText(LOCKED)).not.toBeOnTheScreen();

  await tap('Edit');
  await type('API token', LOGINS.admin.token);
  await tap('Test & Save');
  await browsing('Lab');
  expect(screen.queryByText('Token rejected')).not.toBeOnTheScreen();
});

test('a token that stops in the middle of browsing is flagged until it works again', async () => {
  const { netbox } = await settled();
  netbox.logins.field.rejection = 'Token disabled';
  await tap('Racks');
  await see(/is disabled/);
  await tap('Settings', 'tab');
  await see(/is disabled/);

  await tap('Edit');
  delete netbox.logins.field.rejection;
  await tap('Test & Save');
  await screen.findByRole('heading', { name: 'Settings' });
  await waitFor(() => expect(screen.queryByText('Token rejected')).not.toBeOnTheScreen());
});

test.each([
  [200, "This is not NetBox's API"],
  [403, 'The server answered with error 403'],
  [429, 'The server answered with error 429'],
  [502, 'The server answered with error 502'],
])('HTML with status %i is a banner with Retry over the cache', async (status, title) => {
  const { phone, netbox } = await connected();
  const [site] = netbox.data.endpoints['dcim/sites'].records;
  await tap('Sites');
  await waitFor(() => expect([...phone.storage.values.values()].join()).toContain(site.name));
  netbox.behaviour.fault = { kind: 'html', status };
  restart(phone);
  await see(title);
  expect(screen.queryByText(LOCKED)).not.toBeOnTheScreen();

  await tap('Sites');
  await screen.findAllByText(site.name);
  await see(title);
  expect(screen.queryByText(/Sign in to continue|<html/)).not.toBeOnTheScreen();
  await tap('Retry');
  netbox.behaviour.fault = null;
  await waitFor(() => expect(screen.queryByText(title)).not.toBeOnTheScreen());
});

test.each([
  ['field', /Token may change bookmarks · No expiry/],
  ['read-only', /Token is read-only · No expiry/],
  ['expiring', /Token expires on \d+ \w+ \d{4}/],
])('the profile tells the terms of the %s token', async (login, terms) => {
  await connected({ token: LOGINS[login].token });
  await tap('Lab');
  expect((await card('Lab')).getByText(terms)).toBeOnTheScreen();
});

test('the warning comes in the last 14 days of a token, also offline', async () => {
  const { phone, netbox } = await connected();
  netbox.logins.field.expiresInDays = 14.1;
  restart(phone);
  await tap('Lab');
  await see(/Token expires on/);
  await tap('Back');
  await browsing('Lab');
  expect(screen.queryByText(/Token expires on/)).not.toBeOnTheScreen();

  phone.connectivity.setOnline(false);
  phone.clock.move(0.2 * DAY_MS);
  restart(phone);
  await tap('Settings', 'tab');
  await see(/Token expires on/);
  await tap('Edit');
  expect(await see('Edit server')).toBeOnTheScreen();
});
