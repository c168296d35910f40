import { recordsOf } from '../../dataset';
import type { Draft } from '../draft';
import { choice } from '../models/choices';
import { nulls, type Fields } from '../models/model';

/** The JSON type of each type of field whose values are no strings. */
const DATA_TYPES: Record<string, string> = {
  boolean: 'boolean',
  decimal: 'decimal',
  integer: 'integer',
  json: 'object',
  object: 'object',
  multiobject: 'array',
  multiselect: 'array',
};

/** Devices get a field of each of NetBox's 13 types. */
function defineCustomFields(net: Draft) {
  const choices = (name: string, labels: Record<string, string>) => ({
    choice_set: net.add('extras/custom-field-choice-sets', {
      name,
      extra_choices: Object.entries(labels),
      choices_count: Object.keys(labels).length,
    }),
  });
  const group =
    (group_name: string, objectType = 'dcim.device') =>
    (name: string, label: string, type: string, more?: Fields) =>
      net.add('extras/custom-fields', {
        name,
        label,
        group_name,
        object_types: [objectType],
        type: choice(type),
        data_type: DATA_TYPES[type] ?? 'string',
        ...more,
      });

  const support = group('Support');
  support('support_plan', 'Support plan', 'select', {
    ...choices('Support plans', { '4h': 'On site in 4 hours', nbd: 'Next business day' }),
    ui_visible: choice('always'),
  });
  support('covered_until', 'Covered until', 'date', { ui_visible: choice('always') });
  support('vendor_portal', 'Vendor portal', 'url');
  support('spares_on_site', 'Spares on site', 'integer');

  const operations = group('Operations');
  const windows = { tue: 'Tuesday night', thu: 'Thursday night', sun: 'Sunday morning' };
  operations('change_windows', 'Change windows', 'multiselect', choices('Change windows', windows));
  operations('auto_patching', 'Automatic patching', 'boolean');
  operations('last_backup', 'Last config backup', 'datetime');
  operations('restart_steps', 'Restart steps', 'longtext');
  operations('failover_peer', 'Failover peer', 'object', { related_object_type: 'dcim.device' });
  operations('gateway_for', 'Gateway for', 'multiobject', { related_object_type: 'ipam.vlan' });

  const ungrouped = group('');
  ungrouped('purchase_order', 'Purchase order', 'text');
  ungrouped('heat_output', 'Heat output (kW)', 'decimal');
  ungrouped('licences', 'Licences', 'json');
  ungrouped('cmdb_key', 'CMDB key', 'text', { ui_visible: choice('hidden') });

  group('', 'dcim.site')('escort_needed', 'Visitors need an escort', 'boolean');
  group('', 'circuits.circuit')('term_months', 'Contract term (months)', 'integer');
}

/** Comes after all other records: as in NetBox, each gets its type's unset fields as nulls. */
export function addCustomFields(net: Draft) {
  defineCustomFields(net);
  for (const { objectType, records } of Object.values(net.endpoints)) {
    const names = recordsOf(net, 'extras/custom-fields')
      .filter(field => (field.object_types as string[]).includes(objectType))
      .map(field => field.name as string);
    if (names.length === 0) continue;
    const unset = nulls(...names);
    records.forEach(one => (one.custom_fields = { ...unset, ...(one.custom_fields as Fields) }));
  }
}
