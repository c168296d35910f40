import { colord, extend } from 'colord';
import a11y from 'colord/plugins/a11y';

extend([a11y]);

/** Black or white, whichever reads on a colour from the data. One of them always reaches 4.5:1. */
export const readableOn = (background: string) =>
  colord('#FFFFFF').isReadable(background) ? '#FFFFFF' : '#000000';
