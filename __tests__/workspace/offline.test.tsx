import { screen, waitFor } from '@testing-library/react-native';
import { connected, see, tap, visit } from '../support/app';
import {
  addressOf,
  gone,
  one,
  openRecord,
  pullToRefresh,
  replaceAll,
  section,
} from '../support/records';

const CACHED = /^Cached · .*\d\d:\d\d$/;
const stored = phone => [...phone.storage.values.values()].join();

const OUTAGES = [
  ['in airplane mode', ({ phone }, on) => phone.connectivity.setOnline(!on)],
  [
    'without the server',
    ({ netbox }, on) => (netbox.behaviour.fault = on ? { kind: 'drop' } : null),
  ],
  [
    'behind a Wi-Fi portal',
    ({ netbox }, on) => (netbox.behaviour.fault = on ? { kind: 'html', status: 200 } : null),
  ],
];

async function afterSeeingDevice() {
  const app = await connected();
  const device = one(
    app.netbox,
    'dcim/devices',
    one => one.serial && one.interface_count && !one.virtual_chassis,
  );
  const port = one(app.netbox, 'dcim/interfaces', one => one.device.id === device.id);
  await openRecord(app.phone, device);
  await section('Interfaces');
  return { ...app, device, port };
}

describe.each(OUTAGES)('%s', (_, setOutage) => {
  test('a detail and its sections come back after a restart, and refresh by themselves', async () => {
    const app = await afterSeeingDevice();
    expect(screen.queryByText(CACHED)).toBeNull();
    setOutage(app, true);
    await openRecord(app.phone, app.device);
    await see(CACHED);
    expect((await section('Interfaces')).getByText(app.port.display)).toBeOnTheScreen();
    await waitFor(() => expect(screen.getByLabelText('Add bookmark')).toBeDisabled());

    app.device.serial = 'CHANGED';
    setOutage(app, false);
    await see('CHANGED');
    await gone(CACHED);
    expect(screen.getByLabelText('Add bookmark')).toBeEnabled();
  });

  test.each(['/dcim/sites', '/bookmarks'])('%s comes back after a restart', async address => {
    const app = await connected();
    const site = one(app.netbox, 'dcim/sites');
    replaceAll(app.netbox, 'extras/bookmarks', [
      { id: 1, object_type: 'dcim.site', object_id: site.id, user: { id: 7 } },
    ]);
    visit(app.phone, address);
    await see(site.name);
    setOutage(app, true);
    visit(app.phone, address);
    await see(CACHED);
    expect(await see(site.name)).toBeOnTheScreen();
  });
});

test('a stored copy is labelled while the server is still being asked', async () => {
  const { phone, netbox, device } = await afterSeeingDevice();
  netbox.behaviour.fault = { kind: 'hang' };
  await openRecord(phone, device);
  expect(await see(CACHED)).toBeOnTheScreen();
});

test('a copy from another day says which day', async () => {
  const { phone, device } = await afterSeeingDevice();
  phone.connectivity.setOnline(false);
  phone.clock.move(2 * 24 * 60 * 60 * 1000);
  await openRecord(phone, device);
  expect(await see(/^Cached · \d+ \w+ \d{4}, /)).toBeOnTheScreen();
});

test('a failed refresh keeps what is shown, and labels it', async () => {
  const { netbox, device } = await afterSeeingDevice();
  netbox.behaviour.fault = { kind: 'status', status: 500, match: addressOf(device) };
  pullToRefresh();
  await see('The server answered with error 500');
  await see(CACHED);
  expect(screen.getByText(device.serial)).toBeOnTheScreen();
});

test.each([
  [404, 'Record no longer exists'],
  [403, 'Your token cannot read this type'],
])('a %i removes the stored copy', async (status, message) => {
  const { phone, netbox, device } = await afterSeeingDevice();
  expect(stored(phone)).toContain(device.serial);
  netbox.behaviour.fault = { kind: 'status', status, match: addressOf(device) };
  visit(phone, addressOf(device));
  await see(message);
  expect(screen.queryByText(device.serial)).toBeNull();
  expect(stored(phone)).not.toContain(device.serial);
});

test.each([
  ['cut short', text => text.slice(0, 40)],
  ['changed', text => text.replace('"fields":', '"fieldz":')],
  ['of another format', text => text.replace('"version":1', '"version":99')],
])('an entry that is %s is a miss', async (_, corrupt) => {
  const { phone, device } = await afterSeeingDevice();
  const [key, text] = [...phone.storage.values].find(([name]) => name.includes('/detail:'));
  phone.storage.values.set(key, corrupt(text));
  phone.connectivity.setOnline(false);
  visit(phone, addressOf(device));
  expect(await see(/no saved copy/)).toBeOnTheScreen();
});

test('a full disk does not stop browsing', async () => {
  const { phone, netbox } = await connected();
  phone.storage.set = () => Promise.reject(new Error('Disk full'));
  await tap('Sites');
  await tap(one(netbox, 'dcim/sites').name);
  expect(await see('Time zone')).toBeOnTheScreen();
});

test('a section that fails keeps its stored rows, and says why', async () => {
  const { phone, netbox, device, port } = await afterSeeingDevice();
  netbox.behaviour.fault = { kind: 'status', status: 500, match: '/dcim/interfaces/' };
  await openRecord(phone, device);
  await see('The server answered with error 500');
  expect((await section('Interfaces')).getByText(port.display)).toBeOnTheScreen();
});
