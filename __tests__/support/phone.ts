import { createStore } from 'zustand';
import { createLocalBilling } from '../../dev/billing';
import { createMovableClock } from '../../dev/clock';
import { localCertificate } from '../../dev/netbox/certificate';
import { bodyOf, nodeTransport, send, trustingAgent } from '../../dev/node/transport';

export function memoryStore() {
  const values = new Map();
  return {
    values,
    get: async key => values.get(key) ?? null,
    set: async (key, value) => void values.set(key, value),
    remove: async keys => keys.forEach(key => values.delete(key)),
    keys: async () => [...values.keys()],
  };
}

/** Downloads for real, into `files`: a map from `folder/name` to the bytes. */
function memoryImageFiles(agent) {
  const files = new Map();
  const within = folder => [...files.keys()].filter(path => path.startsWith(`${folder}/`));
  return {
    files,
    folders: async () => [...new Set([...files.keys()].map(path => path.split('/')[0]))],
    removeFolder: async folder => within(folder).forEach(path => files.delete(path)),
    folder: folder => ({
      async download({ url, headers, name, signal, onProgress }) {
        const answer = await send(agent, { method: 'GET', url, headers, signal });
        const expectedBytes = Number(answer.headers['content-length']) || null;
        const body = await bodyOf(answer, bytes => onProgress(bytes, expectedBytes));
        files.set(`${folder}/${name}`, body);
        const contentType = answer.headers['content-type'] ?? '';
        return { status: answer.statusCode, contentType, expectedBytes, bytes: body.length };
      },
      list: async () =>
        within(folder).map(path => ({ name: path.split('/')[1], bytes: files.get(path).length })),
      uri: async name => `file:///${folder}/${name}`,
      remove: async name => void files.delete(`${folder}/${name}`),
      async rename(from, to) {
        files.set(`${folder}/${to}`, files.get(`${folder}/${from}`));
        files.delete(`${folder}/${from}`);
      },
    }),
  };
}

let agent;
afterAll(() => agent?.destroy());

/** The services of a phone with nothing on it. Its requests go over real HTTPS. */
export async function newPhone() {
  agent ??= trustingAgent((await localCertificate()).ca);
  const online = createStore(() => true);
  const clipboard = createStore(() => '');
  const clock = createMovableClock();
  const connectivity = {
    isOnline: online.getState,
    onChange: online.subscribe,
    setOnline: online.setState,
  };
  return {
    clock,
    connectivity,
    storage: memoryStore(),
    secrets: memoryStore(),
    billing: createLocalBilling({ storage: memoryStore(), clock, connectivity }),
    transport: nodeTransport(agent),
    imageFiles: memoryImageFiles(agent),
    setColorScheme: jest.fn(),
    clipboard: { read: async () => clipboard.getState(), write: clipboard.setState },
  };
}
