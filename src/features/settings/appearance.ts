import { z } from 'zod';
import { createStore } from 'zustand';
import { bestEffort } from '../../shared/promises';
import { requiredContext } from '../../shared/requiredContext';
import type { Services } from '../../shared/services';
import { storedDocument } from '../../shared/storedDocument';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
type Choice = (typeof APPEARANCES)[number];

export function createAppearance({ storage, setColorScheme }: Services) {
  const schema = z.enum(APPEARANCES);
  const stored = storedDocument(storage, { key: 'appearance', version: 1, schema });
  const store = createStore<{ choice: Choice; loaded: boolean }>(() => ({
    choice: 'system',
    loaded: false,
  }));
  store.subscribe(({ choice }, before) => choice !== before.choice && setColorScheme(choice));
  return {
    store,
    async load() {
      store.setState({ choice: (await bestEffort(stored.read())) ?? 'system', loaded: true });
    },
    choose(choice: Choice) {
      store.setState({ choice });
      return stored.write(choice);
    },
  };
}

export const [AppearanceContext, useAppearance] =
  requiredContext<ReturnType<typeof createAppearance>>('Appearance');
