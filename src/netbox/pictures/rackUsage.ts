import { ifReadable } from '../failure';
import { getAll } from '../records/pages';
import type { Resource } from '../resource';
import { deviceAt, FACES, reservationAt, type HalfUnit, type RackContents } from './rack';

/** Whether a device type counts towards a rack's utilisation, by id. Unreadable ones are absent. */
type CountedTypes = Record<number, boolean>;

type RackUsage =
  /** `units` are those that NetBox counts as used. */
  | { percent: number; units: number }
  /** `units` are those that hold any device. */
  | { percent: null; units: number; unreadable: 'reservations' | 'devices' | 'deviceTypes' };

/** Only the figure needs this, so the drawing does not wait for it. */
export function countedTypes(rack: RackContents): Resource<CountedTypes> {
  const typeIds = Object.values(rack.mounted).flatMap(device => device.typeId ?? []);
  const id = [...new Set(typeIds)].sort((a, b) => a - b);
  return {
    key: `counted-types:${id.join()}`,
    longLived: true,
    async load(api) {
      if (id.length === 0) return {};
      const params = { id, fields: 'id,exclude_from_utilization' };
      const types = await ifReadable(getAll(api, 'dcim/device-types', params));
      return Object.fromEntries(
        (types ?? []).map(type => [type.number('id'), !type.flag('exclude_from_utilization')]),
      );
    },
  };
}

/** The share of half units that are reserved or hold a counted device on either face. */
export function rackUsage(rack: RackContents, counted: CountedTypes): RackUsage {
  const { halves } = rack;
  const holders = (half: HalfUnit) => FACES.flatMap(face => half[face] ?? []);

  function isUsed(half: HalfUnit): boolean | undefined {
    const verdicts = holders(half).map(holder => {
      const typeId = deviceAt(rack, holder)?.typeId;
      return typeId == null ? undefined : counted[typeId];
    });
    if (reservationAt(rack, half.position) || verdicts.includes(true)) return true;
    return verdicts.includes(undefined) ? undefined : false;
  }

  const inDoubt = halves.filter(half => isUsed(half) === undefined);
  if (rack.reservations && inDoubt.length === 0) {
    const used = halves.filter(isUsed).length;
    return { percent: (used / halves.length) * 100, units: used / 2 };
  }

  const units = halves.filter(half => holders(half).length > 0).length / 2;
  if (inDoubt.flatMap(holders).includes('hidden')) {
    return { percent: null, units, unreadable: 'devices' };
  }
  return { percent: null, units, unreadable: rack.reservations ? 'deviceTypes' : 'reservations' };
}
