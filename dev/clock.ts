import type { Clock } from '../src/shared/services';

interface MovableClock extends Clock {
  /** Forwards, timers that fall due run at once. Backwards, only the time of day changes. */
  move(milliseconds: number): void;
  offset(): number;
}

export function createMovableClock(offset = 0): MovableClock {
  const timers = new Set<{ due: number; arm(): void }>();
  return {
    now: () => Date.now() + offset,
    offset: () => offset,
    after(milliseconds, task) {
      let handle: ReturnType<typeof setTimeout> | undefined;
      const cancel = () => {
        clearTimeout(handle);
        timers.delete(timer);
      };
      const timer = {
        due: Date.now() + milliseconds,
        arm() {
          clearTimeout(handle);
          handle = setTimeout(
            () => {
              cancel();
              task();
            },
            Math.max(0, timer.due - Date.now()),
          );
        },
      };
      timers.add(timer);
      timer.arm();
      return cancel;
    },
    move(milliseconds) {
      offset += milliseconds;
      for (const timer of [...timers].sort((a, b) => a.due - b.due)) {
        timer.due -= Math.max(0, milliseconds);
        timer.arm();
      }
    },
  };
}
