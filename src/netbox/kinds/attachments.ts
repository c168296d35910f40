import { IPAM_HUES } from './common';
import type { Kind } from './kind';

const EXCERPT_LENGTH = 120;

/** Small records that are listed under others. */
export const attachments: Kind[] = [
  {
    type: 'tenancy/contact-assignments',
    row: {
      fields: ['contact', 'role', 'priority'],
      subtitle: source => [source.link('role'), source.choice('priority')?.label],
      opens: 'contact',
    },
  },
  {
    type: 'extras/journal-entries',
    row: {
      fields: ['kind', 'comments'],
      subtitle(source) {
        const words = source.text('comments')?.replace(/\s+/g, ' ') ?? '';
        const excerpt = words.slice(0, EXCERPT_LENGTH);
        return [source.choice('kind')?.label, excerpt === words ? words : `${excerpt}…`];
      },
    },
    // The author comes as a bare id.
    omit: ['created_by'],
    parents: ['assigned_object'],
  },
  ...['ipam/fhrp-group-assignments', 'circuits/circuit-group-assignments'].map(type => ({
    type,
    unsearchable: true,
    row: { fields: ['group'], subtitle: () => [], opens: 'group' },
  })),
  {
    type: 'ipam/ip-ranges',
    mono: true,
    statusHues: IPAM_HUES,
    row: {
      fields: ['status', 'vrf', 'description'],
      subtitle: source => [source.link('vrf'), source.text('description')],
    },
  },
  { type: 'dcim/mac-addresses', mono: true },
];
