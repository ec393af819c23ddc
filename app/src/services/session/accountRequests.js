const PATHS_BY_MODE = { signIn: '/auth/login', register: '/auth/register', recover: '/auth/recover' };

/** `mode` is `signIn`, `register` or `recover`. Resolves to the sign-in response that the session takes. */
export async function requestPasswordSignIn(session, mode, fields) {
  const response = await session.publicApi.request('POST', PATHS_BY_MODE[mode], fields);
  return { ...response, isNewAccount: mode === 'register' };
}

/** Resolves to a sign-in response whose user has `providerId`, or to `null` when the user cancels. */
export async function requestSocialSignIn({ session, adapters }, provider) {
  const credential = await adapters.socialAuth.requestIdToken(provider);
  if (!credential) return null;
  const body = { provider: provider.id, ...credential };
  const { token, user } = await session.publicApi.request('POST', '/auth/social', body);
  return { token, user: { ...user, providerId: provider.id } };
}

/** Changes nothing on the device unless the server confirms the deletion. */
export async function deleteAccount({ session, sync }, { shouldKeepData }) {
  const { api } = session.getState();
  if (shouldKeepData) {
    // The server may hold records that this device has not pulled yet.
    await sync.requestSync();
    if (sync.getState().error) throw sync.getState().error;
  }
  await api.request('DELETE', '/account');
  await session.signOut({ dataAction: shouldKeepData ? 'detach' : 'erase' });
}
