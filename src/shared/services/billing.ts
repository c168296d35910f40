export const PRODUCT_IDS = ['monthly', 'annual', 'lifetime'] as const;
export type ProductId = (typeof PRODUCT_IDS)[number];

export const PERIOD_UNITS = ['day', 'week', 'month', 'year'] as const;

export interface Period {
  count: number;
  unit: (typeof PERIOD_UNITS)[number];
}

export interface Product {
  id: ProductId;
  /** The price as the store writes it. */
  priceText: string;
  /** The same price as a number, in the store's currency. */
  price: number;
  /** The free trial, where the store says that this buyer is eligible. */
  trial: Period | null;
}

export interface Entitlement {
  active: boolean;
  /** Null where nothing is owned. */
  productId: ProductId | null;
  expiresAt: string | null;
  inTrial: boolean;
  checkedAt: string;
}

export type PurchaseResult =
  { outcome: 'bought'; entitlement: Entitlement } | { outcome: 'cancelled' | 'pending' | 'failed' };

/**
 * The app store. `getProducts`, `restore` and `getEntitlement` reject when it cannot be reached;
 * they never answer from its offline copy.
 */
export interface BillingService {
  getProducts(): Promise<Product[]>;
  purchase(productId: ProductId): Promise<PurchaseResult>;
  /** The store may ask for a password, which the user can cancel. */
  restore(): Promise<Entitlement | 'cancelled'>;
  getEntitlement(): Promise<Entitlement>;
  /** Calls back when the store announces a change by itself. Returns the way to stop. */
  onChange(listener: () => void): () => void;
}
