import { createRemoteJWKSet, errors, type JWTPayload, jwtVerify } from 'jose';

type Options = { keysUrl: string; issuer: string; audience: string; now: () => Date };

/** Gives a token's claims, or null if it is bad. Throws if the issuer's keys cannot be fetched. */
type TokenVerifier = (token: string) => Promise<JWTPayload | null>;

const KEY_FETCH_FAULTS = [errors.JOSEError.code, errors.JWKSTimeout.code, errors.JWKSInvalid.code];

/** For the identity tokens that Apple and Google sign. */
export function createTokenVerifier({ keysUrl, issuer, audience, now }: Options): TokenVerifier {
  const keys = createRemoteJWKSet(new URL(keysUrl));
  const checks = { issuer, audience, algorithms: ['RS256'], requiredClaims: ['exp'] };

  return async (token) => {
    try {
      const { payload } = await jwtVerify(token, keys, { ...checks, currentDate: now() });
      return payload;
    } catch (error) {
      if (error instanceof errors.JOSEError && !KEY_FETCH_FAULTS.includes(error.code)) return null;
      throw error;
    }
  };
}
