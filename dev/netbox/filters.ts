import { at, findRecord, recordsOf, type Dataset, type Item } from './dataset';
import { covers, holdsHost, isSameHost } from './networks';
import { textSearch } from './search';

type Test = (record: Item) => boolean;
type Filter = (value: string, data: Dataset) => Test;

const idOf = (json: unknown, ...keys: string[]) => String(at(json, ...keys, 'id') ?? null);
const items = (json: unknown) => (Array.isArray(json) ? (json as unknown[]) : []);

/** The ids of a node of a tree and of all its ancestors. */
function lineage(data: Dataset, tree: string, id: unknown): string[] {
  const node = findRecord(data, tree, id);
  return node ? [String(node.id), ...lineage(data, tree, idOf(node, 'parent'))] : [];
}

const under =
  (tree: string, key: string): Filter =>
  (id, data) =>
  record =>
    lineage(data, tree, idOf(record, key)).includes(id);

/** The id in a link that may name any of several types, such as a prefix's scope. */
const idIfOfType = (holder: unknown, key: string, type: string) =>
  at(holder, `${key}_type`) === type ? idOf(holder, key) : undefined;

/** The site that such a link names, or that holds the location which it names. */
const siteIn = (data: Dataset, holder: unknown, key: string) =>
  idIfOfType(holder, key, 'dcim.site') ??
  idOf(findRecord(data, 'dcim/locations', idIfOfType(holder, key, 'dcim.location')), 'site');

const sidesOf = (circuit: Item) => [circuit.termination_a, circuit.termination_z];

/** A stack's master also has its members' interfaces, except those for management. */
const ofDeviceOrItsStack: Filter = (id, data) => {
  const isMember = (device: Item) => idOf(device, 'virtual_chassis', 'master') === id;
  const members = recordsOf(data, 'dcim/devices')
    .filter(isMember)
    .map(device => device.id);
  return port => {
    const owner = (port.device as Item).id;
    return owner === Number(id) || (members.includes(owner) && !port.mgmt_only);
  };
};

const vlansOf = (port: unknown) =>
  [at(port, 'untagged_vlan'), ...items(at(port, 'tagged_vlans'))].map(vlan => idOf(vlan));

const carrying: Filter = id => port => [...vlansOf(port), idOf(port, 'qinq_svlan')].includes(id);

/** NetBox's SQL join lists a port once for each tagged VLAN, where it was found by another VLAN. */
function asJoined(port: Item, vlanId: string) {
  const tagged = items(port.tagged_vlans).map(vlan => idOf(vlan));
  return tagged.length === 0 || tagged.includes(vlanId) ? [port] : tagged.map(() => port);
}

const onPort =
  (endpoint: string): Filter =>
  (id, data) => {
    const carried = new Set(vlansOf(findRecord(data, endpoint, id)));
    return vlan => carried.has(String(vlan.id));
  };

const assignedTo =
  (type: string, ...keys: string[]): Filter =>
  id =>
  address =>
    address.assigned_object_type === type && idOf(address, 'assigned_object', ...keys) === id;

const endsOf = (cable: Item) => [...items(cable.a_terminations), ...items(cable.b_terminations)];

/** Cables with an end in a site or a rack: on a device, a power feed or a circuit. */
const endsIn =
  (key: 'site' | 'rack'): Filter =>
  (id, data) =>
  cable =>
    endsOf(cable).some(end => {
      const find = (endpoint: string) => findRecord(data, endpoint, at(end, 'object_id'));
      if (at(end, 'object_type') === 'circuits.circuittermination') {
        const side = find('circuits/circuit-terminations');
        return side?.termination_type === `dcim.${key}` && idOf(side, 'termination') === id;
      }
      const feed =
        at(end, 'object_type') === 'dcim.powerfeed' ? find('dcim/power-feeds') : undefined;
      const holders = feed
        ? [feed, findRecord(data, 'dcim/power-panels', idOf(feed, 'power_panel'))]
        : [findRecord(data, 'dcim/devices', idOf(end, 'object', 'device'))];
      return holders.some(holder => idOf(holder, key) === id);
    });

