import { resolve } from 'node:path';
import { Resvg } from '@resvg/resvg-js';
import { DATA_ORIGIN, recordsOf, type Dataset } from '../../dataset';
import type { Picture } from './svg';

export const MEDIA_URL = `${DATA_ORIGIN}/media/`;

const FONTS = ['IBMPlexSans-SemiBold', 'IBMPlexMono-Medium'];
const rendered = new Map<string, Buffer>();

/** Rendering takes longer than building the network, so it waits until a file is asked for. */
function toPng({ width, height, draw }: Picture): Buffer {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${draw().join('')}</svg>`;
  const fontFiles = FONTS.map(name => resolve(`assets/fonts/${name}.ttf`));
  const png =
    rendered.get(svg) ??
    new Resvg(svg, { font: { fontFiles, loadSystemFonts: false } }).render().asPng();
  rendered.set(svg, png);
  return Buffer.from(png);
}

/** Serves the pictures, which are keyed by their path under `/media/`. */
export function withMedia(
  endpoints: Dataset['endpoints'],
  pictures: Map<string, Picture>,
): Dataset {
  const files = new Map<string, Buffer>();
  const media = (path: string) => {
    const picture = pictures.get(path);
    if (picture && !files.has(path)) files.set(path, toPng(picture));
    return files.get(path);
  };
  const data = { endpoints, media };
  for (const attachment of recordsOf(data, 'extras/image-attachments')) {
    const path = String(attachment.image).slice(MEDIA_URL.length);
    Object.defineProperty(attachment, 'image_size', {
      enumerable: true,
      configurable: true,
      get: () => media(path)?.length,
      set: value => Object.defineProperty(attachment, 'image_size', { value, writable: true }),
    });
  }
  return data;
}
