import { useStore } from 'zustand';
import { useWorkspace } from '../workspace';

/** False in airplane mode, and also where the phone has a network but NetBox does not answer. */
export const useReachable = () => useStore(useWorkspace().reachability, state => state.reachable);
