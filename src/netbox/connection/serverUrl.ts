import { URL } from 'react-native-url-polyfill';
import { unquoted } from '../typedText';
import { holdsToken } from './token';

export type UrlFault = 'empty' | 'insecure' | 'credentials' | 'nonAscii' | 'token' | 'malformed';

const PAGES = 'api|graphql|login|logout|oauth|search|media';
const APPS = 'circuits|core|dcim|extras|ipam|plugins|tenancy|users?|virtualization|vpn|wireless';

/**
 * Where one of NetBox's own paths begins. Whatever stands before it is the server's sub-path. An
 * app's name is a page only with a model after it, so a server under /ipam keeps that.
 */
const NETBOX_PAGE = new RegExp(
  `/(${PAGES}|circuits/circuits|core/plugins|users/users|(${APPS})/(?!(${PAGES}|${APPS})/)[^/]+)(?=/)`,
  'gi',
);

/** What came along in front of a link: a page's title, a variable's name or a second scheme. */
const BEFORE_LINK = /^([^/]*[\s(="']|https:\/\/)(?=https?:\/\/)/i;

function subPathOf(pathname: string): string {
  const path = `${pathname}/`.replace(/\/+/g, '/');
  // A sub-path may itself look like a page, as /core/netbox does.
  const page = [...path.matchAll(NETBOX_PAGE)].find(
    match => !/\/netbox\//i.test(path.slice(match.index)),
  );
  return path.slice(0, page?.index ?? -1);
}

function isMistyped(host: string, text: string): boolean {
  // The parser reads 192.0.2.010 as octal and fills in 192.0.2, which makes each another host.
  if (/^[\d.]+$/.test(host)) return !text.split(/[^\d.]/).includes(host);
  return /^https?$|[^\w.:[\]-]|^\.|\.\./.test(host);
}

/** The server's base URL from an address as typed, or as copied from any of its pages. */
export function cleanServerUrl(typed: string): { baseUrl: string } | { fault: UrlFault } {
  if (unquoted(typed) === '') return { fault: 'empty' };
  const text = unquoted(typed)
    .replace(BEFORE_LINK, '')
    .replace(/[?#].*|[).]+$/, '');
  // A token pasted here by mistake would otherwise go out in a DNS query.
  if (holdsToken(text)) return { fault: 'token' };

  const hasScheme = /^([a-z][a-z\d+.-]*:\/|https?:)/i.test(text);
  const url = URL.parse(hasScheme ? text : `https://${text}`);
  if (!url || /\s/.test(text)) return { fault: 'malformed' };
  if (url.protocol !== 'https:') return { fault: 'insecure' };
  if (url.username || url.password) return { fault: 'credentials' };
  if (/[^ -~]/.test(url.hostname)) return { fault: 'nonAscii' };
  if (isMistyped(url.hostname, text)) return { fault: 'malformed' };
  url.hostname = url.hostname.replace(/\.$/, '');
  return { baseUrl: url.origin + subPathOf(url.pathname) };
}
