import { Mutex } from 'async-mutex';

import { createApiClient } from '../api/createApiClient.js';
import { countUserRecords, mergeRecords, readRecords } from '../backup/mergeRecords.js';
import { createObservable } from '../createObservable.js';
import { isActiveShare, listOutgoingShares } from '../sharing/shareSelectors.js';
import { SIGNED_OUT_NAMESPACE } from '../store/openStore.js';
import { resetSyncState } from '../sync/syncState.js';
import { createStoreRegistry } from './createStoreRegistry.js';
import { prepareSignedOutRecords } from './signedOutRecords.js';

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

  function saveSession(savedSession) {
    return storage.setItem(SESSION_KEY, JSON.stringify(savedSession));
  }

  /** Removes what a committed change of account left behind. */
  async function cleanUpSession({ user, namespaceToErase }) {
    try {
      if (namespaceToErase) {
        await eraseStore(namespaceToErase);
        await saveSession({ user });
      }
      // This also removes a token that the iOS keychain kept across a reinstall.
      if (!user) await tokenStorage.deleteToken();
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
    const { user, namespaceToErase } = json === null ? { user: null } : JSON.parse(json);
    await cleanUpSession({ user, namespaceToErase });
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

  /**
   * Takes a sign-in response. Resolves to `{ recordCounts, shares }`: the data entered without an
   * account, and the account's shares that would expose it. Resolves to `null` if there is nothing to ask.
   */
  async function findSignedOutData({ token, user, isNewAccount }) {
    if (user.id === getState().user?.id) return null;
    const store = await getStore(SIGNED_OUT_NAMESPACE);
    const recordCounts = countUserRecords(readRecords(store));
    if (Object.values(recordCounts).every((count) => count === 0)) return null;
    if (isNewAccount) return { recordCounts, shares: [] };

    const calendarIds = new Set(store.getRecords('events').map(({ calendarId }) => calendarId));
    const isAffected = (share) => isActiveShare(share) && calendarIds.has(share.calendarId);
    const { shares } = await createApiClient({ fetch, apiUrl, token }).request('GET', '/sync');
    return { recordCounts, shares: listOutgoingShares(shares, user.id).filter(isAffected) };
  }

  /** Takes a sign-in response. `shouldAddSignedOutData` moves the signed-out records into the account. */
  async function signIn({ token, user, isNewAccount }, { shouldAddSignedOutData = false } = {}) {
    const store = await getStore(user.id);
    await resetSyncState(store);
    if (shouldAddSignedOutData) {
      const records = readRecords(await getStore(SIGNED_OUT_NAMESPACE));
      await mergeRecords(store, prepareSignedOutRecords(records, { isNewAccount }));
    }
    // In this order, an interruption cannot pair one account's token with another account's store.
    const previousUser = getState().user;
    if (previousUser && previousUser.id !== user.id) await saveSession({ user: null });
    await tokenStorage.setToken(token);
    const savedSession = { user, namespaceToErase: shouldAddSignedOutData ? SIGNED_OUT_NAMESPACE : null };
    await saveSession(savedSession);
    updateState({ user, store, api: createAuthenticatedApi(token), isFirstLaunch: false });
    await cleanUpSession(savedSession);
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
    const savedSession = { user: null, namespaceToErase: dataAction === 'hide' ? null : user.id };
    await saveSession(savedSession);
    updateState({ user: null, store, api: null });
    // Signing out must work offline. A token that the server does not revoke here expires unused.
    api?.request('POST', '/auth/logout').catch(() => {});
    await cleanUpSession(savedSession);
  }

  function serializeCalls(operation) {
    return (...args) => mutex.runExclusive(() => operation(...args));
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
