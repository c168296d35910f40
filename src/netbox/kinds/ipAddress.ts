import { t } from '../../i18n';
import type { Source } from '../records/source';
import { ipAddressIn, overlapOf } from '../records/spellings';
import { linksValue, remark } from '../records/values';
import { contacts, IPAM_HUES, journal, routingTable } from './common';
import type { FieldSpec, Kind, Lookup } from './kind';

const host = (label: 'device' | 'virtual_machine'): FieldSpec => ({
  label,
  read: source => linksValue(source.nested('assigned_object').link(label)),
});

const assignment: FieldSpec = {
  label: 'assigned_object',
  read(source) {
    const owner = source.link('assigned_object');
    if (owner) return linksValue({ ...owner, host: undefined });
    return source.raw('assigned_object') === null ? remark(t('records.unassigned')) : undefined;
  },
};

const hasNoDevice = (source: Source) => !source.nested('assigned_object').link('device');
const ofItsDevice = { type: 'dcim/devices', rank: 'rare', unless: hasNoDevice } as const;

export const ipAddress: Kind = {
  type: 'ipam/ip-addresses',
  icon: 'pin',
  mono: true,
  statusHues: { ...IPAM_HUES, dhcp: 'purple', slaac: 'purple' },
  row: {
    fields: ['status', 'vrf', 'assigned_object', 'dns_name'],
    subtitle: source => [
      source.link('assigned_object') ?? source.text('dns_name') ?? t('records.unassigned'),
      source.link('vrf'),
    ],
  },
  lookup(text, filter): Lookup | undefined {
    const found = ipAddressIn(text);
    // An address that ends in `::` is usually the start of a longer one.
    if (!found || text.endsWith('::')) return found && { only: { q: found.host } };
    const { network } = found;
    const parent = network && overlapOf(network, String(filter?.parent ?? network));
    return parent ? { only: { parent } } : { only: { address: found.host } };
  },
  parents: ['vrf'],
  placement(source) {
    const address = source.text('address')?.split('/')[0];
    if (!address) return {};
    const cidr = `${address}/${address.includes(':') ? 128 : 32}`;
    return { network: { cidr, vrfId: source.link('vrf')?.id ?? null, isPrefix: false } };
  },
  hasComments: true,
  groups: [
    { title: 'assignment', fields: [host('device'), host('virtual_machine'), assignment] },
    { title: 'address', fields: ['dns_name', routingTable, 'role', 'family', 'tenant', 'owner'] },
    { title: 'nat', fields: ['nat_inside', 'nat_outside'] },
  ],
  relations: [
    {
      ...ofItsDevice,
      title: 'primary_address_of',
      by: ({ id }, source) => ({
        [`primary_ip${source.text('address')?.includes(':') ? 6 : 4}_id`]: id,
      }),
    },
    { ...ofItsDevice, title: 'oob_address_of', by: 'oob_ip_id' },
    { type: 'ipam/services', by: 'ip_address_id', rank: 'rare' },
    contacts,
    journal,
  ],
};
