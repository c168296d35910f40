export interface Picture {
  width: number;
  height: number;
  /** The SVG elements, back to front. */
  draw(): string[];
}

export const COLOURS = {
  ink: '#151a21',
  steel: '#2b333e',
  trim: '#4a5563',
  grey: '#8c97a5',
  wall: '#dde3ea',
  paper: '#f8f7f2',
  green: '#4ade80',
  yellow: '#f7cf3d',
  red: '#e5534b',
  blue: '#4b83e5',
  aqua: '#45d0d6',
};

export const box = (x: number, y: number, width: number, height: number, fill: string, round = 0) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${round}" fill="${fill}"/>`;

export const dot = (x: number, y: number, radius: number, fill: string) =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;

export const stroke = (path: string, colour: string, width: number, dashes = 'none') =>
  `<path d="${path}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-dasharray="${dashes}" stroke-linecap="round" stroke-linejoin="round"/>`;

const lettering =
  (family: string) =>
  (x: number, y: number, size: number, fill: string, words: unknown, anchor = 'middle') =>
    `<text x="${x}" y="${y}" font-family="${family}" font-size="${size}" fill="${fill}" text-anchor="${anchor}">${words}</text>`;

export const sans = lettering('IBM Plex Sans');
export const mono = lettering('IBM Plex Mono');

export const repeat = (count: number, draw: (index: number) => string) =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');

export const grid = (columns: number, rows: number, draw: (x: number, y: number) => string) =>
  repeat(rows, row => repeat(columns, column => draw(column, row)));

export const moved = (transform: string, elements: string[]) =>
  `<g transform="${transform}">${elements.join('')}</g>`;
