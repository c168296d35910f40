import { screen, waitFor } from '@testing-library/react-native';
import { connected, see, tap, type, visit } from '../support/app';
import { addressOf, one } from '../support/records';

const picture = netbox => one(netbox, 'extras/image-attachments');

const SCREENS = [
  { name: 'Browse', address: () => '/', content: () => '120' },
  {
    name: 'a list',
    address: () => '/dcim/sites',
    content: netbox => one(netbox, 'dcim/sites').name,
  },
  {
    name: 'a detail',
    address: netbox => addressOf(one(netbox, 'ipam/vlans')),
    content: () => 'VLAN ID',
  },
  {
    name: 'Search',
    address: () => '/search',
    act: () => type('Search', 'zzz'),
    content: () => /No matches/,
  },
  { name: 'Bookmarks', address: () => '/bookmarks', content: () => 'No bookmarks yet' },
  {
    name: 'the gallery',
    address: netbox => `${addressOf(picture(netbox).parent)}images/${picture(netbox).id}`,
    content: () => /^\d of \d$/,
  },
];

const TROUBLES = [
  ['a 403', { kind: 'status', status: 403 }, /^Your token cannot read/],
  [
    'a 404',
    { kind: 'status', status: 404 },
    /^(Record no longer exists|This is not NetBox's API)$/,
  ],
  ['a 500', { kind: 'status', status: 500 }, 'The server answered with error 500'],
  ['a timeout', { kind: 'hang' }, 'The server took too long'],
  ['a sign-in page', { kind: 'html', status: 200 }, "This is not NetBox's API"],
  ['a proxy’s 403', { kind: 'html', status: 403 }, 'The server answered with error 403'],
  ['a cut-off body', { kind: 'cutOff' }, /^(No answer from the server|The answer was cut off)$/],
  ['being offline', null, 'You are offline'],
];

describe.each(SCREENS)('$name', ({ address, act, content }) => {
  test.each(TROUBLES)('names %s, and leads on', async (_, fault, message) => {
    const { phone, netbox } = await connected();
    screen.unmount();
    await phone.storage.remove(
      (await phone.storage.keys()).filter(key => key.startsWith('cache/')),
    );
    netbox.behaviour.fault = fault;
    phone.connectivity.setOnline(fault !== null);
    visit(phone, address(netbox));
    await act?.();

    await waitFor(() => {
      if (fault?.kind === 'hang') phone.clock.move(15_000);
      screen.getAllByText(message);
      expect(screen.queryAllByLabelText('Loading').length).toBe(0);
    });
    expect(screen.queryByText(/<html|Sign in to continue/)).toBeNull();

    // The probe stays down, so that it is the user's tap that brings the content.
    netbox.behaviour.fault = { kind: 'hang', match: '/status/' };
    if (fault) await tap(screen.queryByText('Retry') ? 'Retry' : 'Devices');
    else phone.connectivity.setOnline(true);
    await see(content(netbox));
  });
});
