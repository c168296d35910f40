import type { Agent } from 'node:https';
import { createClient, type Credentials } from '../../src/netbox/client';
import { identify } from '../../src/netbox/connection/identity';
import type { Api } from '../../src/netbox/resource';
import type { KeyValueStore, WorkspaceServices } from '../../src/shared/services';
import type { ImageFiles } from '../../src/shared/services/imageFiles';
import type { HttpTransport } from '../../src/shared/services/transport';
import { openWorkspace } from '../../src/workspace/workspace';
import { createMovableClock } from '../clock';
import { bodyOf, nodeTransport, send } from '../node/transport';
import { suspectStrings } from './drawn';

/** Downloads for real, and keeps nothing. */
const passingImages = (agent: Agent): ImageFiles => ({
  folders: async () => [],
  removeFolder: async () => undefined,
  folder: () => ({
    async download({ url, headers, signal, onProgress }) {
      const answer = await send(agent, { method: 'GET', url, headers, signal });
      return {
        status: answer.statusCode ?? 0,
        contentType: answer.headers['content-type'] ?? '',
        expectedBytes: Number(answer.headers['content-length']) || null,
        bytes: (await bodyOf(answer, bytes => onProgress(bytes, null))).length,
      };
    },
    list: async () => [],
    uri: async name => name,
    rename: async () => undefined,
    remove: async () => undefined,
  }),
});

export type Phone = Awaited<ReturnType<typeof connectPhone>>;

/** The app without its screens: it passes the connection test and opens a real workspace. */
export async function connectPhone(
  credentials: Credentials,
  agent: Agent,
  transport: HttpTransport = nodeTransport(agent),
) {
  const written: [key: string, value: string][] = [];
  const serverWords = new Set<string>();
  // It gives nothing back, so that every value read comes from the server.
  const storage: KeyValueStore = {
    get: async () => null,
    set: async (key, value) => void written.push([key, value]),
    remove: async () => undefined,
    keys: async () => [],
  };
  const services: WorkspaceServices = {
    storage,
    imageFiles: passingImages(agent),
    clock: createMovableClock(),
    connectivity: { isOnline: () => true, onChange: () => () => undefined },
    async transport(request) {
      const answer = await transport(request);
      suspectStrings(answer.body).forEach(text => serverWords.add(text));
      return answer;
    },
  };

  const identity = await identify(createClient(credentials, services), {});
  const connection = { ...credentials, ...identity, profileId: 'check', scope: 'check' };
  const workspace = openWorkspace(services, connection);
  const { client, queryClient, optionsFor } = workspace;
  const api: Api = {
    get: client.get,
    read: async resource => (await queryClient.fetchQuery(optionsFor(resource, 'soon'))).value,
  };

  return {
    identity,
    workspace,
    api,
    /** Everything that the workspace ever stored. */
    written,
    /** The server's own texts that look like a slip of the app's, such as `null route`. */
    serverWords,
    // The workspace's own `close` needs an `AppState`, which only a phone or a browser has.
    close: client.close,
  };
}
