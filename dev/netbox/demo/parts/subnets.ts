import type { Item } from '../../dataset';
import { choice } from '../models/choices';
import type { Fields } from '../models/model';
import { addAddress, addPrefix, assignAddress, familyOf, SPACE } from './addresses';
import type { AddressRole } from './addresses';
import type { Device } from './devices';
import type { Site } from './site';

/** A VLAN and its /24. */
export interface Subnet {
  vlan: Item;
  host(number: number): string;
  /** The next free address. The first ten are kept for gateways. */
  nextHost(): string;
}

const VLAN_IDS = 100;

export const access = ({ vlan }: Subnet) => ({ mode: choice('access'), untagged_vlan: vlan });

export const tagged = (...subnets: Subnet[]) => ({
  mode: choice('tagged'),
  tagged_vlans: subnets.map(({ vlan }) => vlan),
});

/** Adds a site's container, and returns a way to add prefixes inside it. */
export function addSiteBlock({ net, record, code }: Site, space: string, block: string) {
  const all = net.named('ipam/prefixes', space);
  const owner = { ...net.anyLink('scope', record), tenant: record.tenant };
  const container = addPrefix(net, block, [all], {
    ...owner,
    status: choice('container'),
    description: `Everything at ${code}`,
  });
  return (prefix: string, fields: Fields) =>
    addPrefix(net, prefix, [all, container], { ...owner, ...fields });
}

/** Gives a site a VLAN group and the /20 that follows from its id. */
export function addAddressPlan(site: Site) {
  const { net, record, code } = site;
  const octets = (index: number) => `10.${record.id >> 4}.${(record.id % 16) * 16 + index}`;
  const addInside = addSiteBlock(site, SPACE.sites, `${octets(0)}.0/20`);
  const group = net.add('ipam/vlan-groups', {
    name: `${code} switching`,
    vid_ranges: [[1, VLAN_IDS]],
    total_vlan_ids: VLAN_IDS,
    ...net.anyLink('scope', record),
  });
  let used = 0;

  function addSubnet(vid: number, name: string, use: AddressRole, description: string): Subnet {
    const stem = octets(used++);
    const shared = { role: net.named('ipam/roles', use), tenant: record.tenant, description };
    const vlan = net.add('ipam/vlans', { vid, name, group, site: record, ...shared });
    group.utilization = ((used * 100) / VLAN_IDS).toFixed(2);
    addInside(`${stem}.0/24`, { vlan, ...shared });
    const host = (number: number) => `${stem}.${number}/24`;
    let last = 10;
    return { vlan, host, nextHost: () => host(++last) };
  }

  function addLoopbacks(routers: Device[]) {
    addInside(`${octets(15)}.0/28`, { is_pool: true, description: 'Core and edge loopbacks' });
    routers.forEach((router, index) => {
      const port = router.addInterface('Loopback0', 'virtual');
      assignAddress(net, port, `${octets(15)}.${index + 1}/32`, { role: choice('loopback') });
    });
  }
  return { addSubnet, addLoopbacks };
}

export function addDhcpRange({ net }: Site, subnet: Subnet, first: number, last: number) {
  const start_address = subnet.host(first);
  net.add('ipam/ip-ranges', {
    display: start_address.replace('/', `-${last}/`),
    family: familyOf(start_address),
    start_address,
    end_address: subnet.host(last),
    size: last - first + 1,
    mark_utilized: true,
    description: 'DHCP pool',
  });
}

/** A subinterface in the WAN's VRF, on a /30 that it shares with the carrier. */
export function addWanLink({ net, record, code }: Site, router: Device, portName: string) {
  const vrf = net.named('ipam/vrfs', 'WAN');
  const host = (number: number) => `172.16.${record.id >> 6}.${(record.id % 64) * 4 + number}/30`;
  addPrefix(net, host(0), [net.named('ipam/prefixes', SPACE.wan)], {
    ...net.anyLink('scope', record),
    vrf,
    role: net.named('ipam/roles', 'Transit'),
    description: `${code} WAN link`,
  });
  const fields = { parent: router.port(portName), vrf, description: 'WAN' };
  addAddress(net, host(1), { vrf, status: choice('reserved'), description: 'Carrier’s router' });
  assignAddress(net, router.addInterface(`${portName}.900`, 'virtual', fields), host(2));
}
