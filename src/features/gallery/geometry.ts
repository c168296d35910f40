export interface Size {
  width: number;
  height: number;
}

/** Even a small image zooms this far. */
const LEAST_ZOOM_LIMIT = 4;
/** A flick counts for as far as it would carry in this time. */
const FLICK_SECONDS = 0.2;
/** The share of the frame that a swipe has to cover. */
const DECISIVE_SHARE = 0.25;

/** The largest size of the picture's shape that the frame holds. */
export function fitted(picture: Size, frame: Size): Size {
  const scale = Math.min(frame.width / picture.width, frame.height / picture.height);
  return { width: picture.width * scale, height: picture.height * scale };
}

/** A photo zooms until each of its pixels fills a point. */
export const zoomLimit = (pixels: Size, shown: Size) =>
  Math.max(LEAST_ZOOM_LIMIT, pixels.width / shown.width);

/** How far a picture can move off centre, either way, before an edge comes into the frame. */
export function slack(pictureLength: number, frameLength: number) {
  'worklet';
  return Math.max(0, (pictureLength - frameLength) / 2);
}

/** The offset that keeps what is at `focus` there while the scale changes. Both from the centre. */
export function offsetAbout(focus: number, offset: number, scaleChange: number) {
  'worklet';
  return focus - (focus - offset) * scaleChange;
}

/** The direction of a swipe, as 1 or -1. It is 0 for one that fell short or was taken back. */
export function swipeDirection(distance: number, velocity: number, frameLength: number) {
  'worklet';
  const reach = distance + velocity * FLICK_SECONDS;
  const isDecisive = Math.abs(reach) > frameLength * DECISIVE_SHARE && reach * distance > 0;
  return isDecisive ? Math.sign(reach) : 0;
}
