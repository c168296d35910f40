import { coreField } from '../records/fields';
import { contacts, journal } from './common';
import type { GroupSpec, Kind } from './kind';

const SIDES = ['termination_a', 'termination_z'] as const;
const SIDE_FIELDS = [
  'termination',
  'xconnect_id',
  'port_speed',
  'upstream_speed',
  'description',
] as const;

const sideGroup = (side: (typeof SIDES)[number]): GroupSpec => ({
  title: side,
  fields: SIDE_FIELDS.map(label => ({
    label,
    read: source => coreField(source.nested(side), label),
  })),
});

export const circuit: Kind = {
  type: 'circuits/circuits',
  icon: 'route',
  mono: true,
  statusHues: {
    planned: 'cyan',
    provisioning: 'blue',
    active: 'green',
    offline: 'red',
    deprovisioning: 'yellow',
    decommissioned: 'gray',
  },
  row: {
    fields: ['status', 'provider', 'type', 'description'],
    subtitle: source => [source.link('provider'), source.link('type'), source.text('description')],
  },
  parents: ['provider'],
  hasComments: true,
  groups: [
    {
      title: 'service',
      fields: ['provider', 'provider_account', 'type', 'commit_rate', 'distance'],
    },
    ...SIDES.map(sideGroup),
    {
      title: 'contract',
      fields: ['install_date', 'termination_date', 'tenant', 'owner'],
    },
  ],
  relations: [
    { type: 'circuits/circuit-terminations', by: 'circuit_id', title: 'terminations' },
    {
      type: 'dcim/cables',
      by(_, source) {
        const ends = SIDES.flatMap(side => source.link(side)?.id ?? []);
        return ends.length > 0 ? { circuittermination_id: ends } : undefined;
      },
    },
    { type: 'circuits/circuit-group-assignments', by: 'circuit_id', rank: 'rare' },
    contacts,
    journal,
  ],
  hasImages: true,
};
