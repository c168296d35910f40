import { choice, upTo, workshop } from '../__tests__/pictures/workshop';
import { audit } from './support/audit';
import { expect, test } from './support/fixtures';

test('a rack is to scale, and even a half-unit device takes a thumb', async ({
  page,
  user,
  netbox,
}) => {
  const { record, upper } = workshop(netbox).mixedRack();
  await user.start();
  await user.visit(`/dcim/racks/${record.id}`);
  const front = user.section('Front elevation');
  await expect(user.text('58.3 %')).toBeVisible();
  await front.scrollIntoViewIfNeeded();

  const plateOf = name => front.getByRole('button', { name }).locator('> div');
  const [half, two] = await Promise.all(
    [/^upper/, /^chassis/].map(name => plateOf(name).boundingBox()),
  );
  const [unit8, unit2] = await Promise.all(
    ['8', '2'].map(unit =>
      user.section('Elevation').getByText(unit, { exact: true }).boundingBox(),
    ),
  );
  const errors = [
    half.y - unit8.y,
    half.height - unit8.height / 2,
    two.y - unit2.y,
    two.height - unit2.height * 2,
  ];
  // A seam of one point parts neighbours.
  expect(Math.max(...errors.map(Math.abs))).toBeLessThanOrEqual(1);
  await expect(plateOf(/^chassis/)).toHaveCSS('background-color', 'rgb(63, 81, 181)');

  const heights = await front
    .getByRole('button')
    .evaluateAll(all => all.map(one => one.clientHeight));
  expect(heights.map(height => height >= 44)).toEqual(Array(5).fill(true));
  await page.mouse.click(half.x + half.width / 2, half.y - 20);
  await expect(page).toHaveURL(new RegExp(`/dcim/devices/${upper.id}`));
});

test("a device's position scrolls its rack to that device", async ({ user, netbox }) => {
  const { mount } = workshop(netbox).rack(48);
  const low = mount('low', 2);
  const pdu = upTo(12)
    .map(nth => mount(`pdu-${nth}`, null, { height: 0 }))
    .at(-1);
  await user.start();

  await user.visit(`/dcim/devices/${low.id}`);
  await user.text(/^T1/).click();
  await expect(user.button(/^low, U2, .*Highlighted$/)).toBeInViewport({ ratio: 1 });

  await user.visit(`/dcim/devices/${pdu.id}`);
  await user.text(/^T1/).click();
  await expect(user.section('Without a position').getByText(pdu.name)).toBeInViewport();
});

test('a wide screen shows both faces at once', async ({ page, user, netbox }) => {
  const { record } = workshop(netbox).mixedRack();
  await user.start();
  await page.setViewportSize({ width: 680, height: 900 });
  await user.visit(`/dcim/racks/${record.id}`);
  await expect(user.section('Rear elevation')).toBeVisible();
  await expect(user.section('Front elevation')).toBeVisible();
});

for (const colorScheme of ['light', 'dark']) {
  test(`the pictures fit a small phone and pass axe, ${colorScheme}`, async ({
    page,
    user,
    netbox,
  }) => {
    const shop = workshop(netbox);
    const legs = upTo(4).map(leg => shop.host(`averylongnamewithnowheretobreakthelineatall${leg}`));
    const pictures = [
      [`/dcim/racks/${shop.mixedRack().record.id}`, 'Elevation', '58.3 %'],
      [
        `/dcim/cables/${shop.cable('FAN', shop.host('spine'), legs, { status: choice('planned') }).id}`,
        'Cable path',
        'not live',
      ],
      [`/ipam/prefixes/${shop.vrf().prefix('2001:db8::/32').id}`, 'Utilisation', '0 %'],
    ];
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width: 320, height: 844 });
    await user.start();

    for (const [address, title, words] of pictures) {
      await user.visit(address);
      const picture = user.section(title);
      await user.scrollTo(picture.getByText(words));
      const overflow = await picture.evaluate(section => {
        const rightOf = element => element.getBoundingClientRect().right;
        return Math.max(...[...section.querySelectorAll('div')].map(rightOf)) - rightOf(section);
      });
      expect(overflow).toBeLessThanOrEqual(0);
      expect(await audit(page)).toEqual([]);
    }
  });
}
