import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import app from '../../app.json';
import { themes } from '../../src/shared/theme';
import { connected, restart, see, tap } from '../support/app';

const cacheKeys = phone => [...phone.storage.values.keys()].filter(key => key.startsWith('cache/'));

async function inSettings() {
  const started = await connected();
  await see('120');
  await tap('Settings', 'tab');
  return started;
}

async function confirm(action, question) {
  await tap(action);
  await see(question);
  fireEvent.press(screen.getAllByText(action).at(-1));
}

test('it shows the server, the user and the app’s version', async () => {
  const { netbox } = await inSettings();
  for (const fact of ['Lab', netbox.url, '4.6.8', 'field', app.version]) {
    expect(await see(fact)).toBeOnTheScreen();
  }
});

test('the chosen appearance outlasts a restart', async () => {
  const { phone } = await inSettings();
  await tap('Dark', 'radio');
  restart(phone);
  expect(await see('Devices')).toHaveStyle({ color: themes.dark.ink });
  expect(phone.setColorScheme.mock.calls).toEqual([['dark'], ['dark']]);
});

test('Clear cache asks first, and keeps the profile and the purchase', async () => {
  const { phone } = await inSettings();
  await tap('Clear cache');
  await tap('Cancel');
  expect(cacheKeys(phone)).not.toEqual([]);

  await confirm('Clear cache', 'Clear the cache?');
  await see('Cache cleared');
  expect(cacheKeys(phone)).toEqual([]);
  restart(phone);
  await see('Devices');
});

test('Clear cache also empties a list that another tab has open', async () => {
  const { phone, netbox } = await connected();
  const [site] = netbox.data.endpoints['dcim/sites'].records;
  await tap('Sites');
  await see(site.name);
  await tap('Settings', 'tab');
  phone.connectivity.setOnline(false);
  await confirm('Clear cache', 'Clear the cache?');
  await see('Cache cleared');
  await tap('Browse', 'tab');
  await see(/no saved copy/);
  expect(screen.queryByText(site.name)).toBeNull();
});

test('Delete all profiles removes tokens and caches, and keeps the purchase', async () => {
  const { phone } = await inSettings();
  await confirm('Delete all profiles', 'Delete every profile?');
  await see('Server Setup');
  await waitFor(() => expect([...cacheKeys(phone), ...phone.secrets.values]).toEqual([]));
  restart(phone);
  await see('Server Setup');
});
