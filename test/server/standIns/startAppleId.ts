import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { type JWTPayload, jwtVerify } from 'jose';
import { createAppleSignIn } from '../../../server/src/auth/apple/createAppleSignIn.ts';
import { type Answer, type Call, startLoopback } from './startLoopback.ts';
import { createTokenIssuer } from './tokenIssuer.ts';

const APPLE = 'https://appleid.apple.com';
const APP = { bundleId: 'com.example.selfcare', teamId: 'TEAM', keyId: 'KEY' };

const issuer = await createTokenIssuer();
const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });

async function isOurClient(form: Record<string, string>, currentDate: Date): Promise<boolean> {
  const checks = { issuer: APP.teamId, subject: APP.bundleId, audience: APPLE, currentDate };
  const options = { ...checks, algorithms: ['ES256'], requiredClaims: ['iat', 'exp'] };
  const secret = await jwtVerify(form.client_secret, publicKey, options).catch(() => null);
  return form.client_id === APP.bundleId && secret?.protectedHeader.kid === APP.keyId;
}

/** Apple's sign-in service on loopback, with the real adapter pointed at it. */
export async function startAppleId(now: () => Date) {
  const unusedCodes = new Map<string, JWTPayload>();
  const revoked: string[] = [];

  async function answer({ path, body }: Call): Promise<Answer> {
    if (path === '/auth/keys') return [200, issuer.keySet];

    const form = Object.fromEntries(new URLSearchParams(body));
    if (!(await isOurClient(form, now()))) return [400, { error: 'invalid_client' }];
    if (path === '/auth/revoke' && form.token_type_hint === 'refresh_token') {
      revoked.push(form.token);
      return [200];
    }
    if (path !== '/auth/token' || form.grant_type !== 'authorization_code') return [404];

    const claims = unusedCodes.get(form.code);
    if (!claims) return [400, { error: 'invalid_grant' }];
    unusedCodes.delete(form.code);
    return [200, { id_token: await issuer.sign(claims), refresh_token: `refresh-${claims.sub}` }];
  }

  /** What Apple's sheet gives the phone. */
  async function credentialFor(changes: JWTPayload, signer = issuer) {
    const exp = now().getTime() / 1000 + 24 * 3600;
    const claims = { iss: APPLE, aud: APP.bundleId, exp, ...changes };
    const authorizationCode = randomUUID();
    unusedCodes.set(authorizationCode, claims);
    return { identityToken: await signer.sign(claims), authorizationCode };
  }

  const loopback = await startLoopback(answer);
  const appleSignIn = createAppleSignIn({ ...APP, privateKey, now, url: loopback.url });
  return { loopback, appleSignIn, credentialFor, revoked };
}
