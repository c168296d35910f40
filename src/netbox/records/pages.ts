import { z } from 'zod';
import { Failure } from '../failure';
import type { Api, Params } from '../resource';
import { Source } from './source';

export const LARGEST_PAGE = 1000;

const envelope = z.object({
  count: z.number(),
  next: z.string().nullable(),
  results: z.array(z.unknown()),
});

/** One page of any list. The next one starts after what arrived, as a server may cap a page. */
export async function getPage(api: Pick<Api, 'get'>, path: string, params: Params, offset = 0) {
  const page = envelope.safeParse(await api.get(path, { ...params, offset })).data;
  if (!page) throw new Failure({ kind: 'notApi' });
  const { count, next, results } = page;
  return {
    count,
    sources: results.map(json => new Source(json)),
    nextOffset: next === null || results.length === 0 ? null : offset + results.length,
  };
}

/** Every row of a list, however many pages that takes. */
export async function getAll(
  api: Pick<Api, 'get'>,
  path: string,
  params: Params,
): Promise<Source[]> {
  const sources: Source[] = [];
  for (let offset: number | null = 0; offset !== null;) {
    const page = await getPage(api, path, { ...params, limit: LARGEST_PAGE }, offset);
    sources.push(...page.sources);
    offset = sources.length < page.count ? page.nextOffset : null;
  }
  return sources;
}
