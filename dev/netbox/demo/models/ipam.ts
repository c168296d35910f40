import ipaddr from 'ipaddr.js';
import { at } from '../../dataset';
import { choice } from './choices';
import { by, counts, DESCRIBED, flags, grouping, lists, named, nameWith } from './model';
import { nulls, zeros, type Model } from './model';

/** IPv4 before IPv6, then by address, then the wider mask first. */
function numerically(text: unknown) {
  const family = String(text).includes(':') ? ipaddr.IPv6 : ipaddr.IPv4;
  const [address, length] = family.parseCIDR(String(text));
  return [address.kind(), ...address.toByteArray(), length];
}

const IN_USE = { status: choice('active'), ...nulls('tenant role'), ...DESCRIBED };

export const IPAM: Record<string, Model> = {
  'ipam/rirs': grouping('aggregate'),
  'ipam/roles': grouping('prefix vlan asn', { weight: 1000 }),
  'ipam/asn-ranges': named(),
  'ipam/asns': {
    brief: 'asn description',
    blank: { ...nulls('rir role tenant'), ...counts('site provider'), ...DESCRIBED },
    display: one => `AS${one.asn}`,
    order: by('asn'),
  },
  'ipam/route-targets': named(),
  'ipam/vrfs': {
    brief: 'name rd description prefix_count',
    blank: {
      tenant: null,
      enforce_unique: true,
      ...lists('import_targets export_targets'),
      ...counts('ipaddress prefix'),
      ...DESCRIBED,
    },
    display: nameWith('rd'),
  },

  'ipam/aggregates': {
    brief: 'family prefix description',
    blank: { ...nulls('rir tenant date_added'), ...DESCRIBED },
    display: one => one.prefix,
    order: one => numerically(one.prefix),
  },
  'ipam/prefixes': {
    brief: 'family prefix description _depth',
    blank: {
      ...nulls('vrf scope_type scope_id scope vlan'),
      ...flags('is_pool mark_utilized'),
      ...zeros('children _depth'),
      ...IN_USE,
    },
    display: one => one.prefix,
    order: one => [at(one, 'vrf', 'id') ?? 0, ...numerically(one.prefix)],
  },
  'ipam/ip-ranges': {
    brief: 'family start_address end_address description',
    blank: { vrf: null, ...flags('mark_populated mark_utilized'), ...IN_USE },
    order: one => numerically(one.start_address),
  },
  'ipam/ip-addresses': {
    brief: 'family address description',
    blank: {
      ...nulls('vrf assigned_object_type assigned_object_id assigned_object nat_inside'),
      nat_outside: [],
      dns_name: '',
      ...IN_USE,
    },
    display: one => one.address,
    order: one => numerically(one.address),
  },
  'ipam/fhrp-groups': {
    brief: 'protocol group_id description',
    blank: { name: '', ...DESCRIBED },
    order: by('protocol group_id'),
  },
  'ipam/fhrp-group-assignments': {
    brief: 'group interface_type interface_id priority',
    order: one => [255 - Number(one.priority)],
    pageless: true,
  },
  'ipam/services': { brief: 'name protocol ports description' },

  'ipam/vlan-groups': grouping('vlan', { tenant: null }),
  'ipam/vlans': {
    brief: 'vid name description',
    blank: {
      ...nulls('site group qinq_role qinq_svlan l2vpn_termination'),
      ...counts('prefix'),
      ...IN_USE,
    },
    display: nameWith('vid'),
    order: by('site group vid'),
  },
  'ipam/vlan-translation-policies': named(),
  'ipam/vlan-translation-rules': { brief: '' },
};
