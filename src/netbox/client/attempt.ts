import type { Services } from '../../shared/services';
import { Failure, type Cause } from '../failure';
import { createRequestQueue, type Priority } from './requestQueue';

const TIMEOUT_MS = 15_000;

/** The platforms' words for a request without an answer. The first match counts. */
const SILENCES = [
  // These quote the host, whose name may hold any of the words below.
  [/unable to resolve|failed to connect|ENOTFOUND/i, 'unreachable'],
  // Android names its TLS layer also when a poor signal merely drops the connection.
  [/connection (reset|abort|closed)|broken pipe|timed out|disconnected/i, 'unreachable'],
  [/wrong.version.number|TLS packet header/i, 'plainHttp'],
  [/certificate|CertPath|trust anchor|chain validation|not verified|SSL|TLS/i, 'certificate'],
] as const;

export interface AttemptOptions {
  signal?: AbortSignal;
  priority?: Priority;
}

interface Attempt {
  signal: AbortSignal;
  /** Runs the task when the queue has a place for it. */
  inTurn<T>(task: () => Promise<T>): Promise<T>;
  /** Starts the 15 seconds, or starts them anew. */
  startTimer(): void;
  /** Ends the attempt where the size is past the limit. */
  limitSize(bytes: number, megabytes: number): void;
}

function causeOfSilence(error: unknown): Cause {
  return { kind: SILENCES.find(([words]) => words.test(String(error)))?.[1] ?? 'unreachable' };
}

/** What API calls and downloads share: the queue, the timer, cancelling, and failing one way. */
export function createAttempts({ clock, connectivity }: Pick<Services, 'clock' | 'connectivity'>) {
  const enqueue = createRequestQueue();
  const cancels = new Set<() => void>();
  /** Restarts the timer of each attempt that waits in the queue. */
  const renewals = new Set<() => void>();
  let closed = false;

  async function run<T>(options: AttemptOptions, work: (attempt: Attempt) => Promise<T>) {
    if (closed || options.signal?.aborted) throw new Failure({ kind: 'cancelled' });
    if (!connectivity.isOnline()) throw new Failure({ kind: 'offline' });

    const controller = new AbortController();
    let endedBy: Cause | undefined;
    let stopTimer: (() => void) | undefined;
    const end = (cause: Cause) => {
      endedBy ??= cause;
      controller.abort();
    };
    const cancel = () => end({ kind: 'cancelled' });
    cancels.add(cancel);
    options.signal?.addEventListener('abort', cancel);

    function startTimer() {
      stopTimer?.();
      stopTimer = clock.after(TIMEOUT_MS, () => end({ kind: 'timeout' }));
    }
    const renew = () => stopTimer && startTimer();

    // Time in the queue counts only while the server is silent, not while it answers the others.
    function inTurn<R>(task: () => Promise<R>) {
      renewals.add(renew);
      return enqueue(options.priority ?? 'now', controller.signal, async () => {
        renewals.delete(renew);
        const answer = await task();
        renewals.forEach(renewOther => renewOther());
        return answer;
      });
    }

    try {
      const result = await work({
        signal: controller.signal,
        inTurn,
        startTimer,
        limitSize(bytes, megabytes) {
          if (bytes > megabytes * 1e6) end({ kind: 'tooLarge', megabytes });
        },
      });
      if (!endedBy) return result;
    } catch (error) {
      endedBy ??= causeOfSilence(error);
    } finally {
      stopTimer?.();
      renewals.delete(renew);
      cancels.delete(cancel);
      options.signal?.removeEventListener('abort', cancel);
    }
    throw new Failure(endedBy);
  }

  function close() {
    closed = true;
    cancels.forEach(cancel => cancel());
  }

  return { run, close };
}
