import { Mutex } from 'async-mutex';

import { createApiClient } from '../api/createApiClient.js';
import { mergeRecords, readRecords } from '../backup/mergeRecords.js';
import { createObservable } from '../createObservable.js';
import { SIGNED_OUT_NAMESPACE } from '../store/openStore.js';
import { resetSyncState } from '../sync/syncState.js';
import { createStoreRegistry } from './createStoreRegistry.js';
import { copySignedOutData, summarizeSignedOutData } from './signedOutData.js';

// Holds `{ user, namespaceToErase? }`. Writing it commits a change of account: records are copied
// before that write and erased after it, so an interruption loses none.
const SESSION_KEY = 'daymoon/session';

/**
 * Owns the current account and its store. In the state, `user` is `null` when signed out, and `api`
 * is the authenticated client, or `null` without a token. After a 401, `user` and `store` remain.
 */
export function createSession({ keyValueStorage: storage, tokenStorage, fetch, apiUrl, createId }) {
  const { getStore, eraseStore } = createStoreRegistry({ storage, createId });
  const { getState, updateState, subscribe } = createObservable({
    store: null,
    loadError: null,
    user: null,
    api: null,
    isFirstLaunch: false,
  });
  const mutex = new Mutex();
  let loadPromise = null;
  let savedSession = { user: null };

  async function saveSession(session) {
    await storage.setItem(SESSION_KEY, JSON.stringify(session));
    savedSession = session;
  }

  async function completePendingErase() {
    const { user, namespaceToErase } = savedSession;
    if (!namespaceToErase) return;
    await eraseStore(namespaceToErase);
    await saveSession({ user });
  }

  /** Removes what a committed change of account left behind. */
  async function cleanUpSession() {
    try {
      await completePendingErase();
      // This also removes a token that the iOS keychain kept across a reinstall.
      if (!savedSession.user) await tokenStorage.deleteToken();
    } catch {
      // The change of account has succeeded, and the next launch repeats the cleanup.
    }
  }

  /** Without `knownToken`, each request reads the token from the keychain until one read succeeds. */
  function createAuthenticatedApi(knownToken) {
    let token = knownToken;
    const isCurrent = () => getState().api === api;

    async function dropToken() {
      if (!isCurrent()) return;
      updateState({ api: null });
      await tokenStorage.deleteToken();
    }

    async function request(method, path, body) {
      token ??= await mutex.runExclusive(() => (isCurrent() ? tokenStorage.getToken() : null));
      return createApiClient({ fetch, apiUrl, token, onUnauthorized: dropToken }).request(method, path, body);
    }

    const api = { request };
    return api;
  }

  /** A rejected keychain read can be temporary, so it does not end the session. */
  function restoreApi() {
    return tokenStorage.getToken().then(
      (token) => token && createAuthenticatedApi(token),
      () => createAuthenticatedApi(),
    );
  }

  async function readSession() {
    const json = await storage.getItem(SESSION_KEY);
    savedSession = json === null ? { user: null } : JSON.parse(json);
    await cleanUpSession();
    const { user } = savedSession;
    const store = await getStore(user?.id ?? SIGNED_OUT_NAMESPACE);
    return { user, store, api: user && (await restoreApi()), isFirstLaunch: json === null };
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
    await saveSession({ user: null });
    updateState({ isFirstLaunch: false });
  }

  /** Takes a sign-in response. Resolves to the result of `summarizeSignedOutData`. */
  async function findSignedOutData({ token, user }) {
    // Renewing the current account's token does not repeat the question.
    if (user.id === getState().user?.id) return null;
    return summarizeSignedOutData({
      signedOutStore: await getStore(SIGNED_OUT_NAMESPACE),
      api: createApiClient({ fetch, apiUrl, token }),
      userId: user.id,
    });
  }

  /**
   * Takes a sign-in response. `shouldAddSignedOutData` moves the signed-out records into the account,
   * after a pull that reports to `onProgress`.
   */
  async function signIn({ token, user }, { shouldAddSignedOutData = false, onProgress } = {}) {
    const store = await getStore(user.id);
    await resetSyncState(store);
    // In this order, an interruption cannot pair one account's token with another account's store.
    const previousUser = getState().user;
    if (previousUser && previousUser.id !== user.id) await saveSession({ user: null });
    await tokenStorage.setToken(token);
    if (shouldAddSignedOutData) {
      await copySignedOutData({
        signedOutStore: await getStore(SIGNED_OUT_NAMESPACE),
        accountStore: store,
        api: createApiClient({ fetch, apiUrl, token }),
        userId: user.id,
        onProgress,
      });
    }
    await saveSession({ user, namespaceToErase: shouldAddSignedOutData ? SIGNED_OUT_NAMESPACE : null });
    updateState({ user, store, api: createAuthenticatedApi(token), isFirstLaunch: false });
    await cleanUpSession();
  }

  async function updateUser(fields) {
    if (getState().user?.id !== fields.id) return;
    const user = { ...getState().user, ...fields };
    await saveSession({ user });
    updateState({ user });
  }

  /**
   * `dataAction` says what happens to the account's records on this device: `hide` keeps them for its
   * next sign-in, `erase` removes them, and `detach` turns them into signed-out data.
   */
  async function signOut({ dataAction = 'hide' } = {}) {
    const { api, store: accountStore, user } = getState();
    if (!user) return;
    const store = await getStore(SIGNED_OUT_NAMESPACE);
    if (dataAction === 'detach') await mergeRecords(store, readRecords(accountStore));
    await saveSession({ user: null, namespaceToErase: dataAction === 'hide' ? null : user.id });
    updateState({ user: null, store, api: null });
    // Signing out must work offline. A token that the server does not revoke here expires unused.
    api?.request('POST', '/auth/logout').catch(() => {});
    await cleanUpSession();
  }

  /** A pending erase goes first: `operation` could otherwise read its records or overwrite its marker. */
  function serializeCalls(operation) {
    return (...args) =>
      mutex.runExclusive(async () => {
        await completePendingErase();
        return operation(...args);
      });
  }

  return {
    getState,
    subscribe,
    publicApi: createApiClient({ fetch, apiUrl }),
    load,
    continueWithoutAccount: serializeCalls(continueWithoutAccount),
    findSignedOutData: serializeCalls(findSignedOutData),
    signIn: serializeCalls(signIn),
    updateUser: serializeCalls(updateUser),
    signOut: serializeCalls(signOut),
  };
}
