import { contacts, PLACE_HUES } from './common';
import type { Kind } from './kind';

const listing = (by: string, ...types: string[]) => types.map(type => ({ type, by }));

/** Types that mostly stand for the records filed under them. */
export const groupings: Kind[] = [
  {
    type: 'dcim/regions',
    parents: ['parent'],
    relations: [...listing('region_id', 'dcim/sites'), ...listing('parent_id', 'dcim/regions')],
  },
  { type: 'dcim/site-groups', parents: ['parent'], relations: listing('group_id', 'dcim/sites') },
  { type: 'dcim/rack-roles', relations: listing('role_id', 'dcim/racks') },
  { type: 'dcim/device-roles', relations: listing('role_id', 'dcim/devices') },
  { type: 'dcim/manufacturers', relations: listing('manufacturer_id', 'dcim/device-types') },
  { type: 'dcim/platforms', relations: listing('platform_id', 'dcim/devices') },
  {
    type: 'tenancy/tenants',
    relations: [
      ...listing('tenant_id', 'dcim/sites', 'dcim/racks', 'dcim/devices'),
      ...listing('tenant_id', 'circuits/circuits', 'ipam/prefixes'),
      contacts,
    ],
  },
  {
    type: 'circuits/providers',
    relations: [...listing('provider_id', 'circuits/circuits'), contacts],
  },
  {
    type: 'circuits/provider-accounts',
    parents: ['provider'],
    relations: listing('provider_account_id', 'circuits/circuits'),
  },
  { type: 'circuits/provider-networks', parents: ['provider'] },
  { type: 'circuits/circuit-types', relations: listing('type_id', 'circuits/circuits') },
  { type: 'ipam/vrfs', relations: listing('vrf_id', 'ipam/prefixes', 'ipam/ip-addresses') },
  { type: 'ipam/roles', relations: listing('role_id', 'ipam/prefixes', 'ipam/vlans') },
  { type: 'ipam/vlan-groups', parents: ['scope'], relations: listing('group_id', 'ipam/vlans') },
  {
    type: 'virtualization/clusters',
    statusHues: { ...PLACE_HUES, offline: 'red' },
    relations: listing('cluster_id', 'virtualization/virtual-machines'),
  },
];
