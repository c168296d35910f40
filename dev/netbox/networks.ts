import ipaddr from 'ipaddr.js';

interface Network {
  address: ipaddr.IPv4 | ipaddr.IPv6;
  length: number;
}

const parsed = new Map<unknown, Network | undefined>();

/** An address with or without its mask. Each text is parsed once, as every filter reads them all. */
function networkOf(text: unknown): Network | undefined {
  if (!parsed.has(text)) {
    const [host = '', mask] = String(text).split('/');
    const valid = ipaddr.IPv4.isValidFourPartDecimal(host) || ipaddr.IPv6.isValid(host);
    const length = Number(mask ?? (host.includes(':') ? 128 : 32));
    parsed.set(text, valid ? { address: ipaddr.parse(host), length } : undefined);
  }
  return parsed.get(text);
}

/** Whether the inner's address lies in the outer, whatever the inner's mask. */
export function holdsHost(outerText: unknown, innerText: unknown): boolean {
  const [outer, inner] = [networkOf(outerText), networkOf(innerText)];
  if (!outer || !inner || outer.address.kind() !== inner.address.kind()) return false;
  return inner.address.match(outer.address, outer.length);
}

/** Whether the outer covers the inner and is at least `shorterBy` bits shorter. */
export const covers = (outer: unknown, inner: unknown, shorterBy = 0) =>
  holdsHost(outer, inner) &&
  Number(networkOf(inner)?.length) - Number(networkOf(outer)?.length) >= shorterBy;

export const isSameHost = (a: unknown, b: unknown) => holdsHost(String(a).split('/')[0], b);
