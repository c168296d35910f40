/** A record as the API gives it. */
export type Item = { id: number } & Record<string, unknown>;

export interface Endpoint {
  objectType: string;
  briefFields: string[];
  /** In the server's order. */
  records: Item[];
}

/** All that a stand-in serves: the demo network, or a recording of a real server. */
export interface Dataset {
  /** By path under `/api/`, such as `dcim/devices`. */
  endpoints: Record<string, Endpoint>;
  /** The file at a URL path under `/media/`, as that path is spelled. */
  media(path: string): Buffer | undefined;
}

/** Every URL in a dataset starts with this. The stand-in answers with its own in its place. */
export const DATA_ORIGIN = 'https://netbox.example.test';

export const recordsOf = (data: Dataset, endpoint: string) =>
  data.endpoints[endpoint]?.records ?? [];

const indexes = new WeakMap<Item[], Map<number, Item>>();

/** To add or remove records, give the endpoint a new array: each array is indexed once. */
export function findRecord(data: Dataset, endpoint: string, id: unknown): Item | undefined {
  const records = recordsOf(data, endpoint);
  const index = indexes.get(records) ?? new Map(records.map(record => [record.id, record]));
  indexes.set(records, index);
  return index.get(Number(id));
}

/** The value at a path of keys, or undefined where any step is missing. */
export function at(json: unknown, ...keys: string[]): unknown {
  return keys.reduce((value, key) => (value as Record<string, unknown> | null)?.[key], json);
}

export const pick = (record: Item, fields: string[]) =>
  Object.fromEntries(Object.entries(record).filter(([key]) => fields.includes(key)));
