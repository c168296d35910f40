import { createStore } from 'zustand';
import { failedWith, type Failure } from '../netbox/failure';
import type { WorkspaceServices } from '../shared/services';

const PROBE_DELAYS_MS = [2000, 3000, 5000, 5000, 10_000];
const LONGEST_DELAY_MS = 20_000;

const isSilence = (error: unknown) =>
  failedWith(
    error,
    'offline',
    'unreachable',
    'certificate',
    'plainHttp',
    'timeout',
    'redirect',
    'notApi',
    'server',
  );

interface Handlers {
  /** Asks the server for something small. */
  probe(): Promise<unknown>;
  onBack(): void;
}

/**
 * Whether NetBox can be reached. One failed call proves nothing, since that call may be the
 * trouble, so it starts a probe, which repeats until the server answers.
 */
export function watchReachability(
  { connectivity, clock }: WorkspaceServices,
  { probe, onBack }: Handlers,
) {
  const store = createStore(() => ({ reachable: connectivity.isOnline() }));
  let probing = false;
  let stopTimer: (() => void) | undefined;

  function settle(reachable: boolean) {
    const isBack = reachable && !store.getState().reachable;
    stopTimer?.();
    stopTimer = undefined;
    store.setState({ reachable });
    if (isBack) onBack();
  }

  async function check(round: number) {
    probing = true;
    const error = await probe().then(
      () => undefined,
      (failure: unknown) => failure,
    );
    probing = false;
    if (failedWith(error, 'cancelled')) return;
    settle(!isSilence(error));
    if (isSilence(error) && connectivity.isOnline()) {
      stopTimer = clock.after(PROBE_DELAYS_MS[round] ?? LONGEST_DELAY_MS, () => check(round + 1));
    }
  }

  const stopListening = connectivity.onChange(settle);

  return {
    store,
    /** Hears how each call to the server ended. */
    report(failure: Failure | null) {
      if (!connectivity.isOnline()) return;
      if (!failure) settle(true);
      else if (isSilence(failure) && !probing && !stopTimer) void check(0);
    },
    close() {
      stopListening();
      stopTimer?.();
    },
  };
}
