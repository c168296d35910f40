import { DATA_ORIGIN } from '../../dataset';
import { upTo, type Draft } from '../draft';
import { choice } from '../models/choices';
import { addAddress, assignAddress, assignPrimary, SPACE } from '../parts/addresses';
import { addCircuit } from '../parts/circuits';
import { DOMAIN, tags } from '../parts/company';
import { addLag, addMacAddress } from '../parts/devices';
import { addSite, type Place } from '../parts/site';
import { access, addAddressPlan, addDhcpRange, addSiteBlock, type Subnet } from '../parts/subnets';
import { addCage, type Cage } from './cage';
import { cableCage, type CageSubnets } from './cageCabling';

const VISITING = `## Getting in

Book a visit **24 hours ahead** in the [access portal](https://access.${DOMAIN}/visits), and bring photo ID.

| Door | Open |
| --- | --- |
| Reception | All hours |
| Loading bay | 07:00 to 18:00 |

- No cardboard in the hall
- The crash cart is kept beside rack \`A02\``;

const VM_SIZE = { vcpus: 4, memory: 16_000, disk: 120_000 };
const VM_JOBS = ['dns', 'shop', 'stock', 'metrics'];

/** Both core switches route each subnet, in IPv4 and IPv6, and share a gateway address by VRRP. */
function addGateways(cage: Cage, { management, servers }: CageSubnets) {
  const { net } = cage;
  const stem = `2001:db8:${(cage.record.id + 9).toString(16)}`;
  const addInside = addSiteBlock(cage, SPACE.sitesV6, `${stem}::/48`);
  for (const subnet of [management, servers]) {
    const { vlan, host } = subnet;
    addInside(`${stem}:${vlan.vid}::/64`, { vlan, role: vlan.role, description: vlan.description });
    const group = net.add('ipam/fhrp-groups', {
      display: `VRRPv3: ${vlan.vid} (${host(254)})`,
      protocol: 'vrrp3',
      group_id: vlan.vid,
      auth_type: 'plaintext',
      auth_key: 'demo-vrrp-secret',
    });
    cage.ofKind('core').forEach((core, index) => {
      const fields = { ...access(subnet), count_fhrp_groups: 1 };
      const port = core.addInterface(`Vlan${vlan.vid}`, 'virtual', fields);
      const assign = subnet === management ? assignPrimary : assignAddress;
      assign(net, port, host(index + 1));
      assign(net, port, `${stem}:${vlan.vid}::${index + 1}/64`);
      const priority = 200 - index * 100;
      net.add('ipam/fhrp-group-assignments', {
        display: `${port.name}: ${group.display} (${priority})`,
        group,
        priority,
        ...net.anyLink('interface', port),
      });
    });
    const shared = { role: choice('vrrp'), description: 'Default gateway' };
    group.ip_addresses = [
      addAddress(net, host(254), { ...shared, ...net.anyLink('assigned_object', group) }),
    ];
  }
}

function addHostAddresses({ net, device, devices, ofKind }: Cage, subnets: CageSubnets) {
  const { management, servers, storage, transit } = subnets;
  for (const host of ofKind('hv', 'db')) {
    assignPrimary(net, addLag(host, 'bond0', ['eth0', 'eth1'], { mtu: 9000 }), servers.nextHost());
  }
  for (const host of ofKind('web', 'blade', 'backup')) {
    assignPrimary(net, host.port('eth0'), servers.nextHost());
  }
  for (const host of ofKind('san')) assignAddress(net, host.port('eth0'), storage.nextHost());
  for (const host of ofKind('edge', 'fw')) {
    assignAddress(net, host.port('Ethernet1'), transit.nextHost());
  }
  const switchPort = device('oob-01').addInterface('Vlan10', 'virtual', access(management));
  assignPrimary(net, switchPort, management.nextHost());

  for (const { record, hardware, port } of devices) {
    if (!hardware.management || !record.rack) continue;
    const own = port(hardware.management);
    addMacAddress(net, own);
    if (record.primary_ip) record.oob_ip = assignAddress(net, own, management.nextHost());
    else assignPrimary(net, own, management.nextHost());
  }
}

