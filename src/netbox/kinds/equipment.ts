import { t } from '../../i18n';
import { reservedUnits } from '../records/fields';
import { measureText } from '../records/units';
import { EQUIPMENT_HUES } from './common';
import type { Kind } from './kind';

const bay = (type: string, occupant: string): Kind => ({
  type,
  row: {
    fields: [occupant],
    subtitle: source => [source.link(occupant)?.display ?? t('records.emptyBay')],
  },
  parents: ['device'],
});

/** Models of device, and what devices and racks hold besides ports. */
export const equipment: Kind[] = [
  {
    type: 'dcim/device-types',
    row: {
      fields: ['u_height', 'is_full_depth', 'weight', 'weight_unit'],
      subtitle(source) {
        const height = source.number('u_height');
        const depth = source.flag('is_full_depth') ? 'fullDepth' : 'halfDepth';
        return [
          height === undefined ? undefined : t('records.height', { height }),
          height ? t(`records.${depth}`) : undefined,
          measureText(source, 'weight', 'weight_unit'),
        ];
      },
    },
    relations: [{ type: 'dcim/devices', by: 'device_type_id' }],
  },
  bay('dcim/device-bays', 'installed_device'),
  bay('dcim/module-bays', 'installed_module'),
  {
    type: 'dcim/modules',
    statusHues: EQUIPMENT_HUES,
    row: { fields: ['status', 'serial'], subtitle: source => [source.text('serial')] },
    parents: ['device'],
  },
  {
    type: 'dcim/inventory-items',
    statusHues: EQUIPMENT_HUES,
    row: {
      fields: ['status', 'part_id', 'serial'],
      subtitle: source => [source.text('part_id'), source.text('serial')],
    },
    parents: ['device'],
  },
  { type: 'dcim/virtual-device-contexts', parents: ['device'] },
  {
    type: 'dcim/rack-reservations',
    statusHues: { pending: 'cyan', active: 'green', stale: 'yellow' },
    row: {
      fields: ['status', 'units', 'description'],
      subtitle: source => [reservedUnits(source), source.text('description')],
    },
    parents: ['rack'],
  },
  {
    type: 'dcim/power-panels',
    parents: ['site', 'location'],
    relations: [{ type: 'dcim/power-feeds', by: 'power_panel_id' }],
  },
];
