export const CALLBACK_PATH = '/auth/callback';

const PROVIDERS = [
  {
    id: 'apple',
    name: 'Apple',
    issuers: ['https://appleid.apple.com'],
    jwksUri: 'https://appleid.apple.com/auth/keys',
    authorizationEndpoint: 'https://appleid.apple.com/auth/authorize',
    responseType: 'code id_token',
    scopes: ['name', 'email'],
  },
  {
    id: 'google',
    name: 'Google',
    issuers: ['https://accounts.google.com', 'accounts.google.com'],
    jwksUri: 'https://www.googleapis.com/oauth2/v3/certs',
    authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
    responseType: 'id_token',
    scopes: ['openid', 'email', 'profile'],
  },
];

/** Lists the identity providers that have a client id. */
export function listConfiguredProviders(clientIdsByProviderId, publicUrl) {
  return PROVIDERS.filter(({ id }) => clientIdsByProviderId[id]).map((provider) => ({
    ...provider,
    clientId: clientIdsByProviderId[provider.id],
    redirectUri: publicUrl.replace(/\/$/, '') + CALLBACK_PATH,
    // The default mode puts the ID token in the URL fragment, which never reaches a server.
    responseMode: 'form_post',
  }));
}
