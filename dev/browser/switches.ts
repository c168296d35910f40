import { createStore } from 'zustand';
import { persist } from 'zustand/middleware';
import type { StoreMode } from '../billing';

interface Switches {
  storeMode: StoreMode;
  airplaneMode: boolean;
  clockOffset: number;
}

/** The panel's settings for the store and the phone. A reload keeps them. */
export const switches = createStore<Switches>()(
  persist((): Switches => ({ storeMode: 'works', airplaneMode: false, clockOffset: 0 }), {
    name: 'preview-switches',
  }),
);
