import { useEffect, useRef, useState } from 'react';
import { bestEffort } from '../../../shared/promises';
import { useServices } from '../../../shared/services';
import type { Product, ProductId } from '../../../shared/services/billing';
import { useAccess } from '../access';

type Task = 'purchase' | 'restore' | 'check';
export type Outcome = 'pending' | 'failed' | 'restored' | 'nothingToRestore' | 'unreachable';

/** The store's plans, asked for again on `reload`, on reconnecting and on any change. */
export function usePlans() {
  const access = useAccess();
  const { billing, connectivity } = useServices();
  const [attempt, setAttempt] = useState(0);
  const [answer, setAnswer] = useState<{ attempt: number; products: Product[] }>();

  useEffect(() => {
    let wanted = true;
    void bestEffort(access.products()).then(products => {
      if (wanted) setAnswer({ attempt, products: products ?? [] });
    });
    const again = () => setAttempt(attempt + 1);
    const stops = [billing.onChange(again), connectivity.onChange(online => online && again())];
    return () => {
      wanted = false;
      stops.forEach(stop => stop());
    };
  }, [access, billing, connectivity, attempt]);

  return {
    /** Undefined while loading, and empty where the store could not be reached. */
    products: answer?.attempt === attempt ? answer.products : undefined,
    reload: () => setAttempt(attempt + 1),
  };
}

/** One dealing with the store at a time, and how the last one ended. */
export function useStoreTasks() {
  const access = useAccess();
  const [busy, setBusy] = useState<Task>();
  const [outcome, setOutcome] = useState<Outcome>();
  // A second tap can land before the first has rendered.
  const running = useRef(false);

  async function run(task: Task, work: () => Promise<Outcome | undefined>) {
    if (running.current) return;
    running.current = true;
    setBusy(task);
    setOutcome(undefined);
    setOutcome(await work());
    setBusy(undefined);
    running.current = false;
  }

  return {
    busy,
    outcome,
    purchase: (productId: ProductId) =>
      run('purchase', async () => {
        const result = await access.purchase(productId);
        return result === 'pending' || result === 'failed' ? result : undefined;
      }),
    restore: () =>
      run('restore', async () => {
        const found = await access.restore();
        if (!found) return 'unreachable';
        return found.active ? 'restored' : 'nothingToRestore';
      }),
    check: () => run('check', async () => ((await access.recheck()) ? undefined : 'unreachable')),
  };
}
