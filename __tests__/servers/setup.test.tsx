import { once } from 'node:events';
import { createServer } from 'node:http';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { makeCertificate } from '../../dev/netbox/certificate';
import { LOGINS } from '../../dev/netbox/logins';
import { see, tap, testAndSave, type } from '../support/app';
import { newNetBox } from '../support/netbox';
import {
  atSetup,
  breakStore,
  browsing,
  moveApp,
  savedProfiles,
  savedTokens,
  tokensSeenBy,
} from './support';

const TOKEN = LOGINS.field.token;
const [KEY, SECRET] = TOKEN.split('.');

async function expectRefusal(phone, title, advice) {
  expect(await see(title)).toBeOnTheScreen();
  expect(screen.getByText(advice)).toBeOnTheScreen();
  expect([savedProfiles(phone), savedTokens(phone)]).toEqual([[], []]);
}

test('what was pasted is saved clean, and the token only in the keychain', async () => {
  const { phone, netbox } = await atSetup();
  await testAndSave({
    name: ' Lab ',
    url: `${netbox.url}/dcim/devices/12/?tab=x`,
    token: `Bearer ${TOKEN}\n`,
  });
  await browsing('Lab');
  expect(savedProfiles(phone)).toMatchObject([
    { name: 'Lab', baseUrl: netbox.url, serverVersion: '4.6.8', username: 'field', userId: 7 },
  ]);
  expect(savedTokens(phone)).toEqual([TOKEN]);
  const elsewhere = JSON.stringify([[...phone.storage.values], netbox.requests.map(r => r.url)]);
  expect(elsewhere).not.toContain(SECRET);
  expect(elsewhere).not.toContain(KEY.replace('nbt_', ''));
});

test('the steps show as they pass, and nothing is saved before the last', async () => {
  const { phone, netbox } = await atSetup({ fault: { kind: 'hang', match: 'authentication' } });
  await testAndSave({ url: netbox.url });
  await screen.findByLabelText('User, checking');
  expect(screen.getByLabelText('Server reached, passed')).toBeOnTheScreen();
  expect(screen.getByLabelText('Version, passed, 4.6.8')).toBeOnTheScreen();

  phone.clock.move(15_000);
  await expectRefusal(phone, 'The server took too long', /15 seconds/);
  expect(screen.getByLabelText('User, failed')).toBeOnTheScreen();
});

test('a mistake in a field is named, and nothing is sent', async () => {
  const { phone, netbox } = await atSetup();
  for (const [typed, title, advice] of [
    [{ name: ' ' }, 'A name takes 1 to 40 characters', /Lab will do/],
    [{ url: '' }, 'Enter the server’s address', /any NetBox page/],
    [{ name: 'x'.repeat(41) }, 'A name takes 1 to 40 characters', /Lab will do/],
    [{ name: TOKEN }, 'That looks like a token', /last field/],
    [{ url: netbox.url.replace('https', 'http') }, 'HTTPS required', /https:\/\/ address/],
    [{ token: KEY }, 'Token rejected', /nbt_<key>\.<secret>/],
    [{ url: netbox.url.replace('//', '//me:pw@') }, /user name or password/, /up to the @/],
    [{ token: SECRET }, 'Token rejected', /nbt_<key>\.<secret>/],
    [{ token: '' }, 'Enter the token', /nbt_<key>\.<secret>/],
  ]) {
    await testAndSave({ url: netbox.url, ...typed });
    await expectRefusal(phone, title, advice);
  }
  expect(netbox.requests).toEqual([]);

  await testAndSave({ url: netbox.url, name: '🗄'.repeat(40) });
  await browsing('🗄'.repeat(40));
});

