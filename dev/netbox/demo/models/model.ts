import type { Item } from '../../dataset';

export type Fields = Record<string, unknown>;

/** What an endpoint's records look like. A list of fields is their names with spaces between. */
export interface Model {
  /** The fields of `?brief=1`, besides `id`, `url` and `display`. */
  brief: string;
  /** Whether its brief counts are there when it is nested in another record. */
  nestsCounts?: boolean;
  /** A record's fields unless it says otherwise. Only links that are null here are counted. */
  blank?: Fields;
  /** Default: its name. */
  display?(record: Item): unknown;
  /** What the list is sorted by. Default: its name. */
  order?(record: Item): unknown[];
  /** Whether NetBox has no page for it, and so gives no `display_url`. */
  pageless?: boolean;
  /** Default: the endpoint's name in the singular. */
  objectType?: string;
}

export const words = (text: string) => text.split(' ').filter(word => word !== '');

const all =
  (value: unknown) =>
  (...names: string[]): Fields =>
    Object.fromEntries(names.flatMap(words).map(name => [name, value]));

export const nulls = all(null);
export const texts = all('');
export const lists = all([]);
export const flags = all(false);
export const zeros = all(0);
export const counts = (names: string, suffix = '_count') =>
  zeros(...words(names).map(name => name + suffix));

export const by = (names: string) => {
  const keys = words(names);
  return (record: Item) => keys.map(key => record[key]);
};

/** NetBox's way to show a second identifier, where there is one. */
export const nameWith = (key: string) => (record: Item) =>
  record[key] ? `${record.name} (${record[key]})` : record.name;

export const lineage = (node: Item): Item[] =>
  node.parent ? [...lineage(node.parent as Item), node] : [node];

export const TAGGED = { tags: [], custom_fields: {} };
export const DESCRIBED = { ...texts('description comments'), owner: null, ...TAGGED };

export const named = (blank: Fields = {}): Model => ({
  brief: 'name description',
  blank: { ...DESCRIBED, ...blank },
});

/** A role, a type or a group, whose brief form counts its members. */
export const grouping = (members = '', blank: Fields = {}): Model => ({
  brief: ['name slug description', ...Object.keys(counts(members))].join(' '),
  blank: { slug: '', ...DESCRIBED, ...counts(members), ...blank },
});

export function tree(members: string, blank: Fields = {}): Model {
  const flat = grouping(members, { parent: null, _depth: 0, ...blank });
  return {
    ...flat,
    brief: `${flat.brief} _depth`,
    nestsCounts: true,
    order: node => lineage(node).map(one => one.name),
  };
}
