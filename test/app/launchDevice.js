import { createDeleteChange, createPutChange } from '@daymoon/domain';

import { getServices } from '../../app/src/services/getServices.js';
import { createDeviceStorage } from '../support/deviceStorage.js';
import { createTestAdapters } from './createTestAdapters.js';

const EDIT_INTERVAL_MS = 1000;

/** Starts the app's services without rendering. Takes the options of `renderApp`. */
export async function launchDevice({ account, records, fakeApi, keyValueStorage, adapterOverrides } = {}) {
  const storage = keyValueStorage ?? (await createDeviceStorage({ account, records }));
  const adapters = { ...createTestAdapters({ keyValueStorage: storage, fakeApi }), ...adapterOverrides };
  const services = getServices(adapters);
  const getStore = () => services.session.getState().store;
  await services.session.load();
  await jest.advanceTimersByTimeAsync(0);

  /** Advances the clock first, so that the edit is later than all earlier ones on every device. */
  async function commitChange(change) {
    await jest.advanceTimersByTimeAsync(EDIT_INTERVAL_MS);
    await getStore().commit(() => [change]);
  }

  return {
    ...services,
    storage,
    getStore,
    getStoredText: () => Object.values(storage.getValues()).join(),
    listEventTitles: () =>
      getStore()
        .getRecords('events')
        .map(({ title }) => title),
    editRecord: (collection, id, fields) =>
      commitChange(createPutChange(collection, { ...getStore().getRecord(collection, id), ...fields })),
    deleteRecord: (collection, id) => commitChange(createDeleteChange(collection, id)),
    restartApp: () => launchDevice({ fakeApi, keyValueStorage: storage }),
  };
}
