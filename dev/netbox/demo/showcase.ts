import type { Item } from '../dataset';
import { upTo } from './draft';
import { choice } from './models/choices';
import type { Fields } from './models/model';
import { addAddress, addPrefix } from './parts/addresses';
import { assignContact, DOMAIN } from './parts/company';
import { addMacAddress, serialNumber } from './parts/devices';
import type { Cage } from './sites/cage';

/** One device has a value in every custom field, and everything else that a device can have. */
function detailCoreSwitch({ net, device }: Cage) {
  const { record, port, hardware } = device('core-01');
  const context = { ntp_servers: [`ntp.${DOMAIN}`], snmp_community: 'demo-snmp-secret' };
  Object.assign(record, {
    config_context: context,
    local_context_data: context,
    comments: 'Move traffic to the peer with `vrrp handover` **before** you pull any cable.',
  });
  Object.assign(record.custom_fields as Fields, {
    vendor_portal: 'https://support.norvane.example.test/contracts/5520',
    spares_on_site: 0,
    change_windows: ['tue', 'sun'],
    auto_patching: false,
    last_backup: '2025-12-14T02:15:00Z',
    restart_steps:
      '1. Call the NOC duty desk\n2. Hand over to the peer\n3. Restart, and wait for **two green lights**',
    failover_peer: device('core-02').record,
    gateway_for: ['Vlan10', 'Vlan20'].map(name => port(name).untagged_vlan),
    heat_output: 0.24,
    licences: { routing: 'advanced', ports: 48, features: ['evpn', 'telemetry'] },
  });
  addMacAddress(net, port('Ethernet1'), '00:00:5E:00:53:A1');
  assignContact(
    net,
    record,
    net.named('tenancy/contacts', 'NOC duty desk'),
    'Escalation',
    'primary',
  );
  for (const tray of upTo(2)) {
    net.add('dcim/inventory-items', {
      device: record,
      name: `Fan tray ${tray}`,
      manufacturer: net.named('dcim/manufacturers', hardware.maker),
      part_id: 'NV-FAN-2U',
      serial: serialNumber(net, hardware.maker),
    });
  }
  net.add('extras/journal-entries', {
    ...net.anyLink('assigned_object', record),
    created_by: 1,
    kind: choice('info'),
    comments: 'Cleaned the connector on Ethernet2. The receive errors have stopped.',
  });
}

function addPublicAddresses({ net, device }: Cage) {
  addPrefix(net, '203.0.113.0/28', [], { is_pool: true, description: 'Public addresses' });
  ['www', 'checkout'].forEach((name, index) => {
    const nat_inside = device(`web-0${index + 1}`).record.primary_ip4 as Item;
    const fields = { nat_inside, dns_name: `${name}.${DOMAIN}`, tenant: nat_inside.tenant };
    nat_inside.nat_outside = [addAddress(net, `203.0.113.${index + 1}/28`, fields)];
  });
  addPrefix(net, '198.51.100.0/24', [], {
    status: choice('reserved'),
    description: 'Held for a third data centre',
  });
}

function addOverlappingPrefixes({ net }: Cage) {
  for (const [name, hosts] of Object.entries({ Guest: 2, Lab: 5 })) {
    const vrf = net.named('ipam/vrfs', name);
    addPrefix(net, '192.168.50.0/24', [], { vrf, description: `${name} network` });
    for (const host of upTo(hosts)) {
      addAddress(net, `192.168.50.${host}/24`, { vrf, description: `${name} router ${host}` });
    }
  }
}

/** What the network has only once, however large it is. */
export function addShowcase(cage: Cage) {
  detailCoreSwitch(cage);
  addPublicAddresses(cage);
  addOverlappingPrefixes(cage);
}
