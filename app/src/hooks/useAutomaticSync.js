import { useEffect } from 'react';

import { useServices, useSession } from '../contexts/ServicesContext.js';
import { useIsForeground } from '../contexts/useIsForeground.js';
import { startSyncScheduler } from '../services/sync/startSyncScheduler.js';

/** Keeps the store in sync while the user is signed in and the app is in the foreground. */
export function useAutomaticSync() {
  const { sync, adapters } = useServices();
  const { store, api } = useSession();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (api && isForeground)
      return startSyncScheduler({ sync, store, networkStatus: adapters.networkStatus });
  }, [sync, adapters, store, api, isForeground]);
}
