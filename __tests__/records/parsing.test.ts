import fc from 'fast-check';
import { demoNetwork } from '../../dev/netbox/demo';
import { kindOf, MAIN_KINDS } from '../../src/netbox/kinds';
import { parseDetail } from '../../src/netbox/records/detail';

const { endpoints } = demoNetwork();

const detailOf = (type, record) => parseDetail(kindOf(type), 1, record);
const changed = (type, change) => detailOf(type, { ...endpoints[type].records[0], ...change });
const fieldsOf = detail => detail.fields.flatMap(group => group.fields);
const uncabled = { cable: null, connected_endpoints_reachable: false };
const metres = { value: 'm', label: 'Meters' };

test.each([
  ['dcim/interfaces', { speed: 100_000_000 }, 'Speed', '100 Gbps'],
  ['dcim/interfaces', { speed: 2_500_000 }, 'Speed', '2.5 Gbps'],
  ['dcim/interfaces', { speed: 0 }, 'Speed', '0 kbps'],
  ['dcim/interfaces', { mtu: 9216 }, 'MTU', '9216'],
  ['dcim/interfaces', { mgmt_only: false }, 'Management only', 'No'],
  ['dcim/interfaces', { mark_connected: true }, 'Path', 'Marked as connected'],
  ['dcim/interfaces', { connected_endpoints_reachable: true }, 'Path', 'Reachable'],
  ['dcim/interfaces', { ...uncabled, type: '1000base-t' }, 'Path', 'Not connected'],
  ['dcim/interfaces', { ...uncabled, type: 'lag' }, 'Path', undefined],
  ['dcim/interfaces', { label: '' }, 'Label', undefined],
  ['circuits/circuits', { commit_rate: 1544 }, 'Commit rate', '1.544 Mbps'],
  ['circuits/circuits', { install_date: '2026-01-01' }, 'Installed', '1 Jan 2026'],
  ['dcim/cables', { length: 1.5, length_unit: metres }, 'Length', '1.5 m'],
  ['dcim/cables', { length: '1.50', length_unit: metres }, 'Length', '1.5 m'],
  ['dcim/cables', { color: 'ffeb3b' }, 'Colour', 'Yellow'],
  ['dcim/cables', { color: '123ABC' }, 'Colour', '#123abc'],
  ['dcim/cables', { type: 'smf-os2' }, 'Type', 'SMF OS2'],
  ['dcim/sites', { latitude: '0.000000', longitude: -4.5 }, 'GPS coordinates', '0, -4.5'],
  ['dcim/devices', { serial: '007' }, 'Serial', '007'],
  ['dcim/rack-reservations', { units: [30, 20, 21, 22] }, 'Units', 'U20–22, U30'],
])('%s with %j: %s reads %s', (type, change, label, text) => {
  expect(fieldsOf(changed(type, change)).find(field => field.label === label)?.value.text).toBe(
    text,
  );
});

test('a half unit keeps its half', () => {
  const { rack } = endpoints['dcim/devices'].records.find(device => device.rack);
  const { parents } = changed('dcim/devices', {
    rack,
    position: '38.50',
    face: { value: 'rear', label: 'Rear' },
  });
  expect(parents.map(link => link.place)).toContain('U38.5 · Rear');
});

test.each([
  ['dcim/devices', { status: { value: 'active', label: 'Aktiv' } }, 'Aktiv', 'green'],
  ['dcim/racks', { status: { value: 'active', label: 'Active' } }, 'Active', 'blue'],
  [
    'dcim/devices',
    { status: { value: 'constructor', label: 'At the vendor' } },
    'At the vendor',
    'gray',
  ],
  ['dcim/interfaces', { enabled: false }, 'Disabled', 'red'],
])('%s with %j has the status %s in %s', (type, change, statusLabel, statusHue) => {
  expect(changed(type, change)).toMatchObject({ statusLabel, statusHue });
});

test.each(['config_context', 'local_context_data', 'auth_key', 'auth_psk', 'preshared_key'])(
  '%s is dropped, at any depth of any type',
  key => {
    const secret = { [key]: 'the-secret' };
    const record = { ...secret, peers: [secret], custom_fields: { facts: secret }, note: 'kept' };
    const stored = JSON.stringify(detailOf('vpn/ike-policies', record));
    expect(stored).toContain('kept');
    expect(stored).not.toContain('the-secret');
  },
);

test('with any one field removed or retyped, the rest still shows', () => {
  const partsOf = detail =>
    [
      ...fieldsOf(detail),
      ...detail.parents.map(link => link.id),
      ...[
        'display',
        'statusLabel',
        'description',
        'comments',
        'tags',
        'customFields',
        'lastUpdated',
      ].map(key => [key, detail[key]]),
    ].map(part => JSON.stringify(part));
  // Some fields feed several values: a unit all its measures, a circuit's end its whole group.
  const reachOf = key => (/^termination_[az]$/.test(key) ? 6 : key === 'outer_unit' ? 3 : 2);
  const anything = fc.oneof(fc.constant(undefined), fc.jsonValue({ maxDepth: 2 }));

  fc.assert(
    fc.property(
      fc.constantFrom(...MAIN_KINDS),
      fc.nat(),
      fc.nat(),
      anything,
      ({ type }, row, column, value) => {
        const { records } = endpoints[type];
        const record = records[row % records.length];
        const key = Object.keys(record)[column % Object.keys(record).length];
        const after = partsOf(detailOf(type, { ...record, [key]: value }));
        const lost = partsOf(detailOf(type, record)).filter(part => !after.includes(part));
        expect(lost.length).toBeLessThanOrEqual(reachOf(key));
        expect(after.join()).not.toMatch(/undefined|NaN|\[object Object\]/);
      },
    ),
    { numRuns: 1500 },
  );
});
