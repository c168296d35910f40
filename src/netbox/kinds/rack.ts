import { contacts, journal } from './common';
import type { Kind } from './kind';

export const rack: Kind = {
  type: 'dcim/racks',
  icon: 'storage',
  statusHues: {
    reserved: 'yellow',
    available: 'green',
    planned: 'cyan',
    active: 'blue',
    deprecated: 'red',
  },
  row: {
    fields: ['name', 'status', 'site', 'location', 'facility_id'],
    subtitle: source => [source.link('site'), source.link('location'), source.text('facility_id')],
  },
  parents: ['site', 'location'],
  hasComments: true,
  groups: [
    { title: 'details', fields: ['facility_id', 'role', 'u_height', 'serial', 'asset_tag'] },
    {
      title: 'construction',
      fields: [
        'rack_type',
        'form_factor',
        'width',
        'starting_unit',
        'desc_units',
        'outer_width',
        'outer_height',
        'outer_depth',
        'mounting_depth',
        'weight',
        'max_weight',
        'airflow',
      ],
    },
    { title: 'organisation', fields: ['tenant', 'group', 'owner'] },
  ],
  relations: [
    { type: 'dcim/devices', by: 'rack_id' },
    { type: 'dcim/rack-reservations', by: 'rack_id' },
    { type: 'dcim/power-feeds', by: 'rack_id' },
    { type: 'dcim/cables', by: 'rack_id' },
    contacts,
    journal,
  ],
  hasImages: true,
  picture: ({ id }, source) => ({ of: 'rack', rackId: id, units: source.number('u_height') ?? 0 }),
};
