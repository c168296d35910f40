import fc from 'fast-check';
import { cleanServerUrl } from '../../src/netbox/connection/serverUrl';
import { cleanToken } from '../../src/netbox/connection/token';

const SERVER = 'https://nb.example.test';

describe('an address', () => {
  test.each([
    'nb.example.test',
    ' HTTPS://NB.example.test/ ',
    'https://nb.example.test:443/api/',
    'https://nb.example.test/dcim/devices/12/?tab=x',
    'nb.example.test/api',
    'Nb.example.test\n',
    '//nb.example.test',
    'https:/nb.example.test',
    'https:\\\\nb.example.test',
    'https://https://nb.example.test',
    'https://nb.example.test//api//',
    'https://nb.example.test/API/Status/',
    'https://nb.example.test/api/schema/swagger-ui/#/dcim',
    'https://nb.example.test/login/?next=https://other.example.test/',
    'https://nb.example.test/oauth/login/oidc/',
    'https://nb.example.test/user/api-tokens/3/',
    'https://nb.example.test/users/users/',
    'https://nb.example.test/circuits/circuits/31/',
    'https://nb.example.test/core/plugins/',
    'https://nb.example.test/plugins/netbox-dns/zones/',
    'https://nb.example.test/search/?q=core switch',
    '"https://nb.example.test",',
    '<https://nb.example.test/>',
    '\u200Bhttps://nb.example.test\u00A0',
    'https://nb.example.test.',
    'https://nb.example.test./dcim/sites/',
    '(https://nb.example.test/api).',
    '[NetBox](https://nb.example.test/)',
    'Devices | NetBox https://nb.example.test/dcim/devices/',
    'NETBOX_URL="https://nb.example.test"',
  ])('%j is the server itself', typed => {
    expect(cleanServerUrl(typed)).toEqual({ baseUrl: SERVER });
  });

  test.each([
    ['https://tools.example.test/netbox/api', 'https://tools.example.test/netbox'],
    ['tools.example.test/NetBox/ipam/prefixes/', 'https://tools.example.test/NetBox'],
    ['tools.example.test/core/netbox/dcim/sites/', 'https://tools.example.test/core/netbox'],
    ['tools.example.test/api/netbox/api/', 'https://tools.example.test/api/netbox'],
    ['tools.example.test/ipam/', 'https://tools.example.test/ipam'],
    ['tools.example.test/ipam/api/', 'https://tools.example.test/ipam'],
    ['tools.example.test/ipam/ipam/prefixes/', 'https://tools.example.test/ipam'],
    ['nb.example.test:8443', 'https://nb.example.test:8443'],
    ['netbox', 'https://netbox'],
    ['https://192.0.2.10:8443', 'https://192.0.2.10:8443'],
    ['https://[2001:db8::10]', 'https://[2001:db8::10]'],
    ['[2001:0DB8::10]:8443/api', 'https://[2001:db8::10]:8443'],
    ['xn--bcher-kva.example.test', 'https://xn--bcher-kva.example.test'],
  ])('%j is %s', (typed, baseUrl) => {
    expect(cleanServerUrl(typed)).toEqual({ baseUrl });
  });

  test.each([
    [' ', 'empty'],
    ['http://nb.example.test', 'insecure'],
    ['HTTP:nb.example.test', 'insecure'],
    ['https://http://nb.example.test', 'insecure'],
    ['htps://nb.example.test', 'insecure'],
    ['https://me:pw@nb.example.test', 'credentials'],
    ['me@nb.example.test', 'credentials'],
    ['bücher.example.test', 'nonAscii'],
    ['nbt_AbCdEf123456.secret', 'token'],
    ['Bearer nbt_AbCdEf123456.secret', 'token'],
    ['https://', 'malformed'],
    ['https//nb.example.test', 'malformed'],
    ['https://nb. example.test', 'malformed'],
    ['nb,example.test', 'malformed'],
    ['nb..example.test', 'malformed'],
    ['nb.example.test:84433', 'malformed'],
    ['https://nb.example.test/ https://other.example.test/', 'malformed'],
    ['2001:db8::10', 'malformed'],
    // A URL parser reads these two as 192.0.2.8 and 192.0.0.2.
    ['192.0.2.010', 'malformed'],
    ['192.0.2', 'malformed'],
  ])('%j is refused as %s', (typed, fault) => {
    expect(cleanServerUrl(typed)).toEqual({ fault });
  });

  test('is the same from any page, and when the saved one is edited', () => {
    const subPath = fc.constantFrom('', '/netbox', '/nb/prod', '/ipam', '/dcim', '/core/netbox');
    const page = fc.constantFrom('', '/', '/api/', '/login/', '/dcim/racks/4/', '/users/users/');
    fc.assert(
      fc.property(fc.domain(), subPath, page, (host, path, rest) => {
        const baseUrl = `https://${host}${path}`;
        expect(cleanServerUrl(baseUrl + rest)).toEqual({ baseUrl });
      }),
    );
  });
});

describe('a token', () => {
  const KEY = 'AbCdEf123456';
  const SECRET = 'TestSecret'.repeat(4);
  const TOKEN = `nbt_${KEY}.${SECRET}`;

  test.each([
    TOKEN,
    `Bearer ${TOKEN}`,
    `Token ${TOKEN}`,
    `Authorization: Bearer ${TOKEN}`,
    `  "${TOKEN}"\r\n`,
    `“Bearer ${TOKEN}”`,
    `\`${TOKEN}\`\u200B`,
    `nbt_${KEY}.\n${SECRET}`,
    `${TOKEN.slice(0, 30)}\n  ${TOKEN.slice(30)}`,
    `Nbt_${KEY}.${SECRET}`,
    `export NETBOX_TOKEN=${TOKEN}`,
    `{"Authorization": "Bearer ${TOKEN}"}`,
    `curl -X GET \\\n-H "Authorization: Bearer ${TOKEN}" \\\n${SERVER}/api/status/`,
    `Your token is ${TOKEN}.`,
    `${TOKEN}\nExpires in May`,
    TOKEN + TOKEN,
  ])('%j is the bare token', typed => {
    expect(cleanToken(typed)).toBe(TOKEN);
  });

  test.each(['short', `${SECRET}-and_longer`])('may have a secret of its own: %s', secret => {
    expect(cleanToken(`Bearer nbt_${KEY}.${secret}`)).toBe(`nbt_${KEY}.${secret}`);
  });

  test.each([
    KEY,
    SECRET,
    `nbt_${KEY}`,
    `Bearer nbt_${KEY}.`,
    `-H "Authorization: Bearer nbt_${KEY}.<TOKEN>"`,
    `${TOKEN} nbt_AnotherKey12.${SECRET}`,
  ])('%j is not one whole token', typed => {
    expect(cleanToken(typed)).toBeNull();
  });
});
