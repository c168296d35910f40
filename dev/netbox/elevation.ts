import { at, recordsOf, type Dataset, type Item } from './dataset';
import { briefOf, resolve } from './links';
import { mayRead } from './logins';
import { jsonReply, pageReply, type Call, type Reply } from './reply';

const FACES = [
  { value: 'front', label: 'Front' },
  { value: 'rear', label: 'Rear' },
];

/** From the top of the rack to its bottom. */
function halfUnits(rack: Item): number[] {
  const rising = Array.from(
    { length: Number(rack.u_height) * 2 },
    (_, index) => Number(rack.starting_unit) + index / 2,
  );
  return rack.desc_units ? rising : rising.reverse();
}

const mountedOn = (data: Dataset, rack: Item, face: string) =>
  recordsOf(data, 'dcim/devices')
    .filter(device => (device.rack as Item | null)?.id === rack.id && device.position)
    .flatMap(device => {
      const type = resolve(data, device.device_type);
      if (at(device, 'face', 'value') !== face && !type?.is_full_depth) return [];
      const from = Number(device.position);
      return { device, from, to: from + Number(type?.u_height) };
    });

/** One face of a rack, as a paged list of half units. */
export function elevation(call: Call, rack: Item): Reply {
  const asked = call.url.searchParams.get('face') || 'front';
  const face = FACES.find(({ value }) => value === asked);
  if (!face) return jsonReply(400, { face: [`"${asked}" is not a valid choice.`] });
  const mounted = mountedOn(call.data, rack, face.value);
  return pageReply(call, halfUnits(rack), unit => {
    const occupant = mounted.find(({ from, to }) => from <= unit && unit < to)?.device;
    const shown = mayRead(call.login, 'dcim/devices') ? occupant : undefined;
    return {
      id: unit,
      name: `U${unit}`,
      face,
      device: shown ? briefOf(call.data, shown) : null,
      occupied: occupant !== undefined,
      display: `U${unit}`,
      description: shown?.display ?? null,
    };
  });
}
