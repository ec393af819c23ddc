import { MAX_BATCH_RECORDS, MAX_BODY_BYTES } from '@daymoon/domain';

import { splitByJsonSize } from '../store/chunks.js';
import { listQueuedEntries } from './syncState.js';

// The margin covers the JSON around the records.
const MAX_BATCH_BYTES = MAX_BODY_BYTES * 0.9;

function buildRequestBody(batch) {
  const body = {};
  for (const { collection, record } of batch) {
    if (collection === 'settings') body.settings = record;
    else (body[collection] ??= []).push(record);
  }
  return body;
}

function findRejection(rejectedRecords, { collection, record }) {
  // Settings have no id on the server.
  const rejection = rejectedRecords.find(
    (item) => item.collection === collection && (collection === 'settings' || item.id === record.id),
  );
  return rejection && { code: rejection.code, message: rejection.message };
}

/** A record that was edited during the request is a new object, and stays queued. */
function listBatchUpdates(store, batch, rejectedRecords) {
  return batch
    .filter(({ collection, record }) => store.getEntry(collection, record.id).record === record)
    .map(({ collection, record }) => {
      const rejection = findRejection(rejectedRecords, { collection, record });
      return { collection, id: record.id, entry: rejection ? { record, rejection } : { record } };
    });
}

/** Uploads until the queue is empty. Calls `onProgress` with `{ completedCount, totalCount }` between batches. */
export async function uploadChanges({ store, api, onProgress }) {
  let completedCount = 0;
  let queuedEntries = listQueuedEntries(store);
  while (queuedEntries.length > 0) {
    if (completedCount > 0)
      onProgress?.({ completedCount, totalCount: completedCount + queuedEntries.length });
    const [batch] = splitByJsonSize(queuedEntries.slice(0, MAX_BATCH_RECORDS), MAX_BATCH_BYTES);
    const { rejectedRecords } = await api.request('PUT', '/events/batch', buildRequestBody(batch));
    await store.writeEntries(() => listBatchUpdates(store, batch, rejectedRecords));
    completedCount += batch.length;
    queuedEntries = listQueuedEntries(store);
  }
}
