import { setImmediate as idle } from 'node:timers/promises';
import { createRuntime } from '../../src/app/runtime';
import { newPhone } from '../support/phone';

const identity = { serverVersion: '4.6.8', username: 'field', userId: 7, tokenTerms: null };
const server = name => ({
  name,
  baseUrl: `https://${name}.example.test`,
  token: `nbt_${name}.secret`,
  identity,
});

/** Each starts from two servers, `a` and the active `b`. */
const CHANGES = {
  'adding a server': profiles => profiles.save(server('c')),
  renaming: (profiles, { b }) => profiles.save({ ...server('b'), id: b, name: 'renamed' }),
  'replacing a token': (profiles, { b }) =>
    profiles.save({ ...server('b'), id: b, token: 'nbt_new.secret' }),
  'moving the active server': (profiles, { b }) => profiles.save({ ...server('c'), id: b }),
  'moving another server': (profiles, { a }) => profiles.save({ ...server('c'), id: a }),
  switching: (profiles, { a }) => profiles.switchTo(a),
  'deleting the active server': (profiles, { b }) => profiles.remove(b),
  'deleting another server': (profiles, { a }) => profiles.remove(a),
  'deleting all': profiles => profiles.removeAll(),
};

/** Whether a write takes effect, by how many writes after the failing one it comes. */
const MISHAPS = {
  'one write fails': later => later > 0,
  'the app is ended before a write': () => false,
  'a write lands but reports a failure': () => true,
};

/** Launches the app, lets it act and finish what follows from that, and ends it. */
async function during(phone, act) {
  const { profiles, start } = createRuntime(phone);
  const stop = start();
  await idle();
  const result = await act(profiles);
  await idle();
  stop();
  return result;
}

async function usedPhone() {
  const phone = await newPhone();
  const [a, b] = await during(phone, async profiles => {
    await profiles.save(server('a'));
    await profiles.save(server('b'));
    return profiles.store.getState().profiles;
  });
  phone.storage.values.set(`cache/${b.tokenRef}/entry/site`, '{}');
  phone.imageFiles.files.set(`${b.tokenRef}/photo`, Buffer.from('photo'));
  return { phone, ids: { a: a.id, b: b.id } };
}

/** Makes the change with one write going wrong. Says how many writes there were. */
async function attempt(change, failing = Infinity, lands = () => true) {
  const { phone, ids } = await usedPhone();
  let writes = 0;
  const faulty = (store, ...methods) => {
    const guard =
      method =>
      async (...args) => {
        const later = writes++ - failing;
        const landed = later < 0 || lands(later);
        if (landed) await store[method](...args);
        if (!landed || later === 0) throw new Error('Cut off');
      };
    return { ...store, ...Object.fromEntries(methods.map(method => [method, guard(method)])) };
  };
  const services = {
    ...phone,
    storage: faulty(phone.storage, 'set', 'remove'),
    secrets: faulty(phone.secrets, 'set', 'remove'),
    imageFiles: faulty(phone.imageFiles, 'removeFolder'),
  };
  await during(services, profiles => Promise.allSettled([change(profiles, ids)]));
  return { writes, state: await stateAfterRestart(phone) };
}

async function stateAfterRestart(phone) {
  const { profiles, active } = await during(phone, ({ store }) => store.getState());
  const { secrets, storage, imageFiles } = phone;
  const cached = [...storage.values.keys()].filter(key => key.startsWith('cache/'));
  return {
    servers: profiles.map(({ name, baseUrl, isActive, tokenRef }) => ({
      name,
      baseUrl,
      isActive,
      token: secrets.values.get(tokenRef),
    })),
    strayTokens: secrets.values.size - profiles.length,
    strayData: [...cached, ...imageFiles.files.keys()].filter(
      key => !active || !key.includes(active.tokenRef),
    ),
  };
}

describe.each(Object.entries(MISHAPS))('where %s', (_, lands) => {
  test.each(Object.entries(CHANGES))('%s leaves the old state or the new', async (_, change) => {
    const before = await attempt(() => undefined);
    const after = await attempt(change);
    expect(after.writes).toBeGreaterThan(before.writes);
    expect(after.state).not.toEqual(before.state);
    expect(after.state).toMatchObject({ strayTokens: 0, strayData: [] });

    for (let failing = 0; failing < after.writes; failing++) {
      const { state } = await attempt(change, failing, lands);
      expect([before.state, after.state]).toContainEqual(state);
    }
  });
});

test('switching to a server that has just been deleted keeps the active one', async () => {
  const { state } = await attempt((profiles, { a }) =>
    Promise.all([profiles.remove(a), profiles.switchTo(a)]),
  );
  expect(state.servers).toMatchObject([{ name: 'b', isActive: true }]);
});
