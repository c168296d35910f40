import { colord, extend } from 'colord';
import a11y from 'colord/plugins/a11y';

extend([a11y]);

const carriesWhite = (background: string) => colord('#FFFFFF').isReadable(background);

/** Black or white, whichever reads on a colour from the data. One of them always reaches 4.5:1. */
export const readableOn = (background: string) =>
  carriesWhite(background) ? '#FFFFFF' : '#000000';

/** Black looks muddy on a colour that only just fails to carry white, so that goes a shade deeper. */
export function groundFor(color: string) {
  if (carriesWhite(color)) return color;
  const deeper = colord(color).darken(0.04).toHex();
  return carriesWhite(deeper) ? deeper : color;
}
