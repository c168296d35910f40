/** `npm run identity`: draws every icon and launch image from the logo and the theme's colours. */
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { crc32, deflateSync } from 'node:zlib';
import { Resvg, type RenderedImage } from '@resvg/resvg-js';
import { themes } from '../src/shared/theme/tokens';

const IOS = 'ios/Rackpocket/Images.xcassets';
const ANDROID = 'android/app/src/main/res';

/** The side of the logo's view box, and its size in points on the launch screens. */
const SIDE = 96;

const logo = readFileSync('assets/logo.svg', 'utf8').replace(/>\s+</g, '><').trim();

function attribute(id: 'ground' | 'mark', name: string): string {
  const value = new RegExp(`<(?=[^>]*\\sid="${id}")[^>]*\\s${name}="([^"]+)"`).exec(logo)?.[1];
  if (!value) throw new Error(`assets/logo.svg needs an element with id="${id}" and a ${name}`);
  return value;
}

const ground = { fill: attribute('ground', 'fill'), corner: Number(attribute('ground', 'rx')) };
const mark = { fill: attribute('mark', 'fill'), outline: attribute('mark', 'd') };

function write(path: string, content: string | Buffer) {
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, content);
}

const json = (value: object) => `${JSON.stringify(value, null, 2)}\n`;

const draw = (svg: string, pixels: number) =>
  new Resvg(svg, {
    fitTo: { mode: 'width', value: pixels },
    font: { loadSystemFonts: false },
  }).render();

/** The App Store refuses an icon with an alpha channel, and resvg's own PNG always has one. */
function opaquePng({ width, height, pixels }: RenderedImage): Buffer {
  const uint32 = (value: number) => Buffer.of(value >>> 24, value >>> 16, value >>> 8, value);
  const chunk = (type: string, ...data: Buffer[]) => {
    const body = Buffer.concat([Buffer.from(type), ...data]);
    return Buffer.concat([uint32(body.length - type.length), body, uint32(crc32(body))]);
  };
  const [eightBitRgb, unfiltered] = [Buffer.of(8, 2, 0, 0, 0), Buffer.of(0)];
  const rgb = pixels.filter((_, index) => index % 4 !== 3);
  const rows = Array.from({ length: height }, (_, row) => [
    unfiltered,
    rgb.subarray(row * width * 3, (row + 1) * width * 3),
  ]);
  return Buffer.concat([
    Buffer.from('\x89PNG\r\n\x1a\n', 'latin1'),
    chunk('IHDR', uint32(width), uint32(height), eightBitRgb),
    chunk('IDAT', deflateSync(Buffer.concat(rows.flat()))),
    chunk('IEND'),
  ]);
}

function writeIosAssets() {
  const describe = (set: string, contents: object) =>
    write(
      `${IOS}/${set}/Contents.json`,
      json({ ...contents, info: { author: 'xcode', version: 1 } }),
    );
  const slot = (value: string) => ({
    idiom: 'universal',
    ...(value !== 'light' && { appearances: [{ appearance: 'luminosity', value }] }),
  });

  // iOS rounds the corners itself, and colours the tinted icon by its brightness.
  const icons = Object.entries({
    light: [ground.fill, mark.fill],
    dark: [themes.dark.page, themes.dark.accent],
    tinted: ['black', 'white'],
  }).map(([appearance, [behind, front]]) => {
    const square = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${SIDE} ${SIDE}">
      <rect width="${SIDE}" height="${SIDE}" fill="${behind}"/>
      <path fill="${front}" fill-rule="evenodd" d="${mark.outline}"/>
    </svg>`;
    const filename = `${appearance}.png`;
    write(`${IOS}/AppIcon.appiconset/${filename}`, opaquePng(draw(square, 1024)));
    return { ...slot(appearance), filename, platform: 'ios', size: '1024x1024' };
  });
  describe('AppIcon.appiconset', { images: icons });

  const logos = [2, 3].map(scale => {
    const filename = `logo@${scale}x.png`;
    write(`${IOS}/LaunchLogo.imageset/${filename}`, draw(logo, SIDE * scale).asPng());
    return { idiom: 'universal', filename, scale: `${scale}x` };
  });
  describe('LaunchLogo.imageset', { images: logos });

  const colors = Object.entries(themes).map(([appearance, { page }]) => {
    const [red, green, blue] = [1, 3, 5].map(start => `0x${page.slice(start, start + 2)}`);
    const components = { red, green, blue, alpha: '1.000' };
    return { ...slot(appearance), color: { 'color-space': 'srgb', components } };
  });
  describe('Page.colorset', { colors });
}

const androidXml = (lines: string[]) =>
  ['<!-- Written by `npm run identity`. -->', ...lines, ''].join('\n');

/** A square drawable of `sideDp`, in the middle of which the logo's view box takes `logoDp`. */
function vectorDrawable(sideDp: number, logoDp: number, shapes: (typeof mark)[]) {
  const viewport = (SIDE * sideDp) / logoDp;
  const margin = (viewport - SIDE) / 2;
  return androidXml([
    '<vector xmlns:android="http://schemas.android.com/apk/res/android"',
    `    android:width="${sideDp}dp" android:height="${sideDp}dp"`,
    `    android:viewportWidth="${viewport}" android:viewportHeight="${viewport}">`,
    `    <group android:translateX="${margin}" android:translateY="${margin}">`,
    ...shapes.flatMap(({ fill, outline }) => [
      `        <path android:fillColor="${fill}" android:fillType="evenOdd"`,
      `            android:pathData="${outline}" />`,
    ]),
    '    </group>',
    '</vector>',
  ]);
}

function roundedSquare(corner: number) {
  const edge = SIDE - 2 * corner;
  const turn = (x: number, y: number) => `a${corner} ${corner} 0 0 1 ${x * corner} ${y * corner}`;
  return `M${corner} 0h${edge}${turn(1, 1)}v${edge}${turn(-1, 1)}h-${edge}${turn(-1, -1)}v-${edge}${turn(1, -1)}Z`;
}

function writeAndroidResources() {
  // A launcher shows the middle 72 dp of an adaptive icon's 108. A splash screen's icon is 288 dp.
  write(`${ANDROID}/drawable/logo_mark.xml`, vectorDrawable(108, 72, [mark]));
  const tile = { fill: ground.fill, outline: roundedSquare(ground.corner) };
  write(`${ANDROID}/drawable/launch_logo.xml`, vectorDrawable(288, SIDE, [tile, mark]));

  // Android 7 has no adaptive icons.
  const densities = { mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192 };
  for (const [density, pixels] of Object.entries(densities)) {
    write(`${ANDROID}/mipmap-${density}/ic_launcher.png`, draw(logo, pixels).asPng());
  }

  for (const { dark, page, accent } of Object.values(themes)) {
    const colors = Object.entries({ page, accent, logo_ground: ground.fill }).map(
      ([name, color]) => `    <color name="${name}">${color}</color>`,
    );
    write(
      `${ANDROID}/${dark ? 'values-night' : 'values'}/colors.xml`,
      androidXml(['<resources>', ...colors, '</resources>']),
    );
  }
}

writeIosAssets();
writeAndroidResources();
write('src/shared/ui/logo.json', json({ svg: logo }));
