import { Mutex } from 'async-mutex';

import { createObservable } from '../createObservable.js';
import { pullChanges } from './pullChanges.js';
import { uploadChanges } from './uploadChanges.js';

const INITIAL_STATE = {
  isSyncing: false,
  progress: null,
  error: null,
  failureCount: 0,
  lastSyncedAtMs: null,
};

/** Runs sync cycles for the current session, one at a time. `startSyncScheduler` decides when. */
export function createSyncService(session) {
  const { getState, updateState, subscribe } = createObservable(INITIAL_STATE);
  const cycleMutex = new Mutex();
  const pullListeners = new Set();
  let pendingCycle = null;
  let currentApi = session.getState().api;

  session.subscribe(() => {
    if (session.getState().api === currentApi) return;
    currentApi = session.getState().api;
    updateState(INITIAL_STATE);
  });

  async function runCycle() {
    pendingCycle = null;
    const { store, api } = session.getState();
    if (!api) return;
    const isCurrent = () => api === currentApi;
    const updateCycleState = (fields) => isCurrent() && updateState(fields);
    const onProgress = (progress) => updateCycleState({ progress });

    updateCycleState({ isSyncing: true });
    try {
      const pullResult = await pullChanges({ store, api, onProgress });
      if (!isCurrent()) return;
      // A failed upload must not delay a revocation, and a failed listener must not block the queue.
      const results = await Promise.allSettled([
        uploadChanges({ store, api, onProgress }),
        ...[...pullListeners].map(async (listener) => listener(pullResult)),
      ]);
      const failure = results.find(({ status }) => status === 'rejected');
      if (failure) throw failure.reason;
      updateCycleState({ ...INITIAL_STATE, lastSyncedAtMs: Date.now() });
    } catch (error) {
      updateCycleState({
        isSyncing: false,
        progress: null,
        error,
        failureCount: getState().failureCount + 1,
      });
    }
  }

  /** Resolves after a cycle that starts after this call. A failure is reported in the state's `error`. */
  function requestSync() {
    pendingCycle ??= cycleMutex.runExclusive(runCycle);
    return pendingCycle;
  }

  /** `listener` receives `{ shares, messages }` after each complete pull; the cycle awaits it. */
  function addPullListener(listener) {
    pullListeners.add(listener);
    return () => pullListeners.delete(listener);
  }

  return { getState, subscribe, requestSync, addPullListener };
}
