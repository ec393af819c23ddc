import { render } from '@testing-library/react-native';

import { App } from '../../app/App.js';
import { getServices } from '../../app/src/services/getServices.js';
import { createDeviceStorage } from '../support/deviceStorage.js';
import { createTestAdapters } from './createTestAdapters.js';
import { advanceTime } from './interactions.js';

/**
 * Launches the whole app on a device that holds `records` and is signed in to `account`, if given.
 * Pass an earlier launch's `keyValueStorage` instead to simulate a restart.
 */
export async function renderApp({ account, records, fakeApi, keyValueStorage, adapterOverrides } = {}) {
  const storage = keyValueStorage ?? (await createDeviceStorage({ account, records }));
  const adapters = { ...createTestAdapters({ keyValueStorage: storage, fakeApi }), ...adapterOverrides };
  const services = getServices(adapters);
  const { unmount } = render(<App adapters={adapters} />);
  await advanceTime();
  return { adapters, services, unmount, getStore: () => services.session.getState().store };
}
