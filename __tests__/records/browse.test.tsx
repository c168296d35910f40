import { screen } from '@testing-library/react-native';
import { LOGINS } from '../../dev/netbox/logins';
import { connected, see, tap } from '../support/app';
import { all, gone, one, pullToRefresh, replaceAll, requestsTo } from '../support/records';

const LOCKED = 'Your token cannot read this type';
const tile = name => screen.getByRole('button', { name });

test('a tile shows its count', async () => {
  await connected();
  await see('120');
  expect(tile('Devices')).toHaveTextContent('Devices120');
});

test('a type that the token cannot read keeps its tile, locked until it is readable', async () => {
  const { netbox } = await connected({ token: LOGINS['racks-only'].token });
  await screen.findAllByText(LOCKED);
  await tap('Devices');
  await see('Ask your NetBox administrator for permission to view it.');
  await tap('Back');
  expect(tile('Devices')).toHaveTextContent(`Devices${LOCKED}`);
  expect(tile('Racks')).not.toHaveTextContent(/cannot/);

  netbox.logins['racks-only'].user.reads = undefined;
  pullToRefresh();
  await gone(LOCKED);
  expect(tile('Devices')).toHaveTextContent('Devices120');
});

test('a 403 on a list locks its tile', async () => {
  const { netbox } = await connected();
  await see('120');
  netbox.behaviour.fault = { kind: 'status', status: 403, match: '/dcim/devices/' };
  await tap('Devices');
  await see(LOCKED);
  await tap('Back');
  await see(LOCKED);
  expect(tile('Devices')).toHaveTextContent(`Devices${LOCKED}`);
});

const portName = port => `${port.device.name} ${port.name}`;

test.each([
  [
    'Interfaces',
    'dcim/interfaces',
    port => port.connected_endpoints?.length === 1 && port.link_peers_type === 'dcim.frontport',
    port => `${port.device.name} → ${portName(port.connected_endpoints[0])}`,
  ],
  [
    'Cables',
    'dcim/cables',
    cable => cable.b_terminations.length > 1,
    ({ a_terminations: a, b_terminations: b }) =>
      `${portName(a[0].object)} → ${portName(b[0].object)} +${b.length - 1}`,
  ],
  [
    'IP Addresses',
    'ipam/ip-addresses',
    address => address.assigned_object_type === 'dcim.interface' && !address.vrf,
    address => portName(address.assigned_object),
  ],
])('a row of %s says where it leads or who owns it', async (name, type, isSuitable, lineOf) => {
  const { netbox } = await connected();
  const record = one(netbox, type, isSuitable);
  replaceAll(netbox, type, [record]);
  await tap(name);
  expect(await see(lineOf(record))).toBeOnTheScreen();
});

test('pulling a list down shows what changed, with one call', async () => {
  const { netbox } = await connected();
  const [site] = all(netbox, 'dcim/sites');
  await tap('Sites');
  await see(site.display);
  site.display = 'Renamed';
  netbox.requests.length = 0;
  pullToRefresh();
  await see('Renamed');
  expect(requestsTo(netbox, /dcim/)).toHaveLength(1);
});
