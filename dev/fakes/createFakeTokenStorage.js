const TOKEN_KEY = 'fakeSecureStore/token';

/** Keeps the token unencrypted in `keyValueStorage`. */
export function createFakeTokenStorage(keyValueStorage) {
  return {
    getToken: () => keyValueStorage.getItem(TOKEN_KEY),
    setToken: (token) => keyValueStorage.setItem(TOKEN_KEY, token),
    deleteToken: () => keyValueStorage.removeItem(TOKEN_KEY),
  };
}
