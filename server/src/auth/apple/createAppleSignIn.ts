import type { KeyObject } from 'node:crypto';
import { decodeJwt, SignJWT } from 'jose';
import { z } from 'zod';
import { CodedError } from '../../codedError.ts';
import { createTokenVerifier } from '../../keys/tokenVerifier.ts';
import type { AppleSignIn } from './appleSignIn.ts';

const APPLE = 'https://appleid.apple.com';
const TIMEOUT_MS = 10_000;
const SECRET_LIFE_MS = 5 * 60_000;

type Options = {
  bundleId: string;
  teamId: string;
  keyId: string;
  privateKey: KeyObject;
  now: () => Date;
  url?: string;
};

const tokens = z.object({ id_token: z.string(), refresh_token: z.string() });
const oauthError = z.object({ error: z.string() });

export function createAppleSignIn(options: Options): AppleSignIn {
  const { bundleId, teamId, keyId, privateKey, now, url = APPLE } = options;

  function clientSecret(): Promise<string> {
    return new SignJWT({ iss: teamId, sub: bundleId, aud: APPLE })
      .setProtectedHeader({ alg: 'ES256', kid: keyId })
      .setIssuedAt(now())
      .setExpirationTime(new Date(now().getTime() + SECRET_LIFE_MS))
      .sign(privateKey);
  }

  /** Gives the answer's text, or null where Apple says that the code or token is no longer good. */
  async function post(path: string, fields: Record<string, string>): Promise<string | null> {
    const client = { client_id: bundleId, client_secret: await clientSecret() };
    const response = await fetch(url + path, {
      method: 'POST',
      body: new URLSearchParams({ ...client, ...fields }),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    const text = await response.text();
    if (response.ok) return text;
    if (response.status !== 400) throw new CodedError(`HTTP_${response.status}`, 'Apple failed.');

    const { error } = oauthError.parse(JSON.parse(text));
    if (error === 'invalid_grant') return null;
    throw new CodedError(error.toUpperCase(), 'Apple refused the request.');
  }

  const keysUrl = `${url}/auth/keys`;
  return {
    verifyToken: createTokenVerifier({ keysUrl, issuer: APPLE, audience: bundleId, now }),

    async exchangeCode(code, subject) {
      const text = await post('/auth/token', { code, grant_type: 'authorization_code' });
      if (text === null) return null;

      // This identity token came straight from Apple, so its signature needs no check.
      const answer = tokens.parse(JSON.parse(text));
      return decodeJwt(answer.id_token).sub === subject ? answer.refresh_token : null;
    },

    async revoke(token) {
      await post('/auth/revoke', { token, token_type_hint: 'refresh_token' });
    },
  };
}
