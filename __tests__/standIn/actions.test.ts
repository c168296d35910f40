import { recordsOf } from '../../dev/netbox/dataset';
import { demoNetwork } from '../../dev/netbox/demo';
import { LOGINS } from '../../dev/netbox/logins';
import { recordsReply } from '../../dev/netbox/records';

const data = demoNetwork();

function ask(record, action, login = LOGINS.field) {
  const url = new URL(record.url + action);
  return JSON.parse(recordsReply({ method: 'GET', url, login, data, pageCap: 1000 }).body);
}

const port = (device, name, endpoint = 'dcim/interfaces') =>
  recordsOf(data, endpoint).find(one => one.device.name === device && one.name === name);

const names = ends => ends.map(end => `${end.device?.name ?? ''} ${end.display}`.trim()).join(', ');
const farEnds = origin => ask(origin, 'trace/').map(([, , far]) => names(far));

describe('a trace', () => {
  test('keeps to its strand of a trunk', () => {
    expect(farEnds(port('ber1-core-01', 'Ethernet2'))).toEqual([
      'ber1-pp-01 Front 2',
      'ber1-pp-02 Rear 1',
      'ber1-core-02 Ethernet2',
    ]);
  });

  test('crosses a circuit', () => {
    expect(farEnds(port('ber1-core-01', 'Ethernet8'))).toEqual([
      'SKF/WAVE #7731: Termination A',
      'chi1-core-01 Ethernet8',
    ]);
  });

  test('reaches a provider network without a cable', () => {
    const [, cable, far] = ask(port('den1-rtr-01', 'Ethernet1'), 'trace/').at(-1);
    expect([cable, names(far)]).toEqual([[], 'Northlight IP-VPN']);
  });

  test('fans out over a breakout, and comes back from one leg', () => {
    expect(ask(port('ber1-leaf-01', 'Ethernet3'), 'trace/')[0][2]).toHaveLength(4);
    const [[near, , far]] = ask(port('ber1-web-02', 'eth0'), 'trace/');
    expect([near, far].map(names)).toEqual(['ber1-web-02 eth0', 'ber1-leaf-01 Ethernet3']);
  });

  test('stops at an unpatched port, a loose end or no cable, and connects nothing', () => {
    const origins = ['Ethernet6', 'Ethernet7', 'Ethernet30'].map(name =>
      port('ber1-core-01', name),
    );
    expect(origins.map(farEnds)).toEqual([
      ['ber1-pp-01 Front 3', 'ber1-pp-02 Rear 1', ''],
      [''],
      [],
    ]);
    expect(origins.map(origin => origin.connected_endpoints)).toEqual([null, null, null]);
  });
});

test('a trunk lists each path through it once from either end', () => {
  const paths = ask(port('ber1-pp-02', 'Rear 1', 'dcim/rear-ports'), 'paths/');

  expect(paths.map(({ path, is_complete }) => [names(path[0]), is_complete]).sort()).toEqual([
    ['ber1-core-01 Ethernet1', true],
    ['ber1-core-01 Ethernet2', true],
    ['ber1-core-01 Ethernet6', false],
    ['ber1-core-02 Ethernet1', true],
    ['ber1-core-02 Ethernet2', true],
  ]);
});

describe('an elevation', () => {
  const racks = recordsOf(data, 'dcim/racks');
  const unit = (id, query, login?) =>
    ask(racks[0], `elevation/?${query}`, login).results.find(one => one.id === id);

  test('has a half-depth device on its own face, and a full-depth one on both', () => {
    const occupants = id => ['front', 'rear'].map(face => unit(id, `face=${face}`).device.name);
    expect(occupants(35)).toEqual(['ber1-con-01', 'ber1-oob-01']);
    expect(occupants(41.5)).toEqual(['ber1-core-01', 'ber1-core-01']);
  });

  test('is paged from the top, whichever way the units count', () => {
    const top = rack => ask(rack, 'elevation/?limit=2').results.map(one => one.name);
    expect(top(racks[0])).toEqual(['U42.5', 'U42']);
    expect(top(racks.find(rack => rack.desc_units))).toEqual(['U1', 'U1.5']);
  });

  test('names no device to a token that may not read devices', () => {
    expect(unit(40, '', LOGINS['racks-only'])).toMatchObject({
      occupied: true,
      device: null,
      description: null,
    });
  });
});
