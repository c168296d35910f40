import { at, findRecord, pick, type Dataset, type Item } from './dataset';

/** The endpoint of a record, whole or nested, such as `dcim/devices`. */
export const endpointOf = (link: unknown) =>
  /\/api\/(.+)\/\d+\/$/.exec(String(at(link, 'url')))?.[1] ?? '';

/** The whole record behind a nested one. */
export const resolve = (data: Dataset, link: unknown) =>
  findRecord(data, endpointOf(link), at(link, 'id'));

/** A record as it is nested in others. */
export const briefOf = (data: Dataset, record: Item) =>
  pick(record, data.endpoints[endpointOf(record)]?.briefFields ?? []);
