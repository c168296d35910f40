import type { Item } from '../../dataset';
import { upTo, type Draft } from '../draft';
import { choice } from '../models/choices';
import { addAddress, assignAddress, assignPrimary } from '../parts/addresses';
import { connect, LEADS, link } from '../parts/cables';
import { addCircuit } from '../parts/circuits';
import { tags } from '../parts/company';
import { addDevice, addMacAddress, mounted } from '../parts/devices';
import { addLocation, addRack, addSite, type Place, type Site } from '../parts/site';
import { access, addAddressPlan, addDhcpRange, addWanLink, tagged } from '../parts/subnets';

const asBranch = (net: Draft) => ({
  group: net.named('dcim/site-groups', 'Branches'),
  tenant: net.named('tenancy/tenants', 'Alderwick Retail'),
});

function addStack(site: Site, rack: Item) {
  const addMember = (place: number) =>
    addDevice(site, `sw-0${place}`, { ...mounted(rack, 9 - place), vc_position: place });
  const [master, member] = [addMember(1), addMember(2)];
  const members = [master.record, member.record];
  const stack = site.net.add('dcim/virtual-chassis', {
    name: `${site.code.toLowerCase()}-stack`,
    master: master.record,
    members,
    member_count: members.length,
  });
  members.forEach(one => (one.virtual_chassis = stack));
  return { master, member };
}

function addEquipment(site: Site) {
  const { net } = site;
  const floor = addLocation(site, `${site.code} ground floor`);
  const rack = addRack(site, `${site.code}-CAB`, {
    location: addLocation(site, 'Comms room', { parent: floor }),
    role: net.named('dcim/rack-roles', 'Comms cabinet'),
    form_factor: choice('wall-cabinet'),
    u_height: 9,
    description: 'The key is at the front desk',
  });
  return {
    panel: addDevice(site, 'patch-01', mounted(rack, 9)),
    ...addStack(site, rack),
    router: addDevice(site, 'rtr-01', mounted(rack, 5)),
    ups: addDevice(site, 'ups-01', { ...mounted(rack, 1), tags: tags(net, 'Refresh due') }),
    accessPoint: addDevice(site, 'ap-01', {
      location: floor,
      status: choice(net.between(1, 5) === 1 ? 'offline' : 'active'),
      description: 'On the ceiling by the entrance',
    }),
  };
}

/** A store, an office or a warehouse: six devices, five of them in a wall cabinet. */
export function addBranch(net: Draft, place: Place, copy: number) {
  const site = addSite(net, place, copy, {
    ...asBranch(net),
    custom_fields: { escort_needed: false },
  });
  const { panel, master, member, router, ups, accessPoint } = addEquipment(site);

  const { addSubnet } = addAddressPlan(site);
  const management = addSubnet(10, 'management', 'Management', 'Network equipment');
  const staff = addSubnet(50, 'staff', 'Staff', 'Laptops and printers');
  const tills = addSubnet(60, 'tills', 'Tills', 'Tills and scanners');
  const voice = addSubnet(70, 'voice', 'Voice', 'Desk phones');
  const subnets = [management, staff, tills, voice];
  for (const subnet of subnets) {
    const fields = { parent: router.port('Ethernet2'), ...access(subnet) };
    const gateway = router.addInterface(`Ethernet2.${subnet.vlan.vid}`, 'virtual', fields);
    (subnet === management ? assignPrimary : assignAddress)(net, gateway, subnet.host(1));
  }
  const stackPort = master.addInterface('Vlan10', 'virtual', access(management));
  for (const port of [stackPort, accessPoint.port('eth0')]) {
    assignPrimary(net, port, management.nextHost());
    addMacAddress(net, port);
  }
  addDhcpRange(site, staff, 100, net.between(15, 24) * 10 - 1);
  addAddress(net, staff.nextHost(), { status: choice('dhcp'), description: 'Label printer' });

  link(
    net,
    master.port('Ethernet1/16'),
    router.port('Ethernet2'),
    LEADS.copper,
    tagged(...subnets),
  );
  link(net, member.port('Ethernet2/16'), accessPoint.port('eth0'), LEADS.copper, {
    ...tagged(staff, tills),
    untagged_vlan: management.vlan,
  });
  member.port('Ethernet2/16').poe_mode = choice('pse');
  accessPoint.port('eth0').poe_mode = choice('pd');
  Object.assign(accessPoint.port('radio0'), { rf_role: choice('ap'), tx_power: 17 });
  for (const socket of upTo(4)) {
    const port = master.port(`Ethernet1/${socket}`);
    Object.assign(port, access(socket > 2 ? staff : tills), { description: `Socket ${socket}` });
    connect(net, port, panel.port(`Front ${socket}`), { ...LEADS.copper, length: 0.5 });
  }
  [router, master, member].forEach((device, index) =>
    connect(net, device.port('PSU1'), ups.port(`Outlet ${index + 1}`), LEADS.powerA),
  );

  addWanLink(site, router, 'Ethernet1');
  addCircuit(net, 'wan', [router.port('Ethernet1')], {
    commit_rate: net.between(1, 5) * 100_000,
    description: `${place.name} uplink`,
  });
}

/** A site with nothing in it yet. */
export function addPlannedBranch(net: Draft, place: Place, copy: number) {
  addSite(net, place, copy, {
    ...asBranch(net),
    status: choice('planned'),
    description: 'The lease is signed, and the fit-out has not begun',
  });
}
