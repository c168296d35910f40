import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '../services';

const TYPING_PAUSE_MS = 400;

/**
 * The text, once typing has paused. Clearing it takes effect at once. `onSettle` hears of it
 * first, so that a request need not wait for the render.
 */
export function useSettled(text: string, onSettle?: (text: string) => void): string {
  const { clock } = useServices();
  const [settled, setSettled] = useState(text);
  const settle = useEffectEvent(() => {
    onSettle?.(text);
    setSettled(text);
  });
  useEffect(() => clock.after(text ? TYPING_PAUSE_MS : 0, () => settle()), [clock, text]);
  return settled;
}
