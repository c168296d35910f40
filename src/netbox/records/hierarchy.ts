import { kindOf } from '../kinds';
import type { Kind } from '../kinds/kind';
import { ifReadable } from '../failure';
import type { Api, Params, Resource } from '../resource';
import { isSameRecord, pathOf, type Placement, type RecordLink, type RecordRef } from './model';
import { getAll, getPage } from './pages';
import { Source } from './source';

/** A larger tree is not crawled: the nodes beyond this page are fetched as they are needed. */
const TREE_ROWS = 250;
const DEEPEST = 20;

export function placementOf(kind: Kind, source: Source): Placement {
  const parents = (kind.parents ?? []).flatMap(key => source.link(key) ?? []);
  return { parents, ...kind.placement?.(source) };
}

/** Each node's parent, by id, so that a chain of any depth takes one call. */
const tree = (type: string, filter: Params): Resource<Record<number, RecordLink[]>> => ({
  key: `tree:${type}:${JSON.stringify(filter)}`,
  longLived: true,
  async load(api) {
    const page = await ifReadable(
      getPage(api, type, { ...filter, fields: 'id,parent', limit: TREE_ROWS }),
    );
    return Object.fromEntries(
      (page?.sources ?? []).map(node => [node.number('id'), [node.link('parent') ?? []].flat()]),
    );
  },
});

export const regionTree = tree('dcim/regions', {});

const parentsOf = (ref: RecordRef): Resource<RecordLink[]> => ({
  key: `parents:${pathOf(ref)}`,
  // Devices move. Sites, locations and regions hardly ever do.
  longLived: ref.type !== 'dcim/devices',
  async load(api) {
    const kind = kindOf(ref.type);
    if (!kind.parents) return [];
    const params = { fields: kind.parents.join(','), ...kind.params };
    return placementOf(kind, new Source(await ifReadable(api.get(pathOf(ref), params)))).parents;
  },
});

function treeHolding(link: RecordLink, site: RecordLink | undefined) {
  if (link.type === 'dcim/regions') return regionTree;
  return link.type === 'dcim/locations' && site ? tree(link.type, { site_id: site.id }) : undefined;
}

/** Fills in what stands above the first link, and above each location. */
async function withAncestors(
  api: Api,
  links: RecordLink[],
  knownSite?: RecordLink,
  depth = 0,
): Promise<RecordLink[]> {
  if (depth > DEEPEST) return links;
  const site = knownSite ?? links.find(link => link.type === 'dcim/sites');
  const chains = links.map(async (link, index) => {
    const holder = treeHolding(link, site);
    if (index > 0 && !holder) return [link];
    const parents =
      (holder && (await api.read(holder))[link.id]) ?? (await api.read(parentsOf(link)));
    return [...(await withAncestors(api, parents, site, depth + 1)), link];
  });
  const chain = (await Promise.all(chains)).flat();
  return chain.filter((link, at) => chain.findIndex(other => isSameRecord(link, other)) === at);
}

async function enclosingPrefixes(api: Api, { network }: Placement): Promise<RecordLink[]> {
  if (!network) return [];
  const filter = { contains: network.cidr, vrf_id: network.vrfId ?? 'null' };
  const found = await ifReadable(
    getAll(api, 'ipam/prefixes', { ...filter, fields: 'url,display' }),
  );
  return (found ?? [])
    .flatMap(source => source.self() ?? [])
    .filter(link => !network.isPrefix || link.display !== network.cidr);
}

/** The whole chain above a record, outermost first. What the token may not read shortens it. */
export const hierarchy = (placement: Placement): Resource<RecordLink[]> => ({
  key: `hierarchy:${JSON.stringify([placement.parents, placement.network])}`,
  async load(api) {
    const parts = [withAncestors(api, placement.parents), enclosingPrefixes(api, placement)];
    return (await Promise.all(parts)).flat();
  },
});
