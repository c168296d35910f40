import { URL } from 'react-native-url-polyfill';
import { unquoted } from '../typedText';

export type UrlFault = 'empty' | 'insecure' | 'credentials' | 'nonAscii' | 'token' | 'malformed';

/** The first segment of every NetBox page. Whatever stands before it is the server's sub-path. */
const NETBOX_PAGE =
  /\/(api|graphql|login|logout|search|media|user|users|core|circuits|dcim|extras|ipam|plugins|tenancy|virtualization|vpn|wireless)(?=\/|$)/gi;

function withoutPage(path: string): string {
  // A sub-path may itself hold one of those words, as /core/netbox does.
  const page = [...path.matchAll(NETBOX_PAGE)].find(
    match => !/\/netbox(\/|$)/i.test(path.slice(match.index)),
  );
  return path.slice(0, page?.index).replace(/\/+$/, '');
}

/** The server's base URL from an address as typed, or as copied from any of its pages. */
export function cleanServerUrl(typed: string): { baseUrl: string } | { fault: UrlFault } {
  const text = unquoted(typed);
  if (text === '') return { fault: 'empty' };

  const hasScheme = /^([a-z][a-z\d+.-]*:\/|https?:)/i.test(text);
  const url = URL.parse(hasScheme ? text : `https://${text}`);
  if (!url || /\s/.test(text) || /^https?$/.test(url.hostname)) return { fault: 'malformed' };
  if (url.protocol !== 'https:') return { fault: 'insecure' };
  if (url.username || url.password) return { fault: 'credentials' };
  if (/[^ -~]/.test(url.hostname)) return { fault: 'nonAscii' };
  // A token pasted here by mistake would otherwise go out in a DNS query.
  if (/nbt_\w+\./i.test(url.href)) return { fault: 'token' };
  if (/[^\w.:[\]-]|^\.|\.\./.test(url.hostname)) return { fault: 'malformed' };
  return { baseUrl: url.origin + withoutPage(url.pathname) };
}
