import { IPAM_HUES, journal } from './common';
import type { Kind } from './kind';

export const vlan: Kind = {
  type: 'ipam/vlans',
  icon: 'lan',
  statusHues: IPAM_HUES,
  row: {
    fields: ['status', 'site', 'group', 'description'],
    subtitle: source => [source.link('site'), source.link('group'), source.text('description')],
  },
  parents: ['site', 'group'],
  hasComments: true,
  groups: [
    {
      title: 'details',
      fields: ['vid', 'name', 'role', 'group', 'tenant', 'l2vpn_termination', 'owner'],
    },
    { title: 'qinq', fields: ['qinq_role', 'qinq_svlan'] },
  ],
  relations: [
    { type: 'ipam/prefixes', by: 'vlan_id', rank: 'lead' },
    { type: 'dcim/interfaces', by: 'vlan_id' },
    { type: 'virtualization/interfaces', by: 'vlan_id', rank: 'rare' },
    {
      type: 'ipam/vlans',
      by: 'qinq_svlan_id',
      title: 'customer_vlans',
      unless: source => source.choice('qinq_role')?.value !== 'svlan',
    },
    journal,
  ],
};
