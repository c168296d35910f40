import { at, type Item } from '../../dataset';
import type { Device } from '../parts/devices';
import { ROLE_COLOURS, type Hardware } from '../parts/hardware';
import { box, COLOURS, dot, grid, mono, moved, repeat, sans, stroke, type Picture } from './svg';

const { ink, steel, trim, grey, wall, paper, green, yellow, red, blue, aqua } = COLOURS;
const SIZE = { width: 900, height: 1400 };
const [LEFT, TOP, WIDTH, UNIT, UNITS] = [230, 130, 440, 28, 42];

const heightOf = ({ hardware }: Device) => hardware.height * UNIT;
const topOf = (device: Device) =>
  TOP + (UNITS + 1 - Number(device.record.position)) * UNIT - heightOf(device);

const showingAt = (face: string, devices: Device[]) =>
  devices.filter(one => !one.hardware.halfDepth || at(one.record, 'face', 'value') === face);

function cabinet(title: string) {
  const neighbour = (x: number) =>
    box(x, 60, 200, 1280, '#aab4c0', 12) +
    repeat(60, row => box(x + 20, 110 + row * 20, 160, 8, '#98a3b1', 4));
  const rail = (x: number) =>
    box(x, TOP, 26, UNITS * UNIT, steel) +
    repeat(UNITS, row => mono(x + 13, TOP + row * UNIT + 19, 12, grey, UNITS - row));
  return [
    box(0, 0, 900, 1400, wall),
    box(0, 1320, 900, 80, '#bcc5d0'),
    neighbour(-110),
    neighbour(810),
    box(110, 50, 680, 1300, ink, 14),
    box(LEFT, TOP, WIDTH, UNITS * UNIT, '#080b0f'),
    rail(LEFT - 28),
    rail(LEFT + WIDTH + 2),
    box(340, 68, 220, 44, paper, 6),
    sans(450, 100, 28, ink, title),
  ];
}

function faceplate({ bays, role, panel, interfaces = [], consoleLines, height }: Hardware) {
  const tall = height * UNIT;
  if (bays) {
    const blade = (x: number) =>
      grid(5, 12, (column, row) => dot(x + 16 + column * 10, 70 + row * 11, 3, ink)) +
      box(x + 12, 22, 48, 14, ink, 2) +
      dot(x + 36, 50, 4, green);
    return repeat(bays, bay => {
      const x = 120 + bay * 78;
      return bay < bays - 1
        ? box(x, 10, 72, tall - 20, grey, 4) + blade(x)
        : box(x, 10, 72, tall - 20, ink, 4);
    });
  }
  if (role === 'Storage' || role === 'Hypervisor') {
    return grid(6, height, (column, row) => {
      const [x, y] = [120 + column * 52, 5 + row * (UNIT - 2)];
      return (
        box(x, y, 48, 21, steel, 2) +
        box(x + 4, y + 8, 28, 5, grey, 2) +
        dot(x + 40, y + 10, 2.5, aqua)
      );
    });
  }
  const sockets = panel ? panel.trunks * panel.strands : (consoleLines ?? interfaces.length);
  const rows = sockets > 12 ? 2 : 1;
  const pitch = Math.min(26, (312 * rows) / sockets);
  const size = Math.min(13, tall / rows - 5);
  return grid(sockets / rows, rows, (column, row) => {
    const [x, y] = [120 + column * pitch, tall / 2 + (row - rows / 2) * (size + 3) + 1.5];
    const light = !panel && column < sockets / rows / 2 ? box(x + 1, y + 1, 4, 3, green) : '';
    return box(x, y, pitch - 4, size, panel ? blue : ink, 1) + light;
  });
}

function nameTag(device: Device) {
  const middle = Math.min(heightOf(device) / 2, 14);
  return (
    box(12, middle - 5.5, 100, 11, paper, 2) + mono(62, middle + 3.5, 10, ink, device.record.name)
  );
}

const casing = (device: Device, details: string) =>
  moved(`translate(${LEFT} ${topOf(device)})`, [
    box(0, 1, WIDTH, heightOf(device) - 2, trim, 3),
    box(0, 1, 7, heightOf(device) - 2, `#${ROLE_COLOURS[device.hardware.role]}`, 2),
    details,
  ]);

export const rackFront = (rack: Item, devices: Device[]): Picture => ({
  ...SIZE,
  draw: () => [
    ...cabinet(`${rack.name} front`),
    ...showingAt('front', devices).map(one => casing(one, nameTag(one) + faceplate(one.hardware))),
    repeat(3, lead => {
      const [from, to] = [LEFT + 131 + lead * 26, LEFT + 124 + lead * 13];
      return stroke(`M${from} ${TOP + 14} C${from + 50} 230 ${to + 10} 240 ${to} 180`, yellow, 3);
    }),
  ],
});

function backplate(device: Device) {
  const middle = heightOf(device) / 2;
  const radius = Math.min(middle - 5, 30);
  const fan = (x: number) =>
    dot(x, middle, radius, ink) +
    repeat(3, spoke =>
      moved(`rotate(${spoke * 60} ${x} ${middle})`, [
        box(x - radius, middle - 1, radius * 2, 2, trim),
      ]),
    ) +
    dot(x, middle, radius / 3, grey);
  return device.hardware.halfDepth ? faceplate(device.hardware) : repeat(3, n => fan(154 + n * 66));
}

/** A power lead to the strip on each side, and a data lead up to the switches. */
function leads(device: Device, index: number) {
  const y = topOf(device) + heightOf(device) - 12;
  const power = (from: number, to: number, colour: string) =>
    box(from - 9, y - 7, 18, 14, ink, 3) +
    stroke(`M${from} ${y} C${from} ${y + 34} ${to} ${y + 44} ${to} ${y + 8}`, colour, 5) +
    box(to - 10, y - 2, 20, 16, colour, 3);
  const riser = 676 + index * 3;
  const data = `M${LEFT + 368} ${y - 8} H${riser - 24} q24 0 24 -24 V${TOP + 80} q0 -24 -24 -24 h-30`;
  return [
    index > 3 ? stroke(data, aqua, 2.5) : '',
    power(LEFT + 36, 156, red),
    device.hardware.inlets === 2 ? power(LEFT + 404, 744, blue) : '',
  ].join('');
}

export const rackRear = (rack: Item, devices: Device[]): Picture => ({
  ...SIZE,
  draw() {
    const shown = showingAt('rear', devices).sort((a, b) => topOf(a) - topOf(b));
    const strip = (x: number, colour: string, side: string) =>
      box(x - 22, TOP, 44, UNITS * UNIT, steel, 6) +
      box(x - 22, TOP, 44, 44, colour, 6) +
      sans(x, TOP + 32, 26, paper, side) +
      repeat(27, row => box(x - 10, TOP + 70 + row * 40, 20, 16, ink, 3));
    return [
      ...cabinet(`${rack.name} rear`),
      strip(156, red, 'A'),
      strip(744, blue, 'B'),
      ...shown.map(one => casing(one, backplate(one))),
      ...shown.map(leads),
    ];
  },
});
