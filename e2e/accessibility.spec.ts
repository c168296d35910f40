import { LOGINS } from '../dev/netbox/logins';
import { audit } from './support/audit';
import { all, test as base, expect } from './support/fixtures';

const MAIN_TYPES = LOGINS['ten-types'].user.reads;

const test = base.extend({
  /** Audits the screen once these words show. A fault does not end the tour. */
  check: async ({ page, user }, provide) => {
    await provide(async words => {
      await user.text(words).first().waitFor();
      expect.soft(await audit(page), `The screen with "${words}"`).toEqual([]);
    });
  },
  /** Opens a sheet by its button, audits it and closes it. */
  checkSheet: async ({ page, user }, provide) => {
    await provide(async name => {
      await user.button(name).first().click();
      await page.getByRole('dialog').waitFor();
      expect.soft(await audit(page), `The sheet behind "${name}"`).toEqual([]);
      await user.button('Close').click();
    });
  },
});

for (const [colorScheme, width] of [
  ['light', 390],
  ['dark', 320],
]) {
  test.describe(`every screen passes the audit, ${colorScheme} and ${width} wide`, () => {
    test.use({ colorScheme, viewport: { width, height: 844 } });

    test('the paywall', async ({ page, user, check, checkSheet }) => {
      await user.visit();
      await check('Monthly');
      await checkSheet('Terms');
      await checkSheet('Privacy');
      await user.button('Restore').click();
      await check('Nothing to restore');

      await user.buy();
      await user.text('Server Setup').waitFor();
      await page.evaluate(() => {
        window.services.billing.setMode('offline');
        window.services.clock.move(8 * 24 * 60 * 60 * 1000);
        document.dispatchEvent(new Event('visibilitychange'));
      });
      await check('Reconnect to confirm your purchase');
    });

    test('setup and servers', async ({ page, user, check, checkSheet }) => {
      await user.visit();
      await user.buy();
      await check('Server Setup');
      await checkSheet('How to make a token');
      await user.button('Test & Save').click();
      await check('Enter the token');
      await user.testAndSave({ token: LOGINS.expired.token });
      await check('Token rejected');
      await user.testAndSave({ token: LOGINS.expiring.token });
      await check(/^Token expires on/);

      await user.button('Lab').click();
      await check('Add server');
      await checkSheet('Delete');
      await user.button('Add server').click();
      await page.getByLabel('Name', { exact: true }).fill('Staging');
      await check('Test & Save');
      await checkSheet('Back');

      await page.evaluate(() => window.services.storage.set('profiles', 'damaged'));
      await user.visit();
      await check('Saved data could not be read');
      await checkSheet('Start over');
    });

    test('the tabs', async ({ page, user, netbox, check, checkSheet }) => {
      const [device] = all(netbox, 'dcim/devices');
      await user.start();
      await check(String(all(netbox, 'dcim/devices').length));
      await user.button(/^Interfaces/).click();
      await check('Enabled');
      await user.tab('Bookmarks').click();
      await check('No bookmarks yet');

      await user.tab('Search').click();
      await check('Find any record');
      await page.getByRole('textbox', { name: 'Search' }).fill('zzz');
      await check("No matches for 'zzz'");
      await page.getByRole('textbox', { name: 'Search' }).fill(device.name);
      await check(device.name);
      await user.text(device.name).click();
      await user.button('Add bookmark').click();
      await user.button(device.name).click();
      await check('Copied');
      await user.tab('Bookmarks').click();
      await check(/^Swipe a bookmark/);

      await user.tab('Settings').click();
      await check('Active server');
      for (const name of ['Clear cache', 'Delete all profiles', 'Licences']) await checkSheet(name);
    });

    test('a whole record of each type', async ({ page, user, netbox, check }) => {
      await user.start();
      // A detail draws only what is near the view, and axe judges colours only within it.
      await page.setViewportSize({ width, height: 6000 });
      for (const type of MAIN_TYPES) {
        const [record] = all(netbox, type);
        await user.visit(`/${type}/${record.id}`);
        await user.button('Open in NetBox').waitFor();
        await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
        await check(record.name ?? record.display);
      }
    });

    test('the gallery', async ({ user, netbox, check }) => {
      const image = all(netbox, 'extras/image-attachments').find(
        one => one.object_type === 'dcim.rack',
      );
      await user.start();
      netbox.behaviour.fault = { kind: 'status', status: 500, match: '/media/' };
      await user.visit(`/dcim/racks/${image.object_id}/images/${image.id}`);
      await check('Retry');
      netbox.behaviour.fault = null;
      await user.button('Retry').click();
      await expect(user.button('Retry')).toBeHidden();
      await check(image.name);
    });

    test('locked, loading, failed and offline', async ({ context, user, netbox, check }) => {
      const [seen, unseen] = all(netbox, 'dcim/racks');
      await user.start({ token: LOGINS['racks-only'].token });
      await check('Your token cannot read this type');
      await user.button(/^Devices/).click();
      await check(/^Ask your NetBox administrator/);
      await user.visit('/dcim/racks/999999');
      await check('Record no longer exists');

      netbox.behaviour.fault = { kind: 'hang' };
      await user.visit(`/dcim/racks/${seen.id}`);
      await check('Loading');
      netbox.behaviour.fault = { kind: 'status', status: 500 };
      await user.visit('/dcim/racks');
      await check('The server answered with error 500');

      netbox.behaviour.fault = null;
      await user.button('Retry').click();
      await user.text(seen.name).first().waitFor();
      await context.setOffline(true);
      await check(/^Cached · /);
      await user.text(unseen.name).first().click();
      await check(/^This phone has no saved copy/);
    });

    test('a screen that throws', async ({ page, user, check }) => {
      await user.start();
      await page.evaluate(() => {
        window.services.clock.now = () => {
          throw new Error('The clock is broken');
        };
      });
      await user.tab('Settings').click();
      await check('This screen ran into a problem');
    });
  });
}

test.describe('on a low screen', () => {
  test.use({ viewport: { width: 320, height: 360 } });

  test('the answer to Restore comes into view', async ({ user }) => {
    await user.visit();
    await user.button('Restore').click();
    await expect(user.text('Nothing to restore')).toBeInViewport({ ratio: 1 });
  });

  test('a failure that fills the screen scrolls to its Retry', async ({ page, user }) => {
    await user.start({ token: LOGINS['racks-only'].token });
    await user.button(/^Sites/).click();
    await page.getByRole('status').getByText('Your token cannot read this type').hover();
    await page.mouse.wheel(0, 400);
    await expect(user.button('Retry')).toBeInViewport({ ratio: 1 });
  });
});

test('a sheet fades in, unless the user asks for less motion', async ({ page, user }) => {
  async function sheetAnimates(reducedMotion) {
    await page.emulateMedia({ reducedMotion });
    await user.visit();
    await page.evaluate(() => addEventListener('animationstart', () => (window.animated = true)));
    await user.button('Terms').click();
    await page.getByRole('dialog').waitFor();
    return page.evaluate(() => window.animated === true);
  }
  expect(await sheetAnimates('no-preference')).toBe(true);
  expect(await sheetAnimates('reduce')).toBe(false);
});
