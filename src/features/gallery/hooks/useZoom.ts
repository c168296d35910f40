import { useEffect, useState } from 'react';
import {
  cancelAnimation,
  clamp,
  useAnimatedReaction,
  useSharedValue,
  withDecay,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { fitted, offsetAbout, slack, zoomLimit, type Size } from '../geometry';
import { GLIDE } from './usePager';

const DOUBLE_TAP_SCALE = 2.5;
/** A pinch that ends below this was meant to zoom all the way out. */
const LEAST_ZOOM = 1.05;

export type Zoom = ReturnType<typeof useZoom>['zoom'];

/** The scale and offset of the picture in view. The functions are worklets, for the gestures. */
export function useZoom(frame: Size, pixels: Size | undefined, index: number) {
  const shown = pixels ? fitted(pixels, frame) : frame;
  const limit = pixels ? zoomLimit(pixels, shown) : 1;
  /** The page that was last zoomed. It shrinks back as it slides out, and the next is left alone. */
  const page = useSharedValue(index);
  const scale = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);

  const [zoomedPage, setZoomedPage] = useState<number | null>(null);
  useAnimatedReaction(
    () => (scale.get() >= LEAST_ZOOM ? page.get() : null),
    (now, before) => {
      if (now !== before) scheduleOnRN(setZoomedPage, now);
    },
  );

  useEffect(() => {
    scale.set(withTiming(1, GLIDE));
    x.set(withTiming(0, GLIDE));
    y.set(withTiming(0, GLIDE));
  }, [frame.height, frame.width, index, limit, scale, x, y]);

  function isZoomed() {
    'worklet';
    return page.get() === index && scale.get() >= LEAST_ZOOM;
  }

  function slackAt(atScale: number) {
    'worklet';
    return {
      x: slack(shown.width * atScale, frame.width),
      y: slack(shown.height * atScale, frame.height),
    };
  }

  function scaleAbout(focusX: number, focusY: number, wanted: number, animated: boolean) {
    'worklet';
    const next = clamp(wanted, 1, limit);
    const change = next / scale.get();
    const room = slackAt(next);
    const nextX = clamp(offsetAbout(focusX - frame.width / 2, x.get(), change), -room.x, room.x);
    const nextY = clamp(offsetAbout(focusY - frame.height / 2, y.get(), change), -room.y, room.y);
    page.set(index);
    scale.set(animated ? withTiming(next, GLIDE) : next);
    x.set(animated ? withTiming(nextX, GLIDE) : nextX);
    y.set(animated ? withTiming(nextY, GLIDE) : nextY);
  }

  function pinch(focusX: number, focusY: number, change: number) {
    'worklet';
    scaleAbout(focusX, focusY, scale.get() * change, false);
  }

  function endPinch() {
    'worklet';
    if (!isZoomed()) scaleAbout(0, 0, 1, true);
  }

  function toggle(focusX: number, focusY: number) {
    'worklet';
    scaleAbout(focusX, focusY, isZoomed() ? 1 : DOUBLE_TAP_SCALE, true);
  }

  function move(changeX: number, changeY: number) {
    'worklet';
    if (!isZoomed()) return;
    // The slack holds only for a scale that stands still.
    cancelAnimation(scale);
    const room = slackAt(scale.get());
    x.set(clamp(x.get() + changeX, -room.x, room.x));
    y.set(clamp(y.get() + changeY, -room.y, room.y));
  }

  function coast(velocityX: number, velocityY: number) {
    'worklet';
    if (!isZoomed()) return;
    const room = slackAt(scale.get());
    x.set(withDecay({ velocity: velocityX, clamp: [-room.x, room.x] }));
    y.set(withDecay({ velocity: velocityY, clamp: [-room.y, room.y] }));
  }

  /** Whether a drag to the right (1) or the left (-1) would bring more of the picture in. */
  function canMove(direction: number) {
    'worklet';
    return isZoomed() && slackAt(scale.get()).x - x.get() * direction > 1;
  }

  return {
    zoomed: zoomedPage === index,
    zoom: { page, scale, x, y, isZoomed, pinch, endPinch, toggle, move, coast, canMove },
  };
}
