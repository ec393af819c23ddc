import { addMonthsToMonth, getMonth, getZonedDate } from '@daymoon/domain';
import { QueryCache, QueryClient } from '@tanstack/react-query';
import { millisecondsInHour } from 'date-fns/constants';
import { dequal } from 'dequal';

import { readDeviceClock } from '../readDeviceClock.js';
import { createCachePersistence } from './createCachePersistence.js';
import { createSharedEventsQuery, getSharedEventsKey, getSharesKey, parseQueryKey } from './queries.js';
import { serializeCache } from './serializeCache.js';
import { listIncomingShares, listOutgoingShares } from './shareSelectors.js';

const ACCESS_DENIED_STATUSES = [403, 404];

// Sync cycles already run on foreground, on reconnect and after failures, so they drive all refetching.
// A `share_update` message invalidates its calendar; `staleTime` only bounds the effect of a lost message.
const QUERY_DEFAULTS = {
  gcTime: Infinity,
  staleTime: millisecondsInHour,
  networkMode: 'always',
  refetchOnWindowFocus: false,
  retry: false,
};

function listOfflineMonths() {
  const { nowMs, timeZone } = readDeviceClock();
  const month = getMonth(getZonedDate(nowMs, timeZone));
  return [month, addMonthsToMonth(month, 1)];
}

/**
 * Keeps the current account's share list and its owners' events in a persisted query cache, and
 * follows `session` and `sync` on its own. Returns `{ queryClient, updateShares }`.
 */
export function createSharingCache({ session, sync, adapters }) {
  const queryClient = new QueryClient({
    queryCache: new QueryCache({ onError: removeDeniedShare }),
    defaultOptions: { queries: QUERY_DEFAULTS },
  });
  const persistence = createCachePersistence({
    queryClient,
    storage: adapters.keyValueStorage,
    serialize: (persistedClient) => serializeCache(persistedClient, listOfflineMonths()),
  });
  let pendingSessionChange = null;

  /** Replaces the share list with `getShares(currentShares)`, and removes the events of ended shares. */
  function updateShares(userId, getShares) {
    if (userId !== session.getState().user?.id) return;
    const currentShares = queryClient.getQueryData(getSharesKey(userId));
    const shares = getShares(currentShares ?? []);
    if (!dequal(shares, currentShares)) queryClient.setQueryData(getSharesKey(userId), shares);

    const acceptedIds = new Set(listIncomingShares(shares, userId, 'accepted').map(({ id }) => id));
    queryClient.removeQueries({
      queryKey: getSharedEventsKey(userId),
      predicate: ({ queryKey }) => !acceptedIds.has(parseQueryKey(queryKey).shareId),
    });
  }

  function removeDeniedShare(error, { queryKey }) {
    if (!ACCESS_DENIED_STATUSES.includes(error.status)) return;
    const { userId, shareId } = parseQueryKey(queryKey);
    updateShares(userId, (shares) => shares.filter(({ id }) => id !== shareId));
  }

  async function applySession() {
    const userId = session.getState().user?.id ?? null;
    try {
      await persistence.switchAccount(userId);
    } catch {
      // The next sync cycle replaces an unreadable cache, and the next launch repeats a failed removal.
    }
    if (!session.getState().api) updateShares(userId, (shares) => listOutgoingShares(shares, userId));
  }

  async function invalidateShare(userId, shareId) {
    const queryKey = getSharedEventsKey(userId, shareId);
    // A response that is in flight may predate the update.
    await queryClient.cancelQueries({ queryKey });
    await queryClient.invalidateQueries({ queryKey, refetchType: 'none' });
  }

  /** A failure stays in its query's state, where the screens show it and the next cycle finds it. */
  function fetchStaleEvents(api, acceptedShares) {
    const offlineQueries = listOfflineMonths().flatMap((month) =>
      acceptedShares.map((share) => createSharedEventsQuery(api, share, month)),
    );
    return Promise.allSettled([
      ...offlineQueries.map((options) => queryClient.query(options)),
      queryClient.refetchQueries({ type: 'active', stale: true }, { cancelRefetch: false }),
    ]);
  }

  async function applyPull({ shares, messages }) {
    const { user, api } = session.getState();
    await pendingSessionChange;
    const updateMessages = messages.filter(({ kind }) => kind === 'share_update');
    await Promise.all(updateMessages.map(({ shareId }) => invalidateShare(user.id, shareId)));
    if (api !== session.getState().api) return;

    updateShares(user.id, () => shares);
    await fetchStaleEvents(api, listIncomingShares(shares, user.id, 'accepted'));
    await persistence.flushChanges();
  }

  session.subscribe(() => {
    if (session.getState().store) pendingSessionChange = applySession();
  });
  sync.addPullListener(applyPull);

  return { queryClient, updateShares };
}
