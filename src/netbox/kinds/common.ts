import { t } from '../../i18n';
import { ipAddressIn } from '../records/spellings';
import type { Source } from '../records/source';
import { linksValue, remark, textValue } from '../records/values';
import type { FieldSpec, Kind, RelationSpec } from './kind';
import { objectTypeOf } from './objectType';

export const PLACE_HUES = {
  planned: 'cyan',
  staging: 'blue',
  active: 'green',
  decommissioning: 'yellow',
  retired: 'red',
} as const;

export const EQUIPMENT_HUES = {
  offline: 'gray',
  active: 'green',
  planned: 'cyan',
  staged: 'blue',
  failed: 'red',
  decommissioning: 'yellow',
} as const;

export const IPAM_HUES = { active: 'blue', reserved: 'cyan', deprecated: 'red' } as const;

/** Without `exclude` the server renders the config context even where it is not asked for. */
export const withoutConfigContext = {
  params: { exclude: 'config_context' },
  omit: ['config_context', 'local_context_data'],
};

/** Records that point at any kind of record through a `<field>_type` and a `<field>_id`. */
export const attached = (type: string, field: string): RelationSpec => ({
  type,
  rank: 'rare',
  by(record) {
    const objectType = objectTypeOf(record.type);
    if (!objectType) return undefined;
    return { [`${field}_type`]: objectType, [`${field}_id`]: record.id };
  },
});

export const contacts = attached('tenancy/contact-assignments', 'object');
export const journal = attached('extras/journal-entries', 'assigned_object');

export const coordinates: FieldSpec = {
  label: 'coordinates',
  read(source) {
    const pair = [source.number('latitude'), source.number('longitude')];
    if (pair.every(degrees => degrees === undefined)) return undefined;
    return textValue(pair.map(degrees => degrees ?? '?').join(', '));
  },
};

export const vrfOrGlobal = (source: Source) =>
  source.link('vrf') ?? (source.raw('vrf') === null ? t('records.globalTable') : undefined);

export const routingTable: FieldSpec = {
  label: 'vrf',
  read(source) {
    const table = vrfOrGlobal(source);
    return typeof table === 'string' ? remark(table) : linksValue(table);
  },
};

/** For types whose `q` understands an IP address, once it is spelled as NetBox spells it. */
export const searchByAddress: Kind['lookup'] = text => {
  const found = ipAddressIn(text);
  return found && { only: { q: found.network ?? found.host } };
};
