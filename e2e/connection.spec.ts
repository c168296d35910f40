import { once } from 'node:events';
import { createServer } from 'node:http';
import { makeCertificate } from '../dev/netbox/certificate';
import { LOGINS } from '../dev/netbox/logins';
import { startStandIn } from '../dev/netbox/server';
import { relayUrl, STAND_IN_PATH } from '../dev/preview/routes';
import { expect, test } from './support/fixtures';

async function expectRefusal({ page, user }, typed, message) {
  await user.visit();
  await user.buy();
  await user.testAndSave(typed);
  await expect(user.text(message)).toBeInViewport();
  const saved = () => Promise.all([services.storage.get('profiles'), services.secrets.keys()]);
  expect(await page.evaluate(saved)).toEqual([null, []]);
  await page.reload();
  await expect(page.getByLabel('Server URL')).toHaveValue('');
}

test('Acceptance check 3: HTTP URL rejected', async ({ page, user }) => {
  const requests = [];
  page.on('request', request => requests.push(request.url()));
  await expectRefusal({ page, user }, { url: 'http://nb.example.test' }, 'HTTPS required');
  expect(requests.join()).not.toContain('nb.example.test');
});

test('Acceptance check 4: Old server rejected', async ({ page, user, netbox }) => {
  netbox.behaviour.version = '4.5.2';
  await expectRefusal({ page, user }, {}, 'Unsupported NetBox version 4.5.2; needs 4.6.0+ in 4.x');
});

test('the preview verifies certificates', async ({ page, user, netbox }) => {
  const untrusted = await startStandIn({ data: netbox.data, certificate: await makeCertificate() });
  await expectRefusal({ page, user }, { url: untrusted.url }, 'Server certificate not trusted');
  expect(untrusted.requests).toEqual([]);
  await untrusted.close();
});

test('the phone’s transport notices a redirect', async ({ page, user, netbox }) => {
  netbox.behaviour.fault = { kind: 'redirect', to: '/login/?next=1', match: '/api/' };
  await expectRefusal({ page, user }, {}, `The server redirects to ${netbox.url}/login/`);
  expect(netbox.requests.at(-1).headers).not.toHaveProperty('authorization');
});

test('a small answer that unpacks to over 20 MB is refused', async ({ user, netbox }) => {
  const [site] = netbox.data.endpoints['dcim/sites'].records;
  site.comments = 'x'.repeat(21e6);
  await user.start();
  await user.visit(`/dcim/sites/${site.id}`);
  await expect(user.text('The answer is larger than 20 MB')).toBeVisible();
});

test('the button and each error are in view in the room that a keyboard leaves', async ({
  page,
  user,
}) => {
  await user.visit();
  await user.buy();
  await page.setViewportSize({ width: 320, height: 320 });
  await user.testAndSave({ token: LOGINS.expired.token });
  await expect(user.text(/This token has expired/)).toBeInViewport({ ratio: 1 });
  await user.testAndSave({ name: '' });
  await expect(user.text('A name takes 1 to 40 characters')).toBeInViewport({ ratio: 1 });
  await user.testAndSave({ token: 'half' });
  await expect(user.text('Token rejected')).toBeInViewport({ ratio: 1 });
  await expect(user.button('Test & Save')).toBeInViewport({ ratio: 1 });
});

test('adding, editing, switching and deleting each end on the right screen', async ({
  page,
  user,
  netbox,
}) => {
  const onCard = (name, action) => user.section(name).getByRole('button', { name: action }).click();
  const expectPath = path => expect(page).toHaveURL(url => url.pathname === path);
  async function backToServersFrom(name) {
    await expect(user.button(name)).toBeVisible();
    await expectPath('/');
    await user.button(name).click();
    await expectPath('/servers');
  }
  async function deleteServer(name) {
    await onCard(name, 'Delete');
    await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  }

  await user.start();
  await backToServersFrom('Lab');
  await user.button('Add server').click();
  await user.testAndSave({ name: 'Second', url: netbox.url.replace('localhost', '127.0.0.1') });
  await backToServersFrom('Second');

  await onCard('Lab', 'Edit');
  await page.getByLabel('Name', { exact: true }).fill('Unsaved');
  await user.button('Back').click();
  await user.button('Discard').click();
  await expectPath('/servers');

  await onCard('Lab', 'Edit');
  await user.testAndSave({ name: 'First', token: '' });
  await expectPath('/servers');

  await onCard('Second', 'Edit');
  await user.testAndSave({ name: 'Second', token: LOGINS.admin.token });
  await backToServersFrom('Second');

  await page.reload();
  await onCard('First', 'Switch');
  await backToServersFrom('First');
  await deleteServer('First');
  await backToServersFrom('Second');
  await deleteServer('Second');
  await expect(user.text(/Connect to your NetBox/)).toBeVisible();
  await expectPath('/');
});

test('the dev server answers only its own page', async ({ page, user, netbox, request }) => {
  await user.visit();
  const { origin, port } = new URL(page.url());
  const relayed = origin + relayUrl({ url: `${netbox.url}/` });
  const controls = origin + STAND_IN_PATH;
  const callFromPage = () =>
    page.evaluate(
      async ([relayed, controls]) => {
        await fetch(relayed, { mode: 'no-cors' });
        await fetch(controls, { mode: 'no-cors', method: 'POST', body: '{"version":"4.9.9"}' });
      },
      [relayed, controls],
    );

  const otherSite = createServer((_, response) => response.end('Another site')).unref();
  await once(otherSite.listen(0, '127.0.0.1'), 'listening');
  await page.goto(`http://localhost:${otherSite.address().port}`);
  await callFromPage();
  otherSite.close();
  expect(netbox.behaviour.version).not.toBe('4.9.9');

  const ownPage = { 'sec-fetch-site': 'same-origin', 'sec-fetch-dest': 'empty' };
  for (const headers of [
    {},
    { ...ownPage, 'sec-fetch-dest': 'document' },
    { ...ownPage, host: `other.localhost:${port}` },
  ]) {
    expect((await request.get(relayed, { headers })).status()).toBe(403);
  }
  expect(netbox.requests).toEqual([]);

  await user.visit();
  await callFromPage();
  expect([netbox.requests.length, netbox.behaviour.version]).toEqual([1, '4.9.9']);
});
