import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { identify } from '../../../netbox/connection/identity';
import { asFailure, failedWith } from '../../../netbox/failure';
import { onForeground } from '../../../shared/onForeground';
import { bestEffort } from '../../../shared/promises';
import { useServices } from '../../../shared/services';
import { useWorkspace } from '../../../workspace';
import { useProfiles } from '../profiles';

const KEY = 'server-check';
/** A phone keeps an app alive for days, so a return after this long counts as a launch. */
const RECHECK_MS = 10 * 60_000;

function useCheck({ runs }: { runs: boolean }) {
  const { client, queryClient, scope } = useWorkspace();
  const profiles = useProfiles();
  return useQuery(
    {
      queryKey: [KEY],
      // A query without data forgets its error while it tries again, and the banner would blink.
      initialData: null,
      staleTime: Infinity,
      refetchOnMount: runs && 'always',
      async queryFn({ signal }) {
        try {
          const identity = await identify(client, { signal, priority: 'idle' });
          await bestEffort(profiles.noteConnection(scope, identity));
          return null;
        } catch (error) {
          const { why } = asFailure(error);
          if (why.kind === 'version') {
            await bestEffort(profiles.noteConnection(scope, { serverVersion: why.version }));
          }
          throw error;
        }
      },
    },
    queryClient,
  );
}

/** Refreshes the active profile's version and user behind the open workspace. */
export function useServerCheck() {
  const { clock } = useServices();
  const { queryClient } = useWorkspace();
  const { store } = useProfiles();
  const { refetch } = useCheck({ runs: true });

  useEffect(() => {
    const recheck = () => void refetch({ cancelRefetch: false });
    const stops = [
      onForeground(() => {
        const last = Date.parse(store.getState().active?.lastConnectedAt ?? '');
        if (Math.abs(clock.now() - last) > RECHECK_MS) recheck();
      }),
      // A token that one screen finds rejected is rejected for all of them.
      queryClient.getQueryCache().subscribe(event => {
        if (event.type !== 'updated' || event.query.queryKey[0] === KEY) return;
        if (event.action.type === 'error' && failedWith(event.action.error, 'token')) recheck();
      }),
    ];
    return () => stops.forEach(stop => stop());
  }, [clock, queryClient, refetch, store]);
}

/** What the last check found wrong with the token or the server's version, if anything. */
export function useServerTrouble() {
  const { error, isFetching } = useCheck({ runs: false });
  return failedWith(error, 'token', 'version') ? { failure: error, retrying: isFetching } : null;
}
