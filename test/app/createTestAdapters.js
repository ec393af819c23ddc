import { DateTimeField } from '../../app/src/adapters/DateTimeField.js';
import { createObservable } from '../../app/src/services/createObservable.js';
import { createFakeFileGateway } from '../../dev/fakes/createFakeFileGateway.js';
import { createFakePushGateway } from '../../dev/fakes/createFakePushGateway.js';
import { createFakeSocialAuth } from '../../dev/fakes/createFakeSocialAuth.js';
import { createFakeTokenStorage } from '../../dev/fakes/createFakeTokenStorage.js';
import { API_URL } from '../fakeApi/createFakeApi.js';

/** Requests fail without `fakeApi`, and after `networkStatus.updateState({ isOnline: false })`. */
export function createTestAdapters({ keyValueStorage, fakeApi }) {
  const networkStatus = createObservable({ isOnline: true });

  async function fetchFromFakeApi(url, init) {
    if (!fakeApi || !networkStatus.getState().isOnline)
      throw new Error('fetch failed: the network is unreachable');
    return fakeApi.fetch(url, init);
  }

  return {
    apiUrl: API_URL,
    appearance: { setColorScheme: jest.fn() },
    DateTimeField,
    fetch: fetchFromFakeApi,
    fileGateway: createFakeFileGateway(),
    keyValueStorage,
    networkStatus,
    pushGateway: createFakePushGateway(),
    socialAuth: createFakeSocialAuth(),
    tokenStorage: createFakeTokenStorage(keyValueStorage),
  };
}
