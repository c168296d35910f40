import { typeLabel } from '../../src/netbox/records/labels';
import type {
  FieldGroup,
  RecordDetail,
  RecordLink,
  RecordSummary,
  Value,
} from '../../src/netbox/records/model';
import { momentText } from '../../src/shared/format';

const SLIP = /\b(undefined|null|NaN|Invalid Date)\b|\[object Object\]|\{\{\w+\}\}/;

/** The texts among a server's JSON values that would pass for a slip. */
export function suspectStrings(body: string): string[] {
  const strings = body.match(/"[^"\\]*(\\.[^"\\]*)*"/g) ?? [];
  return /^[[{]/.test(body)
    ? strings.filter(text => SLIP.test(text.replaceAll('\\n', ' '))).map(text => JSON.parse(text))
    : [];
}

/** The texts that read as a programming slip, unless the server itself wrote those words. */
export const slipsIn = (texts: string[], serverWords: Set<string>) =>
  texts
    .map(String)
    .filter(text => SLIP.test(text))
    .filter(text => SLIP.test([...serverWords].reduce((rest, own) => rest.replace(own, ''), text)))
    .map(text => `reads "${text}"`);

const ifAny = (text: string | null | undefined) => (text ? [text] : []);

export const linkTexts = ({ display, host, place }: RecordLink): string[] => [
  display,
  ...(host ? linkTexts(host) : []),
  ...ifAny(place),
];

export const rowTexts = (row: RecordSummary) => [
  ...linkTexts(row),
  ...ifAny(row.statusLabel),
  row.subtitle,
];

function valueTexts(value: Value): string[] {
  if (value.as === 'links') return value.links.flatMap(linkTexts);
  if (value.as === 'moment') return [momentText(value.iso)];
  // Inside a block of JSON, `null` is the right word.
  return [value.as === 'json' ? value.text.replace(/ null(,?)$/gm, '$1') : value.text];
}

export const groupTexts = ({ title, fields }: FieldGroup) => [
  title,
  ...fields.flatMap(({ label, value }) => [label, ...valueTexts(value)]),
];

/** All that a detail draws without a further call. */
export const detailTexts = (detail: RecordDetail) => [
  detail.display,
  typeLabel(detail.type, 'one'),
  ...[detail.statusLabel, detail.description, detail.comments].flatMap(ifAny),
  ...detail.parents.flatMap(linkTexts),
  ...detail.fields.flatMap(groupTexts),
  ...detail.tags.map(tag => tag.name),
  ...[detail.created, detail.lastUpdated].flatMap(ifAny).map(momentText),
];
