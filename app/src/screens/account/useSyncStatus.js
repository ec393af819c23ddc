import { useEffect, useReducer } from 'react';

import { useObservable, useServices, useSession } from '../../contexts/ServicesContext.js';
import { listRejectedEntries } from '../../services/sync/syncState.js';
import { countPendingChanges, getSyncStatus } from './syncStatus.js';

/** Returns the result of `getSyncStatus`, plus `syncState` and `rejectedEntries`. */
export function useSyncStatus() {
  const { sync, adapters } = useServices();
  const { api, store } = useSession();
  const syncState = useObservable(sync);
  const { isOnline } = useObservable(adapters.networkStatus);

  // The queue is counted during render, not in the listener, so a frozen tab adds no cost to an edit.
  const [, requestRender] = useReducer((renderCount) => renderCount + 1, 0);
  useEffect(() => store.subscribe(requestRender), [store]);

  const rejectedEntries = listRejectedEntries(store);
  const status = getSyncStatus({
    hasToken: Boolean(api),
    isOnline,
    syncState,
    pendingCount: countPendingChanges(store),
    rejectedCount: rejectedEntries.length,
  });
  return { ...status, syncState, rejectedEntries };
}
