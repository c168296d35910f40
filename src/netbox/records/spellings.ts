import ipaddr from 'ipaddr.js';

const MAC_SPELLINGS = [
  /^([\da-f]{1,2}[:. -]){5}[\da-f]{1,2}$/i,
  /^([\da-f]{4}[:. -]){2}[\da-f]{4}$/i,
  /^[\da-f]{6}[:-]?[\da-f]{6}$/i,
];

/** A MAC address in any usual spelling, as NetBox writes it. */
export function macAddressIn(text: string): string | undefined {
  if (!MAC_SPELLINGS.some(spelling => spelling.test(text))) return undefined;
  const digits = text.split(/[:. -]/).map(group => group.padStart(2, '0'));
  return digits.join('').toUpperCase().match(/../g)?.join(':');
}

/** A whole IP address as NetBox writes it, from one with a port, a zone, a mask or padding. */
export function ipAddressIn(text: string): { host: string; network?: string } | undefined {
  const [, written = '', mask] = /^([^\s/]+)(?:\s*[/ ]\s*([\d.]+))?$/.exec(text) ?? [];
  const bare = written.replace(/^\[(.+)\](:\d+)?$|^([\d.]+):\d+$/, '$1$3').replace(/%\w+$/, '');
  // Printers and PDUs pad with zeros, which a parser would take for octal.
  const unpadded = bare.replace(/\b0+(?=\d)/g, '');
  if (!ipaddr.IPv4.isValidFourPartDecimal(unpadded) && !ipaddr.IPv6.isValid(unpadded)) {
    return undefined;
  }

  const address = ipaddr.parse(unpadded);
  const host = address.toString();
  const length =
    mask && ipaddr.IPv4.isValidFourPartDecimal(mask)
      ? ipaddr.IPv4.parse(mask).prefixLengthFromSubnetMask()
      : mask;
  const cidr = `${host}/${length}`;
  const family = address.kind() === 'ipv4' ? ipaddr.IPv4 : ipaddr.IPv6;
  const isNetwork =
    ipaddr.isValidCIDR(cidr) && family.networkAddressFromCIDR(cidr).toString() === host;
  return { host, ...(isNetwork && { network: cidr }) };
}

/** The narrower of two networks, where one holds the other. */
export function overlapOf(a: string, b: string): string | undefined {
  const [[aStart, aLength], [bStart, bLength]] = [ipaddr.parseCIDR(a), ipaddr.parseCIDR(b)];
  const overlaps =
    aStart.kind() === bStart.kind() && aStart.match(bStart, Math.min(aLength, bLength));
  if (!overlaps) return undefined;
  return aLength > bLength ? a : b;
}
