import dayjs from 'dayjs';

const PRICES = { monthly: 3.99, annual: 29.99, lifetime: 79.99 };
const idOf = plan => `app.rackpocket.${plan}`;
const failure = code => Object.assign(new Error(code), { code });

/** The iOS module as StoreKit's documentation describes it, with the local billing's switches. */
export function fakeStoreKit({ clock }) {
  const listeners = new Set();
  const account = {
    mode: 'works',
    trialUsed: false,
    introductoryOffer: { isFreeTrial: true, periodUnit: 'week', periodValue: 2, periodCount: 1 },
    transactions: [],
    unfinished: [],
    sales: 0,
    passwordPrompts: 0,
  };
  let observing = false;

  function reach() {
    if (account.mode === 'offline') throw failure('failed');
  }

  function sell(plan, changes = {}) {
    const isFreeTrial = plan !== 'lifetime' && !account.trialUsed;
    const transaction = {
      id: String(++account.sales),
      productID: idOf(plan),
      isVerified: true,
      isUpgraded: false,
      isFreeTrial,
    };
    if (plan !== 'lifetime') {
      const period = isFreeTrial ? [2, 'week'] : [1, plan === 'monthly' ? 'month' : 'year'];
      transaction.expirationDate = Number(dayjs(clock.now()).add(...period));
      account.trialUsed = true;
      endSubscription();
    }
    account.transactions.push(Object.assign(transaction, changes));
    account.unfinished.push(transaction);
    return transaction;
  }

  function endSubscription() {
    account.transactions = account.transactions.filter(({ expirationDate }) => !expirationDate);
  }

  const announcing = change => () => {
    change();
    if (observing) listeners.forEach(listener => listener());
  };

  const native = {
    async products(ids) {
      reach();
      return Object.entries(PRICES)
        .filter(([plan]) => ids.includes(idOf(plan)))
        .filter(([plan]) => !(account.mode === 'planMissing' && plan === 'annual'))
        .map(([plan, price]) => ({
          id: idOf(plan),
          price,
          displayPrice: `$${price}`,
          ...(plan !== 'lifetime' && {
            introductoryOffer: account.introductoryOffer,
            isEligibleForIntroOffer: !account.trialUsed,
          }),
        }));
    },
    async purchase(productID) {
      reach();
      const plan = Object.keys(PRICES).find(candidate => idOf(candidate) === productID);
      if (account.mode === 'fail') throw failure('failed');
      if (account.mode === 'cancel') return { status: 'userCancelled' };
      if (account.mode !== 'approval') return { status: 'success', transaction: sell(plan) };
      account.awaitingApproval = plan;
      return { status: 'pending' };
    },
    // These two answer from the phone's own copy, with or without the store.
    currentEntitlements: async () => [...account.transactions],
    unfinished: async () => [...account.unfinished],
    async finish(id) {
      account.unfinished = account.unfinished.filter(transaction => transaction.id !== id);
    },
    async sync() {
      account.passwordPrompts++;
      if (account.mode === 'cancel') throw failure('userCancelled');
      reach();
    },
    observeUpdates: () => void (observing = true),
    onUpdate(listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };

  return {
    native,
    account,
    sell,
    setMode: mode => void (account.mode = mode),
    approve: announcing(() => sell(account.awaitingApproval)),
    lapse: announcing(endSubscription),
    refund: announcing(() => (account.transactions = [])),
    spendTrial: () => void (account.trialUsed = true),
  };
}
