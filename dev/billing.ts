import dayjs from 'dayjs';
import { z } from 'zod';
import type { Services } from '../src/shared/services';
import {
  PRODUCT_IDS,
  type BillingService,
  type Entitlement,
  type Product,
} from '../src/shared/services/billing';
import { storedDocument } from '../src/shared/storedDocument';

export type StoreMode =
  'works' | 'cancel' | 'fail' | 'approval' | 'planMissing' | 'offline' | 'hang';

const TRIAL = { count: 2, unit: 'week' } as const;
const PRICES = { monthly: 3.99, annual: 29.99, lifetime: 79.99 };

const schema = z.object({
  subscription: z
    .object({ productId: z.enum(['monthly', 'annual']), since: z.number(), withTrial: z.boolean() })
    .optional(),
  lifetime: z.boolean().optional(),
  trialUsed: z.boolean().optional(),
  awaitingApproval: z.enum(PRODUCT_IDS).optional(),
});
type Account = z.infer<typeof schema>;

function entitlementOf({ lifetime, subscription }: Account, now: number): Entitlement {
  const checkedAt = new Date(now).toISOString();
  const none = { active: false, productId: null, expiresAt: null, inTrial: false, checkedAt };
  if (lifetime) return { ...none, active: true, productId: 'lifetime' };
  if (!subscription) return none;

  const { productId, since, withTrial } = subscription;
  const firstCharge = dayjs(since).add(withTrial ? TRIAL.count : 0, TRIAL.unit);
  const inTrial = withTrial && firstCharge.isAfter(now);
  const period = productId === 'monthly' ? 'month' : 'year';
  const renewal = firstCharge.add(inTrial ? 0 : dayjs(now).diff(firstCharge, period) + 1, period);
  return { active: true, productId, expiresAt: renewal.toISOString(), inTrial, checkedAt };
}

/** A store that charges nothing, with switches for what a real one does by itself. */
export function createLocalBilling(services: Pick<Services, 'storage' | 'clock' | 'connectivity'>) {
  const { storage, clock, connectivity } = services;
  const stored = storedDocument(storage, { key: 'local-billing', version: 1, schema });
  const listeners = new Set<() => void>();
  let mode: StoreMode = 'works';

  const account = async () => (await stored.read()) ?? {};

  async function reach() {
    if (mode === 'offline' || !connectivity.isOnline()) throw new Error('The store is offline');
    return mode === 'hang' ? new Promise<Account>(() => undefined) : account();
  }

  function buy(before: Account, productId: Product['id']): Account {
    if (before.lifetime || before.subscription?.productId === productId) return before;
    if (productId === 'lifetime') return { ...before, lifetime: true };
    const subscription = { productId, since: clock.now(), withTrial: !before.trialUsed };
    return { ...before, subscription, trialUsed: true };
  }

  const announce = (change: (before: Account) => Account) => async () => {
    await stored.write(change(await account()));
    listeners.forEach(listener => listener());
  };

  const getEntitlement = async () => entitlementOf(await reach(), clock.now());

  const service: BillingService = {
    getEntitlement,
    restore: async () => (mode === 'cancel' ? 'cancelled' : getEntitlement()),
    async getProducts() {
      const { trialUsed } = await reach();
      return PRODUCT_IDS.filter(id => !(mode === 'planMissing' && id === 'annual')).map(id => ({
        id,
        price: PRICES[id],
        priceText: `$${PRICES[id]}`,
        trial: trialUsed || id === 'lifetime' ? null : TRIAL,
      }));
    },
    async purchase(productId) {
      const before = await reach().catch(() => undefined);
      if (!before || mode === 'fail') return { outcome: 'failed' };
      if (mode === 'cancel') return { outcome: 'cancelled' };
      if (mode === 'approval') {
        await stored.write({ ...before, awaitingApproval: productId });
        return { outcome: 'pending' };
      }
      const after = buy(before, productId);
      await stored.write(after);
      return { outcome: 'bought', entitlement: entitlementOf(after, clock.now()) };
    },
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };

  return {
    ...service,
    setMode(next: StoreMode) {
      mode = next;
    },
    approve: announce(({ awaitingApproval, ...rest }) =>
      awaitingApproval ? buy(rest, awaitingApproval) : rest,
    ),
    lapse: announce(before => ({ ...before, subscription: undefined })),
    refund: announce(({ trialUsed }) => ({ trialUsed })),
    spendTrial: announce(before => ({ ...before, trialUsed: true })),
  };
}
