import { emailSchema } from '@daymoon/domain';
import { createRemoteJWKSet, errors, jwtVerify } from 'jose';

import { ApiError } from '../errors.js';
import { hashText } from '../secrets.js';

/** jose caches the key set, and fetches it again for an unknown key id. */
function createKeyResolver(provider) {
  const resolveRemoteKey = createRemoteJWKSet(new URL(provider.jwksUri));
  return async (header, token) => {
    try {
      return await resolveRemoteKey(header, token);
    } catch (error) {
      if (error instanceof errors.JWKSNoMatchingKey || error instanceof errors.JWKSMultipleMatchingKeys) {
        throw error;
      }
      throw new ApiError('provider_unavailable', `Cannot fetch the keys of provider "${provider.id}"`, {
        cause: error,
      });
    }
  };
}

/** Returns `verifyIdToken(idToken, nonce)`, which resolves to the claims with a normalized `email`. */
export function createIdTokenVerifier(provider) {
  const resolveKey = createKeyResolver(provider);

  async function readVerifiedClaims(idToken) {
    try {
      const { payload } = await jwtVerify(idToken, resolveKey, {
        algorithms: ['RS256'],
        audience: provider.clientId,
        issuer: provider.issuers,
        requiredClaims: ['exp', 'sub'],
      });
      return payload;
    } catch (error) {
      if (!(error instanceof errors.JOSEError)) throw error;
      throw new ApiError('invalid_id_token', `idToken: ${error.message}`);
    }
  }

  return async function verifyIdToken(idToken, nonce) {
    const claims = await readVerifiedClaims(idToken);
    if (claims.nonce !== hashText(nonce)) {
      throw new ApiError('invalid_id_token', 'idToken: the "nonce" claim must be the SHA-256 of nonce');
    }
    const email = emailSchema.safeParse(claims.email).data;
    // Apple sends this claim as a boolean or as a string.
    if (!email || ![true, 'true'].includes(claims.email_verified)) {
      throw new ApiError('email_not_verified', 'idToken must hold a verified e-mail address');
    }
    return { ...claims, email };
  };
}

/** Throws if the nonce of these verified `claims` has been used before. */
export async function consumeNonce(database, claims) {
  const { rowCount } = await database.query(
    'INSERT INTO used_nonces (nonce_hash, expires_at) VALUES ($1, to_timestamp($2)) ON CONFLICT DO NOTHING',
    [claims.nonce, claims.exp],
  );
  if (rowCount === 0) throw new ApiError('invalid_id_token', 'nonce has already been used');
}
