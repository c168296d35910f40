import type { Services } from '../../shared/services';
import { Failure, type Cause } from '../failure';
import { createRequestQueue, type Priority } from './requestQueue';

const TIMEOUT_MS = 15_000;

const CERTIFICATE_WORDS =
  /certificate|CertPath|trust anchor|chain validation|not verified|SSL|TLS/i;
/** Android names its TLS layer also when a poor signal merely drops the connection. */
const DROPPED_WORDS = /connection (reset|abort|closed)|broken pipe|timed out|disconnected/i;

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
  const words = error instanceof Error ? error.message : '';
  const untrusted = CERTIFICATE_WORDS.test(words) && !DROPPED_WORDS.test(words);
  return { kind: untrusted ? 'certificate' : 'unreachable' };
}

/** What API calls and downloads share: the queue, the timer, cancelling, and failing one way. */
export function createAttempts({ clock, connectivity }: Pick<Services, 'clock' | 'connectivity'>) {
  const enqueue = createRequestQueue();
  const cancels = new Set<() => void>();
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

    try {
      const result = await work({
        signal: controller.signal,
        inTurn: task => enqueue(options.priority ?? 'now', controller.signal, task),
        startTimer() {
          stopTimer?.();
          stopTimer = clock.after(TIMEOUT_MS, () => end({ kind: 'timeout' }));
        },
        limitSize(bytes, megabytes) {
          if (bytes > megabytes * 1e6) end({ kind: 'tooLarge', megabytes });
        },
      });
      if (!endedBy) return result;
    } catch (error) {
      endedBy ??= causeOfSilence(error);
    } finally {
      stopTimer?.();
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
