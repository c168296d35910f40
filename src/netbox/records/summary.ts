import { t } from '../../i18n';
import { dotted } from '../../shared/format';
import type { Kind } from '../kinds/kind';
import { fullName, isSameRecord, pathOf, type RecordRef, type RecordSummary } from './model';
import type { Source } from './source';

export function statusOf(kind: Kind, source: Source) {
  const enabled = kind.statusHues?.enabled && source.flag('enabled');
  const value = enabled ? 'enabled' : 'disabled';
  const status =
    source.choice('status') ??
    (enabled === undefined ? undefined : { value, label: t(`records.${value}`) });
  const hue = Object.entries(kind.statusHues ?? {}).find(([known]) => known === status?.value);
  return {
    statusValue: status?.value ?? null,
    statusLabel: status?.label ?? null,
    statusHue: hue?.[1] ?? 'gray',
  };
}

/** A record as a row. `of` is the record that it is listed under, which its second line omits. */
export function summarize(kind: Kind, source: Source, id: number, of?: RecordRef): RecordSummary {
  const self = source.selfAs(kind.type, id);
  const parts = (kind.row?.subtitle(source) ?? []).map(part =>
    typeof part === 'object' ? !isSameRecord(part, of) && fullName(part) : part,
  );
  return {
    ...((kind.row?.opens && source.link(kind.row.opens)) || self),
    ...statusOf(kind, source),
    url: `/api/${pathOf(self)}/`,
    // An arrow is separator enough.
    subtitle: dotted(...parts).replace(' · →', ' →'),
  };
}
