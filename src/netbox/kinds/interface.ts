import { macAddressIn } from '../records/spellings';
import { linksValue } from '../records/values';
import { connectionGroup, portPicture, portSubtitle } from './cabled';
import { attached } from './common';
import type { FieldSpec, Kind, RelationSpec } from './kind';

export const ENABLED_HUES = { enabled: 'green', disabled: 'red' } as const;

/** A trunk can carry 4,000 VLANs, so they are a paged relation and are left out of the record. */
export const trunkVlans = (by: string): RelationSpec => ({
  type: 'ipam/vlans',
  by,
  unless: source => (source.choice('mode')?.value ?? 'access') === 'access',
});

export const otherMacAddresses: FieldSpec = {
  label: 'mac_addresses',
  read: source =>
    linksValue(
      source.links('mac_addresses').filter(mac => mac.display !== source.text('mac_address')),
    ),
};

export const deviceInterface: Kind = {
  type: 'dcim/interfaces',
  icon: 'settings_ethernet',
  mono: true,
  statusHues: ENABLED_HUES,
  omit: ['tagged_vlans'],
  row: {
    fields: ['enabled', 'device', 'type', 'cable_end', 'link_peers', 'connected_endpoints'],
    subtitle: portSubtitle,
  },
  lookup(text) {
    const mac = macAddressIn(text);
    if (!mac) return undefined;
    // Twelve bare hex digits could as well be part of a description.
    return /\W/.test(text) ? { only: { mac_address: mac } } : { also: { mac_address: mac } };
  },
  cabledFilter: true,
  parents: ['device'],
  groups: [
    connectionGroup,
    {
      title: 'port',
      fields: [
        'label',
        'type',
        'speed',
        'duplex',
        'mtu',
        'mac_address',
        otherMacAddresses,
        'wwn',
        'mgmt_only',
        'poe_mode',
        'poe_type',
        'module',
        'owner',
      ],
    },
    {
      title: 'networking',
      fields: [
        'lag',
        'parent',
        'bridge',
        'bridge_interfaces',
        'mode',
        'untagged_vlan',
        'qinq_svlan',
        'vlan_translation_policy',
        'vrf',
        'vdcs',
        'l2vpn_termination',
      ],
    },
    {
      title: 'wireless',
      fields: [
        'rf_role',
        'rf_channel',
        'rf_channel_frequency',
        'rf_channel_width',
        'tx_power',
        'wireless_lans',
      ],
    },
  ],
  relations: [
    { type: 'ipam/ip-addresses', by: 'interface_id', rank: 'lead' },
    {
      type: 'dcim/interfaces',
      by: 'lag_id',
      title: 'lag_members',
      unless: source => (source.choice('type')?.value ?? 'lag') !== 'lag',
    },
    { type: 'dcim/interfaces', by: 'parent_id', title: 'child_interfaces', rank: 'rare' },
    trunkVlans('interface_id'),
    attached('dcim/inventory-items', 'component'),
    {
      type: 'circuits/virtual-circuit-terminations',
      by: 'interface_id',
      rank: 'rare',
      unless: source => source.choice('type')?.value !== 'virtual',
    },
    {
      ...attached('ipam/fhrp-group-assignments', 'interface'),
      unless: source => source.number('count_fhrp_groups') === 0,
    },
  ],
  picture: portPicture,
};
