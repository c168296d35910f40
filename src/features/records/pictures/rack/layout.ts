import type { Face, RackContents } from '../../../../netbox/pictures/rack';
import { stretchesOf, type Stretch } from '../../../../netbox/pictures/rackStretches';
import { space, TOUCH_TARGET, typography } from '../../../../shared/theme';

/** The height of the cabinet's roof, and of its plinth. */
export const ROOF = space.md;
export const LEAST_UNIT_HEIGHT = space.xl;
/** A rack is drawn at the first of these at which every name fits and every target is whole. */
const UNIT_HEIGHTS = [LEAST_UNIT_HEIGHT, space.xxl, TOUCH_TARGET];

/** In points from the top of the cabinet. */
export interface Band {
  top: number;
  height: number;
}

export interface Slot {
  stretch: Stretch;
  drawn: Band;
  /** Where a tap counts, for what can be opened. It takes in the open space around a thin device. */
  target?: Band;
}

interface RackLayout extends Record<Face, Slot[]> {
  unitHeight: number;
}

const bottomOf = ({ top, height }: Band) => top + height;
const wanted = (band: Band) => Math.max(band.height, TOUCH_TARGET);

/** Grows each band to a touch target, as evenly as its neighbours allow and never over them. */
function targetsFor(bands: Band[], floor: number): Band[] {
  // From the bottom up: how far down each target may reach and still leave room for those below.
  const limits = new Map<Band, number>();
  bands.reduceRight((room, band) => {
    const limit = Math.max(room, bottomOf(band));
    limits.set(band, limit);
    return Math.min(band.top, limit - wanted(band));
  }, floor);

  let taken = 0;
  return bands.map(band => {
    const limit = limits.get(band) ?? floor;
    const centred = band.top - (wanted(band) - band.height) / 2;
    const top = Math.max(taken, Math.min(centred, limit - wanted(band)));
    taken = Math.min(top + wanted(band), limit);
    return { top, height: taken - top };
  });
}

function slotsAt(unitHeight: number, stretches: Stretch[], units: number): Slot[] {
  const slots = stretches.map(stretch => ({
    stretch,
    drawn: { top: ROOF + stretch.offset * unitHeight, height: stretch.units * unitHeight },
  }));
  const tappable = slots.filter(({ stretch }) => ['device', 'reservation'].includes(stretch.holds));
  const bands = tappable.map(slot => slot.drawn);
  const targets = targetsFor(bands, units * unitHeight + 2 * ROOF);
  return slots.map(slot => ({ ...slot, target: targets[tappable.indexOf(slot)] }));
}

/**
 * Both faces at one scale. A sparse rack is drawn small, to be seen at a glance, and a packed
 * one with a whole touch target for each unit. The scale grows with the user's text size.
 */
export function layOut(rack: RackContents, fontScale: number): RackLayout {
  const units = rack.halves.length / 2;
  const front = stretchesOf(rack, 'front');
  const rear = stretchesOf(rack, 'rear');
  const isRoomy = ({ drawn, target }: Slot) =>
    !target ||
    (target.height >= TOUCH_TARGET && drawn.height >= typography.label.lineHeight * fontScale);

  return UNIT_HEIGHTS.map(height => {
    const unitHeight = Math.ceil(height * Math.max(1, fontScale));
    return {
      unitHeight,
      front: slotsAt(unitHeight, front, units),
      rear: slotsAt(unitHeight, rear, units),
    };
  }).reduce((chosen, larger) =>
    [...chosen.front, ...chosen.rear].every(isRoomy) ? chosen : larger,
  );
}
