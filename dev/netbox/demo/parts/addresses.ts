import type { Item } from '../../dataset';
import type { Draft } from '../draft';
import { choice } from '../models/choices';
import type { Fields } from '../models/model';
import { DOMAIN } from './company';

export const SPACE = { sites: '10.0.0.0/8', sitesV6: '2001:db8::/32', wan: '172.16.0.0/12' };

const ROLES = ['Management', 'Servers', 'Storage', 'Transit', 'Staff', 'Tills', 'Voice'] as const;
export type AddressRole = (typeof ROLES)[number];

const VRFS = {
  WAN: 'Links between sites',
  Guest: 'Visitors’ Wi-Fi, with internet access only',
  Lab: 'The test bench',
};

export const familyOf = (address: string) =>
  address.includes(':') ? { value: 6, label: 'IPv6' } : { value: 4, label: 'IPv4' };

/** `parents` are all the prefixes of its VRF that hold it. */
export function addPrefix(net: Draft, prefix: string, parents: Item[], fields: Fields) {
  parents.forEach(parent => (parent.children = Number(parent.children) + 1));
  const family = familyOf(prefix);
  return net.add('ipam/prefixes', { prefix, family, _depth: parents.length, ...fields });
}

export const addAddress = (net: Draft, address: string, fields: Fields) =>
  net.add('ipam/ip-addresses', { address, family: familyOf(address), ...fields });

const hostOf = (port: Item) => (port.device ?? port.virtual_machine) as Item;

export function assignAddress(net: Draft, port: Item, address: string, fields?: Fields) {
  port.count_ipaddresses = Number(port.count_ipaddresses) + 1;
  return addAddress(net, address, {
    ...net.anyLink('assigned_object', port),
    tenant: hostOf(port).tenant,
    vrf: port.vrf,
    ...fields,
  });
}

/** The address by which the interface's device or virtual machine is known. IPv6 goes first. */
export function assignPrimary(net: Draft, port: Item, address: string) {
  const host = hostOf(port);
  const record = assignAddress(net, port, address, { dns_name: `${host.name}.${DOMAIN}` });
  host[`primary_ip${familyOf(address).value}`] = record;
  host.primary_ip = host.primary_ip6 ?? host.primary_ip4;
}

export function addAddressSpace(net: Draft) {
  ROLES.forEach(name => net.add('ipam/roles', { name }));
  Object.entries(VRFS).forEach(([name, description], index) =>
    net.add('ipam/vrfs', { name, description, rd: `64512:${(index + 1) * 10}` }),
  );
  const rir = net.add('ipam/rirs', { name: 'Private use', is_private: true });
  const addBlock = (prefix: string, description: string, vrf: Item | null = null) => {
    net.add('ipam/aggregates', { prefix, family: familyOf(prefix), rir, description });
    addPrefix(net, prefix, [], { status: choice('container'), description, vrf });
  };
  addBlock(SPACE.sites, 'All sites');
  addBlock(SPACE.sitesV6, 'All sites, IPv6');
  addBlock(SPACE.wan, 'WAN links', net.named('ipam/vrfs', 'WAN'));
}
