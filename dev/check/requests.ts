import { numberText } from '../../src/shared/format';
import { DATA_ORIGIN, recordsOf, type Dataset } from '../netbox/dataset';
import { readJson, type RecordedEndpoint } from '../netbox/recording';
import { routeOf } from '../netbox/records';
import { check, PassedOver, type Checks } from './result';
import { serve } from './standIn';

const PAGING = ['limit', 'offset'];
const FIELD_LISTS = ['fields', 'omit', 'exclude'];
const MATCHES_NOTHING = '999999999';

interface Use {
  endpoint: string;
  name: string;
  values: Set<string>;
}

/** The filters and the fields that the requests name, each once for its endpoint. */
function usesIn(paths: string[]) {
  const uses = { filters: new Map<string, Use>(), fields: new Map<string, Use>() };
  for (const path of new Set(paths)) {
    const url = new URL(path, DATA_ORIGIN);
    const { endpoint, action } = routeOf(url);
    const note = (among: Map<string, Use>, name: string) => {
      const use = among.get(`${endpoint} ${name}`) ?? { endpoint, name, values: new Set() };
      among.set(`${endpoint} ${name}`, use);
      return use;
    };
    // What an action takes, such as an elevation's `face`, is no filter of its endpoint.
    for (const [name, value] of action ? [] : url.searchParams) {
      if (FIELD_LISTS.includes(name)) value.split(',').forEach(field => note(uses.fields, field));
      else if (!PAGING.includes(name)) note(uses.filters, name).values.add(value);
    }
  }
  return uses;
}

/** Puts a blank record wherever there is none, so that a filter has something to leave out. */
function withNoEmptyList(data: Dataset): Dataset {
  const endpoints = Object.entries(data.endpoints).map(([path, endpoint]) => {
    const blank = { ...Object.fromEntries(endpoint.briefFields.map(key => [key, null])), id: 1 };
    return [path, endpoint.records.length > 0 ? endpoint : { ...endpoint, records: [blank] }];
  });
  return { ...data, endpoints: Object.fromEntries(endpoints) };
}

/** NetBox ignores a filter or a field that it does not know, so a misspelt one fails silently. */
export async function* checkRequests(paths: string[], data: Dataset, folder: string): Checks {
  yield `The ${numberText(paths.length)} requests that the app sent`;
  const { filters, fields } = usesIn(paths);
  const endpoints = readJson(folder, 'endpoints.json') as Record<string, RecordedEndpoint>;
  const exchanges = Object.values(readJson(folder, 'exchanges.json') as object);
  const exchanged = usesIn(exchanges.map(exchange => exchange.request.path));

  // An endpoint that is not listed, such as that of tokens, is known from its exchanges alone.
  yield check('filters that the app sends exist', filters, ({ endpoint, name }, label) => {
    const exists = endpoints[endpoint]?.filters.includes(name) ?? exchanged.filters.has(label);
    return !exists && 'NetBox has no such filter';
  });
  yield check('fields that the app names exist', fields, ({ endpoint, name }, label) => {
    const [record] = recordsOf(data, endpoint);
    const known = record ? Object.keys(record) : endpoints[endpoint]?.brief_fields;
    if (known?.includes(name) ?? exchanged.fields.has(label)) return undefined;
    if (known && !record) throw new PassedOver(`${label}: no such record is recorded`);
    return 'NetBox has no such field';
  });

  const netbox = await serve(withNoEmptyList(data));
  yield check('of those filters narrow a list in the stand-in', filters, async use => {
    const countWith = async (...filter: string[][]) =>
      (await netbox.list(use.endpoint, [...filter, ['limit', '1']]))?.count;
    const all = (await countWith()) ?? 0;
    for (const value of [...use.values, MATCHES_NOTHING]) {
      if (((await countWith([use.name, value])) ?? all) < all) return undefined;
    }
    return 'the stand-in ignores it';
  });
  await netbox.close();
}
