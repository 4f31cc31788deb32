import { codeRequest, emailSignInRequest } from '@self-care/domain/api/auth';
import { Refusal } from '../http/refusal.ts';
import { accountAddress } from './accountAddress.ts';
import type { AuthService } from './authService.ts';

/** One wording for every case, so that a stranger cannot tell whether a code is waiting. */
const WRONG_CODE = 'That code is wrong or no longer works. Check it, or ask for a new one.';

export const addressBody = codeRequest.extend({ email: accountAddress });
export const addressAndCodeBody = emailSignInRequest.extend({ email: accountAddress });

/** Uses the code up, or throws a `Refusal`. */
export async function requireCode(auth: AuthService, email: string, code: string): Promise<void> {
  const isRight = await auth.redeemCode(email, code);
  if (!isRight) throw new Refusal('wrongCode', WRONG_CODE);
}
