import { fireEvent, screen, within } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { LOGINS } from '../../dev/netbox/logins';
import { connected, launch, tap, testAndSave } from '../support/app';
import { newNetBox } from '../support/netbox';
import { newPhone } from '../support/phone';

/** Installs the app and buys it. It ends on Server Setup. */
export async function atSetup(serverOptions = {}) {
  const [phone, netbox] = await Promise.all([newPhone(), newNetBox(serverOptions)]);
  launch(phone);
  await tap('Purchase');
  await screen.findByLabelText('Server URL');
  return { phone, netbox };
}

/** Waits for Browse, with that server's name in its header. */
export async function browsing(name) {
  await screen.findByRole('heading', { name: 'Browse' });
  return screen.findByRole('button', { name });
}

/** Connects to Lab, then adds Production with another user's token. It ends on Servers. */
export async function withTwoServers() {
  const { phone, netbox: lab } = await connected();
  const production = await newNetBox({ version: '4.7.1' });
  await tap('Lab');
  await tap('Add server');
  await testAndSave({ name: 'Production', url: production.url, token: LOGINS.admin.token });
  fireEvent.press(await browsing('Production'));
  await screen.findByRole('heading', { name: 'Servers' });
  return { phone, lab, production };
}

export const card = async name => within(await screen.findByLabelText(name));

export async function tapOnCard(name, action) {
  fireEvent.press((await card(name)).getByRole('button', { name: action }));
}

export async function deleteServer(name) {
  await tapOnCard(name, 'Delete');
  await tapOnCard(`Delete ${name}?`, 'Delete');
}

export const savedProfiles = phone =>
  JSON.parse(phone.storage.values.get('profiles') ?? '{"value":[]}').value;

export const savedTokens = phone => [...phone.secrets.values.values()];

export const tokensSeenBy = netbox => [
  ...new Set(netbox.requests.map(({ headers }) => headers.authorization?.replace('Bearer ', ''))),
];

beforeEach(() => AppState.addEventListener.mockClear());

export const moveApp = state =>
  AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state));

/** Makes one method of a store fail. Returns the way to mend it. */
export function breakStore(store, method) {
  const working = store[method];
  store[method] = () => Promise.reject(new Error('The store failed'));
  return () => void (store[method] = working);
}
