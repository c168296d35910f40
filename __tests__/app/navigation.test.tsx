import { screen } from '@testing-library/react-native';
import { connected, restart, see, tap } from '../support/app';

test('each tab keeps its own history, and the tab bar stays', async () => {
  const { netbox } = await connected();
  const [site] = netbox.data.endpoints['dcim/sites'].records;
  await tap('Sites');
  await tap(site.display);
  await see('Site');

  await tap('Settings', 'tab');
  await see('Active server');
  expect(screen.queryByText('Site')).toBeNull();

  await tap('Browse', 'tab');
  expect(await screen.findByRole('heading', { name: site.display })).toBeOnTheScreen();
});

test('a restart keeps the purchase and the server', async () => {
  const { phone } = await connected();
  restart(phone);
  expect(await screen.findByRole('button', { name: 'Lab' })).toBeOnTheScreen();
});
