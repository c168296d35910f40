import { z } from 'zod';
import { t } from '../../i18n';
import type { Value } from './model';
import type { Source } from './source';
import { colorName, measureText, speedText, unitRunsText, withUnit } from './units';
import { linksValue, monoValue, textValue, valueByShape } from './values';

type Reader = (source: Source, key: string) => Value | undefined;

const fromText =
  (make: (text: string) => Value | undefined): Reader =>
  (source, key) => {
    const text = source.text(key);
    return text === undefined ? undefined : make(text);
  };

const fromNumber =
  (write: (amount: number) => string): Reader =>
  (source, key) => {
    const amount = source.number(key);
    return amount === undefined ? undefined : textValue(write(amount));
  };

const amountOf = (unit: string) => fromNumber(amount => withUnit(amount, unit));

const measuredIn =
  (unitKey: string): Reader =>
  (source, key) =>
    textValue(measureText(source, key, unitKey));

const color: Reader = (source, key) => {
  const hex = source.color(key);
  return hex === undefined ? undefined : { as: 'color', color: hex, text: colorName(hex) };
};

const withManufacturer: Reader = (source, key) => {
  const model = source.link(key);
  const maker = source.nested(key).link('manufacturer');
  return model && maker && linksValue({ ...model, display: `${maker.display} ${model.display}` });
};

const numbers = z.array(z.number()).min(1);

export function reservedUnits(source: Source): string | undefined {
  const units = numbers.safeParse(source.raw('units')).data;
  return units && unitRunsText(units);
}

const vidRanges: Reader = (source, key) => {
  const ranges = z.array(numbers).min(1).safeParse(source.raw(key)).data;
  return textValue(ranges?.map(range => range.join('–')).join(', '));
};

/** Only a plain number is dialled. One with words or an extension would reach somebody else. */
const phone = fromText(text =>
  /^\+?[\d\s().-]+$/.test(text)
    ? {
        as: 'external',
        text,
        url: `tel:${text.replace(/^(\+\d+\s*)\(0\)/, '$1').replace(/[^\d+]/g, '')}`,
      }
    : undefined,
);

const READERS: [Reader, string][] = [
  [fromText(textValue), 'name label description facility'],
  [fromText(monoValue), 'serial asset_tag facility_id slug part_id part_number wwn mac_address'],
  [fromText(monoValue), 'dns_name rd xconnect_id pp_info account start_address end_address'],
  [fromText(text => ({ as: 'external', text, url: `mailto:${text}` })), 'email'],
  [phone, 'phone'],
  [fromNumber(String), 'latitude longitude vcpus'],
  [fromNumber(speedText), 'speed port_speed upstream_speed commit_rate'],
  [fromNumber(height => t('records.height', { height })), 'u_height'],
  [amountOf('mm'), 'mounting_depth'],
  [amountOf('MHz'), 'rf_channel_frequency rf_channel_width'],
  [amountOf('dBm'), 'tx_power'],
  [amountOf('W'), 'maximum_draw allocated_draw'],
  [amountOf('V'), 'voltage'],
  [amountOf('A'), 'amperage'],
  [amountOf('%'), 'max_utilization utilization'],
  [amountOf('MB'), 'memory disk'],
  [measuredIn('length_unit'), 'length'],
  [measuredIn('distance_unit'), 'distance'],
  [measuredIn('weight_unit'), 'weight max_weight'],
  [measuredIn('outer_unit'), 'outer_width outer_height outer_depth'],
  [color, 'color'],
  [withManufacturer, 'device_type module_type rack_type'],
  [source => textValue(reservedUnits(source)), 'units'],
  [vidRanges, 'vid_ranges'],
];

const readers = new Map(
  READERS.flatMap(([reader, keys]) => keys.split(' ').map(key => [key, reader] as const)),
);

/** A field of one of NetBox's own models, where a name means the same thing on every type. */
export const coreField: Reader = (source, key) =>
  readers.get(key)?.(source, key) ?? valueByShape(source.raw(key));
