import { useQueries, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Priority } from '../../netbox/client';
import type { Failure } from '../../netbox/failure';
import type { Resource } from '../../netbox/resource';
import type { Loaded } from '../queries';
import { useStack } from '../routes';
import { useWorkspace } from '../workspace';

/** With neither a value nor a failure it is loading. With both, a refresh has failed. */
export interface Reading<T> {
  value: T | undefined;
  failure: Failure | null;
  retrying: boolean;
  retry(): void;
}

interface ReadOptions {
  /** `now` for what the screen waits for. Supporting parts leave it out. */
  priority?: Priority;
  /** While false, it shows what is in memory and loads nothing. */
  enabled?: boolean;
}

const toReading = <T>(result: UseQueryResult<Loaded<T> | null>): Reading<T> => ({
  value: result.data?.value,
  failure: result.error,
  retrying: result.error !== null && result.isFetching,
  retry: () => void result.refetch(),
});

function useQueryOptions({ priority = 'soon', enabled = true }: ReadOptions) {
  const { optionsFor } = useWorkspace();
  const screen = useStack();
  // Asked when needed, so that covering a screen does not render it again.
  const isWanted = enabled && (() => screen.isFocused());
  return <T>(resource: Resource<T>) => ({ ...optionsFor(resource, priority), enabled: isWanted });
}

export function useResource<T>(resource: Resource<T>, options: ReadOptions = {}): Reading<T> {
  const { queryClient } = useWorkspace();
  return toReading(useQuery(useQueryOptions(options)(resource), queryClient));
}

/** Several at once, asked for in the order given. Each fails alone. */
export function useResources<T>(resources: Resource<T>[], options: ReadOptions = {}): Reading<T>[] {
  const { queryClient } = useWorkspace();
  const queries = resources.map(useQueryOptions(options));
  return useQueries({ queries }, queryClient).map(result => toReading<T>(result));
}
