import { URL } from 'react-native-url-polyfill';
import { objectTypeOf } from '../kinds/objectType';
import type { Resource } from '../resource';
import { pathOf, type RecordRef } from './model';
import { getAll } from './pages';
import type { Source } from './source';

const FIELDS = 'id,url,display,description,image,image_width,image_height,image_size,last_updated';

export interface ImageAttachment {
  id: number;
  objectType: string;
  objectId: number;
  name: string;
  description: string | null;
  imageUrl: string;
  /** As NetBox has them, which ignores EXIF rotation. */
  width: number | null;
  height: number | null;
  /** NetBox 4.6.0 does not give it. */
  bytes: number | null;
  lastUpdated: string | null;
}

/** Behind a proxy the server may call itself by an inner name. Its own files keep only their path. */
function imageUrlOf(source: Source): string {
  const written = source.text('image') ?? '';
  const image = URL.parse(written);
  const isOwn = image && image.host === URL.parse(source.text('url') ?? '')?.host;
  return isOwn ? image.pathname + image.search : written;
}

/**
 * What an image is called on the phone. Its URL is no use for that: a signed one changes with each
 * call. The name has no extension, because iOS decodes a `.jpg` or `.png` whole, even for a
 * thumbnail, and any other file at the size of its view.
 */
export const fileNameOf = ({ id, lastUpdated }: ImageAttachment) =>
  `${id}-${Date.parse(lastUpdated ?? '') || 0}`;

export const imagesOf = (record: RecordRef): Resource<ImageAttachment[]> => ({
  key: `images:${pathOf(record)}`,
  async load(api) {
    const objectType = objectTypeOf(record.type);
    if (!objectType) return [];
    const filter = { object_type: objectType, object_id: record.id, fields: FIELDS };
    const sources = await getAll(api, 'extras/image-attachments', filter);
    // A row can come on two pages.
    const byId = new Map(sources.map(source => [source.number('id'), source]));
    return [...byId].flatMap(([id, source]) => {
      if (id === undefined) return [];
      return {
        id,
        objectType,
        objectId: record.id,
        name: source.text('display') ?? `#${id}`,
        description: source.text('description') ?? null,
        imageUrl: imageUrlOf(source),
        width: source.number('image_width') ?? null,
        height: source.number('image_height') ?? null,
        bytes: source.number('image_size') ?? null,
        lastUpdated: source.moment('last_updated') ?? null,
      };
    });
  },
});
