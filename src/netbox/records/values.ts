import { z } from 'zod';
import { dayText } from '../../shared/format';
import { yesOrNo } from './labels';
import type { RecordLink, Value } from './model';
import { Source } from './source';

const day = z.iso.date();

export const textValue = (text: string | undefined): Value | undefined =>
  text === undefined ? undefined : { as: 'text', text };

export const monoValue = (text: string | undefined): Value | undefined =>
  text === undefined ? undefined : { as: 'text', text, mono: true };

export const remark = (text: string): Value => ({ as: 'remark', text });

export const jsonValue = (json: unknown): Value => ({
  as: 'json',
  text: JSON.stringify(json, null, 2),
});

export function linksValue(...found: (RecordLink | RecordLink[] | undefined)[]): Value | undefined {
  const links = found.flatMap(link => link ?? []);
  if (links.length === 0) return undefined;
  // NetBox's users, groups and owners are named, but not browsed.
  return links.some(link => link.type.startsWith('users/'))
    ? textValue(links.map(link => link.display).join(', '))
    : { as: 'links', links };
}

export const isEmpty = (json: unknown) =>
  json == null ||
  (typeof json === 'string' && json.trim() === '') ||
  (typeof json === 'object' && Object.keys(json).length === 0);

function stringValue(text: string): Value | undefined {
  if (/^https?:\/\/\S+$/i.test(text)) return { as: 'external', text, url: text };
  if (!/^\d{4}-/.test(text)) return textValue(text);
  if (day.safeParse(text).success) return textValue(dayText(text));
  const iso = new Source({ text }).moment('text');
  return iso ? { as: 'moment', iso } : textValue(text);
}

function listValue(items: unknown[]): Value | undefined {
  const values = items.flatMap(item =>
    Array.isArray(item) ? jsonValue(item) : (valueByShape(item) ?? []),
  );
  if (values.every(value => value.as === 'links')) {
    return linksValue(values.flatMap(value => value.links));
  }
  return values.every(value => value.as === 'text')
    ? textValue(values.map(value => value.text).join(', '))
    : jsonValue(items);
}

/** The value of a field about which nothing is known but its JSON. */
export function valueByShape(json: unknown): Value | undefined {
  if (isEmpty(json)) return undefined;
  if (typeof json === 'string') return stringValue(json);
  if (typeof json === 'number') return textValue(String(json));
  if (typeof json === 'boolean') return textValue(yesOrNo(json));
  if (Array.isArray(json)) return listValue(json);

  const object = new Source(json);
  const label = object.keys().length === 2 ? new Source({ json }).choice('json')?.label : undefined;
  return textValue(label) ?? linksValue(object.self()) ?? jsonValue(json);
}
