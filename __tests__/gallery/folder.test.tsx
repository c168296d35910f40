import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { connected, see, tap, testAndSave, visit } from '../support/app';
import { newNetBox } from '../support/netbox';
import { attach, fetched, named } from './attachments';
import { findThumbnail, newObjectStorage, rackWith, stored } from './support';

const fileNames = phone => [...phone.imageFiles.files.keys()].map(path => path.split('/')[1]);

async function clearCache() {
  await tap('Settings', 'tab');
  await tapAndConfirm('Clear cache');
  await see('Cache cleared');
}

async function tapAndConfirm(name) {
  await tap(name);
  await screen.findByRole('button', { name: 'Cancel' });
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1));
}

test('a file is named by id and time of change, so a replaced image is fetched anew', async () => {
  const { phone, netbox, rows, address } = await rackWith(named('../../Front'));
  await findThumbnail('../../Front');
  expect(fileNames(phone)).toEqual(['1-1790843400123']);

  rows[0].last_updated = '2026-10-01T08:30:01Z';
  visit(phone, address);
  await waitFor(() =>
    expect(screen.getByTestId('thumbnail').props.source.uri).toMatch(/\/1-1790843401000$/),
  );
  expect(fetched(netbox)).toHaveLength(2);
});

test('past 200 MB the least recently seen image goes first, also across restarts', async () => {
  const { phone, netbox } = await connected();
  const file = Buffer.alloc(50e6);
  const ids = () => fileNames(phone).map(name => parseInt(name));
  const lastNoted = () => [...phone.storage.values].find(([key]) => key.endsWith('images'))?.[1];

  for (const id of [1, 2, 3, 4, 1, 5]) {
    visit(phone, attach(netbox, [{ id, name: `Photo ${id}`, file }]).address);
    await findThumbnail(`Photo ${id}`);
    await waitFor(() =>
      expect(
        lastNoted()
          .match(/\d+(?=-)/g)
          .at(-1),
      ).toBe(`${id}`),
    );
  }
  expect(ids().sort()).toEqual([1, 3, 4, 5]);
  expect(fetched(netbox)).toHaveLength(5);
});

test('half a file that an ended app left behind is swept away', async () => {
  const { phone, address } = await rackWith(named('Front'));
  await findThumbnail('Front');
  const [path] = phone.imageFiles.files.keys();
  phone.imageFiles.files.set(`${path}.7.part`, Buffer.from('half'));

  visit(phone, address);
  await waitFor(() => expect(stored(phone)).toEqual(['pixels of Front']));
});

test('Clear cache empties the folder, and a strip that was open fetches anew', async () => {
  const { phone, netbox } = await rackWith(named('Front'));
  await findThumbnail('Front');
  await clearCache();
  expect(stored(phone)).toEqual([]);

  await tap('Browse', 'tab');
  await findThumbnail('Front');
  expect(stored(phone)).toEqual(['pixels of Front']);
  expect(fetched(netbox)).toEqual(['Front', 'Front']);
});

test('Clear cache ends a download under way', async () => {
  const storage = await newObjectStorage();
  const { phone } = await rackWith([{ name: 'Front', image: `${storage.url}/front` }]);
  const response = await storage.begin(2);
  response.write('x');
  await clearCache();
  response.end('y');
  await waitFor(() => expect(response.closed).toBe(true));
  expect(stored(phone)).toEqual([]);
});

test('switching to another profile empties the folder', async () => {
  const { phone } = await connected();
  const other = await newNetBox();
  visit(phone, '/servers');
  await tap('Add server');
  await testAndSave({ name: 'Other', url: other.url });
  await screen.findByRole('tab', { name: 'Browse' });
  visit(phone, attach(other, named('Front')).address);
  await findThumbnail('Front');

  visit(phone, '/servers');
  await screen.findByRole('button', { name: 'Switch' });
  expect(stored(phone)).toHaveLength(1);
  await tap('Switch');
  await waitFor(() => expect(stored(phone)).toEqual([]));
});

test.each([
  ['Delete', '/servers'],
  ['Delete all profiles', '/settings'],
])('%s empties the folder', async (action, address) => {
  const { phone } = await rackWith(named('Front'));
  await findThumbnail('Front');

  visit(phone, address);
  await screen.findByRole('button', { name: action });
  expect(stored(phone)).toHaveLength(1);
  await tapAndConfirm(action);
  await waitFor(() => expect(stored(phone)).toEqual([]));
});