/** The filters that do more than compare one of the record's own fields. */
const FILTERS: Record<string, Record<string, Filter>> = {
  'dcim/sites': {
    region_id: under('dcim/regions', 'region'),
    group_id: under('dcim/site-groups', 'group'),
  },
  'dcim/racks': { location_id: under('dcim/locations', 'location') },
  'dcim/devices': {
    location_id: under('dcim/locations', 'location'),
    role_id: under('dcim/device-roles', 'role'),
    platform_id: under('dcim/platforms', 'platform'),
  },
  'dcim/interfaces': {
    virtual_chassis_member_or_master_id: ofDeviceOrItsStack,
    vlan_id: carrying,
    mac_address(mac) {
      const digits = (text: unknown) => String(text).replace(/\W/g, '').toLowerCase();
      const wanted = digits(mac);
      return port =>
        items(port.mac_addresses).some(own => digits(at(own, 'mac_address')) === wanted);
    },
  },
  'virtualization/interfaces': { vlan_id: carrying },
  'dcim/cables': {
    site_id: endsIn('site'),
    rack_id: endsIn('rack'),
    device_id: id => cable => endsOf(cable).some(end => idOf(end, 'object', 'device') === id),
    circuittermination_id: id => cable =>
      endsOf(cable).some(
        end =>
          at(end, 'object_type') === 'circuits.circuittermination' && idOf(end, 'object') === id,
      ),
  },
  'circuits/circuits': {
    site_id: (id, data) => circuit =>
      sidesOf(circuit).some(side => siteIn(data, side, 'termination') === id),
    // Unlike any other, this one does not look into child locations.
    location_id: id => circuit =>
      sidesOf(circuit).some(side => idIfOfType(side, 'termination', 'dcim.location') === id),
  },
  'circuits/circuit-group-assignments': {
    circuit_id: id => one => idIfOfType(one, 'member', 'circuits.circuit') === id,
  },
  'ipam/prefixes': {
    site_id: (id, data) => prefix => siteIn(data, prefix, 'scope') === id,
    location_id: (id, data) => prefix =>
      lineage(data, 'dcim/locations', idIfOfType(prefix, 'scope', 'dcim.location')).includes(id),
    within: outer => prefix => covers(outer, prefix.prefix, 1),
    contains: inner => prefix => covers(prefix.prefix, inner, inner.includes('/') ? 0 : 1),
  },
  'ipam/ip-addresses': {
    parent: prefix => address => holdsHost(prefix, address.address),
    address: text => address => isSameHost(text, address.address),
    interface_id: assignedTo('dcim.interface'),
    vminterface_id: assignedTo('virtualization.vminterface'),
    virtual_machine_id: assignedTo('virtualization.vminterface', 'virtual_machine'),
    device_id(id, data) {
      const ports = recordsOf(data, 'dcim/interfaces').filter(ofDeviceOrItsStack(id, data));
      const ids = new Set<unknown>(ports.map(port => port.id));
      return one =>
        one.assigned_object_type === 'dcim.interface' && ids.has(one.assigned_object_id);
    },
  },
  'ipam/ip-ranges': {
    parent: prefix => range =>
      holdsHost(prefix, range.start_address) && holdsHost(prefix, range.end_address),
  },
  'ipam/services': {
    device_id: id => one => one.parent_object_type === 'dcim.device' && idOf(one, 'parent') === id,
    ip_address_id: id => one => items(one.ipaddresses).some(address => idOf(address) === id),
  },
  'ipam/vlans': {
    interface_id: onPort('dcim/interfaces'),
    vminterface_id: onPort('virtualization/interfaces'),
    available_at_site(id, data) {
      const site = findRecord(data, 'dcim/sites', id);
      const scopes: Record<string, string[]> = {
        'dcim.site': [id],
        'dcim.region': lineage(data, 'dcim/regions', idOf(site, 'region')),
        'dcim.sitegroup': lineage(data, 'dcim/site-groups', idOf(site, 'group')),
      };
      return vlan => {
        const group = findRecord(data, 'ipam/vlan-groups', idOf(vlan, 'group'));
        if (idOf(vlan, 'site') === id || (!vlan.site && !group?.scope)) return true;
        return scopes[String(group?.scope_type)]?.includes(idOf(group, 'scope')) ?? false;
      };
    },
  },
};

function filterNamed(name: string, endpoint: string, sample: Item): Filter | undefined {
  const special = FILTERS[endpoint]?.[name];
  const link = name.replace(/_id$/, '');
  if (special) return special;
  if (name === 'q') return (text, data) => textSearch(data, endpoint, text);
  if (name === 'cabled') return value => record => String(record.cable !== null) === value;
  if (name in sample) {
    return value => record => String(at(record, name, 'value') ?? record[name]) === value;
  }
  return link in sample ? id => record => idOf(record, link) === id : undefined;
}

/** As in NetBox, a filter's values are alternatives, and an unknown filter is ignored. */
export function filtered(data: Dataset, endpoint: string, records: Item[], query: URLSearchParams) {
  const [sample] = records;
  const found = [...new Set(query.keys())].reduce((matching, name) => {
    const filter = sample && filterNamed(name, endpoint, sample);
    const values = query.getAll(name).filter(value => value.trim() !== '');
    if (!filter || values.length === 0) return matching;
    const tests = values.map(value => filter(value.trim(), data));
    return matching.filter(record => tests.some(test => test(record)));
  }, records);
  const vlanId = query.get('vlan_id');
  return vlanId ? found.flatMap(record => asJoined(record, vlanId)) : found;
}

const CHECKED_IDS: Record<string, string> = {
  site_id: 'dcim/sites',
  available_at_site: 'dcim/sites',
  region_id: 'dcim/regions',
  location_id: 'dcim/locations',
  rack_id: 'dcim/racks',
  tenant_id: 'tenancy/tenants',
  provider_id: 'circuits/providers',
  vrf_id: 'ipam/vrfs',
};

/** NetBox's objection to a filter on a record that does not exist. */
export function filterErrors(data: Dataset, query: URLSearchParams) {
  const errors = [...query].flatMap(([name, id]) => {
    const endpoint = CHECKED_IDS[name];
    if (!endpoint || id === 'null' || findRecord(data, endpoint, id)) return [];
    return [[name, [`Select a valid choice. ${id} is not one of the available choices.`]]];
  });
  return errors.length > 0 ? Object.fromEntries(errors) : undefined;
}
