import { t } from '../../i18n';
import { stepsFrom } from '../pictures/pathSteps';
import type { Source } from '../records/source';
import { cableTypeName } from '../records/units';
import { linksValue, remark, textValue } from '../records/values';
import { endName } from './cabled';
import { journal } from './common';
import type { FieldSpec, Kind } from './kind';

const ENDS = ['a_terminations', 'b_terminations'] as const;
type End = (typeof ENDS)[number];

const portsAt = (source: Source, end: End) =>
  source.list(end).flatMap(termination => termination.link('object') ?? []);

const endField = (end: End): FieldSpec => ({
  label: end,
  read: source =>
    linksValue(portsAt(source, end)) ??
    (Array.isArray(source.raw(end)) ? remark(t('records.notTerminated')) : undefined),
});

const cableType: FieldSpec = {
  label: 'type',
  read(source) {
    const type = source.choice('type')?.value;
    return textValue(type && cableTypeName(type));
  },
};

export const cable: Kind = {
  type: 'dcim/cables',
  icon: 'cable',
  mono: true,
  statusHues: { connected: 'green', planned: 'blue', decommissioning: 'yellow' },
  row: {
    fields: ['status', ...ENDS],
    subtitle: source => [
      ENDS.map(end => endName(portsAt(source, end)) ?? t('records.looseEnd')).join(' → '),
    ],
  },
  // NetBox shows a cable without a label as `#130`. Another cable's label may read the same.
  lookup(text) {
    const id = /^# ?(\d{1,15})$/.exec(text)?.[1];
    return id ? { also: { id } } : undefined;
  },
  hasComments: true,
  groups: [
    { title: 'terminations', fields: ENDS.map(endField) },
    {
      title: 'cable',
      fields: [cableType, 'color', 'length', 'profile', 'bundle', 'tenant', 'owner'],
    },
  ],
  relations: [journal],
  picture({ type, id }, source) {
    // A loose end is drawn at the bottom, whichever end it is.
    const [near = [], far = []] = ENDS.map(end =>
      source.list(end).map(termination => termination.nested('object')),
    ).filter(ports => ports.length > 0);
    return {
      of: 'path',
      subject: { type, id },
      ends: ENDS.map(end => portsAt(source, end)),
      hop: stepsFrom([near, [source], far]),
    };
  },
};
