import type { AppleCredential } from '@self-care/domain/api/auth';
import { z } from 'zod';
import { findOrCreateUser } from '../../account/accountQueries.ts';
import { Refusal } from '../../http/refusal.ts';
import type { Services } from '../../services.ts';
import { accountAddress } from '../accountAddress.ts';
import { linkAppleId, lockAppleId } from './appleIdQueries.ts';
import { redeemNonce } from './nonceQueries.ts';
import { sealToken } from './sealedToken.ts';

const REFUSED = 'Apple couldn’t confirm that sign-in. Try again, or sign in with your email.';
const NO_ANSWER = 'We couldn’t reach Apple. Try again in a moment, or sign in with your email.';

export type AppleServices = Pick<Services, 'db' | 'appleSignIn' | 'masterKey' | 'now'>;

const appleClaims = z.object({
  sub: z.string(),
  nonce: z.string(),
  email: accountAddress.nullable().catch(null),
  email_verified: z.boolean().or(z.stringbool()).catch(false),
});

function appleIsDown(cause: unknown): never {
  throw new Refusal('unavailable', NO_ANSWER, { cause });
}

/** Gives the user id that a credential opens, or throws a `Refusal`. */
export async function signInWithApple(
  { db, appleSignIn, masterKey, now }: AppleServices,
  { identityToken, authorizationCode }: AppleCredential,
): Promise<string> {
  const payload = await appleSignIn.verifyToken(identityToken).catch(appleIsDown);
  const claims = appleClaims.safeParse(payload).data;
  const isFresh = claims && (await redeemNonce(db, claims.nonce, now()));
  if (!isFresh) throw new Refusal('appleRefused', REFUSED);

  // Deleting the account must revoke this token, and the code that gives it lasts five minutes.
  const subject = claims.sub;
  const refreshToken = await appleSignIn
    .exchangeCode(authorizationCode, subject)
    .catch(appleIsDown);
  if (!refreshToken) throw new Refusal('appleRefused', REFUSED);

  const email = claims.email_verified ? claims.email : null;
  return db.transaction().execute(async (tx) => {
    const linkedUserId = await lockAppleId(tx, subject);
    const userId = linkedUserId ?? (await findOrCreateUser(tx, masterKey, email, now()));
    await linkAppleId(tx, { subject, userId, sealedToken: sealToken(masterKey, refreshToken) });
    return userId;
  });
}
