import { CODE, phase } from './support/playBilling';
import { DAY, freezeTime, newAccount, settle } from './support/stores';

freezeTime();

let billing, store, clock, connect;
beforeEach(() => void ({ billing, store, clock, connect } = newAccount('Google Play')));

const orders = () => store.native.launchBillingFlow.mock.calls;
const refusal = responseCode => ({ responseCode, products: [], purchases: [] });

describe('offers', () => {
  const monthly = phase(3.99, 'P1M');
  const base = { base: [monthly] };

  test.each([
    [
      'the longest trial',
      { short: [phase(0, 'P3D', 1), monthly], ...base, long: [phase(0, 'P1M', 1), monthly] },
      'long',
      { count: 1, unit: 'month' },
    ],
    [
      'a trial in weeks and days',
      { ...base, mixed: [phase(0, 'P4W2D', 1), monthly] },
      'mixed',
      { count: 30, unit: 'day' },
    ],
    ['no paid introduction', { cheap: [phase(0.99, 'P1M', 3), monthly], ...base }, 'base', null],
    [
      'no trial that leads to another price',
      { steps: [phase(0, 'P1W', 1), phase(0.99, 'P1M', 3), monthly], ...base },
      'base',
      null,
    ],
    [
      'no prepaid plan',
      { prepaid: [{ ...phase(4.99, 'P1M'), recurrenceMode: 3 }], ...base },
      'base',
      null,
    ],
    ['no plan of another period', { weekly: [phase(1.49, 'P1W')], ...base }, 'base', null],
  ])('what is shown is what is bought: %s', async (_, offers, token, trial) => {
    store.account.offers = {
      monthly: Object.entries(offers).map(([offerToken, pricingPhases]) => ({
        offerToken,
        pricingPhases,
      })),
    };
    expect((await billing.getProducts())[0]).toMatchObject({ priceText: '$3.99', trial });
    await billing.purchase('monthly');
    expect(orders()).toEqual([['app.rackpocket.monthly', token, null]]);
  });

  test('a trial ends after its length, and Play gives no date', async () => {
    await billing.purchase('annual');
    clock.move(14 * DAY - 1);
    expect(await connect().getEntitlement()).toMatchObject({ inTrial: true, expiresAt: null });
    clock.move(1);
    expect(await connect().getEntitlement()).toMatchObject({ active: true, inTrial: false });
  });

  test('a later subscription does not inherit the trial of an earlier one', async () => {
    await billing.purchase('monthly');
    store.lapse();
    store.sell('monthly');
    expect(await billing.getEntitlement()).toMatchObject({ active: true, inTrial: false });
  });
});

describe('acknowledging', () => {
  async function acknowledged() {
    await settle();
    return store.account.purchases.map(({ isAcknowledged }) => isAcknowledged);
  }

  test('a purchase is acknowledged once', async () => {
    await billing.purchase('lifetime');
    expect(await acknowledged()).toEqual([true]);
    await billing.getEntitlement();
    await settle();
    expect(store.native.acknowledgePurchase).toHaveBeenCalledTimes(1);
  });

  test('purchases made while the app was closed are acknowledged at launch', async () => {
    store.sell('monthly');
    store.sell('lifetime');
    await billing.getEntitlement();
    expect(await acknowledged()).toEqual([true, true]);
  });

  test('a failure to acknowledge costs no access, and the next check tries again', async () => {
    store.native.acknowledgePurchase.mockResolvedValueOnce(refusal(CODE.networkError));
    expect(await billing.purchase('annual')).toMatchObject({ outcome: 'bought' });
    expect(await acknowledged()).toEqual([false]);
    await billing.getEntitlement();
    expect(await acknowledged()).toEqual([true]);
  });

  test('a pending purchase is not acknowledged', async () => {
    store.setMode('approval');
    await billing.purchase('lifetime');
    await billing.getEntitlement();
    expect(await acknowledged()).toEqual([false]);
  });
});

describe('nobody pays twice', () => {
  test('a subscription on hold gives nothing, and the other plan replaces it', async () => {
    const { purchaseToken: oldPurchaseToken } = store.sell('monthly', { isSuspended: true });
    expect(await billing.getEntitlement()).toMatchObject({ active: false });
    await billing.purchase('annual');
    const replacement = {
      oldProductId: 'app.rackpocket.monthly',
      oldPurchaseToken,
      replacementMode: 1,
    };
    expect(orders()).toEqual([['app.rackpocket.annual', 'annual-base', replacement]]);
  });

  test('lifetime replaces no subscription, as Play would refuse that', async () => {
    store.sell('monthly');
    await billing.purchase('lifetime');
    expect(orders()).toEqual([['app.rackpocket.lifetime', null, null]]);
  });

  test('while one subscription waits for payment, no other is sold', async () => {
    store.setMode('approval');
    await billing.purchase('monthly');
    store.setMode('works');
    expect(await connect().purchase('annual')).toEqual({ outcome: 'pending' });
    expect(orders()).toHaveLength(1);
  });

  test('“already owned” gives the purchase that Play had not listed', async () => {
    store.native.launchBillingFlow.mockImplementationOnce(async () => {
      store.sell('lifetime');
      return refusal(CODE.itemAlreadyOwned);
    });
    expect(await billing.purchase('lifetime')).toMatchObject({ entitlement: { active: true } });
  });
});

test('news of another purchase does not end the one in hand', async () => {
  store.native.launchBillingFlow.mockResolvedValueOnce({ responseCode: CODE.ok });
  const buying = billing.purchase('monthly');
  await settle();
  store.emit(CODE.ok, store.sell('lifetime'));
  await settle();
  store.emit(CODE.userCanceled);
  expect(await buying).toEqual({ outcome: 'cancelled' });
});

describe('the connection', () => {
  beforeEach(() => void store.sell('annual'));

  test('a call during which it drops is made again on a new one', async () => {
    store.native.queryPurchases.mockImplementationOnce(async () => {
      store.account.connection = 'down';
      return refusal(CODE.serviceDisconnected);
    });
    expect(await billing.getEntitlement()).toMatchObject({ active: true });
  });

  test.each([
    ['is refused', async () => refusal(CODE.billingUnavailable)],
    ['is never answered', () => new Promise(() => undefined)],
  ])('an attempt that %s fails that check alone', async (_, attempt) => {
    store.native.startConnection.mockImplementationOnce(attempt);
    const check = billing.getEntitlement().catch(() => 'failed');
    await jest.advanceTimersByTimeAsync(10_000);
    expect(await check).toBe('failed');
    expect(await billing.getEntitlement()).toMatchObject({ active: true });
  });

  test('a purchase during which it drops fails, and is not repeated', async () => {
    store.native.launchBillingFlow.mockResolvedValueOnce(refusal(CODE.serviceDisconnected));
    expect(await billing.purchase('lifetime')).toEqual({ outcome: 'failed' });
    expect(orders()).toHaveLength(1);
  });

  test('the empty list that comes with an error does not mean that nothing is owned', async () => {
    store.native.queryPurchases.mockResolvedValueOnce(refusal(CODE.networkError));
    await expect(billing.getEntitlement()).rejects.toThrow('code 12');
  });
});
