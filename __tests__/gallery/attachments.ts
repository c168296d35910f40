import { DATA_ORIGIN } from '../../dev/netbox/dataset';

/**
 * Makes these the only images on the stand-in, all on the first record of a type. Each has a `name`,
 * and may have a `file` and any field of NetBox's. Gives the record, its address and the new rows.
 */
export function attach({ data }, images, type = 'dcim/racks') {
  const { objectType, records } = data.endpoints[type];
  const [record] = records;
  const files = new Map();
  const rows = images.map(({ name, file = Buffer.from(`pixels of ${name}`), ...fields }, index) => {
    const id = index + 1;
    const path = `image-attachments/${encodeURIComponent(name)}.png`;
    files.set(path, file);
    return {
      id,
      url: `${DATA_ORIGIN}/api/extras/image-attachments/${id}/`,
      display: name,
      name,
      description: '',
      object_type: objectType,
      object_id: record.id,
      image: `${DATA_ORIGIN}/media/${path}`,
      image_width: 1200,
      image_height: 900,
      image_size: file?.length,
      last_updated: '2026-10-01T08:30:00.123456Z',
      ...fields,
    };
  });
  data.endpoints['extras/image-attachments'].records = rows;
  data.media = path => files.get(path);
  return { record, rows, address: `/${type}/${record.id}` };
}

export const named = (...names) => names.map(name => ({ name }));

export const mediaRequests = ({ requests }) =>
  requests.filter(({ url }) => url.includes('/media/'));

/** The names of the images that the stand-in was asked for, sorted. */
export const fetched = netbox =>
  mediaRequests(netbox)
    .map(({ url }) => decodeURIComponent(/([^/]+)\.png/.exec(url)[1]))
    .sort();
