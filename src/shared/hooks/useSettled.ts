import { useEffect, useState } from 'react';
import { useServices } from '../services';

const TYPING_PAUSE_MS = 400;

/** The text, once typing has paused. Clearing it takes effect at once. */
export function useSettled(text: string): string {
  const { clock } = useServices();
  const [settled, setSettled] = useState(text);
  useEffect(() => clock.after(text ? TYPING_PAUSE_MS : 0, () => setSettled(text)), [clock, text]);
  return settled;
}
