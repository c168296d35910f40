import { Resvg } from '@resvg/resvg-js';
import { buf as crc32 } from 'crc-32';
import { attach, fetched } from '../__tests__/gallery/attachments';
import { audit } from './support/audit';
import { test as base, expect } from './support/fixtures';

function png(width, height) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"/>`;
  return new Resvg(svg, { background: 'gray', font: { loadSystemFonts: false } }).render().asPng();
}

/** Adds the EXIF tag of a camera that was held upright: orientation 6. */
function rotatedByExif(file) {
  const HEADER_BYTES = 33;
  const exif = Buffer.from('4d4d002a00000008000101120003000000010006000000000000', 'hex');
  const chunk = Buffer.concat([Buffer.alloc(4), Buffer.from('eXIf'), exif, Buffer.alloc(4)]);
  chunk.writeUInt32BE(exif.length);
  chunk.writeInt32BE(crc32(chunk.subarray(4, -4)), chunk.length - 4);
  return Buffer.concat([file.subarray(0, HEADER_BYTES), chunk, file.subarray(HEADER_BYTES)]);
}

const IMAGES = [
  { name: 'Cold aisle', file: png(1200, 900) },
  { name: 'Hot aisle', description: 'After the recabling', file: rotatedByExif(png(1200, 900)) },
  { name: 'Nameplate', file: png(1200, 400) },
];

const test = base.extend({
  /** Puts a finger down for each `[from, to]`, moves them all at once, holds still and lifts. */
  drag: async ({ page }, provide) => {
    const browser = await page.context().newCDPSession(page);
    await provide(async (...fingers) => {
      const at = share =>
        fingers.map(([[x, y], [toX, toY]], id) => ({
          id,
          x: x + (toX - x) * share,
          y: y + (toY - y) * share,
        }));
      const send = (type, touchPoints) =>
        browser.send('Input.dispatchTouchEvent', { type, touchPoints });
      await send('touchStart', at(0));
      for (let step = 1; step <= 16; step++) await send('touchMove', at(step / 16));
      await page.waitForTimeout(150);
      await send('touchEnd', []);
    });
  },

  gallery: async ({ page, user, netbox }, provide) => {
    const tile = name => user.button(new RegExp(`^${name}, image`));
    const photo = name => page.getByRole('img', { name });
    /** Where a photo is, in whole points. */
    async function edges(name) {
      const { x, y, width, height } = await photo(name).boundingBox();
      const box = { left: x, top: y, right: x + width, bottom: y + height, width, height };
      return Object.fromEntries(
        Object.entries(box).map(([side, at]) => [side, Math.round(at) + 0]),
      );
    }
    const comesTo = (name, place) => expect.poll(() => edges(name)).toMatchObject(place);
    const comesToRest = name => comesTo(name, { left: 0, width: 390 });

    async function open(name, images = IMAGES) {
      const { address } = attach(netbox, images);
      await user.start();
      await user.visit(address);
      await tile(name).tap();
    }

    /** Sent together, so that a busy machine cannot put a pause between the taps. */
    async function doubleTap(x, y) {
      await Promise.all([page.touchscreen.tap(x, y), page.touchscreen.tap(x, y)]);
    }
    await provide({ tile, photo, edges, comesTo, comesToRest, open, doubleTap });
  },
});

// prettier-ignore
const SWIPES = {
  left: [[330, 420], [60, 420]],
  right: [[60, 420], [330, 420]],
  down: [[195, 200], [195, 700]],
};

/** Two fingers, side by side about a point, that go from one distance apart to another. */
const pinchAt = (x, y, from, to) =>
  [-0.5, 0.5].map(side => [
    [x + side * from, y],
    [x + side * to, y],
  ]);

