import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { see, tap, visit } from '../support/app';
import { attach, fetched, named } from './attachments';
import {
  findFailedTile,
  findPhoto,
  findThumbnail,
  findTile,
  layOutStrip,
  openViewer,
  rackWith,
  stored,
} from './support';

test('it opens at the image tapped, and buttons turn its pages and close it', async () => {
  await rackWith([
    { name: 'Front' },
    { name: 'Rear', description: 'After the recabling', file: Buffer.alloc(2_450_001) },
    { name: 'Label' },
  ]);
  await openViewer('Rear');
  await findPhoto('Rear');
  await see('2 of 3');
  await see('After the recabling');
  await see(/ px · 2\.5 MB$/);

  await tap('Next image');
  await findPhoto('Label');
  expect(screen.getAllByRole('img')).toHaveLength(1);
  expect(screen.getByRole('button', { name: 'Next image' })).toBeDisabled();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Label, image 3 of 3');

  await tap('Previous image');
  await tap('Previous image');
  await see('1 of 3');
  expect(screen.getByRole('button', { name: 'Previous image' })).toBeDisabled();

  await tap('Close');
  expect(await findTile('Front')).toBeOnTheScreen();
});

test("a screen reader's escape gesture closes it", async () => {
  await rackWith(named('Front'));
  await openViewer('Front');
  fireEvent(await findPhoto('Front'), 'accessibilityEscape');
  expect(await findTile('Front')).toBeOnTheScreen();
});

test('it fetches the next image ahead, and none beyond that', async () => {
  const { netbox, phone } = await rackWith(named(...'ABCDEFGH'));
  await findThumbnail('E');
  await openViewer('E');
  await waitFor(() => expect(stored(phone)).toContain('pixels of F'));
  expect(fetched(netbox)).toEqual([...'ABCDEF']);
});

test('the size in bytes shows where NetBox does not give it', async () => {
  await rackWith([{ name: 'Front', file: Buffer.alloc(36_000), image_size: undefined }]);
  await openViewer('Front');
  expect(await see(/ px · 36 kB$/)).toBeOnTheScreen();
});

test('one broken image spoils no other', async () => {
  await rackWith([{ name: 'Lost', file: null }, { name: 'Blank', image: null }, { name: 'Front' }]);
  await findFailedTile('Lost', 'The server sent no image');
  await findFailedTile('Blank', 'The server sent no image');
  await findThumbnail('Front');

  await openViewer('Blank');
  await see('The server sent no image');
  await tap('Next image');
  expect(await findPhoto('Front')).toBeOnTheScreen();
});

test('a file that the phone cannot draw is removed, and Retry fetches it anew', async () => {
  const { netbox, phone } = await rackWith(named('Front'));
  await findThumbnail('Front');
  await openViewer('Front');
  const [drawn] = (await findPhoto('Front')).findAll(view => view.props.source);
  fireEvent(drawn, 'error');
  await see('This image cannot be shown');
  expect(stored(phone)).toEqual([]);

  await tap('Retry');
  await findPhoto('Front');
  expect(fetched(netbox)).toEqual(['Front', 'Front']);
});

test('offline, stored images show, and the rest load when the phone is back', async () => {
  const fault = { kind: 'status', status: 500, match: 'Rear.png' };
  const { netbox, phone, address } = await rackWith(named('Front', 'Rear'), { fault });
  await findThumbnail('Front');
  await findFailedTile('Rear', 'The server answered with error 500');

  phone.connectivity.setOnline(false);
  netbox.behaviour.fault = null;
  visit(phone, address);
  await layOutStrip();
  await findThumbnail('Front');
  await findFailedTile('Rear', 'This image is not on this phone');
  await openViewer('Front');
  await findPhoto('Front');
  await tap('Next image');
  await see('This image is not on this phone');

  phone.connectivity.setOnline(true);
  expect(await findPhoto('Rear')).toBeOnTheScreen();
});

test('an image loads by itself when a server that went silent is back', async () => {
  const { netbox, phone } = await rackWith(named(...'ABCDEFG'));
  await openViewer('E');
  await waitFor(() => expect(stored(phone)).toContain('pixels of F'));

  netbox.behaviour.fault = { kind: 'drop' };
  await tap('Next image');
  await tap('Next image');
  await see('This image is not on this phone');

  netbox.behaviour.fault = null;
  expect(await findPhoto('G')).toBeOnTheScreen();
});

test('it says so where the images have been removed', async () => {
  const { netbox, phone, address } = await rackWith(named('Front'));
  attach(netbox, []);
  visit(phone, `${address}/images/1`);
  expect(await see('No images')).toBeOnTheScreen();
});