test.each([
  ['unknown', `${KEY}.${'x'.repeat(40)}`, /does not know this token/],
  ['expired', LOGINS.expired.token, /has expired/],
  ['disabled', LOGINS.disabled.token, /is disabled/],
  ['for another network', LOGINS['other-network'].token, /not allowed from this address/],
])('a token that is %s is told apart, and what was typed stays', async (_, token, advice) => {
  const { phone, netbox } = await atSetup();
  await testAndSave({ url: netbox.url, token });
  await expectRefusal(phone, 'Token rejected', advice);
  expect(screen.getByLabelText('Server reached, passed')).toBeOnTheScreen();
  expect(screen.getByLabelText('API token')).toHaveDisplayValue(token);

  await type('API token', TOKEN);
  await tap('Test & Save');
  await browsing('Lab');
});

test.each([
  [{ version: '4.5.9' }, 'Unsupported NetBox version 4.5.9; needs 4.6.0+ in 4.x', /Use a server/],
  [{ version: '5.0.0' }, 'Unsupported NetBox version 5.0.0; needs 4.6.0+ in 4.x', /Use a server/],
  [{ anonymous: true }, 'Token rejected', /Authorization header/],
  [{ fault: { kind: 'status', status: 401 } }, 'Token rejected', /Authorization header/],
  [{ fault: { kind: 'status', status: 403 } }, 'Token rejected', /Authorization header/],
  [{ fault: { kind: 'drop' } }, 'No answer from the server', /VPN\?/],
  [{ fault: { kind: 'html', status: 200 } }, "This is not NetBox's API", /sign-in page/],
  [{ fault: { kind: 'html', status: 404 } }, "This is not NetBox's API", /the address/],
  [{ fault: { kind: 'status', status: 200 } }, "This is not NetBox's API", /the address/],
  [{ fault: { kind: 'status', status: 404 } }, "This is not NetBox's API", /the address/],
  [{ fault: { kind: 'html', status: 400 } }, 'The server answered with error 400', /ALLOWED_HOSTS/],
  [{ fault: { kind: 'html', status: 502 } }, 'The server answered with error 502', /a proxy/],
])('a server with %j gives "%s"', async (behaviour, title, advice) => {
  const { phone, netbox } = await atSetup(behaviour);
  await testAndSave({ url: netbox.url });
  await expectRefusal(phone, title, advice);
  expect(screen.getByLabelText('Server URL')).toHaveDisplayValue(netbox.url);
});

test.each(['4.6.0', '4.6.1-Docker-4.0.2', '4.10.0', '4.7.0-beta1'])(
  'NetBox %s is accepted',
  async version => {
    const { phone, netbox } = await atSetup({ version });
    await testAndSave({ url: netbox.url });
    await browsing('Lab');
    expect(savedProfiles(phone)).toMatchObject([{ serverVersion: version }]);
  },
);

test('a server whose certificate is not trusted never gets the token', async () => {
  const { phone, netbox } = await atSetup({ certificate: await makeCertificate() });
  await testAndSave({ url: netbox.url });
  await expectRefusal(phone, 'Server certificate not trusted', /company’s CA/);
  expect(netbox.requests).toEqual([]);
});

test('a port that speaks plain HTTP is not blamed on a certificate', async () => {
  const { phone } = await atSetup();
  const answer = jest.fn();
  const plain = createServer(answer).listen(0, '127.0.0.1').unref();
  await once(plain, 'listening');
  await testAndSave({ url: `localhost:${plain.address().port}` });
  await expectRefusal(phone, 'HTTPS required', /plain HTTP/);
  expect(answer).not.toHaveBeenCalled();
  plain.close();
});

test('a redirect is named, and the answer behind it is not used', async () => {
  const other = await newNetBox({ anonymous: true });
  const to = `${other.url}/api/status/`;
  const { phone, netbox } = await atSetup({ fault: { kind: 'redirect', to: `${to}?state=1` } });
  await testAndSave({ url: netbox.url });
  await expectRefusal(phone, `The server redirects to ${to}`, /own address/);
  expect(tokensSeenBy(other)).toEqual([undefined]);
});

