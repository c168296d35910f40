import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image, Linking } from 'react-native';
import { DATA_ORIGIN } from '../../dev/netbox/dataset';
import { LOGINS } from '../../dev/netbox/logins';
import { connected, see, tap } from '../support/app';
import {
  all,
  copies,
  one,
  openRecord,
  replaceAll,
  requestsTo,
  scrollDetail,
  section,
  textsIn,
} from '../support/records';

const whole = (netbox, type, link) => one(netbox, type, ({ id }) => id === link.id);
const lineage = (netbox, type, link) =>
  link ? [...lineage(netbox, type, whole(netbox, type, link).parent), link.name] : [];
const racked = netbox =>
  one(netbox, 'dcim/devices', device => device.position && device.location?._depth > 0);
const crumbs = async () => textsIn(await section('Hierarchy'));

describe('the hierarchy', () => {
  const chainOf = (netbox, device) => ({
    regions: lineage(netbox, 'dcim/regions', whole(netbox, 'dcim/sites', device.site).region),
    rest: [
      device.site.name,
      ...lineage(netbox, 'dcim/locations', device.location),
      `${device.rack.name} · U${device.position} · ${device.face.label}`,
    ],
  });

  test('runs from the outermost region to an interface’s device', async () => {
    const { phone, netbox } = await connected();
    const device = one(
      netbox,
      'dcim/devices',
      one => one.position && one.location?._depth > 0 && one.interface_count,
    );
    const { regions, rest } = chainOf(netbox, device);
    await openRecord(
      phone,
      one(netbox, 'dcim/interfaces', port => port.device.id === device.id),
    );
    await waitFor(async () => expect(await crumbs()).toEqual([...regions, ...rest, device.name]));
  });

  test('is shorter where the token cannot read regions', async () => {
    const { phone, netbox } = await connected({ token: LOGINS['ten-types'].token });
    const { regions, rest } = chainOf(netbox, racked(netbox));
    await openRecord(phone, racked(netbox));
    await waitFor(async () => expect(await crumbs()).toEqual([regions.at(-1), ...rest]));
  });

  test('is whole where a tree is larger than one page', async () => {
    const { phone, netbox } = await connected({ pageCap: 1 });
    const { regions, rest } = chainOf(netbox, racked(netbox));
    await openRecord(phone, racked(netbox));
    await waitFor(async () => expect(await crumbs()).toEqual([...regions, ...rest]));
  });
});

test('a tap copies a value, and a long press copies a link', async () => {
  const { phone, netbox } = await connected();
  const device = one(netbox, 'dcim/devices', ({ serial }) => serial);
  await openRecord(phone, device);
  await tap(device.serial);
  await see('Copied');
  expect(await phone.clipboard.read()).toBe(device.serial);

  fireEvent(screen.getByText(device.role.name), 'longPress');
  expect(await phone.clipboard.read()).toBe(device.role.name);
});

test('a section that fails says so in its place, and Retry loads it', async () => {
  const { phone, netbox } = await connected();
  const device = one(netbox, 'dcim/devices', one => one.interface_count && !one.virtual_chassis);
  netbox.behaviour.fault = { kind: 'status', status: 500, match: '/dcim/interfaces/' };
  await openRecord(phone, device);
  const failed = await section('Interfaces');
  expect(failed.getByText('The server answered with error 500')).toBeOnTheScreen();
  expect(screen.getByText(device.role.name)).toBeOnTheScreen();

  netbox.behaviour.fault = null;
  fireEvent.press(failed.getByText('Retry'));
  await waitFor(async () =>
    (await section('Interfaces')).getByText(String(device.interface_count)),
  );
});

test('components that a device does not have are not asked for', async () => {
  const { phone, netbox } = await connected();
  await openRecord(
    phone,
    one(netbox, 'dcim/devices', one => one.interface_count && !one.front_port_count),
  );
  await section('Interfaces');
  await waitFor(() => expect(requestsTo(netbox, /journal/)).toHaveLength(1));
  expect(requestsTo(netbox, /front-ports/)).toEqual([]);
});

test('behind a proxy with a sub-path, links to an inner host open on the profile’s URL', async () => {
  const { phone, netbox } = await connected({
    subPath: '/netbox',
    linkOrigin: 'http://inner.example.test:8080',
  });
  const circuit = one(netbox, 'circuits/circuits');
  await openRecord(phone, circuit);
  fireEvent.press((await section('Service')).getByText(circuit.provider.name));
  await see('Slug');
  await scrollDetail();
  expect((await section('Circuits')).getByText(circuit.cid)).toBeOnTheScreen();

  Linking.openURL.mockResolvedValue();
  await tap('Open in NetBox');
  expect(Linking.openURL).toHaveBeenLastCalledWith(
    `${netbox.url}/circuits/providers/${circuit.provider.id}/`,
  );
});

