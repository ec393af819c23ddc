import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { persistQueryClientRestore, persistQueryClientSave } from '@tanstack/react-query-persist-client';
import { Mutex } from 'async-mutex';

import { getKeyPrefix } from '../store/database.js';
import { parseQueryKey } from './queries.js';

const STORAGE_KEY_NAME = 'sharingCache';

// A stored cache with another version is discarded.
const FORMAT_VERSION = '1';

// By default a query is dropped from storage when its refetch fails, although it still has data.
const DEHYDRATE_OPTIONS = { shouldDehydrateQuery: ({ state }) => state.data !== undefined };

function getStorageKey(userId) {
  return `${getKeyPrefix(userId)}${STORAGE_KEY_NAME}`;
}

function isDataChange({ type, action }) {
  return type === 'removed' || (type === 'updated' && ['success', 'invalidate'].includes(action.type));
}

/**
 * Stores `queryClient` under the current account's key after each change. Writes are not throttled,
 * because a background task must be able to await the last one.
 */
export function createCachePersistence({ queryClient, storage, serialize }) {
  const mutex = new Mutex();
  let currentUserId = null;
  let isDirty = false;

  function createPersistOptions(retry) {
    const key = getStorageKey(currentUserId);
    const persister = createAsyncStoragePersister({ storage, key, serialize, retry });
    return { queryClient, persister, buster: FORMAT_VERSION };
  }

  async function writeCache() {
    // The persister reports a failed write only to its `retry` callback.
    let writeError = null;
    const options = createPersistOptions(({ error }) => {
      writeError = error;
    });
    isDirty = false;
    await persistQueryClientSave({ ...options, dehydrateOptions: DEHYDRATE_OPTIONS });
    if (!writeError) return;
    isDirty = true;
    // The previous value may hold a calendar that has been revoked since.
    await options.persister.removeClient();
    throw writeError;
  }

  /** Resolves once every earlier change is stored. */
  function flushChanges() {
    return mutex.runExclusive(async () => {
      if (isDirty && currentUserId) await writeCache();
    });
  }

  async function removeOtherCaches() {
    queryClient.removeQueries({
      predicate: ({ queryKey }) => parseQueryKey(queryKey).userId !== currentUserId,
    });
    const keys = (await storage.getAllKeys()).filter(
      (key) => key.endsWith(`/${STORAGE_KEY_NAME}`) && key !== getStorageKey(currentUserId),
    );
    if (keys.length > 0) await storage.multiRemove(keys);
  }

  /** Removes every other account's cache and restores that of `userId`, which is `null` when signed out. */
  function switchAccount(userId) {
    return mutex.runExclusive(async () => {
      const shouldRestore = userId !== null && userId !== currentUserId;
      currentUserId = userId;
      await Promise.all([
        removeOtherCaches(),
        shouldRestore && persistQueryClientRestore({ ...createPersistOptions(), maxAge: Infinity }),
      ]);
    });
  }

  queryClient.getQueryCache().subscribe((event) => {
    if (!isDataChange(event)) return;
    isDirty = true;
    flushChanges().catch(() => {
      // The cache stays dirty, so the next sync cycle repeats the write and reports its failure.
    });
  });

  return { switchAccount, flushChanges };
}
