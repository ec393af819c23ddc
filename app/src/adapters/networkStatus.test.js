import { addEventListener, configure } from '@react-native-community/netinfo';

import { createNetworkStatus } from './networkStatus.js';

jest.mock('@react-native-community/netinfo', () => ({ addEventListener: jest.fn(), configure: jest.fn() }));

test.each([
  [true, true],
  [false, false],
  [null, true],
])('isConnected %s gives isOnline %s', (isConnected, expectedIsOnline) => {
  const networkStatus = createNetworkStatus();
  const [emitState] = addEventListener.mock.lastCall;

  emitState({ isConnected });

  expect(networkStatus.getState()).toEqual({ isOnline: expectedIsOnline });
});

test('disables the reachability requests to a third party', () => {
  createNetworkStatus();

  const [{ reachabilityShouldRun }] = configure.mock.lastCall;
  expect(reachabilityShouldRun()).toBe(false);
});
