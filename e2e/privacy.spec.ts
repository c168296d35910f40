import { attach, fetched } from '../__tests__/gallery/attachments';
import { LOGINS } from '../dev/netbox/logins';
import { startStandIn } from '../dev/netbox/server';
import { RELAY_PATH } from '../dev/preview/routes';
import { test as base, expect } from './support/fixtures';

const { token } = LOGINS.field;
const TOKEN_PARTS = token.replace('nbt_', '').split('.');

const holding = (things, words) =>
  things.filter(thing => words.some(word => JSON.stringify(thing).includes(word)));

/** Runs in the page before the app does. */
function reportBillingCalls() {
  let services;
  Object.defineProperty(window, 'services', {
    get: () => services,
    set(given) {
      services = given;
      for (const [name, method] of Object.entries(services.billing)) {
        services.billing[name] = (...args) => {
          window.noteBillingCall(name + JSON.stringify(args));
          return method(...args);
        };
      }
    },
  });
}

const test = base.extend({
  /** A second host, under another name. It serves anyone, as object storage does. */
  other: async ({ netbox }, provide) => {
    const other = await startStandIn({ data: netbox.data, anonymous: true });
    await provide({ ...other, url: other.url.replace('localhost', '127.0.0.1') });
    await other.close();
  },

  recorded: async ({ context }, provide) => {
    const recorded = { requests: [], billing: [], console: [] };
    context.on('request', request => {
      const { pathname, searchParams, href } = new URL(request.url());
      const url = pathname === RELAY_PATH ? searchParams.get('url') : href;
      recorded.requests.push({ url, headers: request.headers(), body: request.postData() });
    });
    context.on('console', message => {
      recorded.console.push(
        message.text(),
        ...message.args().map(arg => arg.jsonValue().catch(String)),
      );
    });
    await context.exposeFunction('noteBillingCall', call => recorded.billing.push(call));
    await context.addInitScript(reportBillingCalls);
    await provide(recorded);
  },
});

/** All that the browser keeps for the app, by the name of the place. */
async function storedPlaces(page) {
  const { cookies, origins } = await page.context().storageState({ indexedDB: true });
  const rest = await page.evaluate(async () => {
    const folders = await Promise.all((await caches.keys()).map(name => caches.open(name)));
    const files = await Promise.all(folders.map(folder => folder.keys()));
    const addresses = [...files.flat(), ...navigation.entries()].map(({ url }) => url);
    return [addresses, { ...sessionStorage }, document.documentElement.outerHTML];
  });
  return [
    ...origins.flatMap(({ localStorage, indexedDB }) => [...localStorage, ...indexedDB]),
    ...cookies,
    { name: 'the page', rest },
  ];
}

test('Acceptance check 11: Token privacy', async ({ page, user, netbox, other, recorded }) => {
  const { record: rack } = attach(netbox, [
    { name: 'Own' },
    { name: 'Redirected' },
    {
      name: 'Elsewhere',
      url: `${netbox.url}/api/extras/image-attachments/3/`,
      image: `${other.url}/media/image-attachments/Elsewhere.png?signature=1`,
    },
  ]);
  rack.comments = `![Remote](${other.url}/media/Remote.png)`;
  const redirect = (match, path) => {
    netbox.behaviour.fault = { kind: 'redirect', match, to: other.url + path };
  };
  netbox.behaviour.linkOrigin = other.url;
  redirect('Redirected', '/media/image-attachments/Redirected.png');

  await user.start();
  await user.button(/^Racks/).click();
  await user.text(rack.name).first().click();
  await expect.poll(() => fetched(netbox)).toEqual(['Own', 'Redirected']);
  await expect.poll(() => fetched(other)).toEqual(['Elsewhere']);
  await user.button('Add bookmark').click();
  await user.scrollTo(user.section('Comments'));
  await user.text(rack.site.name).first().click();
  await page.getByRole('heading', { name: rack.site.name }).first().waitFor();

  await user.tab('Search').click();
  await page.getByRole('textbox', { name: 'Search' }).fill('core');
  await user.section('Devices').waitFor();
  await user.tab('Settings').click();
  await user.button('Restore purchases').click();
  await expect.poll(() => recorded.billing).toContain('restore[]');

  await user.visit('/dcim/devices');
  await user.scrollTo(user.text(netbox.data.endpoints['dcim/devices'].records[51].name));
  redirect('/api/dcim/cables/', '/api/dcim/cables/');
  await user.visit('/dcim/cables');
  await expect(user.text(`The server redirects to ${other.url}/api/dcim/cables/`)).toBeVisible();

  const isToServer = ({ url }) => new URL(url).origin === netbox.url;
  const toServer = recorded.requests.filter(isToServer);
  const toOthers = recorded.requests.filter(request => !isToServer(request));
  expect(new Set(toServer.map(({ headers }) => headers.authorization))).toEqual(
    new Set([`Bearer ${token}`]),
  );
  const apartFromHeader = toServer.map(request => ({
    ...request,
    headers: { ...request.headers, authorization: '' },
  }));
  expect(holding([...toOthers, ...apartFromHeader], TOKEN_PARTS)).toEqual([]);
  expect(new Set(toOthers.map(({ url }) => new URL(url).origin))).toEqual(
    new Set([new URL(page.url()).origin, other.url]),
  );

  const tokenOrHost = [...TOKEN_PARTS, new URL(netbox.url).hostname];
  expect(holding(other.requests, tokenOrHost)).toEqual([]);
  expect(new Set(other.requests.map(({ url }) => url))).toEqual(
    new Set(['/media/image-attachments/Elsewhere.png?signature=1', '/api/dcim/cables/']),
  );
  expect(recorded.billing).toContain('purchase["monthly"]');
  expect(holding(recorded.billing, tokenOrHost)).toEqual([]);
  expect(holding(await Promise.all(recorded.console), TOKEN_PARTS)).toEqual([]);
  const places = holding(await storedPlaces(page), TOKEN_PARTS);
  expect(places.map(({ name }) => name)).toEqual(['preview-keychain']);
});
