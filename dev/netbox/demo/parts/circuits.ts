import type { Item } from '../../dataset';
import type { Draft } from '../draft';
import type { Fields } from '../models/model';
import { connect, LEADS } from './cables';

const SERVICES = {
  wan: {
    provider: 'Northlight Telecom',
    type: 'Managed WAN',
    stem: 'NLT-WAN-',
    network: 'Northlight IP-VPN',
  },
  transit: {
    provider: 'Farreach Transit',
    type: 'IP transit',
    stem: 'FT-IPT-',
    network: 'Farreach AS64496',
  },
  wave: { provider: 'Skerry Fibre', type: 'Wavelength', stem: 'SKF-', network: undefined },
};

export function addProviders(net: Draft) {
  for (const { provider: name, type, network } of Object.values(SERVICES)) {
    const provider = net.add('circuits/providers', { name });
    const account = `AO-${net.between(10_000, 99_999)}`;
    provider.accounts = [net.add('circuits/provider-accounts', { provider, account })];
    net.add('circuits/circuit-types', { name: type });
    if (network) net.add('circuits/provider-networks', { provider, name: network });
  }
}

/** A circuit between two interfaces, or from one into the provider's own network. */
export function addCircuit(
  net: Draft,
  service: keyof typeof SERVICES,
  [a, z]: [Item, Item?],
  fields: Fields,
) {
  const { provider: name, type, stem, network = '' } = SERVICES[service];
  const provider = net.named('circuits/providers', name);
  const circuit = net.add('circuits/circuits', {
    cid: `${stem}${40_200 + net.nextId('circuits/circuits') * 17}`,
    provider,
    provider_account: (provider.accounts as Item[])[0],
    type: net.named('circuits/circuit-types', type),
    tenant: (a.device as Item).tenant,
    install_date: net.dayIn(2023),
    custom_fields: { term_months: net.between(1, 3) * 12 },
    ...fields,
  });
  const addEnd = (term_side: string, port?: Item) => {
    const site = (port?.device as Item | undefined)?.site as Item | undefined;
    const end = net.add('circuits/circuit-terminations', {
      circuit,
      term_side,
      ...net.anyLink('termination', site ?? net.named('circuits/provider-networks', network)),
      ...(site && {
        port_speed: circuit.commit_rate,
        xconnect_id: `XC-${net.between(10_000, 99_999)}`,
        pp_info: `Carrier panel, port ${net.between(1, 24)}`,
      }),
    });
    if (port) connect(net, port, end, { ...LEADS.fibre, length: net.between(8, 40) });
    return end;
  };
  circuit.termination_a = addEnd('A', a);
  circuit.termination_z = addEnd('Z', z);
  return circuit;
}
