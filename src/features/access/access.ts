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
/** With nothing trusted, launch gives the store this long, so that a payer sees no paywall. */
const LAUNCH_WAIT_MS = 3000;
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
  /** Null until launch knows which side of the gate to show. */
  verdict: Verdict | null;
}

export type Access = ReturnType<typeof createAccess>;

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

  function decide(entitlement = store.getState().entitlement) {
    stopTimer?.();
    if (!running) return;
    const now = clock.now();
    store.setState({ entitlement, verdict: verdictOn(entitlement, now) });
    const left = entitlement ? Date.parse(entitlement.checkedAt) + TRUST_MS - now : 0;
    stopTimer = clock.after(left > 0 ? Math.min(left, LOOK_AGAIN_MS) : LOOK_AGAIN_MS, () => {
      decide();
      if (store.getState().verdict === 'unconfirmed') void check();
    });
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

  /** Gives the store's answer, or nothing where the check failed. */
  async function ask(question: () => Promise<Entitlement>) {
    const number = ++asked;
    const answer = connectivity.isOnline() ? await bestEffort(question()) : undefined;
    // Offline, a store answers from its own cache, which proves nothing.
    if (!answer || !connectivity.isOnline()) return undefined;
    await accept(answer, number);
    return answer;
  }

  const inTime = <T>(work: Promise<T>) => withDeadline(clock, STORE_TIMEOUT_MS, work);
  const check = () => ask(() => inTime(billing.getEntitlement()));

  async function recall() {
    const entitlement = await bestEffort(stored.read());
    if (entitlement && newest === 0) store.setState({ entitlement });
  }

  async function launch() {
    await recall();
    const checking = check();
    if (verdictOn(store.getState().entitlement, clock.now()) !== 'open') {
      await bestEffort(withDeadline(clock, LAUNCH_WAIT_MS, checking));
    }
    decide();
  }

  async function recheck() {
    // The read at launch may have failed.
    if (!store.getState().entitlement) await recall();
    if (store.getState().verdict) decide();
    return check();
  }

  return {
    store,
    recheck,
    products: () => inTime(billing.getProducts()),
    /** Has no deadline, as the store may be asking for a password. */
    restore: () => ask(() => billing.restore()),

    async purchase(productId: ProductId) {
      const result = await bestEffort(billing.purchase(productId));
      if (result?.outcome === 'bought') await accept(result.entitlement, ++asked);
      return result?.outcome ?? 'failed';
    },

    /** Returns the way to stop. */
    start() {
      running = true;
      void launch();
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
