import { createApiClient } from '../api/createApiClient.js';
import { createObservable } from '../createObservable.js';
import { openStore, SIGNED_OUT_NAMESPACE } from '../store/openStore.js';
import { resetSyncState } from '../sync/syncState.js';

export const SESSION_KEY = 'daymoon/session';

/**
 * Owns the current account and its store. In the state, `user` is `null` when signed out, and `api`
 * is the authenticated client, or `null` without a token. After a 401, `user` and `store` remain.
 */
export function createSession({ keyValueStorage: storage, tokenStorage, fetch, apiUrl, createId }) {
  const publicApi = createApiClient({ fetch, apiUrl });
  const { getState, updateState, subscribe } = createObservable({
    store: null,
    loadError: null,
    user: null,
    api: null,
    isFirstLaunch: false,
  });
  let loadPromise = null;

  function openUserStore(user) {
    return openStore({ storage, createId, namespace: user?.id ?? SIGNED_OUT_NAMESPACE });
  }

  function saveUser(user) {
    return storage.setItem(SESSION_KEY, JSON.stringify({ user }));
  }

  function createAuthenticatedApi(token) {
    async function dropToken() {
      if (getState().api !== api) return;
      updateState({ api: null });
      await tokenStorage.deleteToken();
    }
    const api = createApiClient({ fetch, apiUrl, token, onUnauthorized: dropToken });
    return api;
  }

  async function readSession() {
    const json = await storage.getItem(SESSION_KEY);
    const user = json && JSON.parse(json).user;
    // The iOS keychain can keep a token across a reinstall.
    if (!user) await tokenStorage.deleteToken();
    const token = await tokenStorage.getToken();
    const store = await openUserStore(user);
    return { user, store, api: token && createAuthenticatedApi(token), isFirstLaunch: json === null };
  }

  /** Loads the stored session once. After a failure, which sets `loadError`, the next call retries. */
  function load() {
    loadPromise ??= readSession().then(
      (session) => updateState({ ...session, loadError: null }),
      (loadError) => {
        loadPromise = null;
        updateState({ loadError });
      },
    );
    return loadPromise;
  }

  async function continueWithoutAccount() {
    await saveUser(null);
    updateState({ isFirstLaunch: false });
  }

  /** Takes the response of a sign-in or registration request. */
  async function signIn({ token, user }) {
    const store = getState().user?.id === user.id ? getState().store : await openUserStore(user);
    await resetSyncState(store);
    // In this order, an interruption cannot pair one account's token with another account's store.
    await tokenStorage.deleteToken();
    await saveUser(user);
    await tokenStorage.setToken(token);
    updateState({ user, store, api: createAuthenticatedApi(token), isFirstLaunch: false });
  }

  async function signOut() {
    const store = await openUserStore(null);
    await saveUser(null);
    await tokenStorage.deleteToken();
    updateState({ user: null, store, api: null });
  }

  return { getState, subscribe, publicApi, load, continueWithoutAccount, signIn, signOut };
}
