import { pullChanges } from '../../app/src/services/sync/pullChanges.js';
import { uploadChanges } from '../../app/src/services/sync/uploadChanges.js';
import { openTestStore } from '../support/openTestStore.js';

/** A device without screens: the app's store and sync code, with its own storage and clock. */
export async function createSyncClient(api, getNowMs) {
  const { store, storage } = await openTestStore({ getNowMs });

  const client = {
    store,
    async restart() {
      client.store = (await openTestStore({ storage, getNowMs })).store;
    },
    async runSyncCycle(cycleApi = api) {
      await pullChanges({ store: client.store, api: cycleApi });
      await uploadChanges({ store: client.store, api: cycleApi });
    },
  };
  return client;
}

/** Two rounds carry every client's changes to every other client. */
export async function syncClients(clients) {
  for (const client of [...clients, ...clients]) await client.runSyncCycle();
}
