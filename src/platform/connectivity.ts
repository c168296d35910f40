import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand';
import type { Connectivity } from '../shared/services';

export function watchConnectivity(): Connectivity {
  // On iOS NetInfo would otherwise call a Google host. It has to be told before the first listener.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const online = createStore<boolean>(() => true);
  // `isConnected` is also false while the kind of network is unknown, as it can be at launch.
  NetInfo.addEventListener(state => online.setState(state.type !== 'none'));
  return { isOnline: online.getState, onChange: online.subscribe };
}
