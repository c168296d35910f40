import { fireEvent, screen } from '@testing-library/react-native';
import { see, tap } from '../support/app';
import { openRecord, scrollDetail, section, textsIn } from '../support/records';
import { setUp, spokenIn } from './setUp';

test('both faces read from top to bottom, and a device opens', async () => {
  const { shop, open } = await setUp();
  const elevation = await open(shop.mixedRack().record, 'Elevation');
  expect(elevation.getByText('58.3 %')).toBeOnTheScreen();
  expect(elevation.getByText('7U of 12U used')).toBeOnTheScreen();
  expect(spokenIn(elevation)).toEqual([
    'patch, U12, Active, Server, Half depth',
    'console at the rear, U11',
    '2U empty, U9–10',
    'upper, U8.5, Failed, Server, Full depth',
    'lower, U8, Active, Server, Full depth',
    '2U empty, U6–7',
    'Reserved · Storage, U4–5',
    '1U empty, U3',
    'chassis, U1–2, Active, Server, Full depth',
  ]);
  expect(textsIn(await section('Without a position'))).toEqual(
    expect.arrayContaining(['blade', 'Server · In chassis']),
  );

  await tap('Rear', 'radio');
  const rear = spokenIn(await section('Rear elevation'));
  expect(rear.slice(0, 2)).toEqual([
    'patch at the front, U12',
    'console, U11, Active, Server, Half depth',
  ]);
  await tap('chassis, U1–2, Active, Server, Full depth, Mounted at the front');
  expect(await screen.findByRole('heading', { name: 'chassis' })).toBeOnTheScreen();
});

test('units can count downwards from an offset, on a server that caps its pages', async () => {
  const { netbox, shop, open } = await setUp();
  netbox.behaviour.pageCap = 5;
  const { record, mount } = shop.rack(6, { starting_unit: 5, desc_units: true });
  mount('top', 5, { height: 2 });
  mount('bottom', 10);
  expect(spokenIn(await open(record, 'Elevation'))).toEqual([
    'top, U5–6, Active, Server, Full depth',
    '3U empty, U7–9',
    'bottom, U10, Active, Server, Full depth',
  ]);
});

test('a unit counts once however much is in it, and an excluded type not at all', async () => {
  const { shop, open } = await setUp();
  const { record, mount, reserve } = shop.rack(10);
  mount('front', 1, { deep: false });
  mount('rear', 1, { deep: false, face: 'rear' });
  mount('blank', 5, { height: 3, counted: false });
  reserve([1, 2], '');
  const elevation = await open(record, 'Elevation');
  expect(elevation.getByText('20 %')).toBeOnTheScreen();
  expect(spokenIn(elevation)).toContain('front, U1, Active, Server, Half depth, Reserved');
});

test("a device's position opens its rack on the right face, with the device highlighted", async () => {
  const { phone, shop } = await setUp();
  await openRecord(phone, shop.mixedRack().console);
  fireEvent.press(await see(/U11/));
  await see('12U');
  await scrollDetail();
  expect(
    spokenIn(await section('Rear elevation')).filter(words => /Highlighted/.test(words)),
  ).toEqual(['console, U11, Active, Server, Half depth, Highlighted']);
});

test.each([
  ['ten-types', /cannot read reservations/, 'chassis, U1–2, Active, Server, Full depth'],
  [
    'racks-only',
    /cannot read every device here/,
    'Occupied by a device that your token cannot read, U1–2',
  ],
])('the %s token gets the rack, and no percentage', async (login, reason, lowest) => {
  const { shop, open } = await setUp(login);
  const elevation = await open(shop.mixedRack().record, 'Elevation');
  expect(elevation.getByText('Devices fill 5U of 12U')).toBeOnTheScreen();
  expect(elevation.getByText(reason)).toBeOnTheScreen();
  expect(elevation.queryByText(/%/)).toBeNull();
  expect(spokenIn(elevation).at(-1)).toBe(lowest);
});

test('there is no percentage where the token sees only some of the device types', async () => {
  const { phone, shop, open } = await setUp();
  const { record, chassis } = shop.mixedRack();
  // A constrained permission leaves a row out of the answer, as if it had not been asked for.
  const { transport } = phone;
  phone.transport = request =>
    transport({ ...request, url: request.url.replace(`id=${chassis.device_type.id}&`, '') }).then(
      answer => ({ ...answer, url: request.url }),
    );
  const elevation = await open(record, 'Elevation');
  expect(elevation.getByText(/cannot read every device type/)).toBeOnTheScreen();
  expect(elevation.queryByText(/%/)).toBeNull();
});

test('it fails alone, comes back with Retry, and is then there offline', async () => {
  const { phone, netbox, shop, open } = await setUp();
  const { record } = shop.mixedRack();
  netbox.behaviour.fault = { kind: 'status', status: 500, match: '/elevation/' };
  const failed = await open(record, 'Elevation');
  expect((await section('Devices')).getByText('chassis')).toBeOnTheScreen();

  netbox.behaviour.fault = null;
  fireEvent.press(failed.getByRole('button', { name: 'Retry' }));
  await see('58.3 %');

  phone.connectivity.setOnline(false);
  await netbox.close();
  expect((await open(record, 'Elevation')).getByText('58.3 %')).toBeOnTheScreen();
});
