import { listQueuedEntries } from './syncState.js';

const POLL_INTERVAL_MS = 30_000;
const EDIT_DEBOUNCE_MS = 1000;
const BASE_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 120_000;

/** Returns the poll interval, or after failures an exponential backoff with up to 50% jitter. */
function getNextDelayMs(failureCount) {
  if (failureCount === 0) return POLL_INTERVAL_MS;
  const backoffMs = Math.min(BASE_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return backoffMs * (1 - Math.random() / 2);
}

/** Syncs now, on reconnect, shortly after an edit and periodically. Returns a function that stops it. */
export function startSyncScheduler({ sync, store, networkStatus }) {
  let cycleTimeoutId;
  let editTimeoutId;
  let isStopped = false;

  async function runCycle() {
    await sync.requestSync();
    clearTimeout(cycleTimeoutId);
    if (!isStopped) cycleTimeoutId = setTimeout(runCycle, getNextDelayMs(sync.getState().failureCount));
  }

  const unsubscribeFromStore = store.subscribe(() => {
    clearTimeout(editTimeoutId);
    editTimeoutId = setTimeout(() => {
      if (listQueuedEntries(store).length > 0) runCycle();
    }, EDIT_DEBOUNCE_MS);
  });
  const unsubscribeFromNetwork = networkStatus.subscribe(() => {
    if (networkStatus.getState().isOnline) runCycle();
  });
  runCycle();

  return () => {
    isStopped = true;
    clearTimeout(cycleTimeoutId);
    clearTimeout(editTimeoutId);
    unsubscribeFromStore();
    unsubscribeFromNetwork();
  };
}
