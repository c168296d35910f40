import { useQuery } from '@tanstack/react-query';
import { identify } from '../../../netbox/connection/identity';
import { bestEffort } from '../../../shared/promises';
import { useWorkspace } from '../../../workspace';
import { useProfiles } from '../profiles';

/** Refreshes the active profile's version and user behind the open workspace, once a launch. */
export function useServerCheck() {
  const { client, queryClient, scope } = useWorkspace();
  const profiles = useProfiles();
  const { error, isFetching } = useQuery(
    {
      queryKey: ['server-check'],
      staleTime: Infinity,
      async queryFn({ signal }) {
        const identity = await identify(client, { signal, priority: 'idle' });
        await bestEffort(profiles.noteConnection(scope, identity));
        return identity;
      },
    },
    queryClient,
  );
  return { failure: error, retrying: isFetching };
}
