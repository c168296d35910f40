import fc from 'fast-check';
import { layOut } from '../../src/features/records/pictures/rack/layout';

/** A rack from runs of half units, each of them one device or a gap. */
function rackOf(runs) {
  const holders = runs.flatMap(({ halves, isDevice }, id) =>
    Array(halves).fill(isDevice ? id : null),
  );
  return {
    halves: holders.map((holder, index) => ({
      position: 1 + index / 2,
      front: holder,
      rear: null,
    })),
    mounted: { ...runs.map((_, id) => ({ id })) },
    reservations: [],
  };
}

const racks = halves =>
  fc
    .array(fc.record({ halves, isDevice: fc.boolean() }), { minLength: 1, maxLength: 30 })
    .map(rackOf);

const devicesIn = layout => layout.front.filter(slot => slot.target);
const bottomOf = band => band.top + band.height;

test('everything is to scale, and a target covers its own device and no other target', () => {
  const anyRack = racks(fc.integer({ min: 1, max: 5 }));
  fc.assert(
    fc.property(anyRack, fc.constantFrom(0.85, 1, 1.3, 2), (rack, fontScale) => {
      const layout = layOut(rack, fontScale);
      let taken = 0;
      for (const { stretch, drawn, target } of devicesIn(layout)) {
        expect(drawn.height).toBe(stretch.units * layout.unitHeight);
        expect(drawn.height).toBeGreaterThanOrEqual(16 * fontScale);
        expect(target.top).toBeGreaterThanOrEqual(taken);
        expect(target.top).toBeLessThanOrEqual(drawn.top);
        expect(bottomOf(target)).toBeGreaterThanOrEqual(bottomOf(drawn));
        taken = bottomOf(target);
      }
    }),
  );
});

test('devices of a unit or more always have 44 points to tap', () => {
  fc.assert(
    fc.property(racks(fc.integer({ min: 2, max: 6 })), rack => {
      expect(devicesIn(layOut(rack, 1)).filter(({ target }) => target.height < 44)).toEqual([]);
    }),
  );
});

test('thin devices borrow the open space beside them, so a sparse rack stays small', () => {
  const gap = { halves: 4, isDevice: false };
  const device = halves => ({ halves, isDevice: true });
  expect(layOut(rackOf([gap, device(2), gap]), 1).unitHeight).toBe(24);
  expect(layOut(rackOf([device(2), device(2), device(2)]), 1).unitHeight).toBe(44);
  const pair = layOut(rackOf([gap, device(1), device(1), gap]), 1);
  expect(devicesIn(pair).map(({ target }) => target.height)).toEqual([44, 44]);
});
