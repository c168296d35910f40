import { waitFor } from '@testing-library/react-native';
import { createDiskCache } from '../../src/workspace/diskCache';
import { newPhone } from '../support/phone';

const HALF_MB = 'x'.repeat(500_000);
const bytesIn = ({ storage }) => Buffer.byteLength([...storage.values].flat().join(''));

async function fill(cache, from, to) {
  for (let index = from; index < to; index++) await cache.write(`page-${index}`, HALF_MB, 0);
}

test('it keeps to 20 MB, and the least recently used goes first', async () => {
  const phone = await newPhone();
  const cache = createDiskCache(phone, 'scope', 'profile');
  await fill(cache, 0, 30);
  await cache.read('page-0');
  await fill(cache, 30, 50);
  phone.clock.move(2000);
  await waitFor(() => expect(bytesIn(phone)).toBeLessThan(20e6));
  expect(await cache.read('page-1')).toBeUndefined();
  expect(await cache.read('page-0')).toBeDefined();
  expect(await cache.read('page-49')).toBeDefined();
  await cache.close();
});

test('it counts what was written just before the app was ended', async () => {
  const phone = await newPhone();
  const before = createDiskCache(phone, 'scope', 'profile');
  await fill(before, 0, 30);
  await before.close();

  const after = createDiskCache(phone, 'scope', 'profile');
  await fill(after, 30, 50);
  phone.clock.move(2000);
  await waitFor(() => expect(bytesIn(phone)).toBeLessThan(20e6));
  await after.close();
});

test('a value too large for Android is not stored, and its older copy goes', async () => {
  const phone = await newPhone();
  const cache = createDiskCache(phone, 'scope', 'profile');
  await cache.write('page', 'old', 0);
  await cache.write('page', '测'.repeat(400_000), 0);
  expect(await cache.read('page')).toBeUndefined();
  await cache.close();
});
