import fc from 'fast-check';
import { coveredBy } from '../../src/netbox/pictures/addressSpace';
import { addressFields } from '../../src/netbox/pictures/prefix';
import { requestsTo, section, textsIn } from '../support/records';
import { setUp } from './setUp';
import { choice, upTo } from './workshop';

async function inEmptyVrf(login) {
  const { netbox, shop, open } = await setUp(login);
  const usageOf = async record => textsIn(await open(record, 'Utilisation')).slice(1);
  return { netbox, shop, usageOf, ...shop.vrf() };
}

const container = children => ({ status: choice('container'), children });

test.each([
  ['192.0.2.0/24', false, '255.255.255.0 192.0.2.1 192.0.2.254 256'],
  ['192.0.2.8/29', true, '255.255.255.248 192.0.2.8 192.0.2.15 8'],
  ['192.0.2.2/31', false, '255.255.255.254 192.0.2.2 192.0.2.3 2'],
  ['192.0.2.9/32', false, '255.255.255.255 192.0.2.9 192.0.2.9 1'],
  ['0.0.0.0/0', false, '0.0.0.0 0.0.0.1 255.255.255.254 4,294,967,296'],
  [
    '2001:db8::/64',
    false,
    'ffff:ffff:ffff:ffff:: 2001:db8::1 2001:db8::ffff:ffff:ffff:ffff 18,446,744,073,709,551,616',
  ],
  ['2001:db8::/127', false, 'ffff:ffff:ffff:ffff:ffff:ffff:ffff:fffe 2001:db8:: 2001:db8::1 2'],
  ['not a prefix', false, ''],
])('the mask, usable range and size of %s (pool: %s)', (prefix, isPool, expected) => {
  expect(
    addressFields({ prefix, isPool })
      .map(({ value }) => value.text)
      .join(' '),
  ).toBe(expected);
});

test('overlapping spans count each address once, also beyond 64 bits', () => {
  const base = 1n << 100n;
  fc.assert(
    fc.property(fc.array(fc.tuple(fc.nat(60), fc.integer({ min: 1, max: 20 }))), runs => {
      const addresses = new Set(
        runs.flatMap(([start, size]) => upTo(size).map(nth => start + nth)),
      );
      const spans = runs.map(([start, size]) => ({
        first: base + BigInt(start + 1),
        last: base + BigInt(start + size),
      }));
      expect(Number(coveredBy(spans))).toBe(addresses.size);
    }),
  );
});

test('distinct addresses and utilised ranges of its own VRF fill a prefix', async () => {
  const { shop, prefix, address, range, usageOf } = await inEmptyVrf();
  ['192.0.2.1/24', '192.0.2.1/32', '192.0.2.2/24', '192.0.2.60/24'].forEach(address);
  shop.vrf().address('192.0.2.3/24');
  range('192.0.2.50/24', '192.0.2.149/24', true);
  range('192.0.2.200/24', '192.0.2.209/24', false);
  expect(await usageOf(prefix('192.0.2.0/24'))).toEqual([
    '40.2 %',
    '102 of 254 used',
    'Your token sees 4 IP addresses and 1 utilised range.',
  ]);
  expect(await usageOf(prefix('192.0.2.0/29', { is_pool: true }))).toContain('2 of 8 used');
  expect(await usageOf(prefix('192.0.2.0/25', { mark_utilized: true }))).toEqual([
    '100 %',
    'Marked as fully utilised',
  ]);
});

test('a container is filled by its children, unless the token sees only some', async () => {
  const { prefix, usageOf } = await inEmptyVrf();
  ['2001:db8::/34', '2001:db8::/48', '2001:db8:8000::/35'].forEach(child => prefix(child));
  expect(await usageOf(prefix('2001:db8::/32', container(3)))).toContain('37.5 %');
  expect(await usageOf(prefix('2001:db8::/32', container(4)))).toEqual([
    '3 child prefixes in the same VRF',
    'No percentage: your token cannot read every child prefix.',
  ]);
});

test('rounding never makes a prefix look empty or full', async () => {
  const { prefix, address, range, usageOf } = await inEmptyVrf();
  address('2001:db8::1/64');
  range('10.0.0.1/16', '10.0.255.253/16', true);
  expect(await usageOf(prefix('2001:db8::/64'))).toContain('< 0.1 %');
  expect(await usageOf(prefix('10.0.0.0/16'))).toContain('> 99.9 %');
});

test('2,000 rows give a figure, and one more gives the count from a single page', async () => {
  const { netbox, prefix, address, usageOf } = await inEmptyVrf();
  upTo(2000).forEach(nth => address(`10.0.${nth >> 8}.${nth & 255}/20`));
  address('10.0.16.1/19');
  expect(await usageOf(prefix('10.0.0.0/20'))).toContain('2,000 of 4,094 used');
  expect(await usageOf(prefix('10.0.0.0/19'))).toEqual([
    '2,001 IP addresses',
    'No percentage: it would take more than 2,000 rows to work out.',
  ]);
  expect(requestsTo(netbox, /parent=10.0.0.0\/19&fields=address/)).toHaveLength(1);
});

test('a token that cannot read ranges gets the count and no percentage', async () => {
  const { prefix, address, usageOf } = await inEmptyVrf('ten-types');
  address('192.0.2.1/24');
  expect(await usageOf(prefix('192.0.2.0/24'))).toEqual([
    '1 IP address',
    'No percentage: your token cannot read IP ranges.',
  ]);
});

test('the address space stays where the figure fails', async () => {
  const { netbox, prefix, usageOf } = await inEmptyVrf();
  netbox.behaviour.fault = { kind: 'status', status: 500, match: 'mark_utilized' };
  expect(await usageOf(prefix('192.0.2.0/24'))).toContain('Retry');
  expect(textsIn(await section('Address space'))).toContain('192.0.2.254');
});
