import { z } from 'zod';
import { bestEffort, oneAtATime } from '../shared/promises';
import type { WorkspaceServices } from '../shared/services';
import { storedDocument } from '../shared/storedDocument';

/** Bookkeeping waits this long, so that it never stands between a tap and its screen. */
const SETTLE_MS = 2000;
/** Keeps the ledger itself a small stored value. */
const MOST_ENTRIES = 3000;

interface Holdings {
  key: string;
  maxBytes: number;
  /** What is really there, with its size. `known` saves measuring what the ledger has. */
  survey(known: Map<string, number>): Promise<[name: string, bytes: number][]>;
  evict(names: string[]): Promise<unknown>;
}

/** Holds a store to its size limit by evicting what was least recently used. */
export function createLedger({ storage, clock }: WorkspaceServices, holdings: Holdings) {
  const schema = z.array(z.tuple([z.string(), z.number()]));
  const stored = storedDocument(storage, { key: holdings.key, version: 1, schema });
  const inTurn = oneAtATime();
  /** Sizes by name, least recently used first. */
  let sizes: Map<string, number> | undefined;
  let uses: [name: string, bytes: number | null][] = [];
  let stopTimer: (() => void) | undefined;

  // The app can be ended between a write and its entry here, so the store has the last word.
  async function load() {
    const known = new Map(await bestEffort(stored.read()));
    const found = new Map(await holdings.survey(known));
    return new Map([...[...known].filter(([name]) => found.has(name)), ...found]);
  }

  async function settle() {
    if (uses.length === 0) return;
    sizes ??= await load();
    for (const [name, bytes] of uses.splice(0)) {
      sizes.delete(name);
      if (bytes !== null) sizes.set(name, bytes);
    }
    const entries = [...sizes];
    let total = entries.reduce((sum, [, bytes]) => sum + bytes, 0);
    let evicted = 0;
    while (total > holdings.maxBytes || entries.length - evicted > MOST_ENTRIES) {
      total -= entries[evicted++]?.[1] ?? total;
    }
    if (evicted > 0) await holdings.evict(entries.splice(0, evicted).map(([name]) => name));
    sizes = new Map(entries);
    await stored.write(entries);
  }

  function stopWaiting() {
    stopTimer?.();
    stopTimer = undefined;
  }

  function settleNow() {
    stopWaiting();
    return bestEffort(inTurn(settle));
  }

  return {
    /** Notes that something was used or, with null, removed. */
    note(name: string, bytes: number | null) {
      uses.push([name, bytes]);
      stopTimer ??= clock.after(SETTLE_MS, settleNow);
    },
    settleNow,
    /** Forgets everything, and resolves once nothing more is being written. */
    reset() {
      stopWaiting();
      uses = [];
      return inTurn(async () => {
        sizes = undefined;
      });
    },
  };
}
