import { URL } from 'node:url';
import { inspect } from 'node:util';
import fc from 'fast-check';
import { LOGINS } from '../../dev/netbox/logins';
import { createClient } from '../../src/netbox/client';
import { cleanServerUrl } from '../../src/netbox/connection/serverUrl';
import { Source } from '../../src/netbox/records/source';
import { newNetBox } from '../support/netbox';
import { newPhone } from '../support/phone';

const { token } = LOGINS.field;
const [, SECRET] = token.split('.');

/** The requests that a URL in an answer leads to, as an image, a link and a path. None is sent. */
async function requestsFor(baseUrl, url) {
  const requests = [];
  async function note(request) {
    requests.push(request);
    throw new Error('Not sent');
  }
  const client = createClient({ baseUrl, token }, { ...(await newPhone()), transport: note });
  const link = new Source({ url }).self();
  await Promise.allSettled([
    client.download({ download: note }, { url }),
    link && client.get(`${link.type}/${link.id}`),
    client.get(url),
  ]);
  return requests;
}

const joined = (...parts) => fc.tuple(...parts).map(texts => texts.join(''));
const port = fc.constantFrom('', ':443', ':80', ':8443');

const baseUrls = joined(
  fc.oneof(
    fc.domain(),
    fc.ipV4(),
    fc.ipV6().map(address => `[${address}]`),
  ),
  port,
  fc.oneof(fc.constantFrom('', '/netbox'), fc.webPath()),
)
  .map(typed => cleanServerUrl(typed).baseUrl)
  .filter(Boolean);

/** Any URL, and above all those that look like the server's own. */
function urlsAround(baseUrl) {
  const { hostname, host } = new URL(baseUrl);
  const other = 'other.example.test';
  const separator = fc.constantFrom('', '.', '@', ':x@', '\\@', '/', '#@', '?', '%2f@', '\t@');
  const lookalike = joined(
    fc.constantFrom('https://', 'http://', 'HTTPS://', '//', '/\\', 'https:', 'ftp://', ''),
    fc.oneof(
      fc.constantFrom(host, other, ''),
      joined(fc.constant(hostname), port),
      separator.map(between => host + between + other),
      separator.map(between => other + between + host),
    ),
    fc.constantFrom('', '/netbox', '/..', '/%2e%2e', `//${other}`, `/@${other}`),
    fc.constantFrom('/media/a.png', '/media/../../a.png', '/a.png?s=1', '/api/dcim/sites/1/', ''),
  );
  return fc.oneof({ arbitrary: lookalike, weight: 6 }, fc.webUrl(), fc.string());
}

test('for any base URL and any URL in an answer, the token goes to the profile’s origin or nowhere', async () => {
  const cases = baseUrls.chain(baseUrl => fc.tuple(fc.constant(baseUrl), urlsAround(baseUrl)));
  const outcomes = new Set();
  await fc.assert(
    fc.asyncProperty(cases, async ([baseUrl, answered]) => {
      for (const { url, headers } of await requestsFor(baseUrl, answered)) {
        // Node's parser judges, since the app's own could share a mistake with the code.
        const isOwn = URL.parse(url)?.origin === new URL(baseUrl).origin;
        const hasToken = inspect(headers).includes(SECRET);
        expect(url).toMatch(/^https:\/\//);
        expect(url).not.toContain(SECRET);
        expect({ isOwn, hasToken }).not.toEqual({ isOwn: false, hasToken: true });
        outcomes.add(hasToken);
      }
    }),
    { numRuns: 1000 },
  );
  expect(outcomes).toEqual(new Set([true, false]));
});

const BASE = 'https://nb.example.test:8443/netbox';

test.each([
  ['/netbox/media/a.png', `${BASE}/media/a.png`, true],
  ['http://nb.example.test:8443/netbox/media/a.png', `${BASE}/media/a.png`, true],
  ['http://nb.example.test/media/a%20b.png', `${BASE}/media/a%20b.png`, true],
  ['https://nb.example.test:9000/media/a.png', 'https://nb.example.test:9000/media/a.png', false],
  ['https://nb.example.test:8443/wiki/a.png', 'https://nb.example.test:8443/wiki/a.png', false],
  ['http://s3.example.test/a.png?Sig=a%2Bb', 'https://s3.example.test/a.png?Sig=a%2Bb', false],
])('the image %s is fetched from %s', async (image, url, withToken) => {
  const [request] = await requestsFor(BASE, image);
  expect(request.url).toBe(url);
  expect(request.headers).toEqual(withToken ? { Authorization: `Bearer ${token}` } : {});
});

test('the client reads, and writes nothing but bookmarks', async () => {
  const netbox = await newNetBox();
  const client = createClient({ baseUrl: netbox.url, token }, await newPhone());
  const [site] = netbox.data.endpoints['dcim/sites'].records;
  await client.get('status');
  const { id } = await client.addBookmark({
    object_type: 'dcim.site',
    object_id: site.id,
    user: 7,
  });
  await client.removeBookmark(id);
  await expect(client.removeBookmark(`../../dcim/sites/${site.id}`)).rejects.toThrow('gone');

  expect(netbox.requests.map(({ method, url }) => `${method} ${url}`)).toEqual([
    'GET /api/status/',
    'POST /api/extras/bookmarks/',
    `DELETE /api/extras/bookmarks/${id}/`,
  ]);
  expect(Object.keys(client).sort()).toEqual([
    'addBookmark',
    'close',
    'download',
    'get',
    'hasKey',
    'removeBookmark',
  ]);
});

test('a write that is redirected does not count as done', async () => {
  const fault = { kind: 'redirect', to: '/api/extras/bookmarks/', match: '^POST' };
  const netbox = await newNetBox({ anonymous: true, fault });
  const client = createClient({ baseUrl: netbox.url, token }, await newPhone());
  await expect(client.addBookmark({})).rejects.toThrow('notApi');
  expect(netbox.requests.map(({ method }) => method)).toEqual(['POST', 'GET']);
});

test.each([
  ['the platform’s error', request => Promise.reject(Object.assign(new Error(token), { request }))],
  ['a refusal', ({ url }) => ({ url, status: 403, body: `{"detail":"Token expired ${token}"}` })],
  ['a debug page', ({ url }) => ({ url, status: 500, body: `<pre>${token}</pre>` })],
  ['a redirect’s query', () => ({ url: `${BASE}/login/?auth=${token}`, body: '' })],
  ['a redirect’s path', () => ({ url: `${BASE}/login/Bearer%20${token}/`, body: '' })],
])('a failure does not hold the token where %s does', async (_, transport) => {
  const client = createClient({ baseUrl: BASE, token }, { ...(await newPhone()), transport });
  const failure = await client.get('status').catch(error => error);
  expect(failure.name).toBe('Failure');
  expect(inspect([failure, client], { depth: null, showHidden: true })).not.toContain(SECRET);
});
