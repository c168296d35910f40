import { z } from 'zod';
import { createStore } from 'zustand';
import { onForeground } from '../../shared/onForeground';
import { bestEffort, oneAtATime, withDeadline } from '../../shared/promises';
import { requiredContext } from '../../shared/requiredContext';
import type { Services } from '../../shared/services';
import { PRODUCT_IDS, type Entitlement, type ProductId } from '../../shared/services/billing';
import { storedDocument } from '../../shared/storedDocument';
import { TRUST_MS, verdictOn, type Verdict } from './gate';

const STORE_TIMEOUT_MS = 15_000;
/** With nothing trusted, the store gets this long to answer, so that a payer sees no paywall. */
const PAYWALL_DELAY_MS = 3000;
/** A timer does not notice that the clock was changed, so the gate also looks this often. */
const LOOK_AGAIN_MS = 60_000;

const schema = z.object({
  active: z.boolean(),
  productId: z.enum(PRODUCT_IDS).nullable(),
  expiresAt: z.string().nullable(),
  inTrial: z.boolean(),
  checkedAt: z.string(),
});

interface AccessState {
  entitlement: Entitlement | null;
  /** Null while it is not yet known which side of the gate to show. */
  verdict: Verdict | null;
}

/** What the user is told after a dealing with the store. Buying and cancelling need no words. */
export type Outcome = 'pending' | 'failed' | 'restored' | 'nothingToRestore' | 'unreachable';

type Access = ReturnType<typeof createAccess>;

/** Keeps the entitlement, and with it the gate, in step with the store and the clock. */
export function createAccess(
  services: Pick<Services, 'billing' | 'storage' | 'clock' | 'connectivity'>,
) {
  const { billing, storage, clock, connectivity } = services;
  const stored = storedDocument<Entitlement>(storage, { key: 'entitlement', version: 1, schema });
  const store = createStore<AccessState>(() => ({ entitlement: null, verdict: null }));
  const inTurn = oneAtATime();
  let running = false;
  let stopTimer: (() => void) | undefined;
  // Answers are numbered as they are asked for, so that a late one cannot undo a newer one.
  let asked = 0;
  let newest = 0;

  const verdictNow = () => verdictOn(store.getState().entitlement, clock.now());

  function decide(entitlement = store.getState().entitlement) {
    stopTimer?.();
    if (!running) return;
    const now = clock.now();
    store.setState({ entitlement, verdict: verdictOn(entitlement, now) });
    const left = entitlement ? Date.parse(entitlement.checkedAt) + TRUST_MS - now : 0;
    stopTimer = clock.after(left > 0 ? Math.min(left, LOOK_AGAIN_MS) : LOOK_AGAIN_MS, () =>
      verdictNow() === 'unconfirmed' ? recheck() : decide(),
    );
  }

  async function accept(answer: Entitlement, number: number) {
    if (number < newest || !running) return;
    newest = number;
    // Remembering the plan that ended lets the paywall say so.
    const productId = answer.productId ?? store.getState().entitlement?.productId ?? null;
    const entitlement = { ...answer, productId };
    decide(entitlement);
    await bestEffort(inTurn(() => stored.write(entitlement)));
  }

  /** Gives the store's answer, or nothing where it failed. */
  async function ask<Answer>(question: () => Promise<Answer>) {
    const answer = connectivity.isOnline() ? await bestEffort(question()) : undefined;
    // Offline, a store answers from its own cache, which proves nothing.
    return connectivity.isOnline() ? answer : undefined;
  }

  const inTime = <T>(work: Promise<T>) => withDeadline(clock, STORE_TIMEOUT_MS, work);

  async function check() {
    const number = ++asked;
    const answer = await ask(() => inTime(billing.getEntitlement()));
    if (answer) await accept(answer, number);
    return answer;
  }

  async function recall() {
    const entitlement = await bestEffort(stored.read());
    if (entitlement && newest === 0) store.setState({ entitlement });
  }

  async function recheck(): Promise<Outcome | undefined> {
    if (!store.getState().entitlement) await recall();
    const checking = check();
    const { verdict } = store.getState();
    const paywallIsNext = verdictNow() !== 'open' && (verdict === null || verdict === 'open');
    if (paywallIsNext && connectivity.isOnline()) {
      stopTimer?.();
      store.setState({ verdict: null });
      await bestEffort(withDeadline(clock, PAYWALL_DELAY_MS, checking));
    }
    decide();
    return (await checking) ? undefined : 'unreachable';
  }

  return {
    store,
    recheck,
    products: () => ask(() => inTime(billing.getProducts())),

    /** Has no deadline, as the store may be asking for a password. */
    async restore(): Promise<Outcome | undefined> {
      const number = ++asked;
      const answer = await ask(() => billing.restore());
      if (!answer) return 'unreachable';
      if (answer === 'cancelled') return undefined;
      // What it finds counts as a purchase: a check made behind the prompt cannot undo it.
      await accept(answer, answer.active ? ++asked : number);
      return answer.active ? 'restored' : 'nothingToRestore';
    },

    async purchase(productId: ProductId): Promise<Outcome | undefined> {
      if (!connectivity.isOnline()) return 'unreachable';
      const result = (await bestEffort(billing.purchase(productId))) ?? { outcome: 'failed' };
      if (result.outcome === 'pending' || result.outcome === 'failed') return result.outcome;
      if (result.outcome === 'bought') await accept(result.entitlement, ++asked);
      return undefined;
    },

    /** Returns the way to stop. */
    start() {
      running = true;
      void recheck();
      const stops = [
        onForeground(recheck),
        billing.onChange(recheck),
        connectivity.onChange(online => online && recheck()),
      ];
      return () => {
        running = false;
        stopTimer?.();
        stops.forEach(stop => stop());
      };
    },
  };
}

export const [AccessContext, useAccess] = requiredContext<Access>('Access');
