import { unitText } from '../records/units';
import { deviceAt, reservationAt } from './rack';
import type { Face, HalfUnit, RackContents, RackDevice, Reservation } from './rack';

type Filling =
  | { holds: 'device'; device: RackDevice; isFullDepth: boolean }
  /** A device that the token may not read. */
  | { holds: 'hidden' }
  | { holds: 'reservation'; reservation: Reservation }
  /** Open on this face, with a half-depth device on the other. */
  | { holds: 'otherFace'; device: RackDevice | undefined }
  | { holds: 'nothing' };

/** Neighbouring half units that hold the same thing. */
export type Stretch = Filling & {
  /** In units from the top of the rack. */
  offset: number;
  units: number;
  /** The position of each of its half units. */
  positions: number[];
  /** Whether any of it is reserved. A device can stand in reserved units. */
  isReserved: boolean;
};

function fillingOf(rack: RackContents, half: HalfUnit, face: Face): Filling {
  const opposite = half[face === 'front' ? 'rear' : 'front'];
  const device = deviceAt(rack, half[face]);
  if (device) return { holds: 'device', device, isFullDepth: opposite === device.id };
  if (half[face] !== null) return { holds: 'hidden' };
  const reservation = reservationAt(rack, half.position);
  if (reservation) return { holds: 'reservation', reservation };
  if (opposite !== null) return { holds: 'otherFace', device: deviceAt(rack, opposite) };
  return { holds: 'nothing' };
}

function subjectOf(filling: Filling) {
  if ('device' in filling) return filling.device;
  return 'reservation' in filling ? filling.reservation : undefined;
}

/** One face of a rack from top to bottom, with no gaps. */
export function stretchesOf(rack: RackContents, face: Face): Stretch[] {
  const stretches: Stretch[] = [];
  rack.halves.forEach((half, index) => {
    const filling = fillingOf(rack, half, face);
    const isReserved = reservationAt(rack, half.position) !== undefined;
    const above = stretches[stretches.length - 1];
    if (above?.holds === filling.holds && subjectOf(above) === subjectOf(filling)) {
      above.units += 0.5;
      above.positions.push(half.position);
      above.isReserved ||= isReserved;
    } else {
      const positions = [half.position];
      stretches.push({ ...filling, offset: index / 2, units: 0.5, positions, isReserved });
    }
  });
  return stretches;
}

/** Such as `U38.5` or `U10–11`. */
export function placeText({ positions }: Stretch): string {
  const first = Math.min(...positions);
  const last = Math.floor(Math.max(...positions));
  return unitText(first) + (last > first ? `–${last}` : '');
}
