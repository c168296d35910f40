import { expect, test } from './support/fixtures';

const WEEK = 7 * 24 * 60 * 60 * 1000;

/** An address for each screen behind the gate. */
function addresses(netbox) {
  const [device] = netbox.data.endpoints['dcim/devices'].records;
  const record = `/dcim/devices/${device.id}`;
  const tabs = ['/', '/search', '/bookmarks', '/settings'];
  return [...tabs, '/servers', '/servers/new', '/dcim/devices', record, `${record}/images/1`];
}

async function expectOnlyPaywall(page, user) {
  await expect(page.getByRole('radio')).toHaveText([/Monthly/, /Annual/, /Lifetime/]);
  await expect(user.button('Purchase')).toBeVisible();
  const everyButton = page.getByRole('button', { includeHidden: true });
  await expect(everyButton).toHaveText(['Purchase', 'Restore', 'Terms', 'Privacy']);
  await expect(page.getByRole('tab', { includeHidden: true })).toHaveCount(0);
}

test('Acceptance check 1: Paywall blocks a fresh install', async ({ page, user, netbox }) => {
  for (const address of addresses(netbox)) {
    await user.visit(address);
    await expectOnlyPaywall(page, user);
  }
});

test('Acceptance check 2: Purchase unlocks setup', async ({ page, user }) => {
  await user.visit();
  await expect(page.getByRole('radio', { name: 'Monthly' })).toContainText(
    'Free trial for 2 weeks',
  );
  await user.buy('Monthly');
  await expect(user.button('Test & Save')).toBeVisible();
  await user.testAndSave();
  await user.tab('Settings').click();
  await expect(user.text('Trial')).toBeVisible();
  await expect(user.text(/^Monthly · Free until/)).toBeVisible();
});

test('after a refund, neither Back nor an address reaches the saved server', async ({
  page,
  user,
  netbox,
}) => {
  await user.start();
  await user.visit('/search');
  await user.tab('Settings').click();
  await page.evaluate(() => window.services.billing.refund());
  await expect(user.text('Your plan has ended')).toBeVisible();

  await page.goBack();
  await expectOnlyPaywall(page, user);
  const requestsSoFar = netbox.requests.length;
  for (const address of addresses(netbox)) {
    await user.visit(address);
    await expectOnlyPaywall(page, user);
  }
  expect(netbox.requests).toHaveLength(requestsSoFar);

  await user.buy('Lifetime');
  await expect(user.tab('Browse')).toBeVisible();
});

test('a week offline asks to reconnect, and reconnecting opens the app', async ({ page, user }) => {
  await user.start();
  await page.context().setOffline(true);
  await page.waitForFunction(() => !window.services.connectivity.isOnline());
  await page.evaluate(time => window.services.clock.move(time), WEEK);
  await expect(user.text('Reconnect to confirm your purchase')).toBeVisible();
  await page.context().setOffline(false);
  await expect(user.tab('Browse')).toBeVisible();
});

test('Purchase stays under the thumb when a failure is shown', async ({ page, user }) => {
  await user.visit();
  await expect(user.button('Purchase')).toBeEnabled();
  const place = await user.button('Purchase').boundingBox();
  await page.evaluate(() => window.services.billing.setMode('fail'));
  await user.buy();
  await expect(user.text('The purchase did not go through')).toBeVisible();
  expect(await user.button('Purchase').boundingBox()).toEqual(place);
});
