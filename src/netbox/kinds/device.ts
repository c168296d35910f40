import { dotted } from '../../shared/format';
import type { RecordLink } from '../records/model';
import type { Source } from '../records/source';
import { unitText } from '../records/units';
import {
  contacts,
  coordinates,
  EQUIPMENT_HUES,
  journal,
  searchByAddress,
  withoutConfigContext,
} from './common';
import type { Kind, RelationSpec } from './kind';

const PORTS = [
  'console-port',
  'console-server-port',
  'power-port',
  'power-outlet',
  'front-port',
  'rear-port',
];

/** A device's own counts of its components are the only counts that NetBox keeps true. */
const hasNo = (source: Source, part: string) =>
  source.number(`${part.replaceAll('-', '_')}_count`) === 0;

/** A stack's master also owns its members' interfaces, which its count leaves out. */
const hasNoInterfaces = (source: Source) =>
  hasNo(source, 'interface') && !source.link('virtual_chassis');

const components = (part: string): RelationSpec => ({
  type: `dcim/${part}s`,
  by: 'device_id',
  unless: source => hasNo(source, part),
});

/** A filter on the id of a record that the device links to. */
const byLink =
  (key: string, filter: string): RelationSpec['by'] =>
  (_, source) => {
    const link = source.link(key);
    return link && { [filter]: link.id };
  };

function inRack(source: Source): RecordLink | undefined {
  const rack = source.link('rack');
  const position = source.number('position');
  const place = dotted(position !== undefined && unitText(position), source.choice('face')?.label);
  return rack && { ...rack, place, highlight: source.number('id') };
}

function inChassis(source: Source): RecordLink | undefined {
  const chassis = source.link('parent_device');
  return (
    chassis && { ...chassis, place: source.nested('parent_device').link('device_bay')?.display }
  );
}

export const device: Kind = {
  type: 'dcim/devices',
  icon: 'dns',
  statusHues: { ...EQUIPMENT_HUES, inventory: 'purple' },
  ...withoutConfigContext,
  row: {
    fields: ['name', 'status', 'site', 'rack', 'role'],
    subtitle: source => [source.link('site'), source.link('rack'), source.link('role')],
  },
  lookup: searchByAddress,
  parents: ['id', 'site', 'location', 'rack', 'position', 'face', 'parent_device'],
  placement: source => ({
    parents: [
      source.link('site'),
      source.link('location'),
      inRack(source),
      inChassis(source),
    ].flatMap(link => link ?? []),
  }),
  hasComments: true,
  groups: [
    {
      title: 'overview',
      fields: [
        'role',
        'device_type',
        'serial',
        'asset_tag',
        'primary_ip4',
        'primary_ip6',
        'oob_ip',
      ],
    },
    { title: 'virtual_chassis', fields: ['virtual_chassis', 'vc_position', 'vc_priority'] },
    {
      title: 'details',
      fields: ['platform', 'airflow', 'cluster', 'config_template', coordinates, 'tenant', 'owner'],
    },
  ],
  relations: [
    {
      type: 'dcim/interfaces',
      by: 'virtual_chassis_member_or_master_id',
      rank: 'lead',
      unless: hasNoInterfaces,
    },
    {
      type: 'dcim/devices',
      by: byLink('virtual_chassis', 'virtual_chassis_id'),
      title: 'stack_members',
    },
    { type: 'ipam/ip-addresses', by: 'device_id', unless: hasNoInterfaces },
    {
      type: 'dcim/cables',
      by: 'device_id',
      unless: source => ['interface', ...PORTS].every(part => hasNo(source, part)),
    },
    ...[...PORTS, 'device-bay', 'module-bay'].map(components),
    { type: 'dcim/modules', by: 'device_id', unless: source => hasNo(source, 'module-bay') },
    components('inventory-item'),
    { type: 'dcim/device-types', by: byLink('device_type', 'id'), title: 'size_and_weight' },
    {
      type: 'dcim/virtual-device-contexts',
      by: 'device_id',
      rank: 'rare',
      unless: hasNoInterfaces,
    },
    { type: 'ipam/services', by: 'device_id', rank: 'rare' },
    contacts,
    journal,
  ],
  hasImages: true,
};
