// The entry point of the browser preview: the real app, with fakes for what a browser lacks.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { BackHandler } from 'react-native';

import { App } from '../app/App.js';
import { getServices } from '../app/src/services/getServices.js';
import { createFakePushGateway } from './fakes/createFakePushGateway.js';
import { createFakeTokenStorage } from './fakes/createFakeTokenStorage.js';
import { browserAppearance } from './preview/browserAppearance.js';
import { BrowserDateTimeField } from './preview/BrowserDateTimeField.js';
import { browserFileGateway } from './preview/browserFileGateway.js';
import { createBrowserNetworkStatus } from './preview/createBrowserNetworkStatus.js';
import { createBrowserSocialAuth } from './preview/createBrowserSocialAuth.js';
import { suppressClickAfterDrag } from './preview/suppressClickAfterDrag.js';
import { seedPrivateRecordsOnSignIn } from './seed/seedPrivateRecords.js';

const adapters = {
  // Browser tests start the API on a free port, and pass its address through `localStorage`.
  apiUrl: localStorage.getItem('preview/apiUrl') ?? process.env.EXPO_PUBLIC_API_URL,
  appearance: browserAppearance,
  DateTimeField: BrowserDateTimeField,
  fetch,
  fileGateway: browserFileGateway,
  keyValueStorage: AsyncStorage,
  networkStatus: createBrowserNetworkStatus(),
  pushGateway: createFakePushGateway({
    status: localStorage.getItem('preview/notificationPermission') ?? 'undetermined',
  }),
  socialAuth: createBrowserSocialAuth(),
  tokenStorage: createFakeTokenStorage(AsyncStorage),
};

function Root() {
  return <App adapters={adapters} />;
}

// react-native-web logs an error for each listener, and every sheet adds one.
BackHandler.addEventListener = () => ({ remove() {} });

suppressClickAfterDrag();
seedPrivateRecordsOnSignIn(getServices(adapters).session);
registerRootComponent(Root);
