import { useCallback, useRef, useState } from 'react';
import type { ProductId } from '../../../shared/services/billing';
import { useAccess, type Outcome } from '../access';

type Task = 'purchase' | 'restore' | 'check';

/** One dealing with the store at a time, and how the last one ended. */
export function useStoreTasks() {
  const access = useAccess();
  const [state, setState] = useState<{ busy?: Task; outcome?: Outcome }>({});
  // A second tap can land before the first has rendered.
  const running = useRef(false);

  async function run(task: Task, work: () => Promise<Outcome | undefined>) {
    if (running.current) return;
    running.current = true;
    setState({ busy: task });
    setState({ outcome: await work() });
    running.current = false;
  }

  const forgetOutage = useCallback(
    () => setState(last => (last.outcome === 'unreachable' ? {} : last)),
    [],
  );

  return {
    ...state,
    forgetOutage,
    purchase: (productId: ProductId) => run('purchase', () => access.purchase(productId)),
    restore: () => run('restore', access.restore),
    check: () => run('check', access.recheck),
  };
}
