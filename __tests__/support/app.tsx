import { fireEvent, render, screen } from '@testing-library/react-native';
import { addresses } from '../../dev/browser/addresses';
import { LOGINS } from '../../dev/netbox/logins';
import { Rackpocket } from '../../src/app/Rackpocket';
import { newNetBox } from './netbox';
import { newPhone } from './phone';

export const launch = phone => render(<Rackpocket services={phone} />);

export function restart(phone) {
  screen.unmount();
  launch(phone);
}

/** Restarts the app on a screen, named by its address in the preview. */
export function visit(phone, address) {
  screen.unmount();
  const linking = { ...addresses, prefixes: ['app:/'], getInitialURL: () => `app:/${address}` };
  render(<Rackpocket services={phone} linking={linking} />);
}

export const see = words => screen.findByText(words);

export async function tap(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false, busy: false }));
}

export async function type(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function testAndSave({ name = 'Lab', url, token = LOGINS.field.token }) {
  await type('Name', name);
  await type('Server URL', url);
  await type('API token', token);
  await tap('Test & Save');
}

/** Installs the app, buys it and connects to a new stand-in. It ends on Browse. */
export async function connected({ token, ...serverOptions } = {}) {
  const [phone, netbox] = await Promise.all([newPhone(), newNetBox(serverOptions)]);
  launch(phone);
  await tap('Purchase');
  await testAndSave({ url: netbox.url, token });
  await screen.findByRole('tab', { name: 'Browse' });
  return { phone, netbox };
}