test('Acceptance check 9: Read-only gallery', async ({ page, user, netbox, gallery, drag }) => {
  await gallery.open('Cold aisle');
  for (const [index, { name }] of IMAGES.entries()) {
    await gallery.comesToRest(name);
    await expect(user.text(`${index + 1} of 3`)).toBeVisible();
    await expect(page.getByRole('heading', { name })).toBeVisible();
    await expect(user.text(/^\d+ × \d+ px · \d+ kB$/)).toBeVisible();
    await drag(SWIPES.left);
  }
  await gallery.comesToRest('Nameplate');
  await drag(SWIPES.right);
  await gallery.comesToRest('Hot aisle');
  await expect(user.text('After the recabling')).toBeVisible();

  const before = await gallery.edges('Hot aisle');
  await drag(...pinchAt(130, 420, 60, 240));
  const after = await gallery.edges('Hot aisle');
  expect(after.width / before.width).toBeGreaterThan(2);
  // The spot between the fingers is still between them.
  expect((130 - after.left) / after.width).toBeCloseTo((130 - before.left) / before.width, 1);
  await drag(...pinchAt(195, 420, 320, 40));
  await gallery.comesTo('Hot aisle', before);

  const controls = ['Back', 'Close', 'Previous image', 'Next image'];
  for (const name of controls) await expect(user.button(name)).toBeVisible();
  await expect(page.getByRole('button')).toHaveCount(controls.length);
  await user.button('Close').tap();
  await expect(user.section('Images').getByRole('button')).toHaveText(IMAGES.map(x => x.name));

  expect(netbox.requests.filter(({ method }) => method !== 'GET')).toEqual([]);
  expect(fetched(netbox).filter(name => name === 'Cold aisle')).toHaveLength(1);
});

test('a double tap zooms about the finger, and a drag stops at the edges', async ({
  page,
  user,
  gallery,
  drag,
}) => {
  await gallery.open('Hot aisle');
  // NetBox calls it 1200 by 900, as it does not read the EXIF rotation.
  await gallery.comesTo('Hot aisle', { width: 390, height: 520 });
  await expect(user.text(/^900 × 1200 px/)).toBeVisible();

  await gallery.doubleTap(100, 420);
  await gallery.comesTo('Hot aisle', { left: -150, width: 975 });
  await drag(SWIPES.right);
  await drag(SWIPES.down);
  const frame = await page.getByTestId('viewer-frame').boundingBox();
  await gallery.comesTo('Hot aisle', { left: 0, top: Math.round(frame.y), width: 975 });
  await expect(user.text('2 of 3')).toBeVisible();

  await gallery.doubleTap(300, 300);
  await gallery.comesToRest('Hot aisle');
});

test('a swipe from the edge of a zoomed image turns the page', async ({ gallery, drag }) => {
  await gallery.open('Hot aisle');
  await gallery.comesToRest('Hot aisle');
  await gallery.doubleTap(300, 420);
  await gallery.comesTo('Hot aisle', { width: 975 });
  await drag(SWIPES.left);
  await gallery.comesTo('Hot aisle', { right: 390, width: 975 });

  await drag(SWIPES.left);
  await gallery.comesToRest('Nameplate');
  await drag(SWIPES.right);
  await gallery.comesToRest('Hot aisle');
});

test('with reduced motion a swipe still turns, and one down closes', async ({
  page,
  gallery,
  drag,
}) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await gallery.open('Cold aisle');
  await gallery.comesToRest('Cold aisle');
  await drag(SWIPES.left);
  await gallery.comesToRest('Hot aisle');
  await drag(SWIPES.down);
  await expect(gallery.tile('Cold aisle')).toBeVisible();
});

test('turning the phone keeps the page and fits the image anew', async ({ page, gallery }) => {
  await gallery.open('Nameplate');
  await gallery.comesToRest('Nameplate');
  await gallery.doubleTap(100, 420);
  await gallery.comesTo('Nameplate', { width: 975 });

  await page.setViewportSize({ width: 600, height: 360 });
  await gallery.comesTo('Nameplate', { left: 0, width: 600, height: 200 });
});

test('a page that is served as an image is not kept, and Retry recovers', async ({
  page,
  user,
  netbox,
  gallery,
}) => {
  await gallery.open('Cold aisle', [{ name: 'Cold aisle', file: Buffer.from('<h1>Sign in</h1>') }]);
  await expect(user.text('This image cannot be shown')).toBeVisible();

  attach(netbox, IMAGES);
  await user.button('Retry').click();
  await gallery.comesToRest('Cold aisle');

  expect(await audit(page)).toEqual([]);
});
