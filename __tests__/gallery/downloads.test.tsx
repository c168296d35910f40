import { screen, waitFor } from '@testing-library/react-native';
import { LOGINS } from '../../dev/netbox/logins';
import { see, tap, visit } from '../support/app';
import { mediaRequests, named } from './attachments';
import {
  findFailedTile,
  findPhoto,
  findThumbnail,
  newObjectStorage,
  openViewer,
  rackWith,
  stored,
} from './support';

const FILE = '/media/image-attachments/Front.png';

const findProgress = now =>
  screen.findByRole('progressbar', { name: 'Downloading', value: { now } });

/** A rack with one image, on a host whose answer the test writes. */
async function rackWithOpenDownload() {
  const storage = await newObjectStorage();
  const rack = await rackWith([{ name: 'Front', image: `${storage.url}/front`, image_size: null }]);
  return { ...rack, storage };
}

async function rackWithHalfAnImage() {
  const { phone, storage } = await rackWithOpenDownload();
  const response = await storage.begin(2);
  response.write('x');
  await findProgress(50);
  return { phone, storage, response };
}

describe('where an image comes from', () => {
  test.each([
    ['as it is', {}, FILE],
    ['under a sub-path', { subPath: '/netbox' }, `/netbox${FILE}`],
    ['behind a proxy that names an inner host', { linkOrigin: 'http://inner.invalid:8001' }, FILE],
  ])("the server's own is fetched from the profile's URL: %s", async (_, behaviour, url) => {
    const { netbox } = await rackWith(named('Front'), behaviour);
    await findThumbnail('Front');
    const headers = { authorization: `Bearer ${LOGINS.field.token}` };
    expect(mediaRequests(netbox)).toMatchObject([{ url, headers }]);
  });

  test('an http:// URL on its own host is fetched over HTTPS', async () => {
    const { phone } = await rackWith(netbox => [
      { name: 'Front', image: netbox.url.replace('https:', 'http:') + FILE },
    ]);
    await findThumbnail('Front');
    expect(stored(phone)).toEqual(['pixels of Front']);
  });

  test.each(['https:', 'http:'])(
    'a signed %s URL on another host is fetched over HTTPS, without the token',
    async scheme => {
      const storage = await newObjectStorage((_, response) =>
        response.writeHead(200, { 'Content-Type': 'binary/octet-stream' }).end('from the bucket'),
      );
      const signed = '/media/Entr%C3%A9e.jpg?Credential=a%2Fb&Signature=c%2Bd%3D';
      const image = storage.url.replace('https:', scheme) + signed;
      const { phone } = await rackWith([{ name: 'Front', image }]);
      await findThumbnail('Front');

      expect(stored(phone)).toEqual(['from the bucket']);
      expect(storage.calls.map(({ request }) => request.url)).toEqual([signed]);
      expect(storage.calls[0].request.rawHeaders.join()).not.toMatch(/authorization|nbt_/i);
    },
  );

  test('Retry gets past an expired signature, and a new one fetches nothing again', async () => {
    const storage = await newObjectStorage(({ url }, response) =>
      response.writeHead(url.endsWith('old') ? 403 : 200, { 'Content-Type': 'image/png' }).end(url),
    );
    const signedWith = signature => `${storage.url}/front?signature=${signature}`;
    const { phone, rows, address } = await rackWith([{ name: 'Front', image: signedWith('old') }]);
    await openViewer('Front');
    await see('The server sent no image');

    rows[0].image = signedWith('new');
    await tap('Retry');
    await findPhoto('Front');

    Object.assign(rows[0], { image: signedWith('newer'), display: 'Listed again' });
    visit(phone, address);
    await openViewer('Listed again');
    await findPhoto('Listed again');
    expect(stored(phone)).toEqual(['/front?signature=new']);
  });
});

describe('what is never kept as an image', () => {
  test.each([
    ['a login page', { kind: 'html', status: 200 }],
    ['a redirect to one', { kind: 'redirect', to: '/login/' }],
  ])('%s', async (_, fault) => {
    const { phone, netbox } = await rackWith(named('Front'), {
      fault: { ...fault, match: '/media/' },
    });
    await findFailedTile('Front', 'The server sent no image');
    expect(stored(phone)).toEqual([]);
    expect(netbox.requests.map(({ url }) => url)).not.toContain('/login/');
  });

  test('half a file', async () => {
    const { phone, response } = await rackWithHalfAnImage();
    response.destroy();
    await findFailedTile('Front', 'The answer was cut off');
    expect(stored(phone)).toEqual([]);
  });

  test.each([
    ['announces', 50e6 + 1, 1],
    ['sends, unannounced,', undefined, 50e6 + 1],
  ])('a file that %s more than 50 MB', async (_, announced, sent) => {
    const { phone, storage } = await rackWithOpenDownload();
    const response = await storage.begin(announced);
    response.write(Buffer.alloc(sent));
    await findFailedTile('Front', 'This image is larger than 50 MB');
    await waitFor(() => expect(response.closed).toBe(true));
    expect(phone.imageFiles.files.size).toBe(0);
  });
});

describe('a download under way', () => {
  test('shows its progress, and may take longer than 15 seconds', async () => {
    const { phone, storage } = await rackWithOpenDownload();
    const response = await storage.begin(4);
    for (const percent of [25, 50, 75]) {
      response.write('x');
      await findProgress(percent);
      phone.clock.move(6000);
    }
    response.end('x');
    expect(await findThumbnail('Front')).toBeOnTheScreen();
  });

  test('ends when it has stalled for 15 seconds', async () => {
    const { phone } = await rackWithHalfAnImage();
    phone.clock.move(15_000);
    await findFailedTile('Front', 'The server took too long');
    expect(stored(phone)).toEqual([]);
  });

  test('is taken over by the viewer', async () => {
    const { phone, storage, response } = await rackWithHalfAnImage();
    await openViewer('Front');
    await see('1 B of 2 B');
    phone.clock.move(2000);
    response.end('y');
    await findPhoto('Front');
    expect(storage.calls).toHaveLength(1);
  });

  test('is cancelled when nobody looks at it, and begins again when somebody does', async () => {
    const { phone, storage, response } = await rackWithHalfAnImage();
    await tap('Settings', 'tab');
    await waitFor(() => expect(response.closed).toBe(true));
    expect(stored(phone)).toEqual([]);

    await tap('Browse', 'tab');
    (await storage.begin(2, 1)).end('xy');
    expect(await findThumbnail('Front')).toBeOnTheScreen();
  });
});
