import { EQUIPMENT_HUES, withoutConfigContext } from './common';
import { ENABLED_HUES, otherMacAddresses, trunkVlans } from './interface';
import type { Kind } from './kind';

/** The virtual owners of addresses. */
export const virtual: Kind[] = [
  {
    type: 'virtualization/virtual-machines',
    statusHues: { ...EQUIPMENT_HUES, paused: 'yellow' },
    ...withoutConfigContext,
    row: {
      fields: ['status', 'cluster', 'role'],
      subtitle: source => [source.link('cluster'), source.link('role')],
    },
    parents: ['site', 'cluster'],
    relations: [
      { type: 'virtualization/interfaces', by: 'virtual_machine_id' },
      { type: 'ipam/ip-addresses', by: 'virtual_machine_id' },
    ],
  },
  {
    type: 'virtualization/interfaces',
    mono: true,
    statusHues: ENABLED_HUES,
    omit: ['tagged_vlans'],
    row: {
      fields: ['enabled', 'virtual_machine', 'mac_address'],
      subtitle: source => [source.link('virtual_machine'), source.text('mac_address')],
    },
    parents: ['virtual_machine'],
    groups: [{ title: 'port', fields: ['mac_address', otherMacAddresses, 'mtu'] }],
    relations: [{ type: 'ipam/ip-addresses', by: 'vminterface_id' }, trunkVlans('vminterface_id')],
  },
];
