import type { PrefixPicture } from '../records/model';
import type { Source } from '../records/source';
import { contacts, IPAM_HUES, journal, routingTable, searchByAddress, vrfOrGlobal } from './common';
import type { Kind, RelationSpec } from './kind';

const isContainer = (source: Source) => source.choice('status')?.value === 'container';

function factsOf(source: Source): PrefixPicture | undefined {
  const cidr = source.text('prefix');
  if (!cidr) return undefined;
  return {
    of: 'prefix',
    prefix: cidr,
    vrfId: source.link('vrf')?.id ?? null,
    isContainer: isContainer(source),
    isPool: source.flag('is_pool') ?? false,
    markedUtilized: source.flag('mark_utilized') ?? false,
    childCount: source.number('children') ?? 0,
  };
}

/** Children are those of the prefix's own VRF. Only a global container has them in every VRF. */
const inside =
  (filter: string): RelationSpec['by'] =>
  (_, source) => {
    const facts = factsOf(source);
    if (!facts) return undefined;
    const spansVrfs = facts.isContainer && facts.vrfId === null;
    return { [filter]: facts.prefix, ...(!spansVrfs && { vrf_id: facts.vrfId ?? 'null' }) };
  };

const children: RelationSpec = {
  type: 'ipam/prefixes',
  by: inside('within'),
  title: 'child_prefixes',
};

export const prefix: Kind = {
  type: 'ipam/prefixes',
  icon: 'account_tree',
  mono: true,
  statusHues: { container: 'gray', ...IPAM_HUES },
  row: {
    fields: ['status', 'vrf', 'scope', 'description'],
    subtitle: source => [vrfOrGlobal(source), source.link('scope'), source.text('description')],
  },
  lookup: searchByAddress,
  parents: ['vrf'],
  placement(source) {
    const facts = factsOf(source);
    return { network: facts && { cidr: facts.prefix, vrfId: facts.vrfId, isPrefix: true } };
  },
  hasComments: true,
  groups: [
    { title: 'assignment', fields: [routingTable, 'scope', 'vlan', 'role'] },
    { title: 'details', fields: ['family', 'is_pool', 'mark_utilized', 'tenant', 'owner'] },
  ],
  relations: [
    { ...children, rank: 'lead', unless: source => !isContainer(source) },
    { ...children, rank: 'rare', unless: isContainer },
    { type: 'ipam/ip-addresses', by: inside('parent'), rank: 'lead' },
    { type: 'ipam/ip-ranges', by: inside('parent'), rank: 'rare' },
    contacts,
    journal,
  ],
  picture: (_, source) => factsOf(source),
};
