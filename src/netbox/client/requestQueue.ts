import { Failure } from '../failure';

/**
 * A request starts only while fewer than this many are running. Android runs five calls to a host
 * at once, so one place is always left for what the user is waiting for.
 */
const PLACES = { now: 5, soon: 4, idle: 2 } as const;

export type Priority = keyof typeof PLACES;

export function createRequestQueue() {
  let running = 0;
  let waiting: { places: number; start(): void }[] = [];

  function startNext() {
    while (waiting[0] && running < waiting[0].places) {
      running += 1;
      waiting.shift()?.start();
    }
  }

  const takeTurn = (priority: Priority, signal: AbortSignal) =>
    new Promise<void>((start, reject) => {
      const turn = { places: PLACES[priority], start };
      const ahead = waiting.filter(other => other.places >= turn.places).length;
      waiting.splice(ahead, 0, turn);
      signal.addEventListener('abort', () => {
        waiting = waiting.filter(other => other !== turn);
        reject(new Failure({ kind: 'cancelled' }));
      });
      startNext();
    });

  return async <T>(priority: Priority, signal: AbortSignal, task: () => Promise<T>) => {
    await takeTurn(priority, signal);
    try {
      return await task();
    } finally {
      running -= 1;
      startNext();
    }
  };
}
