import type { Item } from '../../dataset';
import { box, COLOURS, dot, grid, mono, repeat, sans, stroke, type Picture } from './svg';

const { ink, steel, trim, grey, wall, paper, yellow, red, blue } = COLOURS;
const SIZE = { width: 1200, height: 800 };

const tree = (x: number) =>
  box(x - 7, 560, 14, 90, '#6b5340') + dot(x, 520, 62, '#4f9468') + dot(x + 30, 556, 42, '#3f7f57');

const cloud = (x: number, y: number) =>
  box(x, y, 200, 44, paper, 22) + dot(x + 74, y + 4, 36, paper) + dot(x + 124, y + 10, 28, paper);

export const entrance = (site: Item): Picture => ({
  ...SIZE,
  draw: () => [
    box(0, 0, 1200, 800, '#bfdff5'),
    dot(1050, 120, 56, yellow),
    cloud(90, 100),
    cloud(760, 70),
    repeat(5, n => box(250 + n * 140, 186, 100, 50, grey, 4) + dot(300 + n * 140, 210, 16, trim)),
    box(180, 230, 840, 410, wall),
    repeat(28, n => box(192 + n * 30, 250, 6, 390, '#c9d1db')),
    box(168, 226, 864, 24, steel),
    box(230, 290, 470, 84, steel, 6),
    sans(465, 348, 46, paper, site.facility),
    box(230, 440, 470, 200, steel),
    grid(5, 2, (column, row) =>
      box(238 + column * 92, 462 + row * 62, 86, row ? 116 : 56, '#8ec3e6'),
    ),
    box(210, 420, 510, 34, blue, 4),
    sans(465, 445, 22, paper, 'Reception'),
    box(780, 470, 190, 170, trim),
    repeat(8, slat => box(788, 478 + slat * 20, 174, 15, grey)),
    sans(875, 455, 22, ink, 'Loading bay'),
    box(0, 640, 1200, 40, '#b4bcc6'),
    box(0, 680, 1200, 120, trim),
    stroke('M0 742 H1200', paper, 6, '60 50'),
    repeat(6, post => box(250 + post * 84, 618, 12, 46, yellow, 6)),
    tree(84),
    tree(1104),
  ],
});

export const floorPlan = (room: Item): Picture => ({
  ...SIZE,
  draw() {
    const rack = (x: number, y: number, name: string, fill = steel) =>
      box(x, y, 150, 130, fill, 8) + mono(x + 75, y + 78, 38, paper, name);
    const aisle = (y: number, height: number, fill: string, colour: string, name: string) =>
      box(400, y, 560, height, fill, 8) + sans(680, y + height / 2 + 9, 26, colour, name);
    return [
      box(0, 0, 1200, 800, paper),
      repeat(24, line => stroke(`M${line * 50} 0 V800 M0 ${line * 50} H1200`, wall, 2)),
      sans(150, 92, 48, ink, room.name, 'start'),
      mono(1050, 92, 30, trim, room.facility, 'end'),
      stroke('M150 370 V130 H1050 V730 H150 V490', ink, 8),
      stroke('M150 490 H270', ink, 5),
      stroke('M270 490 A120 120 0 0 0 150 370', grey, 3, '8 10'),
      sans(215, 530, 24, trim, 'Door'),
      aisle(160, 64, '#fadbd8', red, 'Hot aisle'),
      aisle(380, 100, '#d6e6fb', blue, 'Cold aisle'),
      aisle(636, 64, '#fadbd8', red, 'Hot aisle'),
      rack(440, 237, 'A01'),
      rack(600, 237, 'A02'),
      rack(440, 493, 'B01'),
      rack(600, 493, 'B02', '#b4bcc6'),
      box(780, 267, 150, 70, yellow, 8),
      sans(855, 310, 22, ink, 'Crash cart'),
    ];
  },
});
