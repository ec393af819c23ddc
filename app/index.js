import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { Appearance } from 'react-native';

import { App } from './App.js';
import { backgroundTasks } from './src/adapters/backgroundTasks.js';
import { DateTimeField } from './src/adapters/DateTimeField.js';
import { fileGateway } from './src/adapters/fileGateway.js';
import { createNetworkStatus } from './src/adapters/networkStatus.js';
import { createPushGateway } from './src/adapters/pushGateway.js';
import { createSocialAuth } from './src/adapters/socialAuth.js';
import { tokenStorage } from './src/adapters/tokenStorage.js';
import { getServices } from './src/services/getServices.js';
import { runBackgroundSync } from './src/services/runBackgroundSync.js';

const adapters = {
  apiUrl: process.env.EXPO_PUBLIC_API_URL,
  appearance: Appearance,
  DateTimeField,
  fetch,
  fileGateway,
  keyValueStorage: AsyncStorage,
  networkStatus: createNetworkStatus(),
  pushGateway: createPushGateway(AsyncStorage),
  socialAuth: createSocialAuth(),
  tokenStorage,
};

function Root() {
  return <App adapters={adapters} />;
}

preventAutoHideAsync();
fileGateway.deleteSharedFiles();
backgroundTasks.registerTask(() => runBackgroundSync(getServices(adapters)));
registerRootComponent(Root);
