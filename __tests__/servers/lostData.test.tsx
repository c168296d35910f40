import { screen, waitFor } from '@testing-library/react-native';
import { LOGINS } from '../../dev/netbox/logins';
import { connected, launch, restart, see, tap, type } from '../support/app';
import {
  breakStore,
  browsing,
  card,
  deleteServer,
  savedProfiles,
  savedTokens,
  tapOnCard,
  withTwoServers,
} from './support';

const TOKEN = LOGINS.field.token;
const GONE = 'This server’s token is no longer on this phone';
const UNREADABLE = 'Saved data could not be read';

test('a profile whose token is gone asks for it again', async () => {
  const { phone, netbox } = await connected();
  phone.secrets.values.clear();
  restart(phone);
  await see(GONE);
  expect(screen.getByLabelText('Server URL')).toHaveDisplayValue(netbox.url);
  await type('API token', TOKEN);
  await tap('Test & Save');
  await browsing('Lab');
  expect(savedProfiles(phone)).toHaveLength(1);
});

test('without their tokens, servers can still be switched and deleted', async () => {
  const { phone, lab, production } = await withTwoServers();
  phone.secrets.values.clear();
  await tapOnCard('Lab', 'Switch');
  await screen.findByDisplayValue(lab.url);
  await tap('Servers');
  await tapOnCard('Production', 'Switch');
  await screen.findByDisplayValue(production.url);

  await tap('Servers');
  await deleteServer('Production');
  await screen.findByDisplayValue(lab.url);
  await tap('Servers');
  await deleteServer('Lab');
  expect(await see(/Connect to your NetBox/)).toBeOnTheScreen();
});

test('editing a server whose token is gone asks for it', async () => {
  const { phone } = await withTwoServers();
  phone.secrets.values.delete(savedProfiles(phone)[0].tokenRef);
  await tapOnCard('Lab', 'Edit');
  await tap('Test & Save');
  await see(GONE);
  expect(screen.getByLabelText('API token')).not.toHaveProp('placeholder', 'Saved');
  await type('API token', TOKEN);
  await tap('Test & Save');
  await card('Lab');
  expect(savedTokens(phone)).toContain(TOKEN);
});

test('a keychain that cannot be read at launch gives Retry, and loses nothing', async () => {
  const { phone } = await connected();
  const mend = breakStore(phone.secrets, 'get');
  restart(phone);
  await see(UNREADABLE);
  expect(screen.queryByText(GONE)).not.toBeOnTheScreen();
  mend();
  await tap('Retry');
  await browsing('Lab');
});

test('a keychain that cannot be read while editing gives Retry', async () => {
  const { phone } = await connected();
  const mend = breakStore(phone.secrets, 'get');
  await tap('Lab');
  await tapOnCard('Lab', 'Edit');
  await type('Name', 'Renamed');
  await tap('Test & Save');
  await see(UNREADABLE);
  mend();
  await tap('Retry');
  await card('Renamed');
  expect(savedTokens(phone)).toEqual([TOKEN]);
});

test('a list of servers that cannot be read gives Retry, and loses nothing', async () => {
  const { phone } = await connected();
  const { get } = phone.storage;
  phone.storage.get = key => (key === 'profiles' ? Promise.reject(new Error('Busy')) : get(key));
  restart(phone);
  await see(UNREADABLE);
  expect(savedTokens(phone)).toEqual([TOKEN]);
  phone.storage.get = get;
  await tap('Retry');
  await browsing('Lab');
});

test('a damaged list of servers is kept until the user chooses to start over', async () => {
  const { phone } = await connected();
  screen.unmount();
  phone.storage.values.set('profiles', '{"version":1,"val');
  launch(phone);
  await tap('Retry');
  await tap('Start over');
  expect(phone.storage.values.get('profiles')).toBe('{"version":1,"val');
  expect(savedTokens(phone)).toEqual([TOKEN]);

  await tap('Delete');
  await see(/Connect to your NetBox/);
  await waitFor(() => expect(savedTokens(phone)).toEqual([]));
});

test('a token that outlived an uninstall is removed', async () => {
  const { phone } = await connected();
  screen.unmount();
  phone.storage.values.clear();
  launch(phone);
  await waitFor(() => expect(savedTokens(phone)).toEqual([]));
});
