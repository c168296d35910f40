import { useEffect } from 'react';
import {
  clamp,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { space } from '../../../shared/theme';
import { swipeDirection, type Size } from '../geometry';

/** Reanimated skips it where the user has asked for less motion. */
export const GLIDE = { duration: 240, easing: Easing.out(Easing.cubic) };
/** The share of a drag that is followed past the first or the last page. */
const GIVE = 0.3;

export interface Paging {
  index: number;
  count: number;
  onTurn(index: number): void;
  onClose(): void;
}

export type Pager = ReturnType<typeof usePager>['pager'];

/** Slides the row of pages sideways to turn, and down to close. The functions are worklets. */
export function usePager({ width, height }: Size, { index, count, onTurn, onClose }: Paging) {
  /** The page that the row is at or on its way to. A swipe knows it before React does. */
  const goal = useSharedValue(index);
  /** In pages, so that it holds when the phone is turned. */
  const position = useSharedValue(index);
  const drop = useSharedValue(0);
  /** From one page to the next, with the gap between them. */
  const step = width + space.lg;

  useEffect(() => {
    if (goal.get() === index) return;
    goal.set(index);
    position.set(withTiming(index, GLIDE));
  }, [goal, index, position]);

  const rowStyle = useAnimatedStyle(() => ({
    opacity: 1 - drop.get() / height,
    transform: [{ translateY: drop.get() }],
  }));

  function rest() {
    'worklet';
    position.set(withTiming(goal.get(), GLIDE));
    drop.set(withTiming(0, GLIDE));
  }

  function slide(change: number) {
    'worklet';
    const isPastEnd = position.get() < 0 || position.get() > count - 1;
    position.set(position.get() - (change * (isPastEnd ? GIVE : 1)) / step);
  }

  function endSlide(distance: number, velocity: number) {
    'worklet';
    const next = clamp(goal.get() - swipeDirection(distance, velocity, width), 0, count - 1);
    goal.set(next);
    rest();
    scheduleOnRN(onTurn, next);
  }

  function pull(distance: number) {
    'worklet';
    drop.set(clamp(distance, 0, height));
  }

  function endPull(distance: number, velocity: number) {
    'worklet';
    if (swipeDirection(distance, velocity, height) > 0) scheduleOnRN(onClose);
    else rest();
  }

  return { rowStyle, pager: { position, step, rest, slide, endSlide, pull, endPull } };
}
