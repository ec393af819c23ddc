import { addEventListener, configure } from '@react-native-community/netinfo';

import { createObservable } from '../services/createObservable.js';

/** Returns an observable of `{ isOnline }`. An unknown connection counts as online. */
export function createNetworkStatus() {
  const { getState, updateState, subscribe } = createObservable({ isOnline: true });

  // By default NetInfo polls a third-party URL to test reachability.
  configure({ reachabilityShouldRun: () => false });
  addEventListener(({ isConnected }) => {
    const isOnline = isConnected !== false;
    if (isOnline !== getState().isOnline) updateState({ isOnline });
  });

  return { getState, subscribe };
}
