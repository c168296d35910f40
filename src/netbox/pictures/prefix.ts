import { t } from '../../i18n';
import { Failure, ifReadable } from '../failure';
import type { Field, PrefixPicture } from '../records/model';
import { getPage, LARGEST_PAGE } from '../records/pages';
import type { Source } from '../records/source';
import type { Api, Params, Resource } from '../resource';
import {
  addressText,
  coveredBy,
  exactCountText,
  hostIn,
  maskOf,
  networkIn,
  sizeOf,
  usablePart,
  type Span,
} from './addressSpace';

export const MOST_ROWS = 2000;

/** Something that takes up room in a prefix. */
interface Occupant {
  name: 'prefixes' | 'addresses' | 'ranges';
  type: string;
  params(prefix: string): Params;
  spanOf(row: Source): Partial<Span> | undefined;
}

const PREFIXES: Occupant = {
  name: 'prefixes',
  type: 'ipam/prefixes',
  params: within => ({ within, fields: 'prefix' }),
  spanOf: row => networkIn(row.text('prefix')),
};

const ADDRESSES: Occupant = {
  name: 'addresses',
  type: 'ipam/ip-addresses',
  params: parent => ({ parent, fields: 'address' }),
  spanOf(row) {
    const host = hostIn(row.text('address'));
    return { first: host, last: host };
  },
};

const RANGES: Occupant = {
  name: 'ranges',
  type: 'ipam/ip-ranges',
  params: parent => ({ parent, mark_utilized: 'true', fields: 'start_address,end_address' }),
  spanOf: row => ({
    first: hostIn(row.text('start_address')),
    last: hostIn(row.text('end_address')),
  }),
};

export type PrefixUsage = { counts: { of: Occupant['name']; count: number }[] } & (
  | { basis: 'marked'; percent: number }
  /** `used` and `capacity` are numbers of addresses, in digits, since JSON has no BigInt. */
  | { basis: 'counted'; percent: number; used: string; capacity: string }
  | { basis: 'tooMany'; percent: null }
  | { basis: 'unreadable'; percent: null; part: Occupant['name'] }
);

/** The first page of an occupant's rows, which tells how many there are, and a way to all. */
async function survey(api: Api, occupant: Occupant, picture: PrefixPicture) {
  const isTooMany = occupant === PREFIXES && picture.childCount > MOST_ROWS;
  const params = {
    ...occupant.params(picture.prefix),
    vrf_id: picture.vrfId ?? 'null',
    limit: isTooMany ? 1 : LARGEST_PAGE,
  };
  const opening = await ifReadable(getPage(api, occupant.type, params));

  async function spans(): Promise<Span[]> {
    const rows = [...(opening?.sources ?? [])];
    for (let offset = opening?.nextOffset; offset && rows.length <= MOST_ROWS;) {
      const page = await getPage(api, occupant.type, params, offset);
      rows.push(...page.sources);
      offset = page.nextOffset;
    }
    return rows.map(row => {
      const { first, last } = occupant.spanOf(row) ?? {};
      // Leaving out a row would give a wrong figure.
      if (first === undefined || last === undefined) throw new Failure({ kind: 'notApi' });
      return { first, last };
    });
  }

  // A prefix counts its children whoever asks, which gives away a token that sees only some.
  const expected = occupant === PREFIXES ? picture.childCount : 0;
  const count = opening?.count;
  return { of: occupant.name, count, isWhole: count !== undefined && count >= expected, spans };
}

/** How full a prefix is, by NetBox's own rules. Its API does not give the figure. */
export const prefixUsage = (picture: PrefixPicture): Resource<PrefixUsage> => ({
  key: `prefix-usage:${JSON.stringify(picture)}`,
  async load(api) {
    const { prefix, isContainer, isPool, markedUtilized } = picture;
    if (markedUtilized) return { basis: 'marked', percent: 100, counts: [] };
    const network = networkIn(prefix);
    if (!network) throw new Failure({ kind: 'notApi' });

    const occupants = isContainer ? [PREFIXES] : [ADDRESSES, RANGES];
    const parts = await Promise.all(occupants.map(occupant => survey(api, occupant, picture)));
    const counts = parts.flatMap(({ of, count }) => (count === undefined ? [] : { of, count }));
    const unreadable = parts.find(part => !part.isWhole);
    if (unreadable) return { basis: 'unreadable', percent: null, part: unreadable.of, counts };
    if (counts.reduce((rows, { count }) => rows + count, 0) > MOST_ROWS) {
      return { basis: 'tooMany', percent: null, counts };
    }

    const covered = coveredBy((await Promise.all(parts.map(part => part.spans()))).flat());
    const losesEnds = network.bits === 32 && !isContainer;
    const capacity = sizeOf(losesEnds ? usablePart(network, isPool) : network);
    const used = covered < capacity ? covered : capacity;
    const percent = (Number(used) / Number(capacity)) * 100;
    return { basis: 'counted', percent, used: String(used), capacity: String(capacity), counts };
  },
});

/** What follows from the prefix alone: its mask, its usable range and its size. */
export function addressFields({ prefix, isPool }: PrefixPicture): Field[] {
  const network = networkIn(prefix);
  if (!network) return [];
  const usable = usablePart(network, isPool);
  const address = (name: 'mask' | 'first' | 'last', value: bigint): Field => ({
    label: t(`pictures.prefix.${name}`),
    value: { as: 'text', text: addressText(value, network), mono: true },
  });
  return [
    address('mask', maskOf(network)),
    address('first', usable.first),
    address('last', usable.last),
    {
      label: t('pictures.prefix.size'),
      value: { as: 'text', text: exactCountText(sizeOf(network)) },
    },
  ];
}
