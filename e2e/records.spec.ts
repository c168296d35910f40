import { all, expect, test } from './support/fixtures';

const nameOf = device => device.name ?? device.display;

const pageOffsets = netbox =>
  netbox.requests
    .filter(({ url }) => url.startsWith('/api/dcim/devices/?') && url.includes('limit=50'))
    .map(({ url }) => Number(new URL(url, netbox.url).searchParams.get('offset')));

/** Scrolls the open list until the target shows, and gives the names of the rows on the way. */
async function namesUntil(page, target) {
  const names = new Set();
  await page.mouse.move(150, 400);
  await expect(async () => {
    const arrived = await target.isVisible();
    const rows = await page.getByRole('button', { name: / · / }).allInnerTexts();
    rows.forEach(row => names.add(row.split('\n')[0]));
    await page.mouse.wheel(0, 350);
    expect(arrived).toBe(true);
  }).toPass({ intervals: [50], timeout: 60_000 });
  return [...names].sort();
}

async function openDevices({ user, netbox }) {
  const devices = all(netbox, 'dcim/devices');
  await user.start();
  await user.button(/^Devices/).click();
  await user.text(nameOf(devices[0])).waitFor();
  return { devices, names: devices.map(nameOf).sort(), last: user.text(nameOf(devices.at(-1))) };
}

test('Acceptance check 5: Device list and detail', async ({ page, user, netbox }) => {
  const { devices, names, last } = await openDevices({ user, netbox });
  await expect(user.text('120')).toBeVisible();
  expect(await namesUntil(page, last)).toEqual(names);
  expect(names).toHaveLength(120);
  expect(pageOffsets(netbox)).toEqual([0, 50, 100]);

  const device = devices.findLast(
    one => one.name && one.interface_count > 1 && !one.virtual_chassis,
  );
  await page.getByLabel('Filter').fill(device.name);
  await expect(user.text('120')).toBeHidden();
  await user.text(device.name).click();
  await expect(
    user.section('Hierarchy').getByRole('button', { name: device.site.name }),
  ).toBeVisible();

  const custom = await user.scrollTo(
    page.getByRole('group', { name: 'Custom fields' }).getByRole('button'),
  );
  await expect(custom.first()).toBeVisible();

  const port = all(netbox, 'dcim/interfaces').find(one => one.device.id === device.id);
  await user.section('Interfaces').getByText(port.display, { exact: true }).click();
  await expect(page).toHaveURL(new RegExp(`/dcim/interfaces/${port.id}$`));
  await expect(user.section('Port')).toContainText(port.type.label);
});

test('Acceptance check 6: Cable relationships', async ({ page, user, netbox }) => {
  const cable = all(netbox, 'dcim/cables').find(one =>
    [one.a_terminations, one.b_terminations].every(
      end => end.length === 1 && end[0].object_type === 'dcim.interface',
    ),
  );
  const [a, b] = [cable.a_terminations[0].object, cable.b_terminations[0].object];
  await user.start();
  await user.visit(`/dcim/cables/${cable.id}`);
  const ends = user.section('Terminations').getByRole('button');
  await expect(ends).toHaveText([a, b].map(port => `${port.device.name}${port.display}`));

  await ends.last().click();
  await expect(page).toHaveURL(new RegExp(`/dcim/interfaces/${b.id}$`));
  await expect(user.section('Hierarchy')).toContainText(b.device.name);
});

test('every type leads from its tile to its list and a detail, and a reload keeps it', async ({
  page,
  user,
}) => {
  await user.start();
  const tiles =
    'Sites,Locations,Racks,Devices,Interfaces,Cables,Circuits,Prefixes,IP Addresses,VLANs';
  for (const tile of tiles.split(',')) {
    await user.tab('Browse').click();
    await user.button(new RegExp(`^${tile} `)).click();
    await user
      .button(/ (Active|Enabled|Connected)/)
      .first()
      .click();
    await expect(user.button('Add bookmark')).toBeVisible();
    await expect(page).toHaveURL(new RegExp(`/${tile.toLowerCase().replace(' ', '-')}/\\d+$`));
  }
  await page.reload();
  await expect(user.text('VLAN ID')).toBeVisible();
});

test('behind a proxy that caps pages at 25 rows, every row arrives', async ({
  page,
  user,
  netbox,
}) => {
  Object.assign(netbox.behaviour, { pageCap: 25, linkOrigin: 'http://inner.example.test' });
  const { names, last } = await openDevices({ user, netbox });
  expect(await namesUntil(page, last)).toEqual(names);
  expect(pageOffsets(netbox)).toEqual([0, 25, 50, 75, 100]);
});

