export const CODE = {
  serviceDisconnected: -1,
  ok: 0,
  userCanceled: 1,
  billingUnavailable: 3,
  developerError: 5,
  itemAlreadyOwned: 7,
  networkError: 12,
};
const [PURCHASED, PENDING] = [1, 2];

const idOf = plan => `app.rackpocket.${plan}`;
const typeOf = id => (id === idOf('lifetime') ? 'inapp' : 'subs');
const priced = price => ({
  formattedPrice: price ? `$${price}` : 'Free',
  priceAmountMicros: Math.round(price * 1e6),
});

/** A phase with no count of cycles goes on for ever. */
export const phase = (price, billingPeriod, billingCycleCount = 0) => ({
  ...priced(price),
  billingPeriod,
  billingCycleCount,
  recurrenceMode: billingCycleCount ? 2 : 1,
});

/** The Android module as Play's documentation describes it, with the local billing's switches. */
export function fakePlayBilling({ clock }) {
  const listeners = new Set();
  const account = { mode: 'works', connection: 'down', trialUsed: false, purchases: [], sales: 0 };

  const emit = (responseCode, ...purchases) =>
    [...listeners].forEach(listener => listener({ responseCode, purchases }));

  function subscription(plan, renewing) {
    const base = { offerToken: `${plan}-base`, pricingPhases: [renewing] };
    const trial = { offerToken: `${plan}-trial`, pricingPhases: [phase(0, 'P2W', 1), renewing] };
    const usual = account.trialUsed ? [base] : [base, trial];
    return { productId: idOf(plan), subscriptionOfferDetails: account.offers?.[plan] ?? usual };
  }

  const catalogue = () => [
    subscription('monthly', phase(3.99, 'P1M')),
    ...(account.mode === 'planMissing' ? [] : [subscription('annual', phase(29.99, 'P1Y'))]),
    { productId: idOf('lifetime'), oneTimePurchaseOfferDetails: priced(79.99) },
  ];

  function sell(plan, changes = {}) {
    const purchase = {
      products: [idOf(plan)],
      purchaseToken: `token-${++account.sales}`,
      purchaseState: PURCHASED,
      purchaseTime: clock.now(),
      isAcknowledged: false,
      isSuspended: false,
      ...changes,
    };
    account.trialUsed ||= plan !== 'lifetime';
    account.purchases.push(purchase);
    return purchase;
  }

  function closeSheet(productId, replacement) {
    if (account.mode === 'cancel') return emit(CODE.userCanceled);
    if (account.mode === 'fail') return emit(CODE.billingUnavailable);
    if (account.purchases.some(({ products }) => products.includes(productId))) {
      return emit(CODE.itemAlreadyOwned);
    }
    keep(({ purchaseToken }) => purchaseToken !== replacement?.oldPurchaseToken);
    const purchaseState = account.mode === 'approval' ? PENDING : PURCHASED;
    return emit(CODE.ok, { ...sell(productId.split('.').pop(), { purchaseState }) });
  }

  function keep(wanted) {
    account.purchases = account.purchases.filter(wanted);
  }

  /** A call that needs the connection to Play, and unless it is cached the network too. */
  const call = (answer, { cached = false } = {}) =>
    jest.fn(async (...args) => {
      const empty = { products: [], purchases: [] };
      if (account.connection !== 'up') return { ...empty, responseCode: CODE.serviceDisconnected };
      if (account.mode === 'offline' && !cached)
        return { ...empty, responseCode: CODE.networkError };
      return { responseCode: CODE.ok, ...answer(...args) };
    });

  const native = {
    startConnection: jest.fn(async () => {
      if (account.connection === 'connecting') return { responseCode: CODE.developerError };
      if (account.connection === 'down') {
        account.connection = 'connecting';
        account.connection = await Promise.resolve('up');
      }
      return { responseCode: CODE.ok };
    }),
    queryProductDetails: call((type, ids) => ({
      products: catalogue().filter(({ productId: id }) => ids.includes(id) && typeOf(id) === type),
    })),
    queryPurchases: call(
      type => ({
        purchases: account.purchases.filter(({ products }) => typeOf(...products) === type),
      }),
      { cached: true },
    ),
    launchBillingFlow: call((productId, _offerToken, replacement) => {
      void Promise.resolve().then(() => closeSheet(productId, replacement));
    }),
    acknowledgePurchase: call(token => {
      account.purchases.find(({ purchaseToken }) => purchaseToken === token).isAcknowledged = true;
    }),
    onPurchasesUpdated(listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };

  return {
    native,
    account,
    sell,
    emit,
    setMode: mode => void (account.mode = mode),
    approve() {
      const purchase = account.purchases.find(({ purchaseState }) => purchaseState === PENDING);
      emit(CODE.ok, Object.assign(purchase, { purchaseState: PURCHASED }));
    },
    // Play tells an app of neither of these.
    lapse: () => keep(({ products }) => typeOf(...products) === 'inapp'),
    refund: () => keep(() => false),
    spendTrial: () => void (account.trialUsed = true),
  };
}
