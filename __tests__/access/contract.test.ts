import { DAY, freezeTime, newAccount, STORE_NAMES } from './support/stores';

const TWO_WEEKS = { count: 2, unit: 'week' };
const INACTIVE = { active: false, productId: null, expiresAt: null, inTrial: false };

freezeTime();

describe.each(STORE_NAMES)('BillingService on %s', name => {
  let billing, store, clock, connect, setOnline;
  beforeEach(() => void ({ billing, store, clock, connect, setOnline } = newAccount(name)));

  const now = () => new Date(clock.now()).toISOString();

  test('offers three plans at the store’s prices, with a trial on the subscriptions', async () => {
    expect(await billing.getProducts()).toEqual([
      { id: 'monthly', price: 3.99, priceText: '$3.99', trial: TWO_WEEKS },
      { id: 'annual', price: 29.99, priceText: '$29.99', trial: TWO_WEEKS },
      { id: 'lifetime', price: 79.99, priceText: '$79.99', trial: null },
    ]);
  });

  test('leaves out a plan that the store lacks', async () => {
    store.setMode('planMissing');
    expect((await billing.getProducts()).map(({ id }) => id)).toEqual(['monthly', 'lifetime']);
  });

  test('neither offers nor gives a second trial', async () => {
    await store.spendTrial();
    expect((await billing.getProducts()).map(({ trial }) => trial)).toEqual([null, null, null]);
    expect(await billing.purchase('annual')).toMatchObject({ entitlement: { inTrial: false } });
  });

  test('a new account owns nothing, and restores nothing', async () => {
    expect(await billing.getEntitlement()).toEqual({ ...INACTIVE, checkedAt: now() });
    expect(await billing.restore()).toEqual({ ...INACTIVE, checkedAt: now() });
  });

  test.each([
    ['monthly', true],
    ['annual', true],
    ['lifetime', false],
  ])('buying %s gives it at once, and after a restart', async (productId, inTrial) => {
    const { outcome, entitlement } = await billing.purchase(productId);
    expect(outcome).toBe('bought');
    expect(entitlement).toMatchObject({ active: true, productId, inTrial, checkedAt: now() });
    expect(await connect().getEntitlement()).toEqual(entitlement);
    expect(await connect().restore()).toEqual(entitlement);
  });

  test('each check is dated by the clock', async () => {
    await billing.purchase('monthly');
    clock.move(3 * DAY);
    expect(await billing.getEntitlement()).toMatchObject({ active: true, checkedAt: now() });
  });

  test.each([
    ['cancel', 'cancelled'],
    ['fail', 'failed'],
    ['offline', 'failed'],
    ['approval', 'pending'],
  ])('with the store set to %s, a purchase is %s and gives nothing', async (mode, outcome) => {
    store.setMode(mode);
    expect(await billing.purchase('monthly')).toEqual({ outcome });
    store.setMode('works');
    expect(await billing.getEntitlement()).toMatchObject(INACTIVE);
  });

  test('an approval is announced to those who still listen', async () => {
    store.setMode('approval');
    await billing.purchase('annual');
    const [listening, gone] = [jest.fn(), jest.fn()];
    billing.onChange(listening);
    billing.onChange(gone)();
    await store.approve();
    expect(listening).toHaveBeenCalledTimes(1);
    expect(gone).not.toHaveBeenCalled();
    expect(await billing.getEntitlement()).toMatchObject({ productId: 'annual', inTrial: true });
  });

  test.each([
    ['lapse', 'monthly'],
    ['refund', 'annual'],
    ['refund', 'lifetime'],
  ])('a %s ends %s', async (event, plan) => {
    await billing.purchase(plan);
    await store[event]();
    expect(await billing.getEntitlement()).toMatchObject(INACTIVE);
  });

  test.each([
    ['monthly', 'annual', 'annual'],
    ['annual', 'monthly', 'monthly'],
    ['annual', 'lifetime', 'lifetime'],
    ['lifetime', 'monthly', 'lifetime'],
  ])('buying %s and then %s leaves %s', async (first, second, productId) => {
    await billing.purchase(first);
    expect(await billing.purchase(second)).toMatchObject({ entitlement: { productId } });
    expect(await billing.getEntitlement()).toMatchObject({ productId, inTrial: false });
  });

  test('lifetime has no date, and outlives a subscription', async () => {
    await billing.purchase('monthly');
    await billing.purchase('lifetime');
    await store.lapse();
    expect(await billing.getEntitlement()).toMatchObject({ active: true, expiresAt: null });
  });

  test('buying what is already owned gives it back as it was', async () => {
    const { entitlement } = await billing.purchase('monthly');
    clock.move(DAY);
    expect(await billing.purchase('monthly')).toEqual({
      outcome: 'bought',
      entitlement: { ...entitlement, checkedAt: now() },
    });
  });

  test.each([
    ['the store cannot be reached', () => store.setMode('offline')],
    ['the phone has no network', () => setOnline(false)],
  ])('nothing is answered from the offline copy while %s', async (_, cutOff) => {
    await billing.purchase('monthly');
    cutOff();
    await expect(billing.getEntitlement()).rejects.toThrow();
    await expect(billing.restore()).rejects.toThrow();
    await expect(billing.getProducts()).rejects.toThrow();
    expect(await billing.purchase('monthly')).toEqual({ outcome: 'failed' });
  });
});
