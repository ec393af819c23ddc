import * as SecureStore from 'expo-secure-store';

import { tokenStorage } from './tokenStorage.js';

jest.mock('expo-secure-store', () => ({
  ...jest.requireActual('expo-secure-store'),
  deleteItemAsync: jest.fn(),
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

test('stores the token so that the background task can read it on a locked device', async () => {
  await tokenStorage.setToken('secret');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('daymoon.token', 'secret', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

test('a keychain failure rejects instead of reading as signed out', async () => {
  SecureStore.getItemAsync.mockRejectedValueOnce(new Error('User interaction is not allowed'));

  await expect(tokenStorage.getToken()).rejects.toThrow('User interaction is not allowed');
});

test('deletes the token', async () => {
  await tokenStorage.deleteToken();

  expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith('daymoon.token', expect.anything());
});
