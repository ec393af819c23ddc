import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { Appearance } from 'react-native';

import { App } from './App.js';
import { DateTimeField } from './src/adapters/DateTimeField.js';
import { fileGateway } from './src/adapters/fileGateway.js';
import { createNetworkStatus } from './src/adapters/networkStatus.js';
import { tokenStorage } from './src/adapters/tokenStorage.js';

const adapters = {
  apiUrl: process.env.EXPO_PUBLIC_API_URL,
  appearance: Appearance,
  DateTimeField,
  fetch,
  fileGateway,
  keyValueStorage: AsyncStorage,
  networkStatus: createNetworkStatus(),
  tokenStorage,
};

function Root() {
  return <App adapters={adapters} />;
}

preventAutoHideAsync();
fileGateway.deleteSharedFiles();
registerRootComponent(Root);
