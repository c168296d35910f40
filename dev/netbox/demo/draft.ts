import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';
import { DATA_ORIGIN, type Dataset, type Endpoint, type Item } from '../dataset';
import { MODELS } from './models';
import { lineage, words, type Fields, type Model } from './models/model';

export interface Table extends Endpoint {
  model: Model;
  /** One record's name, such as `console-port`. */
  singular: string;
}

/** A network that is being built. Its links are whole records until it is published. */
export interface Draft extends Dataset {
  endpoints: Record<string, Table>;
  add(endpoint: string, fields: Fields): Item;
  nextId(endpoint: string): number;
  /** One of the few records that all sites share, such as a role. */
  named(endpoint: string, name: string): Item;
  /** Undefined for a value that is no record. */
  tableOf(value: unknown): Table | undefined;
  /** The three fields of a link that may lead to any type of record. */
  anyLink(key: string, record: Item): Fields;
  /** A seeded random whole number, both bounds included. */
  between(least: number, most: number): number;
  /** A seeded random day of that year. */
  dayIn(year: number): string;
}

export function required<T>(value: T | undefined, what: string): T {
  if (value === undefined) throw new Error(`The demo network has no ${what}.`);
  return value;
}

/** 1, 2 and so on up to `last`. */
export const upTo = (last: number) => Array.from({ length: last }, (_, index) => index + 1);

export const padded = (number: number, digits = 2) => `${number}`.padStart(digits, '0');

export const slugOf = (name: unknown) => `${name}`.toLowerCase().replace(/\W+/g, '-');

function emptyTable(path: string, model: Model): Table {
  const [app, plural = ''] = path.split('/');
  const singular = plural.replace(/ies$/, 'y').replace(/(?<=ss|x)es$|(?<!i)s$/, '');
  return {
    model,
    singular,
    objectType: model.objectType ?? `${app}.${singular.replaceAll('-', '')}`,
    briefFields: words(`id url display ${model.brief}`),
    records: [],
  };
}

export function newDraft(seed: number): Draft {
  const random = xoroshiro128plus(seed);
  const between = (least: number, most: number) =>
    unsafeUniformIntDistribution(least, most, random);
  const dayIn = (year: number) => `${year}-${padded(between(1, 12))}-${padded(between(1, 28))}`;
  // Records share a few timestamps, which keeps a large network small.
  const momentsIn = (year: number) =>
    upTo(61).map(() => `${dayIn(year)}T${between(10, 17)}:${between(10, 59)}:07.250000Z`);
  const [created, updated] = [momentsIn(2023), momentsIn(2025)];

  const endpoints = Object.fromEntries(
    Object.entries(MODELS).map(([path, model]) => [path, emptyTable(path, model)]),
  );
  const tables = new Map<unknown, Table>();
  const tableAt = (endpoint: string) => required(endpoints[endpoint], endpoint);
  const nextId = (endpoint: string) => tableAt(endpoint).records.length + 1;

  function add(endpoint: string, fields: Fields) {
    const table = tableAt(endpoint);
    const { blank, display, pageless } = table.model;
    const id = nextId(endpoint);
    const record: Item = {
      id,
      url: `${DATA_ORIGIN}/api/${endpoint}/${id}/`,
      created: created[id % created.length],
      last_updated: updated[id % updated.length],
      ...blank,
      ...fields,
    };
    record.display ??= display ? display(record) : record.name;
    if (!pageless) record.display_url = `${DATA_ORIGIN}/${endpoint}/${id}/`;
    if (record.slug === '') record.slug = slugOf(record.display);
    if (record.parent && '_depth' in record) record._depth = lineage(record).length - 1;
    table.records.push(record);
    tables.set(record, table);
    return record;
  }

  return {
    endpoints,
    media: () => undefined,
    add,
    nextId,
    between,
    dayIn,
    named: (endpoint, name) =>
      required(
        tableAt(endpoint).records.find(record => (record.name || record.display) === name),
        name,
      ),
    tableOf: value => tables.get(value),
    anyLink: (key, record) => ({
      [`${key}_type`]: tables.get(record)?.objectType,
      [`${key}_id`]: record.id,
      [key]: record,
    }),
  };
}
