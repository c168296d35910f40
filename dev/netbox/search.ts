import { at, findRecord, type Dataset, type Item } from './dataset';
import { covers, isSameHost } from './networks';

const TEXT_FIELDS: Record<string, string> = {
  'dcim/sites': 'name facility description physical_address shipping_address comments',
  'dcim/locations': 'name slug facility description comments',
  'dcim/racks': 'name facility_id serial asset_tag description comments',
  'dcim/devices': 'name serial asset_tag description comments',
  'dcim/interfaces': 'name label description',
  'dcim/cables': 'label description',
  'circuits/circuits': 'cid description comments',
  'circuits/circuit-terminations': 'xconnect_id pp_info description',
  'ipam/prefixes': 'prefix description',
  'ipam/ip-addresses': 'dns_name description',
  'ipam/vlans': 'name description',
};

/** NetBox's `q`. It finds no MAC address, and no IPv6 address that is written in full. */
export function textSearch(
  data: Dataset,
  endpoint: string,
  text: string,
): (record: Item) => boolean {
  const wanted = text.toLowerCase();
  const has = (value: unknown) => typeof value === 'string' && value.toLowerCase().includes(wanted);
  const fields = (TEXT_FIELDS[endpoint] ?? 'display description').split(' ');
  const ends = 'circuits/circuit-terminations';

  const besides: Record<string, (record: Item) => boolean> = {
    'dcim/sites': site => [site.asns].flat().some(asn => String(at(asn, 'asn')) === text),
    'dcim/devices': device =>
      has(at(device, 'virtual_chassis', 'name')) ||
      ['primary_ip4', 'primary_ip6'].some(key => isSameHost(text, at(device, key, 'address'))),
    'circuits/circuits': circuit =>
      ['termination_a', 'termination_z']
        .flatMap(side => findRecord(data, ends, at(circuit, side, 'id')) ?? [])
        .some(textSearch(data, ends, text)),
    'ipam/prefixes': prefix => covers(prefix.prefix, text),
    'ipam/ip-addresses': address => String(address.address).startsWith(wanted),
    'ipam/vlans': vlan => String(vlan.vid) === text,
  };
  return record =>
    fields.some(field => has(record[field])) || (besides[endpoint]?.(record) ?? false);
}
