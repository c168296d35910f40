/** Writes the outlines of the Material Symbols that the app draws. Add a name, then run it. */
import { readFileSync, writeFileSync } from 'node:fs';

const NAMES = `
  add alt_route apartment arrow_back_ios_new bookmark broken_image cable cancel check
  check_circle-fill chevron_right close cloud_off content_copy delete dns error
  grid_view grid_view-fill help hourglass_top image info key keyboard_arrow_down keyboard_arrow_up lan
  layers lock meeting_room open_in_new pin power public radio_button_checked radio_button_unchecked
  refresh route schedule search search_off settings settings-fill settings_ethernet shield star
  star-fill storage swap_horiz warning account_tree category chevron_left link_off mop credit_card
`
  .trim()
  .split(/\s+/)
  .sort();

const outlines = NAMES.map(name => {
  const svg = readFileSync(`node_modules/@material-symbols/svg-400/rounded/${name}.svg`, 'utf8');
  return [name, /<path d="([^"]+)"/.exec(svg)?.[1]];
});

writeFileSync(
  'src/shared/ui/icons.json',
  `${JSON.stringify(Object.fromEntries(outlines), null, 2)}\n`,
);
