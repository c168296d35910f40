import ipaddr from 'ipaddr.js';

/** Addresses from one to another, both included. IPv6 needs all 128 bits, so they are BigInts. */
export interface Span {
  first: bigint;
  last: bigint;
}

interface Network extends Span {
  bits: 32 | 128;
}

export const sizeOf = ({ first, last }: Span) => last - first + 1n;

function parse(cidr: string | undefined) {
  if (!cidr || !ipaddr.isValidCIDR(cidr)) return undefined;
  const [address, length] = ipaddr.parseCIDR(cidr);
  const host = address.toByteArray().reduce((sum, byte) => (sum << 8n) | BigInt(byte), 0n);
  return { host, length, bits: address.kind() === 'ipv4' ? 32 : 128 } as const;
}

/** The one address in `192.0.2.7/24`. */
export const hostIn = (cidr: string | undefined) => parse(cidr)?.host;

export function networkIn(cidr: string | undefined): Network | undefined {
  const parsed = parse(cidr);
  if (!parsed) return undefined;
  const { host, length, bits } = parsed;
  const size = 1n << BigInt(bits - length);
  const first = host - (host % size);
  return { first, last: first + size - 1n, bits };
}

export function addressText(address: bigint, { bits }: Network): string {
  const bytes = Array.from({ length: bits / 8 }, (_, index) =>
    Number((address >> BigInt(bits - 8 * (index + 1))) & 0xffn),
  );
  return ipaddr.fromByteArray(bytes).toString();
}

export const maskOf = (network: Network) => (1n << BigInt(network.bits)) - sizeOf(network);

/**
 * What a host can be given. IPv4 loses its network and broadcast addresses and IPv6 its
 * subnet-router address, except in a pool or on a point-to-point link.
 */
export function usablePart(network: Network, isPool: boolean): Span {
  const { first, last, bits } = network;
  if (isPool || sizeOf(network) <= 2n) return network;
  return { first: first + 1n, last: bits === 32 ? last - 1n : last };
}

/** How many addresses lie in at least one of the spans. */
export function coveredBy(spans: Span[]): bigint {
  let covered = 0n;
  let reached = -1n;
  for (const { first, last } of [...spans].sort((a, b) => Number(a.first - b.first))) {
    if (last <= reached) continue;
    covered += first > reached ? sizeOf({ first, last }) : last - reached;
    reached = last;
  }
  return covered;
}

/** Digits in groups of three. On Hermes, `Intl.NumberFormat` takes no BigInt. */
export const exactCountText = (count: bigint | string) =>
  String(count).replace(/\B(?=(\d{3})+$)/g, ',');
