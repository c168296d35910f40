import { screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { dayText } from '../../src/shared/format';
import { connected, see, tap } from '../support/app';

async function openSettings() {
  const { phone } = await connected();
  await tap('Settings', 'tab');
  return phone;
}

test('Settings shows Trial, then the plan, then Lifetime, with the store’s date', async () => {
  const { billing } = await openSettings();
  const date = async () => dayText((await billing.getEntitlement()).expiresAt);
  await see('Trial');
  await see(`Annual · Free until ${await date()}`);

  await billing.purchase('monthly');
  await tap('Restore purchases');
  await see('Your purchase is restored');
  await see('Monthly');
  await see(`Paid until ${await date()}`);

  await billing.purchase('lifetime');
  await tap('Restore purchases');
  await see('Lifetime');
  expect(screen.queryByText(/(Free|Paid) until/)).toBeNull();
});

test('a restore that cannot reach the store says so, and keeps the plan', async () => {
  const { billing } = await openSettings();
  billing.setMode('offline');
  await tap('Restore purchases');
  await see('The store cannot be reached');
  expect(screen.getByText('Trial')).toBeOnTheScreen();
});

test('Manage subscription leads to this phone’s store', async () => {
  Linking.openURL.mockResolvedValue(true);
  await openSettings();
  await tap('Manage subscription', 'link');
  expect(Linking.openURL).toHaveBeenLastCalledWith('https://apps.apple.com/account/subscriptions');

  const android = jest.replaceProperty(Platform, 'OS', 'android');
  await tap('Manage subscription', 'link');
  android.restore();
  expect(Linking.openURL).toHaveBeenLastCalledWith(
    'https://play.google.com/store/account/subscriptions',
  );
});
