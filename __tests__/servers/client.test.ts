import { createMovableClock } from '../../dev/clock';
import { LOGINS } from '../../dev/netbox/logins';
import { createClient } from '../../src/netbox/client';
import { failureText } from '../../src/netbox/failureText';
import { newNetBox } from '../support/netbox';
import { newPhone } from '../support/phone';

const { token } = LOGINS.field;
const pass = milliseconds => jest.advanceTimersByTimeAsync(milliseconds);

/** A client on a network where the test decides when and how each request ends. */
function heldClient() {
  const sent = new Map();
  const ended = {};
  const transport = ({ url, signal }) =>
    new Promise((resolve, reject) => {
      const answer = () => resolve({ url, status: 200, contentType: '', body: '{}' });
      sent.set(url.split('/').at(-2), { answer, reject, signal });
      signal.addEventListener('abort', () => reject(new Error('Aborted')));
    });
  const client = createClient(
    { baseUrl: 'https://nb.example.test', token },
    { transport, clock: createMovableClock(), connectivity: { isOnline: () => true } },
  );
  return {
    client,
    sent,
    /** How each request has ended, by its letter. */
    ended,
    order: () => [...sent.keys()].join(''),
    /** Makes one request for each letter. */
    ask(letters, options) {
      for (const letter of letters) {
        client.get(letter, {}, options).then(
          () => (ended[letter] = 'answered'),
          failure => (ended[letter] = failure.why.kind),
        );
      }
      return pass(0);
    },
    async answer(letters) {
      for (const letter of letters) {
        sent.get(letter).answer();
        await pass(0);
      }
    },
  };
}

describe('on a held network', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('what the user waits for goes first, and always has a place', async () => {
    const { ask, answer, order } = heldClient();
    await ask('abcde', { priority: 'soon' });
    await ask('z', { priority: 'idle' });
    await ask('f', { priority: 'soon' });
    await ask('NO');
    expect(order()).toBe('abcdN');
    await answer('abcdNO');
    expect(order()).toBe('abcdNOef');
    await answer('e');
    expect(order()).toBe('abcdNOefz');
  });

  test('cancelling frees a place, and a request that still waits is never sent', async () => {
    const { ask, order, ended, sent } = heldClient();
    const screen = new AbortController();
    await ask('abcd');
    await ask('ef', { signal: screen.signal });
    await ask('g');
    screen.abort();
    await ask('h', { signal: screen.signal });
    expect(order()).toBe('abcdeg');
    expect(sent.get('e').signal.aborted).toBe(true);
    expect(ended).toEqual({ e: 'cancelled', f: 'cancelled', h: 'cancelled' });
  });

  test('a closed client ends everything, sends no more and leaves no timer', async () => {
    const { client, ask, order, ended } = heldClient();
    await ask('abcdef');
    client.close();
    await ask('g');
    expect(order()).toBe('abcde');
    expect(Object.values(ended)).toEqual(Array(7).fill('cancelled'));
    expect(jest.getTimerCount()).toBe(0);
  });

  test('a silent server fails all requests after 15 seconds, also those in the queue', async () => {
    const { ask, ended } = heldClient();
    await ask('abcdefghijkl');
    await pass(14_999);
    expect(ended).toEqual({});
    await pass(1);
    expect(Object.values(ended)).toEqual(Array(12).fill('timeout'));
  });

  test('waiting behind requests that a slow server answers is no timeout', async () => {
    const { ask, answer, ended } = heldClient();
    await ask('abcdefghijk');
    for (const letters of ['abcde', 'fghij']) {
      await pass(9000);
      await answer(letters);
    }
    expect(Object.values(ended)).toEqual(Array(10).fill('answered'));
    await pass(15_000);
    expect(ended.k).toBe('timeout');
  });

  test.each([
    ['CertPathValidatorException: Trust anchor for certification path not found.', 'certificate'],
    ['Hostname nb.example.test not verified', 'certificate'],
    ['Chain validation failed', 'certificate'],
    ['The certificate for this server is invalid.', 'certificate'],
    ['An SSL error has occurred and a secure connection cannot be made.', 'certificate'],
    ['Unable to parse TLS packet header', 'plainHttp'],
    ['Read error: ssl=0x7b: I/O error during system call, Connection reset by peer', 'unreachable'],
    ['SSL handshake timed out', 'unreachable'],
    ['Unable to resolve host "nb.sslvpn.example.test"', 'unreachable'],
    ['Failed to connect to certificates.example.test/192.0.2.10:443', 'unreachable'],
    ['Das Zertifikat für diesen Server ist ungültig.', 'unreachable'],
  ])('the platform’s "%s" is %s', async (words, kind) => {
    const { ask, sent, ended } = heldClient();
    await ask('a');
    sent.get('a').reject(new Error(words));
    await pass(0);
    expect(ended).toEqual({ a: kind });
  });
});

test('an answer over 20 MB is refused before all of it has arrived', async () => {
  const [phone, netbox] = await Promise.all([newPhone(), newNetBox()]);
  let received = 0;
  const transport = request =>
    phone.transport({ ...request, onProgress: bytes => request.onProgress((received = bytes)) });
  const client = createClient({ baseUrl: netbox.url, token }, { ...phone, transport });
  const [site] = netbox.data.endpoints['dcim/sites'].records;
  const read = () => client.get(`dcim/sites/${site.id}`);

  site.comments = 'x'.repeat(19e6);
  expect((await read()).id).toBe(site.id);

  site.comments = 'x'.repeat(30e6);
  const { why } = await read().catch(error => error);
  expect(failureText(why).title).toBe('The answer is larger than 20 MB');
  expect(received).toBeLessThan(25e6);
});
