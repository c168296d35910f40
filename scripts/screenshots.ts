/** `npm run screenshots`: takes the README's pictures on the demo network. */
import { resolve } from 'node:path';
import { chromium } from '@playwright/test';
import { recordsOf } from '../dev/netbox/dataset';
import { demoNetwork } from '../dev/netbox/demo';
import { startStandIn } from '../dev/netbox/server';
import { chromiumOptions } from '../dev/node/chromium';
import { buildPreview, startPreview } from '../dev/preview/server';
import { userOf } from '../dev/preview/user';

async function takeScreenshots() {
  const built = resolve('.local/screenshots');
  await buildPreview(built);
  const standIn = await startStandIn({ data: demoNetwork() });
  const preview = await startPreview({ standIn, built });
  const browser = await chromium.launch(chromiumOptions());
  const page = await browser.newPage({
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
  });
  const user = userOf(page, preview.url, standIn.url);

  const patched = recordsOf(standIn.data, 'dcim/interfaces').find(
    port => port.link_peers_type === 'dcim.frontport',
  );
  const shots = [
    ['browse', '/', 'light', undefined],
    ['device', '/dcim/devices/1', 'light', undefined],
    ['path', `/dcim/interfaces/${patched?.id}`, 'dark', 'Cable path'],
    ['rack', '/dcim/racks/1', 'dark', 'Elevation'],
  ] as const;

  await user.start({ name: 'Production' });
  for (const [name, address, colorScheme, section] of shots) {
    await page.emulateMedia({ colorScheme });
    await page.goto(preview.url + address, { waitUntil: 'networkidle' });
    if (section) await user.section(section).evaluate(element => element.scrollIntoView());
    await page.waitForTimeout(1000);
    await page.screenshot({ path: `docs/screenshots/${name}.png` });
  }
  await Promise.all([browser.close(), preview.close(), standIn.close()]);
}

void takeScreenshots();
