import { failedWith } from '../../netbox/failure';
import { kindOf, MAIN_KINDS } from '../../netbox/kinds';
import { listPage, PREVIEW_ROWS, recordCount } from '../../netbox/records/lists';
import type { Workspace } from '../../workspace';

const FOR_NAMES = ['dcim/devices', 'dcim/sites', 'dcim/racks', 'circuits/circuits', 'dcim/cables'];
const FOR_ADDRESSES = ['ipam/ip-addresses', 'ipam/prefixes', 'dcim/devices'];
const START_OF_ADDRESS = /^(\d{1,3}\.|\[?[\da-f]{4}:)/i;

/** Every searched type, the likeliest to hold the text first: only five calls run at once. */
function likeliestTypes(text: string): string[] {
  const usual = START_OF_ADDRESS.test(text) ? FOR_ADDRESSES : FOR_NAMES;
  const all = [...usual, ...MAIN_KINDS.map(({ type }) => type)];
  return [...new Set([...all.filter(type => kindOf(type).lookup?.(text)), ...all])];
}

/** Passes over the types whose tiles are locked, unless all are. */
export function typesToSearch(text: string, { failureOf }: Workspace): string[] {
  const all = likeliestTypes(text);
  const unlocked = all.filter(type => !failedWith(failureOf(recordCount(type)), 'forbidden'));
  return unlocked.length > 0 ? unlocked : all;
}

export const matchesIn = (type: string, text: string) =>
  listPage({ type }, { text, limit: PREVIEW_ROWS });
