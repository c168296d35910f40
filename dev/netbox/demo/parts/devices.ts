import type { Item } from '../../dataset';
import { padded, required, upTo, type Draft } from '../draft';
import { choice } from '../models/choices';
import type { Fields } from '../models/model';
import { HARDWARE, ROLE_COLOURS, type Hardware, type HardwareKind } from './hardware';
import type { Site } from './site';

export interface Device {
  record: Item;
  kind: HardwareKind;
  hardware: Hardware;
  /** Any of its components, by name. */
  port(name: string): Item;
  /** Adds an interface that has no socket. */
  addInterface(name: string, type: 'virtual' | 'lag', fields?: Fields): Item;
}

type AddComponent = (endpoint: string, name: string, fields?: Fields) => Item;

export const serialNumber = (net: Draft, maker: string) =>
  `${maker.slice(0, 2)}${net.between(2210, 2252)}${net.between(0x10000, 0xfffff).toString(16)}`.toUpperCase();

export function addDeviceTypes(net: Draft) {
  const catalogue: Hardware[] = Object.values(HARDWARE);
  new Set(catalogue.map(one => one.maker)).forEach(name => net.add('dcim/manufacturers', { name }));
  new Set(catalogue.flatMap(one => one.platform ?? [])).forEach(name =>
    net.add('dcim/platforms', { name }),
  );
  for (const [name, color] of Object.entries(ROLE_COLOURS)) {
    net.add('dcim/device-roles', { name, color });
  }
  for (const { maker, model, height, halfDepth, bays, isBlade } of catalogue) {
    net.add('dcim/device-types', {
      manufacturer: net.named('dcim/manufacturers', maker),
      model,
      part_number: `${net.between(100, 999)}-${net.between(1000, 9999)}`,
      u_height: height,
      is_full_depth: !halfDepth,
      subdevice_role: bays || isBlade ? choice(bays ? 'parent' : 'child') : null,
    });
  }
}

function addPanelPorts(add: AddComponent, panel: NonNullable<Hardware['panel']>) {
  const { trunks, strands } = panel;
  for (const trunk of upTo(trunks)) {
    const fields = { type: choice(panel.rear), positions: strands };
    const rear = add('dcim/rear-ports', `Rear ${trunk}`, fields);
    rear.front_ports = upTo(strands).map(position => {
      const front = add('dcim/front-ports', `Front ${(trunk - 1) * strands + position}`, {
        type: choice(panel.front),
        rear_ports: [{ position: 1, rear_port: rear.id, rear_port_position: position }],
      });
      return { position, front_port: front.id, front_port_position: 1 };
    });
  }
}

function addComponents(add: AddComponent, hardware: Hardware) {
  const { management, outlets, watts = 0 } = hardware;
  const addEach = (endpoint: string, stem: string, count = 0, fields?: Fields) =>
    upTo(count).forEach(number => add(endpoint, `${stem}${number}`, fields));

  hardware.interfaces?.forEach(([name, type]) =>
    add('dcim/interfaces', name, { type: choice(type) }),
  );
  if (management) {
    add('dcim/interfaces', management, { type: choice('1000base-t'), mgmt_only: true });
  }
  if (hardware.hasConsole) add('dcim/console-ports', 'Console', { type: choice('rj-45') });
  if (hardware.panel) addPanelPorts(add, hardware.panel);
  addEach('dcim/console-server-ports', 'Serial ', hardware.consoleLines, { type: choice('rj-45') });
  addEach('dcim/device-bays', 'Bay ', hardware.bays);
  if (outlets) {
    const power_port = add('dcim/power-ports', 'Mains', { type: choice('iec-60320-c20') });
    addEach('dcim/power-outlets', 'Outlet ', outlets, {
      type: choice('iec-60320-c13'),
      power_port,
    });
  } else {
    addEach('dcim/power-ports', 'PSU', hardware.inlets, {
      type: choice('iec-60320-c14'),
      allocated_draw: watts,
      maximum_draw: watts * 2,
    });
  }
}

/** Adds a device with its components. `host` is its kind and its number, such as `core-01`. */
export function addDevice(site: Site, host: string, fields: Fields): Device {
  const { net } = site;
  const kind = host.split('-')[0] as HardwareKind;
  const hardware: Hardware = HARDWARE[kind];
  const record = net.add('dcim/devices', {
    name: `${site.code.toLowerCase()}-${host}`,
    device_type: net.named('dcim/device-types', hardware.model),
    role: net.named('dcim/device-roles', hardware.role),
    platform: hardware.platform ? net.named('dcim/platforms', hardware.platform) : null,
    site: site.record,
    tenant: site.record.tenant,
    serial: serialNumber(net, hardware.maker),
    asset_tag: kind === 'core' ? `AO-${padded(net.nextId('dcim/devices') + 4000, 6)}` : null,
    airflow: hardware.inlets === 2 ? choice('front-to-rear') : null,
    custom_fields: {
      support_plan: hardware.inlets === 2 ? '4h' : 'nbd',
      covered_until: net.dayIn(net.between(2028, 2030)),
      purchase_order: `PO-${net.between(20_000, 29_999)}`,
      cmdb_key: `ci-${net.between(1e8, 1e9).toString(36)}`,
    },
    ...fields,
  });

  const ports = new Map<string, Item>();
  const add: AddComponent = (endpoint, template, more) => {
    // A stack's member numbers its ports by its place in the stack.
    const name = template.replace('1/', `${record.vc_position ?? 1}/`);
    const port = net.add(endpoint, { device: record, name, ...more });
    ports.set(name, port);
    return port;
  };
  addComponents(add, hardware);
  return {
    record,
    kind,
    hardware,
    port: name => required(ports.get(name), `${name} on ${host}`),
    addInterface: (name, type, more) =>
      add('dcim/interfaces', name, { type: choice(type), ...more }),
  };
}

/** A device's fields for a place in a rack. Without a position it takes up no unit. */
export const mounted = (rack: Item, position?: number, face = 'front'): Fields => ({
  rack,
  location: rack.location,
  position: position ?? null,
  face: position ? choice(face) : null,
});

export function addLag(device: Device, name: string, members: string[], fields?: Fields) {
  const lag = device.addInterface(name, 'lag', fields);
  members.forEach(member => (device.port(member).lag = lag));
  return lag;
}

/** By default a locally administered address, which belongs to no maker. */
export function addMacAddress(net: Draft, port: Item, given?: string) {
  const digits = (0x02a1de000000 + port.id * 7).toString(16).padStart(12, '0').toUpperCase();
  const mac_address = given ?? digits.replace(/..(?!$)/g, '$&:');
  const mac = net.add('dcim/mac-addresses', {
    mac_address,
    ...net.anyLink('assigned_object', port),
  });
  Object.assign(port, { mac_address, primary_mac_address: mac, mac_addresses: [mac] });
}