test('a plugin’s fields show as text, and its objects open', async () => {
  const { phone, netbox } = await connected();
  const link = { id: 3, url: `${DATA_ORIGIN}/api/plugins/bgp/peer-groups/3/`, display: 'transit' };
  const user = { id: 1, url: `${DATA_ORIGIN}/api/users/users/1/`, display: 'admin' };
  const records = [{ ...link, speed: 30, approved_by: user }];
  netbox.data.endpoints['plugins/bgp/peer-groups'] = {
    objectType: 'bgp.peergroup',
    briefFields: [],
    records,
  };
  await openRecord(
    phone,
    Object.assign(one(netbox, 'ipam/vlans'), { licence_count: 4, peering: link }),
  );
  expect(textsIn(await section('Other'))).toEqual([
    'Other',
    'Licence count',
    '4',
    'Peering',
    'transit',
  ]);

  await tap('transit');
  await see('Approved by');
  expect(screen.getByText('Peer group')).toBeOnTheScreen();
  expect(textsIn(await section('Details'))).toEqual([
    'Details',
    'Speed',
    '30',
    'Approved by',
    'admin',
  ]);
  await tap('admin');
  expect(await phone.clipboard.read()).toBe('admin');
});

test('comments are Markdown that loads nothing and opens only web, mail and phone links', async () => {
  const { phone, netbox } = await connected();
  const comments = [
    '## Access',
    'R&amp;D door: <b>no</b> **boxes**',
    '![plan](https://images.example.test/plan.png)',
    '[guide](https://wiki.example.test/) [run](javascript:alert(1)) [app](shortcuts://run)',
    '| Door | Hours |\n|---|---|\n| Dock | 08-17 |',
  ].join('\r\n\r\n');
  await openRecord(phone, Object.assign(one(netbox, 'ipam/vlans'), { comments }));
  const shown = await section('Comments');
  expect(shown.getByRole('heading', { name: 'Access' })).toBeOnTheScreen();
  expect(shown.getByText('R&D door: <b>no</b> boxes')).toBeOnTheScreen();
  expect(shown.getByText('08-17')).toBeOnTheScreen();
  expect(shown.UNSAFE_queryAllByType(Image)).toHaveLength(0);

  Linking.openURL.mockClear().mockResolvedValue();
  shown.getAllByRole('link').forEach(link => fireEvent.press(link));
  expect(Linking.openURL.mock.calls.flat()).toEqual([
    'https://images.example.test/plan.png',
    'https://wiki.example.test/',
  ]);
});

test.each(['Ports 1~24 and 25~48', '>'.repeat(1100)])(
  'comment %# reads as it was typed',
  async comments => {
    const { phone, netbox } = await connected();
    await openRecord(phone, Object.assign(one(netbox, 'ipam/vlans'), { comments }));
    expect(await see(comments)).toBeOnTheScreen();
  },
);

describe('a large record shows a part and a way to the rest', () => {
  test('a 200 kB comment', async () => {
    const { phone, netbox } = await connected();
    const comments = Array.from(
      { length: 8000 },
      (_, line) => `Step ${line} of the long runbook`,
    ).join('\n\n');
    await openRecord(phone, Object.assign(one(netbox, 'ipam/vlans'), { comments }));
    expect((await screen.findAllByText(/^Step/)).length).toBeLessThan(60);
    await tap('Copy');
    expect(await phone.clipboard.read()).toBe(comments);
    await tap('Show more');
    expect(screen.getByText(/^Step 500 /)).toBeOnTheScreen();
  });

  test('a record does not wait for its comments', async () => {
    const { phone, netbox } = await connected();
    netbox.behaviour.fault = { kind: 'hang', match: 'fields=comments' };
    await openRecord(phone, Object.assign(one(netbox, 'ipam/vlans'), { comments: 'Slow words' }));
    expect(screen.getByText('VLAN ID')).toBeOnTheScreen();
    expect(screen.queryByText('Slow words')).toBeNull();
  });

  test('a trunk with 4,000 VLANs', async () => {
    const { phone, netbox } = await connected();
    const vlans = copies(one(netbox, 'ipam/vlans'), 4000, index => ({
      display: `tagged-${index}`,
    }));
    replaceAll(netbox, 'ipam/vlans', vlans);
    const trunk = one(netbox, 'dcim/interfaces', port => port.mode?.value === 'tagged');
    await openRecord(phone, Object.assign(trunk, { tagged_vlans: vlans }));
    const listed = await section('VLANs');
    expect(textsIn(listed).slice(0, 3)).toEqual(['VLANs', '4,000', 'See all']);
    expect(listed.getAllByText(/^tagged-/)).toHaveLength(5);
    expect(requestsTo(netbox, /omit=tagged_vlans/)).toHaveLength(1);
  });

  test('a device with 1,000 interfaces', async () => {
    const { phone, netbox } = await connected();
    const [port] = all(netbox, 'dcim/interfaces');
    replaceAll(
      netbox,
      'dcim/interfaces',
      copies(port, 1000, index => ({ display: `port-${index}` })),
    );
    await openRecord(phone, port.device);
    const listed = await section('Interfaces');
    expect(textsIn(listed).slice(0, 3)).toEqual(['Interfaces', '1,000', 'See all']);
    expect(listed.getAllByText(/^port-/)).toHaveLength(5);
  });
});
