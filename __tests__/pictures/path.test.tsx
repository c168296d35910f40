import { screen } from '@testing-library/react-native';
import { see, tap } from '../support/app';
import { requestsTo, section, textsIn } from '../support/records';
import { setUp, spokenIn } from './setUp';
import { choice, upTo } from './workshop';

const namesIn = scope => spokenIn(scope).map(words => words.split(',')[0]);
const notesIn = scope => textsIn(scope).filter(text => text.endsWith('.'));

test('a port shows the whole way through two panels, from one call', async () => {
  const { netbox, shop, open } = await setUp();
  const path = await open(shop.trunk(2, 1).starts[0], 'Cable path');
  expect(spokenIn(path)).toEqual([
    'left-1, Device',
    'eth0, Interface, This port',
    'L1, Cable',
    'near-panel, Device',
    'Port 1, Front port',
    'Trunk, Rear port',
    'TRUNK, Cable, SMF OS2 · 12 m · Yellow',
    'far-panel, Device',
    'Trunk, Rear port',
    'Port 1, Front port',
    'R1, Cable',
    'right-1, Device',
    'eth0, Interface',
  ]);
  expect(notesIn(path)).toEqual([]);
  expect(requestsTo(netbox, /trace|paths|cables\/\?id=/)).toHaveLength(1);

  await tap(/^TRUNK/);
  expect(await screen.findByRole('heading', { name: 'TRUNK' })).toBeOnTheScreen();
});

test('a breakout shows every branch', async () => {
  const { netbox, shop, open } = await setUp();
  const legs = upTo(4).map(leg => shop.host(`leg-${leg}`));
  const cable = shop.cable('FAN', shop.host('spine'), legs, {
    profile: choice('breakout-1c4p-4c1p'),
  });
  const names = namesIn(await open(cable, 'Cable path')).filter(name => name !== 'eth0');
  expect(names).toEqual(['spine', 'FAN', 'leg-1', 'leg-2', 'leg-3', 'leg-4']);
  expect(requestsTo(netbox, /trace/)).toHaveLength(1);
});

test('cables side by side are all shown, each with the ports that it joins', async () => {
  const { shop, open } = await setUp();
  const { near, far } = shop.trunk(2, 0);
  const start = shop.host('spine');
  shop.cable('DUPLEX', start, near.fronts);
  shop.cable('ONE', far.fronts[0], shop.host('first'));
  shop.cable('TWO', far.fronts[1], shop.host('second'), { color: 'f44336' });
  const path = await open(start, 'Cable path');
  await see('Red');
  expect(spokenIn(path)).toEqual(
    expect.arrayContaining([
      'ONE, Cable, far-panel Port 1 → first eth0',
      'TWO, Cable, Red, far-panel Port 2 → second eth0',
    ]),
  );
});

test('a circuit leads to a device, a provider network or a site, and only the site is short', async () => {
  const { shop, open } = await setUp();
  async function through(place) {
    const [a, z] = shop.circuit('CID-1', place);
    const start = shop.host('edge');
    shop.cable('IN', start, a);
    if (!place) shop.cable('OUT', z, shop.host('remote'));
    const path = await open(start, 'Cable path');
    return [...namesIn(path).slice(3), ...notesIn(path)];
  }
  const circuit = ['CID-1', 'Termination A', 'Termination Z'];
  expect(await through()).toEqual([...circuit, 'OUT', 'remote', 'eth0']);
  expect(await through(shop.add('circuits/provider-networks', 'Backbone'))).toEqual([
    ...circuit,
    'Backbone',
  ]);
  expect(await through(shop.add('dcim/sites', 'Depot'))).toEqual([
    ...circuit,
    'Depot',
    'The path stops short at Depot.',
  ]);
});

test('a path says where it stops short or splits, and which cable is only planned', async () => {
  const { shop, open } = await setUp();
  const notesOf = async (...cable) => notesIn(await open(shop.cable(...cable), 'Cable path'));
  expect(await notesOf('A', shop.host('a'), shop.trunk(2, 0).near.fronts[1])).toEqual([
    'The path stops short at far-panel Port 2.',
  ]);
  expect(await notesOf('B', [], shop.host('b'))).toEqual([
    'The path stops short: the last cable has nothing on its far end.',
  ]);
  expect(await notesOf('C', shop.host('c'), shop.host('d'), { status: choice('planned') })).toEqual(
    ['The path is not live: cable C is planned.'],
  );

  const { rear } = shop.panel('cassette', 4);
  shop.cable('D', shop.host('e'), rear);
  expect(notesIn(await open(rear, 'Cable path'))).toEqual([
    'The path splits, and NetBox follows it no further than cassette Trunk.',
  ]);
});

test('a trunk lists each pair of ends once, in order and a part at a time, and each opens', async () => {
  const { netbox, shop, open } = await setUp();
  const trunk = await open(shop.trunk(12, 11).record, 'Cable paths');
  const starts = () => textsIn(trunk).filter(text => /^(left|right).* eth0$/.test(text));
  expect(starts()).toHaveLength(8);
  await tap('Show more (3 left)');
  expect(starts()).toEqual(upTo(11).map(pair => `left-${pair} eth0`));
  expect(requestsTo(netbox, /paths|cables\/\?id=/)).toHaveLength(1);

  await tap(/left-10 eth0/);
  await see('This cable · SMF OS2 · 12 m · Yellow');
  expect(trunk.getByRole('button', { name: 'right-10, Device' })).toBeOnTheScreen();
});

test.each([
  ['field', 0, 'NetBox knows no path that runs over this cable.'],
  ['ten-types', 2, 'Your token cannot follow the path beyond this cable.'],
])(
  'with the %s token and %i pairs, a trunk is drawn alone and says why',
  async (login, pairs, why) => {
    const { shop, open } = await setUp(login);
    const path = await open(shop.trunk(2, pairs).record, 'Cable path');
    expect(namesIn(path)).toEqual(['near-panel', 'Trunk', 'TRUNK', 'far-panel', 'Trunk']);
    expect(notesIn(path)).toEqual([why]);
  },
);

test('a cable with very many ports is followed from some, and says how many are left', async () => {
  const { netbox, shop, open } = await setUp();
  const rears = side => upTo(20).map(nth => shop.panel(`${side}-${nth}`, 1).rear);
  const path = await open(shop.cable('WIDE', rears('a'), rears('b')), 'Cable path');
  expect(requestsTo(netbox, /paths/)).toHaveLength(16);
  expect(path.getByText(/^4 more ports are on this cable/)).toBeOnTheScreen();
});

test("a path stays where its cables' details fail, and a failed path spares the record", async () => {
  const { netbox, shop, open } = await setUp();
  const { near, record } = shop.trunk(2, 1);
  netbox.behaviour.fault = { kind: 'status', status: 500, match: 'cables/\\?id=|rear-ports' };
  const path = await open(near.fronts[0], 'Cable path');
  expect(await path.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(spokenIn(path)[0]).toBe('left-1, Device');

  expect((await open(record, 'Cable path')).getByRole('button')).toHaveAccessibleName('Retry');
  expect((await section('Terminations')).getByText('near-panel')).toBeOnTheScreen();
});
