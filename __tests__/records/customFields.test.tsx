import { screen } from '@testing-library/react-native';
import { LOGINS } from '../../dev/netbox/logins';
import { momentText } from '../../src/shared/format';
import { connected, see, tap } from '../support/app';
import { all, copies, one, openRecord, replaceAll, section, textsIn } from '../support/records';

/** Defines the fields, and gives a VLAN that has their values. */
function vlanWith(netbox, fields) {
  const definitions = copies(one(netbox, 'extras/custom-fields'), fields.length, index => {
    const { name, type, value, ...settings } = fields[index];
    const usual = { label: '', group_name: '', weight: 100, choice_set: null };
    return {
      ...usual,
      name,
      type: { value: type, label: type },
      ui_visible: { value: 'always', label: 'Always' },
      ...settings,
    };
  });
  replaceAll(netbox, 'extras/custom-fields', definitions);
  const values = Object.fromEntries(fields.map(({ name, value }) => [name, value]));
  return Object.assign(one(netbox, 'ipam/vlans'), { custom_fields: values });
}

const tiers = netbox =>
  Object.assign(one(netbox, 'extras/custom-field-choice-sets'), {
    extra_choices: [
      ['t1', 'Gold'],
      ['t2', 'Silver'],
    ],
  });

const HIDDEN = {
  name: 'cursor',
  type: 'text',
  value: 'hidden-value',
  ui_visible: { value: 'hidden', label: 'Hidden' },
};

test('all 13 types read as their admin meant them', async () => {
  const { phone, netbox } = await connected();
  const choice_set = tiers(netbox);
  const [first, second, third] = all(netbox, 'circuits/circuits').map(({ id, url, display }) => ({
    id,
    url,
    display,
  }));
  const cases = [
    ['text', '2027-01-02', ['2027-01-02']],
    ['longtext', 'Drain first', null],
    ['integer', 0, ['0']],
    ['decimal', '1.50', ['1.5']],
    ['boolean', false, ['No']],
    ['date', '2028-03-01', ['1 Mar 2028']],
    ['datetime', '2026-11-30T23:30:00Z', [momentText('2026-11-30T23:30:00Z')]],
    ['url', 'https://contracts.example.test/1', ['https://contracts.example.test/1']],
    ['json', { id: 7, display: 'no record' }, ['{\n  "id": 7,\n  "display": "no record"\n}']],
    ['select', 't1', ['Gold']],
    [
      'multiselect',
      ['t2', { value: 't9', label: 'Bronze' }, 'retired'],
      ['Silver, Bronze, retired'],
    ],
    ['object', first, [first.display]],
    ['multiobject', [second, third], [second.display, third.display]],
  ];
  const fields = cases.map(([type, value]) => ({
    name: type,
    type,
    value,
    choice_set,
    group_name: type,
  }));
  await openRecord(phone, vlanWith(netbox, fields));
  for (const [type, value, texts] of cases) {
    const shown = await section(`Custom fields · ${type}`);
    (texts ?? [value]).forEach(text => expect(shown.getByText(text)).toBeOnTheScreen());
  }
  await tap(first.display);
  await see('Circuit');
});

test('they follow the admin’s labels and order, and a hidden one stays hidden', async () => {
  const { phone, netbox } = await connected();
  const vlan = vlanWith(netbox, [
    { name: 'cost_centre', type: 'text', value: 'NL-1', weight: 200 },
    { name: 'z', label: 'Contract', type: 'text', value: 'C-9', weight: 10 },
    { name: 'unset', type: 'text', value: null },
    HIDDEN,
  ]);
  await openRecord(phone, vlan);
  expect(textsIn(await section('Custom fields'))).toEqual([
    'Custom fields',
    'Contract',
    'C-9',
    'Cost centre',
    'NL-1',
  ]);
});

test.each([{ kind: 'hang' }, { kind: 'status', status: 500 }])(
  'none shows while the definitions meet %j',
  async fault => {
    const { phone, netbox } = await connected();
    netbox.behaviour.fault = { ...fault, match: '/custom-fields/' };
    await openRecord(phone, vlanWith(netbox, [HIDDEN]));
    await see(fault.status ? /error 500/ : 'Custom fields');
    expect(screen.queryByText(HIDDEN.value)).toBeNull();
  },
);

test('without permission for the definitions, keys are tidied', async () => {
  const { phone, netbox } = await connected({ token: LOGINS['ten-types'].token });
  const vlan = vlanWith(netbox, [
    { name: 'support_tier', label: 'Tier', type: 'select', value: { value: 't1', label: 'Gold' } },
    { name: 'warranty_end', type: 'date', value: '2028-03-01' },
  ]);
  await openRecord(phone, vlan);
  expect(textsIn(await section('Custom fields'))).toEqual([
    'Custom fields',
    'Support tier',
    'Gold',
    'Warranty end',
    '1 Mar 2028',
  ]);
});

test('a choice from one of NetBox’s own lists is looked up by itself', async () => {
  const { phone, netbox } = await connected();
  const choice_set = Object.assign(tiers(netbox), {
    base_choices: { value: 'IATA', label: 'IATA' },
  });
  // As on a real server, only `/choices/` has the labels of a base list.
  const { transport } = phone;
  phone.transport = async request => {
    const answer = await transport(request);
    return { ...answer, body: answer.body.replace('["t1","Gold"],', '') };
  };
  await openRecord(
    phone,
    vlanWith(netbox, [{ name: 'airport', type: 'select', value: 't1', choice_set }]),
  );
  expect(await see('Gold')).toBeOnTheScreen();
});

test('a hidden field that is newer than the loaded definitions stays hidden', async () => {
  const { phone, netbox } = await connected();
  const old = { name: 'contract', type: 'text', value: 'C-9' };
  await openRecord(phone, vlanWith(netbox, [old]));
  await see('C-9');

  netbox.behaviour.fault = { kind: 'hang', match: '/custom-fields/' };
  await openRecord(phone, vlanWith(netbox, [{ ...old, value: 'C-10' }, HIDDEN]));
  await see('C-10');
  expect(screen.queryByText(HIDDEN.value)).toBeNull();
});
