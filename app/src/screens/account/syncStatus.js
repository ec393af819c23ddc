import { BUILT_IN_UPDATED_AT } from '@daymoon/domain';

import { formatCount } from '../../i18n/format.js';
import { t } from '../../i18n/index.js';
import { ApiError } from '../../services/api/createApiClient.js';
import { listQueuedEntries } from '../../services/sync/syncState.js';

/** Unedited built-in records are queued too, but they are not the user's changes. */
export function countPendingChanges(store) {
  return listQueuedEntries(store).filter(({ record }) => record.updatedAt !== BUILT_IN_UPDATED_AT).length;
}

function getFailureKind(error) {
  if (!(error instanceof ApiError)) return 'deviceError';
  return error.status === 0 ? 'unreachable' : 'serverError';
}

function getStatusKind({ hasToken, isOnline, syncState, pendingCount, rejectedCount }) {
  const { isSyncing, progress, error, lastSyncedAtMs } = syncState;
  if (!hasToken) return 'unauthorized';
  if (!isOnline) return 'offline';
  if (progress) return 'syncing';
  if (error) return getFailureKind(error);
  // A periodic cycle with nothing to upload is not shown, so that the status does not flicker.
  if (lastSyncedAtMs === null || (isSyncing && pendingCount > 0)) return 'syncing';
  if (rejectedCount > 0) return 'rejected';
  return pendingCount > 0 ? 'pending' : 'synced';
}

function formatProgress({ completedCount, totalCount }) {
  return t('account.sync.progress', {
    completed: formatCount(completedCount),
    total: formatCount(totalCount),
  });
}

/** Returns `{ kind, title, detail }` for the most urgent fact about sync. `detail` may be `null`. */
export function getSyncStatus(facts) {
  const { syncState, pendingCount, rejectedCount } = facts;
  const kind = getStatusKind(facts);
  const pendingText = pendingCount > 0 ? t('account.sync.pending', { count: pendingCount }) : null;

  if (kind === 'pending') return { kind, title: pendingText, detail: null };
  const title = t(`account.sync.${kind}`, { count: rejectedCount });
  if (kind !== 'syncing') return { kind, title, detail: pendingText };
  return { kind, title, detail: syncState.progress && formatProgress(syncState.progress) };
}
