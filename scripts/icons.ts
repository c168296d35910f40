/** Writes the outlines of the Material Symbols that the app draws. Add a name, then run it. */
import { readFileSync, writeFileSync } from 'node:fs';

const NAMES = `
  account_tree add apartment arrow_back_ios_new broken_image cable cancel check_circle-fill
  chevron_left chevron_right close cloud_off delete dns error grid_view help image info key
  keyboard_arrow_down keyboard_arrow_up lan link_off lock meeting_room open_in_new pin power
  public radio_button_checked radio_button_unchecked route search search_off settings
  settings_ethernet shield star star-fill storage warning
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
