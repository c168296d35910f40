import { DAY, freezeTime, MINUTE, newAccount, settle } from './support/stores';

freezeTime();

let billing, store, clock;
beforeEach(() => void ({ billing, store, clock } = newAccount('the App Store')));

/** Has the next purchase succeed with a transaction that the store does not list. */
function sellUnlisted(plan, changes) {
  const transaction = store.sell(plan, changes);
  store.account.transactions = [];
  store.native.purchase = async () => ({ status: 'success', transaction });
}

test('the date and the trial come from the transaction', async () => {
  const { entitlement } = await billing.purchase('monthly');
  expect(entitlement).toMatchObject({ expiresAt: '2027-01-24T12:00:00.000Z', inTrial: true });
});

test('a purchase is finished, and so is a renewal found by a check', async () => {
  await billing.purchase('monthly');
  await settle();
  expect(store.account.unfinished).toEqual([]);

  store.sell('monthly');
  await billing.getEntitlement();
  await settle();
  expect(store.account.unfinished).toEqual([]);
});

test('a grace period keeps access after the expiry date', async () => {
  store.sell('annual', { expirationDate: clock.now() - DAY });
  expect(await billing.getEntitlement()).toMatchObject({ active: true, productId: 'annual' });
});

test.each([
  ['refunded', { revocationDate: 1 }],
  ['replaced by an upgrade', { isUpgraded: true }],
  ['for an unknown product', { productID: 'app.rackpocket.sticker' }],
])('a transaction that is %s gives nothing', async (_, changes) => {
  store.sell('monthly', changes);
  expect(await billing.getEntitlement()).toMatchObject({ active: false });
});

test('an unverified transaction is no purchase, fails the check and is left unfinished', async () => {
  store.native.purchase = async () => ({
    status: 'success',
    transaction: store.sell('lifetime', { isVerified: false }),
  });
  expect(await billing.purchase('lifetime')).toEqual({ outcome: 'failed' });
  await expect(billing.getEntitlement()).rejects.toThrow('could not verify');

  store.sell('monthly');
  expect(await billing.getEntitlement()).toMatchObject({ productId: 'monthly' });
  await settle();
  expect(store.account.unfinished).toMatchObject([{ isVerified: false }]);
});

test('a paid introductory offer is not called a trial', async () => {
  store.account.introductoryOffer.isFreeTrial = false;
  expect((await billing.getProducts())[0].trial).toBeNull();
});

test('only Restore asks for the password, and cancelling that is no failure', async () => {
  await billing.purchase('monthly');
  await billing.getEntitlement();
  expect(store.account.passwordPrompts).toBe(0);
  store.setMode('cancel');
  expect(await billing.restore()).toBe('cancelled');
});

test('cancelling the sign-in of a purchase is a cancelled purchase', async () => {
  store.native.purchase = () => Promise.reject({ code: 'userCancelled' });
  expect(await billing.purchase('annual')).toEqual({ outcome: 'cancelled' });
});

test('the owner of lifetime is not sold a subscription', async () => {
  store.sell('lifetime');
  await billing.purchase('annual');
  expect(store.account.sales).toBe(1);
});

test('the store gets a minute to list a purchase that it has confirmed', async () => {
  sellUnlisted('monthly');
  await billing.purchase('monthly');
  expect(await billing.getEntitlement()).toMatchObject({ active: true });
  await jest.advanceTimersByTimeAsync(MINUTE);
  expect(await billing.getEntitlement()).toMatchObject({ active: false });
});

test('an expired transaction handed back for a purchase gives nothing', async () => {
  sellUnlisted('monthly', { expirationDate: clock.now() - DAY });
  expect(await billing.purchase('monthly')).toEqual({ outcome: 'failed' });
});

test('a product query that finds nothing fails the check', async () => {
  store.native.products = async () => [];
  await expect(billing.getEntitlement()).rejects.toThrow('cannot be reached');
});
