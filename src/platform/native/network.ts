import { addEventListener, configure } from '@react-native-community/netinfo';
import type { NetworkStatus } from '../types';

export function createNetworkStatus(): NetworkStatus {
  // The default reachability check polls a third-party host.
  configure({ reachabilityShouldRun: () => false });
  return {
    // An unknown state (null) counts as connected, so requests are attempted.
    subscribe: listener =>
      addEventListener(state => listener(state.isConnected !== false)),
  };
}
