import { createClient, type Credentials } from '../netbox/client';
import { onForeground } from '../shared/onForeground';
import { requiredContext } from '../shared/requiredContext';
import type { WorkspaceServices } from '../shared/services';
import { createDiskCache, removeCachesExcept } from './diskCache';
import { createImageStore } from './imageStore';
import { createQueries } from './queries';
import { watchReachability } from './reachability';

interface Connection extends Credentials {
  profileId: string;
  /** The NetBox user whom the token belongs to. */
  userId: number;
  /** Names what is stored for it. It changes with the server or the token, so neither inherits. */
  scope: string;
}

export type Workspace = ReturnType<typeof openWorkspace>;

/** All that the app holds of one server. Switching to another throws it away whole. */
export function openWorkspace(services: WorkspaceServices, connection: Connection) {
  const { profileId, userId, scope, baseUrl } = connection;
  const client = createClient(connection, services, failure => reachability.report(failure));
  const disk = createDiskCache(services, scope, profileId);
  const images = createImageStore(services, client, { scope, ledgerKey: `${disk.home}images` });
  const queries = createQueries(client, disk, services.clock);
  const reachability = watchReachability(services, {
    probe: (): Promise<unknown> => client.get('status'),
    onBack: queries.revalidate,
  });
  const stopWatchingForeground = onForeground(queries.revalidate);

  return {
    ...queries,
    profileId,
    userId,
    scope,
    baseUrl,
    client,
    openImage: images.open,
    reachability: reachability.store,

    async clearCache() {
      await queries.queryClient.cancelQueries();
      await images.stop();
      await Promise.all([disk.clear(), services.imageFiles.removeFolder(scope)]);
      void queries.queryClient.resetQueries();
    },

    /** Resolves once it stores nothing more. */
    async close() {
      stopWatchingForeground();
      reachability.close();
      client.close();
      queries.queryClient.clear();
      await Promise.all([disk.close(), images.stop()]);
    },
  };
}

/** Removes the caches and images of every workspace but the one named. */
export async function discardWorkspacesExcept(
  services: WorkspaceServices,
  scope: string | undefined,
) {
  const { storage, imageFiles } = services;
  const removeImages = async () => {
    const others = (await imageFiles.folders()).filter(folder => folder !== scope);
    await Promise.all(others.map(folder => imageFiles.removeFolder(folder)));
  };
  await Promise.all([removeCachesExcept(storage, scope), removeImages()]);
}

export const [WorkspaceContext, useWorkspace] = requiredContext<Workspace>('Workspace');
