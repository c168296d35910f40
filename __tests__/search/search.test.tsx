import { screen, waitFor } from '@testing-library/react-native';
import { LOGINS } from '../../dev/netbox/logins';
import { ipAddressIn, macAddressIn } from '../../src/netbox/records/spellings';
import { connected, see, tap, type, visit } from '../support/app';
import { gone, one, requestsTo, section } from '../support/records';

async function searching(options) {
  const app = await connected(options);
  await tap('Search', 'tab');
  return app;
}

const headings = () =>
  screen
    .getAllByRole('heading')
    .map(node => node.children.join(''))
    .slice(1);

const withMac = netbox =>
  one(netbox, 'dcim/interfaces', port => port.mac_address === '00:00:5E:00:53:A1').display;
const SPELLINGS = [
  ['0000.5e00.53a1', 'Interfaces', withMac],
  ['00-00-5E-00-53-A1', 'Interfaces', withMac],
  ['00:00:5e:00:53:a1', 'Interfaces', withMac],
  ['00005e0053a1', 'Interfaces', withMac],
  ['2001:0db8:000a:0010::1', 'IP Addresses', () => '2001:db8:a:10::1/64'],
  ['#130', 'Cables', () => '#130'],
];

test.each(SPELLINGS)(
  '%s finds its record, in Search and in the %s filter',
  async (text, group, nameIn) => {
    const { netbox } = await searching();
    await type('Search', text);
    expect((await section(group)).getByText(nameIn(netbox))).toBeOnTheScreen();

    await tap('Browse', 'tab');
    await tap(group);
    await type('Filter', text);
    await see('1');
    expect(screen.getByText(nameIn(netbox))).toBeOnTheScreen();
  },
);

test.each([
  ['0:0:5e:0:53:a1', '00:00:5E:00:53:A1'],
  ['00005e-0053a1', '00:00:5E:00:53:A1'],
  ['0000-5e00-53a1', '00:00:5E:00:53:A1'],
  ['00:00:5e', undefined],
])('%s is the MAC address %s', (text, mac) => {
  expect(macAddressIn(text)).toBe(mac);
});

test.each([
  ['192.000.002.010', { host: '192.0.2.10' }],
  ['192.0.2.10:22', { host: '192.0.2.10' }],
  ['192.0.2.10/24', { host: '192.0.2.10' }],
  ['192.0.2.0 255.255.255.0', { host: '192.0.2.0', network: '192.0.2.0/24' }],
  ['[2001:DB8:0:0:0:0:0:1]:443', { host: '2001:db8::1' }],
  ['fe80::1%eth0', { host: 'fe80::1' }],
  ['192.0.2', undefined],
  ['core 1', undefined],
])('%s is the address %j', (text, address) => {
  expect(ipAddressIn(text)).toEqual(address);
});

test.each(['#7731', '100%', 'a&b=c', '测试', ' core ', '{{text}} $t(common.back)'])(
  '"%s" is searched for as text, in ten calls of five',
  async text => {
    const { netbox } = await searching();
    const cable = Object.assign(one(netbox, 'dcim/cables'), { label: text, display: 'the match' });
    await type('Search', text);
    await see(cable.display);
    await gone('Searching');
    const asked = netbox.requests
      .map(({ url }) => new URL(url, netbox.url).searchParams)
      .filter(query => query.has('q'))
      .map(query => [query.get('q'), query.get('limit')]);
    expect(asked).toEqual(Array(10).fill([text.trim(), '5']));
  },
);

test('nothing is asked below two characters, or before typing pauses', async () => {
  const { phone, netbox } = await searching();
  await type('Search', 'z');
  phone.clock.move(1000);
  await see('Find any record');
  await type('Search', 'zz');
  await type('Search', 'zzz');
  await see("No matches for 'zzz'");
  expect(requestsTo(netbox, /q=zz?&/)).toEqual([]);
});

test('a stale query is cancelled, and shows nothing', async () => {
  const { netbox } = await searching();
  netbox.behaviour.fault = { kind: 'hang', match: 'q=core' };
  await type('Search', 'core');
  await waitFor(() => expect(requestsTo(netbox, /q=core/)).toHaveLength(5));
  await type('Search', 'zzz');
  await see("No matches for 'zzz'");
  expect(requestsTo(netbox, /q=core/)).toHaveLength(5);
});

test('a late group goes under those already showing', async () => {
  const { phone } = await searching();
  const { transport } = phone;
  let release;
  const held = new Promise(resolve => (release = resolve));
  phone.transport = async request => {
    if (request.url.includes('/devices/')) await held;
    return transport(request);
  };
  await type('Search', 'core');
  await screen.findAllByText('See all');
  const early = headings().slice(0, -1);
  release();
  await gone('Searching');
  expect(headings().slice(0, early.length)).toEqual(early);
  expect(headings().slice(early.length)).toContain('Devices');
});

test('a type that failed is named, and holds back "No matches" until it has answered', async () => {
  const { netbox } = await searching();
  netbox.behaviour.fault = { kind: 'status', status: 500, match: '/racks/' };
  await type('Search', 'zzz');
  expect(
    (await section('Racks')).getByText('The server answered with error 500'),
  ).toBeOnTheScreen();
  await gone('Searching');
  expect(screen.queryByText(/No matches/)).toBeNull();

  netbox.behaviour.fault = null;
  await tap('Retry');
  await see("No matches for 'zzz'");
});

test('locked types are passed over', async () => {
  const { netbox } = await connected({ token: LOGINS['racks-only'].token });
  await waitFor(() => expect(screen.getAllByText(/cannot read/).length).toBe(9));
  await tap('Search', 'tab');
  await type('Search', 'zzz');
  await see("No matches for 'zzz'");
  expect(requestsTo(netbox, /q=/)).toEqual([expect.stringContaining('/racks/')]);
});

test('a text past the limit says so, and is not sent', async () => {
  const { netbox } = await searching();
  await type('Search', 'x'.repeat(201));
  await see('Search for at most 200 characters.');
  expect(requestsTo(netbox, /q=/)).toEqual([]);
});

test.each([
  ['10.0.16.0/30', /parent=10.0.16.0\/30&/],
  ['10.0.17.0/24', /parent=10.0.16.0\/24&address=10.0.17.0&/],
])('the filter %s never leads outside the prefix that is listed', async (text, asked) => {
  const { phone, netbox } = await connected();
  visit(phone, '/ipam/ip-addresses?filter={"parent":"10.0.16.0/24"}');
  await type('Filter', text);
  await waitFor(() => expect(requestsTo(netbox, asked)).toHaveLength(1));
});