test('a row that two pages repeat shows once', async ({ user, netbox }) => {
  const [first, second, third] = all(netbox, 'dcim/devices');
  netbox.data.endpoints['dcim/devices'].records = [first, second, second, third];
  netbox.behaviour.pageCap = 2;
  const { last } = await openDevices({ user, netbox });
  await expect(last).toBeVisible();
  await expect(user.text(nameOf(second))).toHaveCount(1);
});

test('a failed page keeps the rows above it, and Retry carries on', async ({
  page,
  user,
  netbox,
}) => {
  netbox.behaviour.fault = { kind: 'status', status: 502, match: 'offset=50' };
  const { devices, last } = await openDevices({ user, netbox });
  const above = await namesUntil(page, user.text('The server answered with error 502'));
  expect(above).toContain(nameOf(devices[0]));
  await user.scrollTo(user.text(nameOf(devices[49])));

  netbox.behaviour.fault = null;
  await user.button('Retry').click();
  await expect(await user.scrollTo(last)).toBeVisible();
});

test('a record added between two visits makes no row go missing', async ({
  page,
  user,
  netbox,
}) => {
  const { devices, last } = await openDevices({ user, netbox });
  await user.scrollTo(last);
  await user.button('Back').click();
  netbox.data.endpoints['dcim/devices'].records = [
    { ...devices[0], id: 999, name: 'aaa' },
    ...devices,
  ];
  await page.evaluate(() => window.services.clock.move(61_000));
  await user.button(/^Devices/).click();
  await user.text('121').waitFor();
  await user.scrollTo(user.text(nameOf(devices[50])));
  await expect(user.text(nameOf(devices[49]))).toBeVisible();
});

test('where two pages meet, both are kept up to date', async ({ page, user, netbox }) => {
  netbox.data.endpoints['dcim/devices'].records = all(netbox, 'dcim/devices').slice(0, 52);
  const { devices, last } = await openDevices({ user, netbox });
  await user.scrollTo(last);
  // FlashList counts a row as in view once it has been there for 250 ms.
  await page.waitForTimeout(1000);
  await last.click();
  await user.section('Overview').waitFor();
  devices[48].name = 'renamed-above';
  devices[51].name = 'renamed-below';
  await page.evaluate(() => window.services.clock.move(61_000));
  await user.button('Back').click();
  await expect(user.text(/^renamed-/)).toHaveCount(2);
});

test('coming back keeps the position and the filter', async ({ page, user, netbox }) => {
  const { devices } = await openDevices({ user, netbox });
  devices.slice(0, 90).forEach(device => (device.comments = 'audited'));
  await page.getByLabel('Filter').fill('audited');
  await user.text('90').waitFor();
  const row = await user.scrollTo(user.text(nameOf(devices[70])));
  await row.click({ trial: true });
  const before = await row.boundingBox();
  await row.click();
  await user.section('Overview').waitFor();
  await user.button('Back').click();
  await expect(page.getByLabel('Filter')).toHaveValue('audited');
  await expect.poll(() => row.boundingBox()).toEqual(before);
});

test('a device’s full list of interfaces can show the cabled ones only', async ({
  page,
  user,
  netbox,
}) => {
  const ports = device =>
    all(netbox, 'dcim/interfaces').filter(port => port.device.id === device.id);
  const cabled = device => ports(device).filter(port => port.cable).length;
  const device = all(netbox, 'dcim/devices').find(
    one => !one.virtual_chassis && cabled(one) > 1 && cabled(one) < one.interface_count,
  );
  await user.start();
  await user.visit(`/dcim/devices/${device.id}`);
  await user.section('Interfaces').getByRole('button', { name: 'See all' }).click();
  await expect(user.text(String(device.interface_count))).toBeVisible();
  await page.getByRole('radio', { name: 'Cabled only' }).click();
  await expect(user.text(String(cabled(device)))).toBeVisible();
});

test.describe('west of Greenwich', () => {
  test.use({ timezoneId: 'Pacific/Honolulu' });

  test('a date does not shift', async ({ user, netbox }) => {
    const circuit = Object.assign(all(netbox, 'circuits/circuits')[0], {
      install_date: '2026-01-01',
    });
    await user.start();
    await user.visit(`/circuits/circuits/${circuit.id}`);
    await expect(await user.scrollTo(user.text('1 Jan 2026'))).toBeVisible();
  });
});
