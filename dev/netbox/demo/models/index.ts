import { at } from '../../dataset';
import { choice } from './choices';
import { CABLED, DCIM, INTERFACE } from './dcim';
import { IPAM } from './ipam';
import { by, counts, DESCRIBED, flags, grouping, lists, named } from './model';
import { nulls, TAGGED, texts, tree, type Model } from './model';

const CIRCUITS: Record<string, Model> = {
  'circuits/providers': grouping('circuit', lists('accounts asns')),
  'circuits/provider-accounts': {
    brief: 'name account description',
    blank: { name: '', ...DESCRIBED },
    display: one => one.account,
    order: by('provider account'),
  },
  'circuits/provider-networks': { ...named({ service_id: '' }), order: by('provider name') },
  'circuits/circuit-types': grouping('circuit', { color: '' }),
  'circuits/circuits': {
    brief: 'provider cid description',
    blank: {
      status: choice('active'),
      ...nulls('provider provider_account type tenant termination_date distance distance_unit'),
      ...DESCRIBED,
    },
    display: circuit => circuit.cid,
    order: by('provider provider_account cid'),
  },
  'circuits/circuit-terminations': {
    brief: 'circuit term_side description cable _occupied',
    blank: {
      ...nulls('port_speed upstream_speed'),
      ...texts('xconnect_id pp_info description'),
      ...CABLED,
      ...TAGGED,
    },
    display: end => `${at(end, 'circuit', 'cid')}: Termination ${end.term_side}`,
    order: by('circuit term_side'),
  },
  'circuits/circuit-groups': { brief: 'name' },
  'circuits/circuit-group-assignments': { brief: 'group member_type member_id member priority' },
  'circuits/virtual-circuits': { brief: 'provider_network cid description' },
  'circuits/virtual-circuit-types': grouping('virtual_circuit'),
  'circuits/virtual-circuit-terminations': { brief: 'virtual_circuit role interface description' },
};

const TENANCY: Record<string, Model> = {
  'tenancy/tenant-groups': tree('tenant'),
  'tenancy/tenants': grouping('', {
    group: null,
    ...counts('circuit device ipaddress prefix rack site virtualmachine vlan vrf cluster'),
  }),
  'tenancy/contact-groups': tree('contact'),
  'tenancy/contact-roles': grouping(),
  'tenancy/contacts': named({ groups: [], ...texts('title address link') }),
  'tenancy/contact-assignments': {
    brief: 'contact role priority',
    blank: TAGGED,
    display: one =>
      `${at(one, 'contact', 'name')} (${at(one, 'priority', 'label')}) -> ${at(one, 'object', 'display')}`,
    order: by('contact role'),
    pageless: true,
  },
};

const VIRTUALIZATION: Record<string, Model> = {
  'virtualization/cluster-groups': grouping('cluster'),
  'virtualization/cluster-types': grouping('cluster'),
  'virtualization/clusters': {
    brief: 'name description virtualmachine_count',
    blank: {
      status: choice('active'),
      ...nulls('type group tenant'),
      ...counts('device virtualmachine'),
      ...DESCRIBED,
    },
  },
  'virtualization/virtual-machine-types': grouping(),
  'virtualization/virtual-machines': named({
    status: choice('active'),
    start_on_boot: choice('on'),
    ...nulls('virtual_machine_type role site cluster device platform tenant'),
    ...nulls('primary_ip primary_ip4 primary_ip6 local_context_data config_template'),
    ...counts('interface virtual_disk'),
    serial: '',
    config_context: {},
  }),
  'virtualization/interfaces': {
    objectType: 'virtualization.vminterface',
    brief: 'virtual_machine name description',
    blank: { ...nulls('virtual_machine owner'), description: '', ...INTERFACE, ...TAGGED },
    order: by('virtual_machine name'),
  },
  'virtualization/virtual-disks': { brief: 'virtual_machine name description size' },
};

const WIRELESS: Record<string, Model> = {
  'wireless/wireless-lan-groups': tree('wirelesslan'),
  'wireless/wireless-lans': { brief: 'ssid description' },
  'wireless/wireless-links': { brief: 'ssid description' },
};

const EXTRAS: Record<string, Model> = {
  'extras/bookmarks': { brief: 'object_id object_type' },
  'extras/tags': {
    brief: 'name slug color description',
    blank: { ...texts('slug description'), weight: 1000, object_types: [], tagged_items: 0 },
  },
  'extras/image-attachments': { brief: 'name image description', pageless: true },
  'extras/journal-entries': {
    brief: 'created',
    blank: TAGGED,
    display: entry =>
      `${String(entry.created).slice(0, 16).replace('T', ' ')} (${at(entry, 'kind', 'label')})`,
  },
  'extras/custom-field-choice-sets': {
    brief: 'name description choices_count',
    nestsCounts: true,
    blank: {
      ...nulls('base_choices owner'),
      description: '',
      choice_colors: {},
      order_alphabetically: false,
    },
  },
  'extras/custom-fields': {
    brief: 'name description',
    blank: {
      filter_logic: choice('loose'),
      ui_visible: choice('if-set'),
      ui_editable: choice('yes'),
      search_weight: 1000,
      weight: 100,
      ...nulls('related_object_type related_object_filter default choice_set owner'),
      ...nulls('validation_minimum validation_maximum validation_schema'),
      ...texts('description validation_regex comments'),
      ...flags('required unique is_cloneable'),
    },
    display: field => field.label,
    order: by('group_name weight name'),
  },
};

/** Every endpoint that the demo network serves, with records or without. */
export const MODELS = {
  ...DCIM,
  ...IPAM,
  ...CIRCUITS,
  ...TENANCY,
  ...VIRTUALIZATION,
  ...WIRELESS,
  ...EXTRAS,
};
