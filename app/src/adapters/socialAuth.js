import { AuthRequest } from 'expo-auth-session';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { openAuthSessionAsync } from 'expo-web-browser';

// Must equal the server's `APP_REDIRECT_URL`.
const APP_REDIRECT_URL = 'daymoon://auth';

const CANCELLATION_CODES = ['access_denied', 'user_cancelled_authorize'];

/** Apple sends the name outside the ID token, as JSON, and on the first sign-in only. */
function parseDisplayName(userJson) {
  const name = userJson && JSON.parse(userJson).name;
  return name ? [name.firstName, name.lastName].filter(Boolean).join(' ') : null;
}

export function createSocialAuth(appRedirectUrl = APP_REDIRECT_URL) {
  /**
   * Opens the sign-in page of `provider`, an item of `GET /auth/providers`. Resolves to
   * `{ idToken, nonce, displayName }`, or `null` when cancelled. The provider receives only the hash
   * of `nonce`, so an intercepted ID token cannot be redeemed.
   */
  async function requestIdToken(provider) {
    const nonce = randomUUID();
    const request = new AuthRequest({
      clientId: provider.clientId,
      redirectUri: provider.redirectUri,
      responseType: provider.responseType,
      scopes: provider.scopes,
      state: randomUUID(),
      usePKCE: false,
      extraParams: {
        nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
        response_mode: provider.responseMode,
      },
    });

    // `request.promptAsync` would wait for `redirectUri`, which is the server's address, not the app's.
    const result = await openAuthSessionAsync(await request.makeAuthUrlAsync(provider), appRedirectUrl);
    if (result.type !== 'success') return null;

    // `parseReturnUrl` also reports a `state` mismatch as `error`.
    const { error, params } = request.parseReturnUrl(result.url);
    if (CANCELLATION_CODES.includes(error?.code)) return null;
    if (error) throw error;
    return { idToken: params.id_token, nonce, displayName: parseDisplayName(params.user) };
  }

  return { requestIdToken };
}
