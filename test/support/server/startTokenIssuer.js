import { exportJWK, generateKeyPair, SignJWT } from 'jose';

import { startHttpServer } from '../../../dev/server/httpServer.js';
import { listConfiguredProviders } from '../../../server/src/auth/providers.js';
import { hashText } from '../../../server/src/secrets.js';

/** Signs ID tokens for Google's `providerConfig`, whose key set it replaces with a local one. */
export async function startTokenIssuer() {
  const { privateKey, publicKey } = await generateKeyPair('RS256');
  const keySet = { keys: [await exportJWK(publicKey)] };
  const { url, setRequestHandler, close } = await startHttpServer({ host: '127.0.0.1', port: 0 });
  setRequestHandler((_request, response) => response.end(JSON.stringify(keySet)));

  const [googleConfig] = listConfiguredProviders({ google: 'google-client-id' }, 'https://api.example.com');

  /** `claims` override the valid defaults. */
  function createIdToken({
    email,
    subject = email,
    nonce,
    signingKey = privateKey,
    algorithm = 'RS256',
    ...claims
  }) {
    const defaultClaims = {
      iss: googleConfig.issuers[0],
      aud: googleConfig.clientId,
      exp: Math.floor(Date.now() / 1000) + 600,
      sub: subject,
      nonce: nonce && hashText(nonce),
      email,
      email_verified: true,
    };
    return new SignJWT({ ...defaultClaims, ...claims })
      .setProtectedHeader({ alg: algorithm })
      .sign(signingKey);
  }

  return { providerConfig: { ...googleConfig, jwksUri: url }, createIdToken, close };
}
