import { recordsOf, type Dataset, type Item } from '../dataset';
import { padded, type Draft, type Table } from './draft';
import { lineage, words, type Fields } from './models/model';

/** A bay belongs to its chassis, not to the device in it. */
const UNCOUNTED = ['installed_device'];

/** Raises each record's counts, such as a site's `rack_count`, for all that links to it. */
function countLinks(net: Draft) {
  const raise = (record: Item, count: string) => {
    if (count in record) record[count] = (record[count] as number) + 1;
  };
  for (const { model, singular, records } of Object.values(net.endpoints)) {
    const names = [...new Set(['', '_'].map(gap => `${singular.replaceAll('-', gap)}_count`))];
    const links = Object.keys(model.blank ?? {}).filter(
      key => model.blank?.[key] === null && !UNCOUNTED.includes(key),
    );
    records.forEach(record => {
      (record.tags as Item[] | undefined)?.forEach(tag => raise(tag, 'tagged_items'));
      links.forEach(key => {
        if (!record[key] || !net.tableOf(record[key])) return;
        lineage(record[key] as Item).forEach(owner => names.forEach(name => raise(owner, name)));
      });
    });
  }
  for (const end of recordsOf(net, 'circuits/circuit-terminations')) {
    raise(end.termination as Item, 'circuit_count');
  }
}

function remembered<Key, Value>(compute: (key: Key) => Value) {
  const known = new Map<Key, Value>();
  return (key: Key) => known.get(key) ?? (known.set(key, compute(key)).get(key) as Value);
}

/** NetBox's order: numbers in a name count as numbers, a link sorts as its record, null is last. */
function sorter(net: Draft) {
  const keyOf = (record: Item): string =>
    (net.tableOf(record)?.model.order?.(record) ?? [record.name]).map(partOf).join('\0');
  const partOf = remembered((value: unknown) =>
    net.tableOf(value)
      ? `${keyOf(value as Item)}\0`
      : `${value ?? '\x7f'}`
          .toLowerCase()
          .replace(/\d+/g, digits => padded(digits.length) + digits),
  );
  return (records: Item[]) =>
    records
      .map(record => ({ record, key: keyOf(record) }))
      .sort((a, b) => (a.key < b.key ? -1 : +(a.key > b.key)))
      .map(({ record }) => record);
}

const withoutCounts = ({ briefFields }: Table) => briefFields.filter(key => !/_count$/.test(key));

const slimKeys = (table: Table) =>
  withoutCounts(table).map(key => (key === 'description' ? 'display_url' : key));

/** Copies a record, with each link in the form that NetBox nests it in. Those are made once. */
function nester(net: Draft) {
  type Form = (record: Item) => unknown;

  const form = (keysIn: (table: Table) => string[], inner: Record<string, Form> = {}): Form => {
    const keysOf = remembered(keysIn);
    return remembered((record: Item) => {
      const fields: Fields = {};
      keysOf(net.tableOf(record) as Table).forEach(key => {
        const value = record[key];
        fields[key] = value && (inner[key]?.(value as Item) ?? nested(value, forms[key]));
      });
      return fields;
    });
  };
  const brief = form(table => (table.model.nestsCounts ? table.briefFields : withoutCounts(table)));
  const slim = form(slimKeys, {
    device: form(slimKeys),
    cable: cable => cable.id,
    family: family => family.value,
  });
  const bay = form(() => words('id url display_url display device name'), { device: slim });
  const primary = form(table => [...table.briefFields, 'nat_inside', 'nat_outside', 'dns_name']);
  const circuitEnd = form(() => [
    ...words('id url display_url display description termination_type termination_id termination'),
    ...words('port_speed upstream_speed xconnect_id'),
  ]);
  const under = (keys: string, one: Form) => words(keys).map(key => [key, one] as const);
  const forms: Record<string, Form> = Object.fromEntries([
    ...under('parent lag master members accounts tags nat_inside nat_outside', slim),
    ...under('primary_ip primary_ip4 primary_ip6 oob_ip', primary),
    ['device_bay', bay],
    ...under('termination_a termination_z', circuitEnd),
  ]);
  // A picture's `parent` is its owner, not a node above it in a tree.
  const formAt = (holder: Fields, key: string) => (holder.image ? brief : forms[key]);

  const { isArray } = Array;
  function nested(value: unknown, as = brief): unknown {
    if (typeof value !== 'object' || value === null) return value;
    if (isArray(value)) return value.map(one => nested(one, as));
    return net.tableOf(value) ? as(value as Item) : copy(value as Fields);
  }

  function copy<T extends Fields>(original: T): T {
    const fields: Fields = { ...original };
    for (const key in fields) {
      const value = fields[key];
      if (value && typeof value === 'object') fields[key] = nested(value, formAt(original, key));
    }
    return fields as T;
  }
  return copy;
}

/** The draft's records as the API gives them. They share nothing with any other network. */
export function publish(net: Draft): Dataset['endpoints'] {
  countLinks(net);
  const [sorted, withNestedLinks] = [sorter(net), nester(net)];
  return Object.fromEntries(
    Object.entries(net.endpoints).map(([path, { objectType, briefFields, records }]) => [
      path,
      { objectType, briefFields, records: sorted(records).map(withNestedLinks) },
    ]),
  );
}