test('a phone without a network is told so', async () => {
  const { phone, netbox } = await atSetup();
  phone.connectivity.setOnline(false);
  await testAndSave({ url: netbox.url });
  await expectRefusal(phone, 'You are offline', /Connect this phone/);
  expect(netbox.requests).toEqual([]);
});

test('every call keeps a sub-path, whatever host the links name', async () => {
  const inner = await newNetBox();
  const { netbox } = await atSetup({ subPath: '/netbox', linkOrigin: inner.url });
  const [rack] = netbox.data.endpoints['dcim/racks'].records;
  await testAndSave({ url: `${netbox.url}/api` });
  await tap('Racks');
  fireEvent.press((await screen.findAllByText(rack.name))[0]);
  await see('Rack');
  fireEvent.press((await screen.findAllByText(rack.site.name))[0]);
  const paths = () => netbox.requests.map(({ url }) => url.split('?')[0]);
  await waitFor(() => expect(paths()).toContain(`/netbox/api/dcim/sites/${rack.site.id}/`));
  expect(paths().filter(path => !/^\/netbox\/(api|media)\//.test(path))).toEqual([]);
  expect(inner.requests).toEqual([]);
});

test('a server that will not list tokens is saved all the same', async () => {
  const fault = { kind: 'status', status: 403, match: 'users/tokens' };
  const { phone, netbox } = await atSetup({ fault });
  await testAndSave({ url: netbox.url });
  await browsing('Lab');
  expect(savedProfiles(phone)).toMatchObject([{ tokenTerms: null }]);
});

test('correcting a field ends the test, so nobody waits for a wrong address', async () => {
  const { phone, netbox: silent } = await atSetup({ fault: { kind: 'hang' } });
  const netbox = await newNetBox();
  await testAndSave({ url: silent.url });
  await screen.findByLabelText('Server reached, checking');
  await type('Server URL', netbox.url);
  await waitFor(() => expect(screen.queryByText('Server reached')).not.toBeOnTheScreen());

  await tap('Test & Save');
  await browsing('Lab');
  expect(savedProfiles(phone)).toMatchObject([{ baseUrl: netbox.url }]);
});

test('the button and the Go key together save one profile', async () => {
  const { phone, netbox } = await atSetup();
  await testAndSave({ url: netbox.url });
  fireEvent(screen.getByLabelText('API token'), 'submitEditing');
  await browsing('Lab');
  expect(savedProfiles(phone)).toHaveLength(1);
});

test.each(['secrets', 'storage'])('a failed write to %s is shown, with Retry', async store => {
  const { phone, netbox } = await atSetup();
  const mend = breakStore(phone[store], 'set');
  await testAndSave({ url: netbox.url });
  await expectRefusal(phone, 'Could not save on this phone', /Nothing was changed/);
  mend();
  await tap('Retry');
  expect(await browsing('Lab')).toBeOnTheScreen();
});

test('the token is masked and never corrected, with Paste and Show', async () => {
  const { phone } = await atSetup();
  const field = () => screen.getByLabelText('API token');
  await tap('Paste');
  await see('There is nothing to paste');

  phone.clipboard.write(`Bearer ${TOKEN}\n`);
  await tap('Paste');
  await waitFor(() => expect(field()).toHaveProp('value', TOKEN));
  expect(field().props).toMatchObject({ secureTextEntry: true, autoCorrect: false });
  await tap('Show');
  expect(field().props).toMatchObject({ secureTextEntry: false, autoCorrect: false });
  await tap('Hide');
  expect(field()).toHaveProp('secureTextEntry', true);

  await tap('Show');
  moveApp('inactive');
  await waitFor(() => expect(field()).toHaveProp('secureTextEntry', true));
});

test('the help says where a token is made and what it needs', async () => {
  await atSetup();
  await tap('How to make a token');
  for (const words of [/API Tokens/, /Write enabled/, /view permission/, 'Image attachment']) {
    expect(await see(words)).toBeOnTheScreen();
  }
});
