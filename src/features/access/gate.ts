import type { Entitlement } from '../../shared/services/billing';

export const TRUST_MS = 7 * 24 * 60 * 60 * 1000;

/** `unconfirmed` is someone who has paid, but whose last check can no longer be trusted. */
export type Verdict = 'open' | 'unpaid' | 'lapsed' | 'unconfirmed';

export function verdictOn(entitlement: Entitlement | null, now: number): Verdict {
  if (!entitlement?.active) return entitlement?.productId ? 'lapsed' : 'unpaid';
  const age = now - Date.parse(entitlement.checkedAt);
  // A negative age means that the clock was set back.
  return age >= 0 && age < TRUST_MS ? 'open' : 'unconfirmed';
}
