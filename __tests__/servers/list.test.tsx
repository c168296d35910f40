import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { LOGINS } from '../../dev/netbox/logins';
import { connected, restart, see, tap, testAndSave, type } from '../support/app';
import { newNetBox } from '../support/netbox';
import {
  breakStore,
  browsing,
  card,
  deleteServer,
  savedProfiles,
  savedTokens,
  tapOnCard,
  tokensSeenBy,
  withTwoServers,
} from './support';

const activeNames = phone => savedProfiles(phone).flatMap(p => (p.isActive ? p.name : []));

test('a second server becomes the active one, and each gets only its own token', async () => {
  const { phone, lab, production } = await withTwoServers();
  expect((await card('Production')).getByText('Active')).toBeOnTheScreen();
  expect((await card('Production')).getByText(/NetBox 4\.7\.1 · admin/)).toBeOnTheScreen();

  await tapOnCard('Lab', 'Switch');
  await browsing('Lab');
  restart(phone);
  await browsing('Lab');
  expect(tokensSeenBy(lab)).toEqual([LOGINS.field.token]);
  expect(tokensSeenBy(production)).toEqual([LOGINS.admin.token]);
});

test.each(['Production', 'Lab'])('renaming %s keeps its unseen token, and returns', async name => {
  const { phone } = await withTwoServers();
  const tokens = [...phone.secrets.values];
  await tapOnCard(name, 'Edit');
  expect(await screen.findByLabelText('API token')).toHaveProp('value', '');
  await type('Name', 'Renamed');
  await tap('Test & Save');
  await card('Renamed');
  expect(screen.queryByText('Discard what you typed?')).not.toBeOnTheScreen();
  expect([...phone.secrets.values]).toEqual(tokens);
  expect(activeNames(phone)).toEqual([name === 'Lab' ? 'Production' : 'Renamed']);
});

test('a new token for another server replaces the old one, and switches nothing', async () => {
  const { phone } = await withTwoServers();
  await tapOnCard('Lab', 'Edit');
  await type('API token', LOGINS['read-only'].token);
  await tap('Test & Save');
  expect((await card('Lab')).getByText(/Token is read-only/)).toBeOnTheScreen();
  expect(savedTokens(phone)).toEqual([LOGINS.admin.token, LOGINS['read-only'].token]);
  expect(activeNames(phone)).toEqual(['Production']);
});

test('a new token for the active server inherits nothing that the old one read', async () => {
  const { phone, netbox } = await connected();
  const [site] = netbox.data.endpoints['dcim/sites'].records;
  const stored = () => JSON.stringify([...phone.storage.values]);
  await tap('Sites');
  await waitFor(() => expect(stored()).toContain(site.name));
  await tap('Back');
  await tap('Lab');
  await tapOnCard('Lab', 'Edit');
  await type('API token', LOGINS['racks-only'].token);
  await tap('Test & Save');
  await browsing('Lab');
  await waitFor(() => expect(stored()).not.toContain(site.name));
  expect(savedTokens(phone)).toEqual([LOGINS['racks-only'].token]);
});

test('a changed address asks for the token again', async () => {
  const { phone, netbox } = await connected();
  const moved = await newNetBox();
  await tap('Lab');
  await tapOnCard('Lab', 'Edit');
  await testAndSave({ url: moved.url, token: '' });
  await see('Enter the token again');
  expect(screen.getByLabelText('API token')).not.toHaveProp('placeholder', 'Saved');
  expect(moved.requests).toEqual([]);

  await type('Server URL', `${netbox.url}/api/`);
  await see('Leave it empty to keep the saved token.');

  await testAndSave({ url: moved.url, token: LOGINS.admin.token });
  await browsing('Lab');
  expect(savedProfiles(phone)).toMatchObject([{ baseUrl: moved.url, username: 'admin' }]);
  expect(tokensSeenBy(moved)).toEqual([LOGINS.admin.token]);
});

test('leaving the form asks first, ends the test and saves nothing', async () => {
  const { phone } = await connected();
  const other = await newNetBox({ fault: { kind: 'hang', match: 'users/tokens' } });
  await tap('Lab');
  await tap('Add server');
  await tap('Back');
  await tap('Add server');
  await testAndSave({ name: 'Other', url: other.url });
  await screen.findByLabelText('User, passed, field');
  await tap('Back');
  await tap('Cancel');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Other');

  await tap('Back');
  await tap('Discard');
  await card('Lab');
  phone.clock.move(15_000);
  await tap('Back');
  await browsing('Lab');
  expect(savedProfiles(phone)).toHaveLength(1);
});

test('deleting another server stays on the list', async () => {
  const { phone } = await withTwoServers();
  await deleteServer('Lab');
  await waitFor(() => expect(screen.queryByText('Lab')).not.toBeOnTheScreen());
  await card('Production');
  expect(savedTokens(phone)).toEqual([LOGINS.admin.token]);
});

test('deleting the active server moves to another, and the last to the setup prompt', async () => {
  const { phone } = await withTwoServers();
  await deleteServer('Production');
  fireEvent.press(await browsing('Lab'));
  await deleteServer('Lab');
  await see(/Connect to your NetBox/);
  expect(screen.getByLabelText('Server URL')).toHaveProp('value', '');
  await waitFor(() => expect([...phone.storage.values.keys()].join()).not.toContain('cache/'));
  expect(savedTokens(phone)).toEqual([]);
});

test('a switch that cannot be stored says so, and changes nothing', async () => {
  const { phone } = await withTwoServers();
  breakStore(phone.storage, 'set');
  await tapOnCard('Lab', 'Switch');
  await see('Could not save on this phone');
  expect((await card('Production')).getByText('Active')).toBeOnTheScreen();
});

test('after a switch, a late answer of the old server is neither shown nor stored', async () => {
  const { phone, lab, production } = await withTwoServers();
  const [site] = production.data.endpoints['dcim/sites'].records;
  production.data.endpoints['dcim/sites'].records = [{ ...site, name: 'Late', display: 'Late' }];
  const { transport } = phone;
  const held = [];
  // The answer has left the server, so cancelling can no longer stop it.
  phone.transport = async request => {
    const answer = await transport(request);
    if (answer.body.includes('"Late"')) await new Promise(arrive => held.push(arrive));
    return answer;
  };
  const { tokenRef } = savedProfiles(phone).find(profile => profile.isActive);
  await tap('Back');
  await tap('Sites');
  await waitFor(() => expect(held).not.toEqual([]));
  await tap('Settings', 'tab');
  await tap('Servers');
  await tapOnCard('Lab', 'Switch');
  await browsing('Lab');

  await tap('Sites');
  held.forEach(arrive => arrive());
  await screen.findAllByText(lab.data.endpoints['dcim/sites'].records[0].name);
  expect(screen.queryByText('Late', { includeHiddenElements: true })).not.toBeOnTheScreen();
  expect([...phone.storage.values.values()].join()).not.toContain('"Late"');
  expect([...phone.storage.values.keys()].join()).not.toContain(tokenRef);
});
