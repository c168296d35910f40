import { contacts, journal, PLACE_HUES } from './common';
import type { Kind } from './kind';

export const location: Kind = {
  type: 'dcim/locations',
  icon: 'meeting_room',
  statusHues: PLACE_HUES,
  row: {
    fields: ['status', 'site', 'parent'],
    subtitle: source => [source.link('site'), source.link('parent')],
  },
  parents: ['site', 'parent'],
  hasComments: true,
  groups: [{ title: 'details', fields: ['facility', 'tenant', 'owner', 'slug'] }],
  relations: [
    { type: 'dcim/locations', by: 'parent_id', title: 'child_locations', rank: 'lead' },
    { type: 'dcim/racks', by: 'location_id', rank: 'lead' },
    { type: 'dcim/devices', by: 'location_id' },
    { type: 'circuits/circuits', by: 'location_id', rank: 'rare' },
    { type: 'ipam/prefixes', by: 'location_id', rank: 'rare' },
    contacts,
    journal,
  ],
  hasImages: true,
};
