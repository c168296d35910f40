import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import type { Pager } from './usePager';
import type { Zoom } from './useZoom';

/** A thumb does not land twice on one spot. */
const DOUBLE_TAP_SPREAD = 40;

/**
 * What fingers do in the viewer. A drag keeps the meaning that it began with, so moving a zoomed
 * picture stops at its edge, and only a new swipe from there turns the page.
 */
export function useViewerGestures(zoom: Zoom, pager: Pager) {
  const origin = useSharedValue({ x: 0, y: 0 });
  const drag = useSharedValue<'move' | 'turn' | 'close' | null>(null);

  const pan = usePanGesture({
    averageTouches: true,
    onBegin: ({ x, y }) => {
      origin.set({ x, y });
      drag.set(null);
    },
    onActivate: ({ x, y, numberOfPointers }) => {
      const across = x - origin.get().x;
      const isSideways = Math.abs(across) > Math.abs(y - origin.get().y);
      if (numberOfPointers > 1 || drag.get() === 'move') drag.set('move');
      else if (isSideways) drag.set(zoom.canMove(Math.sign(across)) ? 'move' : 'turn');
      else drag.set(zoom.isZoomed() ? 'move' : 'close');
    },
    onUpdate: ({ changeX, changeY, translationY }) => {
      if (drag.get() === 'turn') pager.slide(changeX);
      else if (drag.get() === 'close') pager.pull(translationY);
      else zoom.move(changeX, changeY);
    },
    onDeactivate: ({ canceled, translationX, translationY, velocityX, velocityY }) => {
      if (canceled) pager.rest();
      else if (drag.get() === 'turn') pager.endSlide(translationX, velocityX);
      else if (drag.get() === 'close') pager.endPull(translationY, velocityY);
      else zoom.coast(velocityX, velocityY);
    },
  });

  const pinch = usePinchGesture({
    onActivate: () => {
      // The first finger may have begun a swipe before the second landed.
      drag.set('move');
      pager.rest();
    },
    onUpdate: ({ focalX, focalY, scaleChange }) => zoom.pinch(focalX, focalY, scaleChange),
    onDeactivate: () => zoom.endPinch(),
  });

  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: DOUBLE_TAP_SPREAD,
    onActivate: ({ x, y }) => {
      if (drag.get() === null) zoom.toggle(x, y);
    },
  });

  return useSimultaneousGestures(pan, pinch, doubleTap);
}
