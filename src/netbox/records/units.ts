import { t } from '../../i18n';
import { numberText } from '../../shared/format';
import { messageFor } from './labels';
import type { Source } from './source';

const SPEED_UNITS = [
  [1e9, 'Tbps'],
  [1e6, 'Gbps'],
  [1e3, 'Mbps'],
] as const;

export const withUnit = (amount: number, unit = '') => `${numberText(amount)} ${unit}`.trim();

/** NetBox keeps speeds in kbit/s. */
export function speedText(kbps: number): string {
  const [size, unit] = SPEED_UNITS.find(([least]) => kbps >= least) ?? [1, 'kbps'];
  return withUnit(kbps / size, unit);
}

export const unitText = (position: number) => t('records.unit', { position });

/** Rack units with runs joined, as in `U20–22, U30`. */
export function unitRunsText(units: number[]): string {
  const sorted = [...units].sort((a, b) => a - b);
  const ends = sorted.filter(unit => !sorted.includes(unit + 1));
  return sorted
    .filter(unit => !sorted.includes(unit - 1))
    .map((start, run) => unitText(start) + (ends[run] === start ? '' : `–${ends[run]}`))
    .join(', ');
}

/** An amount whose unit stands in another field, such as a cable's length. */
export function measureText(source: Source, key: string, unitKey: string): string | undefined {
  const amount = source.number(key);
  const unit = source.choice(unitKey)?.value;
  return amount === undefined ? undefined : withUnit(amount, unit);
}

/** The API gives a cable's type without a label. Most read well in capitals, as `CAT6` does. */
export const cableTypeName = (type: string) =>
  messageFor('records.cableTypes', type) ?? type.toUpperCase().replace('-', ' ');

/** NetBox's name for a colour of its palette, and the hex code of any other. */
export const colorName = (color: string) => messageFor('records.colors', color) ?? color;
