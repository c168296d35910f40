import { contacts, coordinates, journal, PLACE_HUES } from './common';
import type { Kind } from './kind';

export const site: Kind = {
  type: 'dcim/sites',
  icon: 'apartment',
  statusHues: PLACE_HUES,
  row: {
    fields: ['status', 'region', 'facility'],
    subtitle: source => [source.link('region'), source.text('facility')],
  },
  parents: ['region'],
  hasComments: true,
  groups: [
    {
      title: 'address',
      fields: ['facility', 'physical_address', 'shipping_address', coordinates, 'time_zone'],
    },
    { title: 'organisation', fields: ['tenant', 'group', 'asns', 'owner', 'slug'] },
  ],
  relations: [
    { type: 'dcim/locations', by: 'site_id' },
    { type: 'dcim/racks', by: 'site_id', rank: 'lead' },
    { type: 'dcim/devices', by: 'site_id' },
    { type: 'circuits/circuits', by: 'site_id' },
    { type: 'ipam/prefixes', by: 'site_id' },
    // `site_id` would miss the VLANs that a site has through a group.
    { type: 'ipam/vlans', by: 'available_at_site' },
    { type: 'virtualization/virtual-machines', by: 'site_id', rank: 'rare' },
    { ...contacts, rank: undefined },
    journal,
  ],
  hasImages: true,
};
