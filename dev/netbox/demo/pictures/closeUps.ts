import { at, type Item } from '../../dataset';
import type { Device } from '../parts/devices';
import { box, COLOURS, dot, grid, mono, moved, repeat, sans, stroke, type Picture } from './svg';

const { ink, steel, trim, grey, wall, paper, green, yellow, blue, aqua } = COLOURS;
const SIZE = { width: 1200, height: 800 };

const meshDoor = () =>
  box(0, 0, 1200, 800, steel) +
  grid(31, 24, (column, row) => dot(column * 40 + (row % 2) * 20, row * 35, 13, ink));

/** Looks like a bar code, and encodes nothing. */
const bars = (x: number, y: number, text: string) =>
  repeat(56, bar => {
    const width = 3 + ((text.charCodeAt(bar % text.length) + bar) % 3) * 3;
    return box(x + bar * 13, y, width, 110, ink);
  });

const plug = (x: number, y: number, colour: string, bend: number) =>
  stroke(`M${x} ${y + 50} C${x} ${y + 260} ${x + bend / 3} 740 ${x + bend} 830`, colour, 11) +
  box(x - 20, y - 14, 40, 46, wall, 5) +
  box(x - 11, y + 24, 22, 50, colour, 6);

export const assetLabel = (rack: Item): Picture => ({
  ...SIZE,
  draw: () => [
    meshDoor(),
    moved('rotate(-2 600 400)', [
      box(190, 150, 820, 500, paper, 24),
      box(214, 174, 772, 92, '#1f5c4a', 12),
      sans(240, 235, 42, paper, 'Alderwick Outfitters', 'start'),
      sans(960, 235, 34, paper, `Rack ${rack.name}`, 'end'),
      mono(600, 390, 108, ink, rack.asset_tag),
      bars(238, 430, String(rack.asset_tag)),
      mono(238, 604, 30, trim, `S/N ${rack.serial}`, 'start'),
      sans(960, 604, 28, trim, 'Do not remove', 'end'),
    ]),
  ],
});

export const switchPorts = ({ record, hardware }: Device): Picture => ({
  ...SIZE,
  draw() {
    const leads = [yellow, yellow, grey, grey, aqua, yellow, aqua, yellow];
    const centre = (port: number) => 215 + port * 110;
    return [
      box(0, 0, 1200, 800, ink),
      grid(2, 13, (side, row) => box(30 + side * 1110, 20 + row * 60, 30, 30, steel, 4)),
      box(80, 0, 1040, 110, steel, 8),
      box(80, 520, 1040, 280, steel, 8),
      box(80, 124, 1040, 382, trim, 10),
      sans(130, 200, 40, paper, `${hardware.maker} ${hardware.model}`, 'start'),
      box(760, 156, 310, 62, paper, 6),
      mono(915, 200, 36, ink, record.name),
      grid(47, 2, (column, row) => dot(140 + column * 20, 250 + row * 20, 6, steel)),
      ...leads.map(
        (colour, port) =>
          mono(centre(port) - 14, 330, 26, paper, port + 1) +
          dot(centre(port) + 20, 321, 7, port === 5 || port === 6 ? steel : green) +
          box(centre(port) - 44, 348, 88, 62, ink, 6) +
          plug(centre(port), 378, colour, port < 4 ? -260 : 260),
      ),
    ];
  },
});

export const carrierPanel = (circuit: Item): Picture => ({
  ...SIZE,
  draw: () => [
    meshDoor(),
    box(60, 110, 1080, 290, wall, 12),
    grid(2, 2, (side, row) => dot(92 + side * 1016, 142 + row * 226, 11, grey)),
    sans(130, 196, 46, ink, at(circuit, 'provider', 'name'), 'start'),
    sans(1070, 196, 28, trim, 'Meet-me room', 'end'),
    repeat(
      10,
      port =>
        box(134 + port * 96, 262, 68, 62, blue, 6) + box(146 + port * 96, 278, 44, 30, ink, 3),
    ),
    plug(360, 292, yellow, -220),
    stroke('M350 500 Q420 560 500 550', paper, 4),
    moved('rotate(4 740 580)', [
      box(470, 480, 560, 200, yellow, 18),
      dot(502, 566, 11, ink),
      mono(765, 568, 52, ink, circuit.cid),
      mono(765, 630, 34, ink, at(circuit, 'termination_a', 'xconnect_id')),
    ]),
  ],
});
