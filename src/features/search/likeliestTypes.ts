import { kindOf, MAIN_KINDS } from '../../netbox/kinds';

const FOR_NAMES = ['dcim/devices', 'dcim/sites', 'dcim/racks', 'circuits/circuits', 'dcim/cables'];
const FOR_ADDRESSES = ['ipam/ip-addresses', 'ipam/prefixes', 'dcim/devices'];
const START_OF_ADDRESS = /^(\d{1,3}\.|\[?[\da-f]{4}:)/i;

/** Every searched type, the likeliest to hold the text first: only five calls run at once. */
export function likeliestTypes(text: string): string[] {
  const usual = START_OF_ADDRESS.test(text) ? FOR_ADDRESSES : FOR_NAMES;
  const all = [...usual, ...MAIN_KINDS.map(({ type }) => type)];
  return [...new Set([...all.filter(type => kindOf(type).lookup?.(text)), ...all])];
}
