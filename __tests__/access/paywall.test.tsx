import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { connected, launch, see, tap } from '../support/app';
import { newPhone } from '../support/phone';
import { delayNext, WEEK } from './support/stores';

const plan = name => screen.findByRole('radio', { name });
const button = (name, state) => screen.findByRole('button', { name, ...state });
const setup = () => screen.findByLabelText('Server URL');
const browse = () => screen.findByRole('tab', { name: 'Browse' });

let phone, billing;
beforeEach(async () => {
  phone = await newPhone();
  billing = phone.billing;
});

function launchWith(mode) {
  billing.setMode(mode);
  launch(phone);
}

describe('the offer', () => {
  test('says what is needed, what is charged and when, before anyone pays', async () => {
    launch(phone);
    expect(await plan('Monthly')).toHaveTextContent(/Free trial for 2 weeks, then \$3.99 a month/);
    expect(await plan('Annual')).toHaveTextContent(/Save 37%.*2 weeks, then \$29.99 a year/);
    expect(await plan('Lifetime')).toHaveTextContent(/\$79.99Pay once/);
    await see(/your own NetBox 4.6\+ .* over HTTPS/);
    await see(/renew until cancelled/);
  });

  test('has no trial for someone who has had one', async () => {
    await billing.spendTrial();
    launch(phone);
    await see('$3.99 a month');
    expect(screen.queryByText(/Free trial/)).toBeNull();
  });

  test.each([
    [500, 3000, ['Save 50%']],
    [1.1, 9.9, ['Save 25%']],
    [10, 100, ['Save 16%']],
    [10, 120, []],
    [10, 150, []],
  ])('at %d a month and %d a year, the saving is %j', async (monthly, annual, saving) => {
    billing.getProducts = async () =>
      Object.entries({ monthly, annual }).map(([id, price]) => ({
        id,
        price,
        priceText: `${price} kr`,
        trial: null,
      }));
    launch(phone);
    await see(`${annual} kr a year`);
    expect(screen.queryAllByText(/^Save/).map(chip => chip.props.children)).toEqual(saving);
  });

  test.each([
    ['Terms', 'What you buy'],
    ['Privacy', 'We collect nothing'],
  ])('%s opens with no network', async (link, heading) => {
    phone.connectivity.setOnline(false);
    launch(phone);
    await tap(link);
    expect(await see(heading)).toBeOnTheScreen();
  });
});

describe('the states', () => {
  test('loading: nothing can be bought until the prices show', async () => {
    const release = delayNext(billing, 'getProducts');
    launch(phone);
    expect(await button('Purchase')).toBeDisabled();
    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
    release();
    await button('Purchase', { disabled: false });
  });

  test('store unreachable: it is said once, and Retry brings the plans', async () => {
    launchWith('offline');
    await see('The store cannot be reached');
    await tap('Restore');
    await button('Restore', { busy: false });
    expect(screen.getAllByRole('alert')).toHaveLength(1);
    expect(await button('Purchase')).toBeDisabled();

    billing.setMode('works');
    await tap('Retry');
    await plan('Monthly');
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('a purchase with no network blames the connection, until it is back', async () => {
    launch(phone);
    await plan('Monthly');
    phone.connectivity.setOnline(false);
    await tap('Purchase');
    await see('The store cannot be reached');
    phone.connectivity.setOnline(true);
    await waitFor(() => expect(screen.queryAllByRole('alert')).toHaveLength(0));
  });

  test('a plan missing: it says so, and another can be bought', async () => {
    launchWith('planMissing');
    await see('The store does not offer this plan right now');
    expect(screen.queryByRole('radio', { name: 'Annual' })).toBeNull();
    await tap('Purchase');
    await setup();
    expect(await billing.getEntitlement()).toMatchObject({ productId: 'monthly' });
  });

  test('buying: a second tap does nothing, and neither does any other', async () => {
    const purchase = jest.spyOn(billing, 'purchase');
    const restore = jest.spyOn(billing, 'restore');
    const release = delayNext(billing, 'purchase');
    launch(phone);
    await tap('Lifetime', 'radio');
    await tap('Purchase');
    fireEvent.press(await button('Purchase', { busy: true }));
    await tap('Restore');
    await tap('Monthly', 'radio');
    expect(await plan('Lifetime')).toBeChecked();

    release();
    await setup();
    expect(purchase.mock.calls).toEqual([['lifetime']]);
    expect(restore).not.toHaveBeenCalled();
  });

  test('cancelled: nothing is said, for a purchase or a restore', async () => {
    launchWith('cancel');
    for (const name of ['Purchase', 'Restore']) {
      const release = delayNext(billing, name.toLowerCase());
      await tap(name);
      await button(name, { busy: true });
      release();
      await button(name, { busy: false });
      expect(screen.queryByRole('alert')).toBeNull();
    }
  });

  test('failed: it says so, and another try can work', async () => {
    launchWith('fail');
    await tap('Purchase');
    await see('The purchase did not go through');
    billing.setMode('works');
    await tap('Purchase');
    expect(await setup()).toBeOnTheScreen();
  });

  test('waiting for approval: the app opens by itself once it is given', async () => {
    launchWith('approval');
    await tap('Purchase');
    await see('Waiting for approval');
    await billing.approve();
    expect(await setup()).toBeOnTheScreen();
  });

  test('nothing to restore, until the account has bought on another phone', async () => {
    launch(phone);
    await tap('Restore');
    await see('Nothing to restore');
    await billing.purchase('annual');
    await tap('Restore');
    expect(await setup()).toBeOnTheScreen();
  });

  test('lapsed: the workspace closes, and buying again leads back to the saved server', async () => {
    const { phone: paid } = await connected();
    await paid.billing.lapse();
    await see('Your plan has ended');
    expect(screen.queryByRole('tab')).toBeNull();
    await tap('Purchase');
    expect(await browse()).toBeOnTheScreen();
  });

  test('offline too long: it asks a payer to reconnect, and sells nothing', async () => {
    const { phone: paid } = await connected();
    paid.billing.setMode('offline');
    paid.clock.move(WEEK);
    await see('Reconnect to confirm your purchase');
    await see(/Do not buy again/);
    expect(screen.queryByRole('tab')).toBeNull();
    expect(screen.queryByRole('button', { name: 'Purchase' })).toBeNull();

    await tap('Retry');
    await see('The store cannot be reached');
    paid.billing.setMode('works');
    await tap('Retry');
    expect(await browse()).toBeOnTheScreen();
  });
});
