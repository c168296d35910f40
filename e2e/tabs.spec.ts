import { all, expect, test } from './support/fixtures';

test('Acceptance check 7: Search', async ({ page, user, netbox }) => {
  await user.start();
  await user.tab('Search').click();
  await page.getByRole('textbox', { name: 'Search' }).fill('core');
  await user.section('Devices').waitFor();
  await expect(user.section('Searching')).toBeHidden();
  expect(await page.getByRole('group').count()).toBeGreaterThan(1);

  await user.section('Devices').getByRole('button', { name: 'See all' }).click();
  await expect(page.getByLabel('Filter')).toHaveValue('core');
  const devices = all(netbox, 'dcim/devices');
  await expect(user.text(devices.find(one => one.name?.includes('core')).name)).toBeVisible();
  await expect(
    user.text(devices.find(one => !/core/i.test(JSON.stringify(one))).name),
  ).toBeHidden();
});

test('Acceptance check 8: Bookmark round trip', async ({ page, context, user, netbox }) => {
  const [device] = all(netbox, 'dcim/devices');
  const onServer = () =>
    all(netbox, 'extras/bookmarks').map(one => [one.object_type, one.object_id]);
  await user.start();
  await user.tab('Bookmarks').click();
  await expect(user.text('No bookmarks yet')).toBeVisible();

  await user.tab('Browse').click();
  await user.button(/^Devices/).click();
  await user.text(device.name).click();
  await user.button('Add bookmark').click();
  await expect.poll(onServer).toEqual([['dcim.device', device.id]]);

  await user.tab('Bookmarks').click();
  await expect(user.section('Devices')).toBeVisible();
  const { y } = await user.text(device.name).boundingBox();
  const touch = await context.newCDPSession(page);
  await touch.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [{ x: 340, y }],
  });
  for (let x = 320; x >= 100; x -= 20) {
    await touch.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [{ x, y }] });
  }
  await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await expect(user.text('No bookmarks yet')).toBeVisible();
  await expect.poll(onServer).toEqual([]);
});

test('Acceptance check 10: Offline cache', async ({ context, user, netbox }) => {
  const [site] = all(netbox, 'dcim/sites');
  await user.start();
  await user.button(/^Sites/).click();
  await user.text(site.name).click();
  await expect(user.button('Add bookmark')).toBeEnabled();
  await expect(user.text(/^Cached/)).toBeHidden();
  await user.button('Back').click();

  await context.setOffline(true);
  await user.text(site.name).click();
  await expect(user.text(site.time_zone)).toBeVisible();
  await expect(user.text(/^Cached · /)).toBeVisible();
  await expect(user.button('Add bookmark')).toBeDisabled();
});
