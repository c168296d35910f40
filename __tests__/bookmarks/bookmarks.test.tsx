import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { LOGINS } from '../../dev/netbox/logins';
import { connected, see, tap } from '../support/app';
import { all, one, openRecord, replaceAll, requestsTo, section } from '../support/records';

const onServer = netbox => all(netbox, 'extras/bookmarks').map(bookmark => bookmark.object_id);
const writes = netbox =>
  netbox.requests.map(({ method }) => method).filter(method => method !== 'GET');
const star = () => screen.getByLabelText(/^(Add|Remove) bookmark$/);

function setBookmarks(netbox, ...targets) {
  const bookmarks = targets.map(([object_type, object_id, user = LOGINS.field.user], index) => ({
    id: index + 1,
    object_type,
    object_id,
    user,
  }));
  replaceAll(netbox, 'extras/bookmarks', bookmarks);
}

async function onVlan(options) {
  const app = await connected(options);
  const vlan = one(app.netbox, 'ipam/vlans');
  await openRecord(app.phone, vlan);
  await waitFor(() => expect([...app.phone.storage.values.keys()].join()).toContain('bookmarks'));
  return { ...app, vlan };
}

test('the star changes before the server answers', async () => {
  const { netbox } = await onVlan();
  netbox.behaviour.fault = { kind: 'hang', match: '^POST' };
  fireEvent.press(star());
  expect(star()).toHaveAccessibleName('Remove bookmark');
});

test.each([
  [3, ['POST'], 'Remove bookmark'],
  [4, ['POST', 'DELETE'], 'Add bookmark'],
])('%i quick taps end in the state last chosen', async (taps, sent, name) => {
  const { netbox, vlan } = await onVlan();
  for (let count = 0; count < taps; count++) fireEvent.press(star());
  await waitFor(() => expect(writes(netbox)).toEqual(sent));
  expect(onServer(netbox)).toEqual(taps % 2 ? [vlan.id] : []);
  expect(star()).toHaveAccessibleName(name);
});

test.each([
  ['a failure', { kind: 'status', status: 500 }, 'The server answered with error 500'],
  ['a refusal that is no duplicate', { kind: 'status', status: 400 }, 'NetBox refused the request'],
  ['a sign-in page', { kind: 'html', status: 200 }, "This is not NetBox's API"],
])('%s undoes the star, with a toast', async (_, fault, cause) => {
  const { netbox } = await onVlan();
  netbox.behaviour.fault = { ...fault, match: '^POST' };
  fireEvent.press(star());
  await see(`Bookmark not changed. ${cause}.`);
  expect(star()).toHaveAccessibleName('Add bookmark');
});

test('a token that may not write is told why', async () => {
  await onVlan({ token: LOGINS['read-only'].token });
  fireEvent.press(star());
  await see(/Your token may not write/);
  expect(star()).toHaveAccessibleName('Add bookmark');
});

test('a duplicate counts as success in any language, and can be removed again', async () => {
  const { phone, netbox, vlan } = await onVlan();
  const { transport } = phone;
  phone.transport = request =>
    transport({ ...request, headers: { ...request.headers, 'Accept-Language': 'de' } });
  setBookmarks(netbox, ['ipam.vlan', vlan.id]);
  await tap('Add bookmark');
  await waitFor(() => expect(requestsTo(netbox, /bookmarks.*object_id/)).toHaveLength(1));
  await tap('Remove bookmark');
  await waitFor(() => expect(onServer(netbox)).toEqual([]));
  expect(screen.queryByText(/not changed/)).toBeNull();
});

test('the tab lists all of the user’s own, by type', async () => {
  const { netbox } = await connected({ token: LOGINS.admin.token, pageCap: 25 });
  const { user } = LOGINS.admin;
  const tenant = one(netbox, 'tenancy/tenants');
  const devices = all(netbox, 'dcim/devices')
    .slice(0, 60)
    .map(({ id }) => ['dcim.device', id, user]);
  setBookmarks(netbox, ['tenancy.tenant', tenant.id, user], ...devices, [
    'dcim.site',
    one(netbox, 'dcim/sites').id,
  ]);
  await tap('Bookmarks', 'tab');
  expect((await section('Devices')).getByText('60')).toBeOnTheScreen();
  expect((await section('Tenants')).getByText('1')).toBeOnTheScreen();
  expect(screen.getByText(tenant.name)).toBeOnTheScreen();
  expect(screen.queryByText('Sites')).toBeNull();
});

test('a screen reader can delete one, even one that is already gone', async () => {
  const { phone, netbox } = await connected();
  const site = one(netbox, 'dcim/sites');
  setBookmarks(netbox, ['dcim.site', site.id]);
  await tap('Bookmarks', 'tab');
  const row = await screen.findByRole('button', { name: site.name });
  setBookmarks(netbox);
  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
  await waitFor(() => expect([...phone.storage.values.values()].join()).not.toContain(site.name));
  expect(screen.getByText('Tap the star on any record to keep it here.')).toBeOnTheScreen();
  expect(writes(netbox)).toEqual(['DELETE']);
});

test.each(['dcim.device', 'bgp.session'])(
  'a %s that no longer exists offers to remove its bookmark',
  async objectType => {
    const { netbox } = await connected();
    setBookmarks(netbox, [objectType, 99_999]);
    await tap('Bookmarks', 'tab');
    await tap('#99999');
    await tap('Remove bookmark');
    await waitFor(() => expect(onServer(netbox)).toEqual([]));
  },
);

test('a star stays while the list of bookmarks cannot be loaded', async () => {
  const { phone, netbox } = await connected();
  netbox.behaviour.fault = { kind: 'status', status: 500, match: '^GET .*bookmarks' };
  await openRecord(phone, one(netbox, 'ipam/vlans'));
  await waitFor(() => expect(requestsTo(netbox, /bookmarks/)).not.toEqual([]));
  netbox.requests.length = 0;
  await tap('Add bookmark');
  await waitFor(() => expect(requestsTo(netbox, /bookmarks.*user_id/)).not.toEqual([]));
  await tap('Remove bookmark');
  await waitFor(() => expect(onServer(netbox)).toEqual([]));
});

test('a bookmark whose answer was lost shows all the same', async () => {
  const { netbox } = await onVlan();
  netbox.behaviour.fault = { kind: 'cutOff', match: '^POST' };
  await tap('Add bookmark');
  await see(/No answer from the server/);
  await waitFor(() => expect(screen.queryAllByLabelText('Remove bookmark').length).toBe(1));
});

test('unstarring removes a bookmark that was made anew elsewhere', async () => {
  const { phone, netbox, vlan } = await onVlan();
  await tap('Add bookmark');
  await waitFor(() => expect([...phone.storage.values.values()].join()).toContain('objectId'));
  setBookmarks(netbox, ['ipam.vlan', vlan.id]);
  await tap('Remove bookmark');
  await waitFor(() => expect(onServer(netbox)).toEqual([]));
});
