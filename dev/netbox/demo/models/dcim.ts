import { at } from '../../dataset';
import { choice } from './choices';
import { by, counts, DESCRIBED, flags, grouping, lists, named, nameWith } from './model';
import { nulls, TAGGED, texts, tree, zeros, type Fields, type Model } from './model';

const COMPONENTS =
  'console_port console_server_port power_port power_outlet interface front_port rear_port device_bay module_bay inventory_item';

const COMPONENT = { ...nulls('device owner'), ...texts('label description'), ...TAGGED };

export const CABLED = {
  ...nulls('cable cable_end link_peers_type'),
  ...flags('mark_connected _occupied'),
  link_peers: [],
};

const PATH_END = {
  ...nulls('connected_endpoints connected_endpoints_type'),
  connected_endpoints_reachable: false,
};

/** What a device's interface and a virtual machine's have in common. */
export const INTERFACE = {
  enabled: true,
  ...nulls('parent bridge mtu mac_address primary_mac_address mode untagged_vlan qinq_svlan'),
  ...nulls('vlan_translation_policy vrf l2vpn_termination'),
  ...lists('mac_addresses tagged_vlans'),
  ...zeros('count_ipaddresses count_fhrp_groups'),
};

const component = (brief: string, blank: Fields): Model => ({
  brief: `device name description ${brief}`,
  blank: { ...COMPONENT, ...blank },
  order: by('device name'),
});

const port = (blank: Fields) =>
  component('cable _occupied', { ...nulls('module type'), ...CABLED, ...blank });

export const DCIM: Record<string, Model> = {
  'dcim/regions': tree('site', counts('prefix')),
  'dcim/site-groups': tree('site', counts('prefix')),
  'dcim/sites': grouping('', {
    status: choice('active'),
    ...nulls('region group tenant time_zone latitude longitude'),
    ...texts('facility physical_address shipping_address'),
    ...counts('circuit device prefix rack virtualmachine vlan'),
    asns: [],
  }),
  'dcim/locations': tree('rack', {
    status: choice('active'),
    ...nulls('site tenant'),
    ...counts('device prefix'),
    facility: '',
  }),

  'dcim/rack-groups': grouping('rack'),
  'dcim/rack-roles': grouping('rack'),
  'dcim/rack-types': { brief: 'manufacturer model slug description rack_count' },
  'dcim/racks': {
    brief: 'name description device_count',
    blank: {
      status: choice('active'),
      width: { value: 19, label: '19 inches' },
      starting_unit: 1,
      desc_units: false,
      ...nulls('facility_id site location group tenant role asset_tag rack_type form_factor'),
      ...nulls('weight max_weight weight_unit mounting_depth airflow'),
      ...nulls('outer_width outer_height outer_depth outer_unit'),
      ...counts('device powerfeed'),
      ...DESCRIBED,
    },
    display: nameWith('facility_id'),
    order: by('site location name'),
  },
  'dcim/rack-reservations': {
    brief: 'status user description units',
    blank: { status: choice('active'), tenant: null, ...DESCRIBED },
    display: one => `Reservation for rack ${at(one, 'rack', 'display')}`,
    order: by('created'),
  },

  'dcim/manufacturers': grouping('', counts('devicetype moduletype inventoryitem platform')),
  'dcim/platforms': tree('device virtualmachine', nulls('manufacturer config_template')),
  'dcim/device-roles': tree('device virtualmachine', { vm_role: true, config_template: null }),
  'dcim/device-types': {
    brief: 'manufacturer model slug description device_count',
    nestsCounts: true,
    blank: {
      slug: '',
      exclude_from_utilization: false,
      ...nulls('manufacturer default_platform airflow weight weight_unit front_image rear_image'),
      ...counts('device'),
      ...counts(COMPONENTS, '_template_count'),
      ...DESCRIBED,
    },
    display: type => type.model,
    order: by('manufacturer model'),
  },
  'dcim/devices': {
    ...named({
      ...nulls('device_type role tenant platform site location rack position face airflow'),
      ...nulls('latitude longitude parent_device primary_ip primary_ip4 primary_ip6 oob_ip'),
      ...nulls('cluster virtual_chassis vc_position vc_priority'),
      ...nulls('config_template local_context_data'),
      ...counts(COMPONENTS),
      status: choice('active'),
      config_context: {},
    }),
    display: nameWith('asset_tag'),
  },
  'dcim/virtual-chassis': {
    brief: 'name master description member_count',
    nestsCounts: true,
    blank: { domain: '', ...DESCRIBED },
  },
  'dcim/virtual-device-contexts': { brief: 'name identifier device description' },

  'dcim/interfaces': port({
    ...INTERFACE,
    ...PATH_END,
    ...nulls('lag speed duplex wwn poe_mode poe_type wireless_link'),
    ...nulls('rf_role rf_channel rf_channel_frequency rf_channel_width tx_power'),
    ...lists('vdcs bridge_interfaces wireless_lans'),
    mgmt_only: false,
  }),
  'dcim/mac-addresses': {
    brief: 'mac_address description',
    blank: DESCRIBED,
    display: one => one.mac_address,
    order: one => [parseInt((one.mac_address as string).replaceAll(':', ''), 16)],
  },
  'dcim/console-ports': port({ ...PATH_END, speed: { value: 9600, label: '9600 bps' } }),
  'dcim/console-server-ports': port({ ...PATH_END, speed: null }),
  'dcim/power-ports': port({ ...PATH_END, ...nulls('maximum_draw allocated_draw') }),
  'dcim/power-outlets': port({ ...PATH_END, status: choice('enabled'), color: '', feed_leg: null }),
  'dcim/front-ports': port({ color: '', positions: 1 }),
  'dcim/rear-ports': port({ color: '' }),
  'dcim/device-bays': component('enabled _occupied', {
    enabled: true,
    installed_device: null,
    _occupied: false,
  }),
  'dcim/inventory-items': component('_depth', {
    status: choice('active'),
    ...nulls('parent role manufacturer asset_tag component_type component_id component'),
    discovered: false,
    _depth: 0,
  }),
  'dcim/inventory-item-roles': grouping('inventoryitem'),
  'dcim/module-bays': { brief: 'installed_module name enabled description _occupied' },
  'dcim/module-types': { brief: 'profile manufacturer model description module_count' },
  'dcim/modules': { brief: 'device module_bay module_type description' },

  'dcim/power-panels': {
    brief: 'name description powerfeed_count',
    blank: { location: null, ...counts('powerfeed'), ...DESCRIBED },
    order: by('site name'),
  },
  'dcim/power-feeds': {
    brief: 'name description cable _occupied',
    blank: {
      status: choice('active'),
      supply: choice('ac'),
      phase: choice('single-phase'),
      max_utilization: 80,
      ...nulls('power_panel rack tenant'),
      ...CABLED,
      ...PATH_END,
      ...DESCRIBED,
    },
    order: by('power_panel name'),
  },

  'dcim/cable-bundles': named(),
  'dcim/cables': {
    brief: 'label description',
    blank: {
      status: choice('connected'),
      length_unit: choice('m'),
      ...nulls('profile tenant bundle'),
      ...DESCRIBED,
    },
    display: cable => cable.label || `#${cable.id}`,
    order: by('id'),
  },
  'dcim/cable-terminations': {
    brief: 'cable cable_end connector positions termination_type termination_id',
    blank: nulls('connector positions'),
    order: by('id'),
    pageless: true,
  },
};
