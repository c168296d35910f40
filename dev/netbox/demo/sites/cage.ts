import { pick, type Item } from '../../dataset';
import { required, upTo } from '../draft';
import { choice } from '../models/choices';
import { words, type Fields } from '../models/model';
import { connect, LEADS } from '../parts/cables';
import { tags } from '../parts/company';
import { addDevice, mounted, type Device } from '../parts/devices';
import type { HardwareKind } from '../parts/hardware';
import { addLocation, addRack, type Site } from '../parts/site';

/** A data centre's rented room, and the 42 devices that go with it. */
export interface Cage extends Site {
  devices: Device[];
  /** By the end of its name, such as `core-01`. */
  device(host: string): Device;
  ofKind(...kinds: HardwareKind[]): Device[];
}

interface Layout {
  role: string;
  fields: Fields;
  /** Each device's lowest-numbered unit. */
  front: Record<string, number>;
  rear?: Record<string, number>;
}

const RACKS: Record<string, Layout> = {
  A01: {
    role: 'Network',
    fields: { description: 'Network core, side A' },
    front: {
      'core-01': 40,
      'pp-01': 42,
      'edge-01': 39,
      'fw-01': 37,
      'con-01': 35,
      'nid-01': 34.5,
      'nid-02': 34,
      'hv-01': 30,
      'hv-02': 28,
      'chassis-01': 11,
      'san-01': 5,
      'shelf-01': 1,
    },
    rear: { 'oob-01': 35 },
  },
  A02: {
    role: 'Network',
    fields: { description: 'Network core, side B' },
    front: {
      'core-02': 40,
      'pp-02': 42,
      'edge-02': 39,
      'fw-02': 37,
      'hv-03': 30,
      'hv-04': 28,
      'db-01': 19,
      'db-02': 15,
      'san-02': 5,
      'shelf-02': 1,
    },
  },
  B01: {
    role: 'Servers',
    fields: { description: 'Web shop. Units count from the top', u_height: 24, desc_units: true },
    front: {
      'leaf-01': 1,
      ...Object.fromEntries(upTo(6).map(number => [`web-0${number}`, number + 2])),
      'backup-01': 17,
      'tape-01': 21,
    },
  },
  B02: {
    role: 'Servers',
    fields: { description: 'On order', status: choice('planned') },
    front: {},
  },
};

/** The status and description of each device that has more to say than "active". */
const NOTES: Record<string, [string, string]> = {
  'core-01': ['active', 'Gateway for all VLANs'],
  'core-02': ['active', 'Standby gateway'],
  'blade-03': ['staged', 'Waiting for its first deployment'],
  'web-05': ['failed', 'Memory errors. A new board is on its way'],
  'web-06': ['planned', 'Extra capacity for the winter sale'],
  'tape-01': ['decommissioning', 'Goes once the last tapes have expired'],
  'shelf-02': ['offline', 'Powered down until it is needed'],
  'leaf-02': ['inventory', 'Cold spare, still boxed'],
};

function addCabinet(site: Site, location: Item, name: string, { role, fields }: Layout) {
  return addRack(site, name, {
    location,
    role: site.net.named('dcim/rack-roles', role),
    facility_id: `H3.07.${name}`,
    form_factor: choice('4-post-cabinet'),
    airflow: choice('front-to-rear'),
    u_height: 42,
    outer_width: 800,
    outer_depth: 1200,
    outer_unit: choice('mm'),
    max_weight: 1100,
    weight_unit: choice('kg'),
    ...fields,
  });
}

/** Feeds a rack's strip from a panel, and each device's first or second supply from the strip. */
function supplyPower(
  { net }: Site,
  power_panel: Item,
  strip: Device,
  loads: Device[],
  side: number,
) {
  const rack = strip.record.rack as Item;
  const lead = side === 1 ? LEADS.powerA : LEADS.powerB;
  const feed = net.add('dcim/power-feeds', {
    name: `${rack.name} feed ${side}`,
    power_panel,
    rack,
    type: choice(side === 1 ? 'primary' : 'redundant'),
    voltage: 230,
    amperage: 20,
  });
  connect(net, strip.port('Mains'), feed, lead);
  loads
    .filter(({ hardware }) => (hardware.inlets ?? 0) >= side)
    .forEach((load, index) =>
      connect(net, load.port(`PSU${side}`), strip.port(`Outlet ${index + 1}`), lead),
    );
}

function slotIn(blade: Device, chassis: Device, bayName: string) {
  const device_bay = chassis.port(bayName);
  Object.assign(device_bay, { installed_device: blade.record, _occupied: true });
  const parent = pick(chassis.record, words('id url display_url display name'));
  blade.record.parent_device = { ...parent, device_bay };
}

export function addCage(site: Site): Cage {
  const { net } = site;
  const building = addLocation(site, `${site.code} main building`);
  const hall = addLocation(site, 'Hall 3', { parent: building });
  const room = addLocation(site, 'Cage 7', {
    parent: hall,
    facility: 'H3.07',
    description: 'Network core and servers',
  });
  const store = addLocation(site, 'Spares store', { parent: building });
  const panels = ['A', 'B'].map(side =>
    net.add('dcim/power-panels', { name: `Busbar ${side}`, site: site.record, location: hall }),
  );

  const byHost = new Map<string, Device>();
  const device = (host: string) => required(byHost.get(host), host);
  const install = (host: string, place: Fields) => {
    const [status, description] = NOTES[host] ?? ['active', ''];
    byHost.set(host, addDevice(site, host, { ...place, status: choice(status), description }));
    return device(host);
  };

  for (const [name, layout] of Object.entries(RACKS)) {
    const rack = addCabinet(site, room, name, layout);
    const loads = (['front', 'rear'] as const).flatMap(face =>
      Object.entries(layout[face] ?? {}).map(([host, unit]) =>
        install(host, mounted(rack, unit, face)),
      ),
    );
    if (loads.length === 0) continue;
    panels.forEach((panel, index) => {
      const strip = install(`pdu-${name.toLowerCase()}-${index + 1}`, mounted(rack));
      supplyPower(site, panel, strip, loads, index + 1);
    });
  }
  const chassis = device('chassis-01');
  for (const bay of upTo(3)) {
    slotIn(install(`blade-0${bay}`, mounted(chassis.record.rack as Item)), chassis, `Bay ${bay}`);
  }
  install('leaf-02', { location: store });

  const devices = [...byHost.values()];
  const ofKind = (...kinds: HardwareKind[]) => devices.filter(({ kind }) => kinds.includes(kind));
  for (const { record } of ofKind('core', 'fw', 'db')) {
    record.tags = tags(net, 'Business critical', 'Card data');
  }
  for (const { record } of ofKind('web', 'db')) {
    record.tenant = net.named('tenancy/tenants', 'Alderwick Online');
  }
  return { ...site, devices, device, ofKind };
}
