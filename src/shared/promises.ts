import type { Clock } from './services';

/** For work that the app can do without, such as filling a cache: a failure gives `undefined`. */
export function bestEffort<T>(work: Promise<T>): Promise<T | undefined> {
  return work.catch(() => undefined);
}

/** Makes a function that runs the tasks given to it one at a time, in order. */
export function oneAtATime() {
  let last: Promise<unknown> = Promise.resolve();
  return <T>(task: () => Promise<T>): Promise<T> => {
    const result = last.then(task);
    last = bestEffort(result);
    return result;
  };
}

/** Rejects where the work has not finished in time. Its late result then goes nowhere. */
export function withDeadline<T>(clock: Clock, milliseconds: number, work: Promise<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    const stopTimer = clock.after(milliseconds, () => reject(new Error('Deadline passed')));
    void work.then(resolve, reject).finally(stopTimer);
  });
}
