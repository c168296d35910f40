import { CancelledError, QueryClient, type Query } from '@tanstack/react-query';
import type { Client, Priority } from '../netbox/client';
import { asFailure, failedWith, Failure } from '../netbox/failure';
import type { Api, Resource } from '../netbox/resource';
import type { Clock } from '../shared/services';
import type { createDiskCache } from './diskCache';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: Failure;
    queryMeta: { freshFor: number };
  }
}

const FRESH_MS = 60_000;
const LONG_FRESH_MS = 10 * 60_000;
/** Opening a screen asks the server again, unless the touch that opened it has just done so. */
const JUST_ASKED_MS = 1000;
/** What no screen uses leaves memory beyond this many. The disk still has it. */
const MOST_IDLE_QUERIES = 150;

export interface Loaded<T> {
  value: T;
  fetchedAt: number;
  fromDisk: boolean;
}

const loadedIn = (query: Query) =>
  query.meta ? (query.state.data as Loaded<unknown> | null | undefined) : undefined;

/** Loads resources: from memory, from the disk while the server is asked, and from the server. */
export function createQueries(
  client: Client,
  disk: ReturnType<typeof createDiskCache>,
  clock: Clock,
) {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        retry: false,
        networkMode: 'always',
        gcTime: Infinity,
        refetchOnWindowFocus: false,
      },
    },
  });
  const memory = queryClient.getQueryCache();

  function remember<T>(resource: Resource<T>, value: T): Loaded<T> {
    const fetchedAt = clock.now();
    void disk.write(resource.key, value, fetchedAt);
    return { value, fetchedAt, fromDisk: false };
  }

  async function restore(key: string) {
    const isMissing = () => queryClient.getQueryData([key]) === undefined;
    const entry = isMissing() && (await disk.read(key));
    if (!entry || !isMissing()) return;
    const loaded = { value: entry.payload, fetchedAt: entry.fetchedAt, fromDisk: true };
    queryClient.setQueryData([key], loaded, { updatedAt: 0 });
  }

  async function load<T>(resource: Resource<T>, priority: Priority, signal: AbortSignal) {
    const api: Api = {
      get: (path, params) => client.get(path, params, { signal, priority }),
      read: async part => (await queryClient.fetchQuery(optionsFor(part, 'soon'))).value,
    };
    const restoring = restore(resource.key);
    try {
      return remember(resource, await resource.load(api));
    } catch (error) {
      await restoring;
      if (failedWith(error, 'forbidden', 'gone')) {
        queryClient.setQueryData([resource.key], null, { updatedAt: 0 });
        void disk.remove(resource.key);
      }
      throw error instanceof CancelledError ? new Failure({ kind: 'cancelled' }) : asFailure(error);
    }
  }

  function optionsFor<T>(resource: Resource<T>, priority: Priority) {
    const freshFor = resource.longLived ? LONG_FRESH_MS : FRESH_MS;
    return {
      queryKey: [resource.key],
      queryFn: ({ signal }: { signal: AbortSignal }): Promise<Loaded<T>> =>
        load(resource, priority, signal),
      staleTime: priority === 'now' ? JUST_ASKED_MS : freshFor,
      meta: { freshFor },
    };
  }

  function isOld(query: Query) {
    const loaded = loadedIn(query);
    if (!loaded || !query.meta) return false;
    return loaded.fromDisk || Math.abs(clock.now() - loaded.fetchedAt) > query.meta.freshFor;
  }

  const needsLoading = (query: Query) =>
    query.state.status !== 'success' || query.state.isInvalidated || isOld(query);

  /** Reloads what the screen in view shows, where that is missing, failed or old. */
  function revalidate() {
    void queryClient.refetchQueries(
      { type: 'active', predicate: needsLoading },
      { cancelRefetch: false },
    );
  }

  return {
    queryClient,
    optionsFor,
    revalidate,

    prefetch(resource: Resource<unknown>, priority: Priority) {
      void queryClient.prefetchQuery(optionsFor(resource, priority));
    },

    failureOf: ({ key }: Resource<unknown>) => queryClient.getQueryState([key])?.error,

    /** Has a resource load again when it is next seen, unless it already holds the value expected. */
    reconcile<T>({ key }: Resource<T>, expected: T | undefined) {
      if (queryClient.getQueryData<Loaded<T> | null>([key])?.value === expected) return;
      void queryClient.invalidateQueries({ queryKey: [key], refetchType: 'none' });
    },

    /** Applies a change that the server has accepted. A load begun before it could undo it. */
    async amend<T>({ key }: Resource<T>, change: (value: T) => T) {
      await queryClient.cancelQueries({ queryKey: [key] });
      const old = queryClient.getQueryData<Loaded<T> | null>([key]);
      if (old) {
        const value = change(old.value);
        queryClient.setQueryData([key], { ...old, value });
        void disk.write(key, value, old.fetchedAt);
      }
      revalidate();
    },

    /** Pull to refresh: reloads the screen in view now, and everything else when it is next seen. */
    refresh: () => queryClient.invalidateQueries(),

    /** Stops loading for the screens that were left, and catches up on the one now in view. */
    screenChanged() {
      const isWatched = (query: Query) => query.getObserversCount() > 0;
      void queryClient.cancelQueries({ type: 'inactive', predicate: isWatched });
      revalidate();
      memory
        .findAll({ fetchStatus: 'idle', predicate: query => !isWatched(query) })
        .sort((a, b) => expiry(b) - expiry(a))
        .slice(MOST_IDLE_QUERIES)
        .forEach(query => memory.remove(query));
    },

    /** When the oldest thing in view that the server has not confirmed was fetched. */
    cachedSince(reachable: boolean): number | undefined {
      const times = memory.findAll({ type: 'active' }).flatMap(query => {
        const { error, fetchStatus } = query.state;
        const loaded = loadedIn(query);
        const isRenewing = fetchStatus === 'fetching' && isOld(query);
        return loaded && (!reachable || loaded.fromDisk || error || isRenewing)
          ? loaded.fetchedAt
          : [];
      });
      return times.length > 0 ? Math.min(...times) : undefined;
    },
  };
}

const expiry = (query: Query) => query.state.dataUpdatedAt + (query.meta?.freshFor ?? 0);
