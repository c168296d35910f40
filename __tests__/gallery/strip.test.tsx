import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { LOGINS } from '../../dev/netbox/logins';
import { connected, see, tap, visit } from '../support/app';
import { attach, fetched, named } from './attachments';
import { findThumbnail, findTile, rackWith } from './support';

test('sites, locations, racks, devices and circuits show their images', async () => {
  const { phone, netbox } = await connected();
  const types = ['sites', 'locations', 'racks', 'devices'].map(name => `dcim/${name}`);
  for (const type of [...types, 'circuits/circuits']) {
    visit(phone, attach(netbox, named(`Of ${type}`), type).address);
    expect(await findThumbnail(`Of ${type}`)).toBeOnTheScreen();
  }
});

test.each([
  ['the record has no images', netbox => attach(netbox, [])],
  [
    'the token may not read them',
    netbox => (netbox.logins.field.user.reads = LOGINS['ten-types'].user.reads),
  ],
])('the strip is hidden where %s', async (_, change) => {
  const fault = { kind: 'status', status: 503, match: 'image-attachments' };
  const { netbox } = await rackWith(named('Front'), { fault });
  await see('The server answered with error 503');

  change(netbox);
  netbox.behaviour.fault = null;
  await tap('Retry');
  await waitFor(() => expect(screen.queryByLabelText('Images') === null).toBe(true));
  expect(fetched(netbox)).toEqual([]);
});

test('a list that fails says so in the place of the strip, and the record stays', async () => {
  const fault = { kind: 'html', status: 502, match: 'image-attachments' };
  const { netbox, record } = await rackWith(named('Front'), { fault });
  expect(screen.getByLabelText('Images')).toHaveTextContent(/The server answered with error 502/);
  expect(screen.getByRole('heading', { name: record.name })).toBeOnTheScreen();

  netbox.behaviour.fault = null;
  await tap('Retry');
  expect(await findThumbnail('Front')).toBeOnTheScreen();
});

test('only the images in view and their neighbours are fetched', async () => {
  const { netbox } = await rackWith(named(...'ABCDEFGHIJ'));
  for (const name of 'ABCDE') await findThumbnail(name);
  expect(fetched(netbox)).toEqual([...'ABCDE']);

  const nativeEvent = {
    contentOffset: { x: 224, y: 0 },
    contentSize: { width: 1136, height: 100 },
    layoutMeasurement: { width: 390, height: 100 },
  };
  fireEvent.scroll(await findTile('A'), { nativeEvent });
  for (const name of 'FG') await findThumbnail(name);
  expect(fetched(netbox)).toEqual([...'ABCDEFG']);
});

test('every image arrives where pages are capped, and a repeated one shows once', async () => {
  await rackWith([{ name: 'A' }, { name: 'B' }, { name: 'B', id: 2 }, { name: 'C' }], {
    pageCap: 2,
  });
  expect(await findTile('C')).toHaveAccessibleName('C, image 3 of 3');
});
