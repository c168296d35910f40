import { Failure } from '../failure';
import { kindOf } from '../kinds';
import type { Api, Params, Resource } from '../resource';
import type { ListQuery, RecordSummary } from './model';
import { getPage } from './pages';
import { summarize } from './summary';

export const PAGE_ROWS = 50;
export const PREVIEW_ROWS = 5;
const LONGEST_TEXT = 200;

export interface ListPage {
  count: number;
  rows: RecordSummary[];
  nextOffset: number | null;
}

interface PageRange {
  /** What the user typed into a filter or search box, as `visibleText` gives it. */
  text?: string;
  limit: number;
  offset?: number;
}

/** A server can repeat a row where records are added between two calls, or a filter joins tables. */
export const distinctRows = (rows: RecordSummary[]) => [
  ...new Map(rows.map(row => [row.url, row])).values(),
];

async function getRows(api: Api, query: ListQuery, params: Params, offset: number) {
  const kind = kindOf(query.type);
  const fields = ['id', 'display', ...(kind.row?.fields ?? [])].join(',');
  const all = { ...query.filter, ...params, fields, ...kind.params };
  const { sources, ...page } = await getPage(api, kind.type, all, offset);
  const rows = sources.flatMap(source => {
    const id = source.number('id');
    return id === undefined ? [] : summarize(kind, source, id, query.of);
  });
  const distinct = distinctRows(rows);
  return { ...page, rows: distinct, count: page.count - rows.length + distinct.length };
}

export const listPage = (
  query: ListQuery,
  { text = '', limit, offset = 0 }: PageRange,
): Resource<ListPage> => ({
  key: `list:${query.type}:${JSON.stringify([query.filter ?? {}, text, limit, offset])}`,
  async load(api) {
    if (text.length > LONGEST_TEXT) {
      throw new Failure({ kind: 'tooLong', characters: LONGEST_TEXT });
    }
    const kind = kindOf(query.type);
    const lookup = text ? kind.lookup?.(text, query.filter) : undefined;
    const search = lookup?.only ?? (text && !kind.unsearchable ? { q: text } : undefined);
    const [page, exact] = await Promise.all([
      getRows(api, query, { ...search, limit }, offset),
      lookup?.also && offset === 0 ? getRows(api, query, { ...lookup.also, limit }, 0) : undefined,
    ]);
    if (!exact) return page;
    const rows = distinctRows([...exact.rows, ...page.rows]);
    return { ...page, rows, count: page.count + rows.length - page.rows.length };
  },
});

export const onlyCabled = (query: ListQuery): ListQuery => ({
  ...query,
  filter: { ...query.filter, cabled: 'true' },
});

export const recordCount = (type: string): Resource<number> => ({
  key: `count:${type}`,
  longLived: true,
  load: async api =>
    (await getPage(api, type, { limit: 1, fields: 'id', ...kindOf(type).params })).count,
});
