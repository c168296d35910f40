import { i18n, t } from '../../i18n';
import type { labels } from '../../i18n/en/labels';

export type LabelKey = keyof typeof labels;

/** `warranty_end` and `warranty-end` both read "Warranty end". */
export function tidied(key: string): string {
  const words = key.replace(/[_-]+/g, ' ').trim();
  return words.charAt(0).toUpperCase() + words.slice(1);
}

/** A message whose key comes from the server, and so may be missing or be any text at all. */
export function messageFor(group: string, key: string): string | undefined {
  const message: unknown = i18n.getResource(i18n.language, 'translation', `${group}.${key}`);
  return typeof message === 'string' ? message : undefined;
}

export const fieldLabel = (key: string) => messageFor('labels', key) ?? tidied(key);

/** `ip-addresses` gives `ip-address`, and `virtual-chassis` stays as it is. */
export const singular = (endpoint: string) =>
  endpoint.replace(/ies$/, 'y').replace(/(x|ss)es$|([^is])s$/, '$1$2');

/** What to call one or many records of a type, a plugin's included. */
export function typeLabel(type: string, amount: 'one' | 'many'): string {
  const endpoint = type.slice(type.lastIndexOf('/') + 1);
  return (
    messageFor('types', `${type}.${amount}`) ??
    tidied(amount === 'one' ? singular(endpoint) : endpoint)
  );
}

export const yesOrNo = (flag: boolean) => t(flag ? 'records.yes' : 'records.no');
