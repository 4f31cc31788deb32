import { z } from 'zod';

const NOT_ONE_ADDRESS = 'Enter one email address, like name@example.com.';

// All that mail allows outside quotes, in any script. Nothing here can part or wrap two addresses.
const NAME_PART = /^[\p{L}\p{M}\p{N}!#$%&'*+/=?^_`{|}~-]+$/u;
const DOMAIN_PART = /^(?!-)[\p{L}\p{M}\p{N}-]+(?<!-)$/u;

function isOneAddress(text: string): boolean {
  const [name = '', domain = '', ...rest] = text.split('@');
  if (rest.length > 0 || !/\.\p{L}[^.]+$/u.test(domain)) return false;

  return (
    name.split('.').every((part) => NAME_PART.test(part)) &&
    domain.split('.').every((part) => DOMAIN_PART.test(part))
  );
}

/** Text copied from a contact card or an email can carry marks of direction and zero-width spaces. */
function withoutInvisibles(text: string): string {
  return text.replace(/\p{Cf}/gu, '');
}

/** A number pad set to Arabic or Persian types digits of its own. Both sets start at hex …0. */
function withWesternDigits(text: string): string {
  return text.replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16));
}

const typedText = z.string().normalize('NFKC').overwrite(withoutInvisibles);

export const emailAddress = typedText
  .trim()
  .toLowerCase()
  .max(254, { error: NOT_ONE_ADDRESS, abort: true })
  .refine(isOneAddress, NOT_ONE_ADDRESS);

/** A pasted code may hold spaces or a hyphen. */
export const signInCode = typedText
  .overwrite(withWesternDigits)
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, 'The code has six digits.');

/** POST /auth/email/code, which answers 204 whether or not the address has an account. */
export const codeRequest = z.object({ email: emailAddress });

/** POST /auth/email/session, which answers with a `session` or refuses with `wrongCode`. */
export const emailSignInRequest = z.object({ email: emailAddress, code: signInCode });

/**
 * POST /auth/apple/nonce, with no body. Give the nonce to Apple's sheet as it is, unhashed. It
 * works once, for 10 minutes, so ask for a new one before each try.
 */
export const appleNonce = z.object({ nonce: z.string() });

/** POST /auth/apple/session, which answers with a `session` or refuses with `appleRefused`. */
export const appleCredential = z.object({
  identityToken: z.string().min(1).max(10_000),
  authorizationCode: z.string().min(1).max(1000),
});

/**
 * Send the token as a Bearer header. DELETE /auth/session signs this phone out, and
 * DELETE /auth/other-sessions every other. Both answer 204.
 */
export const session = z.object({ token: z.string(), userId: z.uuid() });

export type AppleCredential = z.infer<typeof appleCredential>;
export type Session = z.infer<typeof session>;
