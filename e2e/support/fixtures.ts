import { test as base, expect } from '@playwright/test';
import { demoNetwork } from '../../dev/netbox/demo';
import { startStandIn } from '../../dev/netbox/server';
import { startPreview } from '../../dev/preview/server';
import { userOf } from '../../dev/preview/user';
import { builtPreview } from './build';

export { expect };

export const all = (netbox, type) => netbox.data.endpoints[type].records;

/** Each test has a stand-in and a preview of its own, and fails on any uncaught error. */
export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  netbox: async ({}, provide) => {
    const standIn = await startStandIn({ data: demoNetwork() });
    await provide(standIn);
    await standIn.close();
  },
  user: async ({ page, netbox }, provide) => {
    const preview = await startPreview({ standIn: netbox, built: builtPreview() });
    const errors = [];
    page.on('pageerror', error => errors.push(error));
    await provide(userOf(page, preview.url, netbox.url));
    await preview.close();
    expect(errors).toEqual([]);
  },
});