/** One virtual machine on each hypervisor. */
function addCluster({ net, record: site, code, ofKind }: Cage, servers: Subnet) {
  const hosts = ofKind('hv');
  const cluster = net.add('virtualization/clusters', {
    name: `${code} production`,
    type: net.named('virtualization/cluster-types', 'KVM'),
    ...net.anyLink('scope', site),
    allocated_vcpus: VM_SIZE.vcpus * hosts.length,
    allocated_memory: VM_SIZE.memory * hosts.length,
    allocated_disk: VM_SIZE.disk * hosts.length,
  });
  hosts.forEach(({ record: device }, index) => {
    device.cluster = cluster;
    const virtual_machine = net.add('virtualization/virtual-machines', {
      name: `${code.toLowerCase()}-${VM_JOBS[index]}-01`,
      role: net.named('dcim/device-roles', 'Server'),
      platform: device.platform,
      tenant: site.tenant,
      site,
      cluster,
      device,
      ...VM_SIZE,
    });
    const fields = { virtual_machine, name: 'eth0', ...access(servers) };
    assignPrimary(net, net.add('virtualization/interfaces', fields), servers.nextHost());
  });
}

function reserveUnits({ net, device }: Cage) {
  const units = upTo(4).map(number => 20 + number);
  net.add('dcim/rack-reservations', {
    rack: device('core-01').record.rack,
    units,
    unit_count: units.length,
    user: { id: 1, url: `${DATA_ORIGIN}/api/users/users/1/`, display: 'admin', username: 'admin' },
    description: 'Third database server',
  });
}

export function addDataCentre(net: Draft, place: Place, copy: number): Cage {
  const site = addSite(net, place, copy, {
    group: net.named('dcim/site-groups', 'Data centres'),
    tenant: net.named('tenancy/tenants', 'Alderwick IT'),
    facility: `Stonevault ${place.city}-${copy}`,
    description: 'Core network, web shop and stock systems',
    comments: VISITING,
    tags: tags(net, 'Business critical', 'Remote hands'),
    custom_fields: { escort_needed: true },
  });
  const { record } = site;
  const rir = net.named('ipam/rirs', 'Private use');
  const asn = 64_511 + net.nextId('ipam/asns');
  record.asns = [net.add('ipam/asns', { asn, rir, sites: [record], site_count: 1 })];

  const cage = addCage(site);
  const { addSubnet, addLoopbacks } = addAddressPlan(site);
  const subnets = {
    management: addSubnet(10, 'management', 'Management', 'Out-of-band management'),
    servers: addSubnet(20, 'servers', 'Servers', 'Production servers'),
    storage: addSubnet(30, 'iscsi', 'Storage', 'Block storage'),
    transit: addSubnet(40, 'core-transit', 'Transit', 'Between core, firewalls and edge'),
  };
  cableCage(cage, subnets);
  addGateways(cage, subnets);
  addHostAddresses(cage, subnets);
  addLoopbacks(cage.ofKind('core', 'edge'));
  addDhcpRange(site, subnets.management, 160, 239);
  addCluster(cage, subnets.servers);
  reserveUnits(cage);
  return cage;
}

/** A wavelength from one data centre's core switch to the other's. */
export function joinDataCentres(a: Cage, z: Cage, copy: number) {
  const end = (cage: Cage, other: Cage) =>
    Object.assign(cage.device('core-01').port('Ethernet8'), {
      description: `Wave to ${other.code}`,
    });
  return addCircuit(a.net, 'wave', [end(a, z), end(z, a)], {
    cid: `SKF/WAVE #${7730 + copy}`,
    commit_rate: 100_000_000,
    distance: 7090,
    distance_unit: choice('km'),
    description: `Core backbone, ${a.code} to ${z.code}`,
  });
}
