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

export const emailAddress = z
  .string()
  .normalize('NFKC')
  .trim()
  .toLowerCase()
  .max(254, { error: NOT_ONE_ADDRESS, abort: true })
  .refine(isOneAddress, NOT_ONE_ADDRESS);

/** A pasted code may hold spaces or a hyphen. */
export const signInCode = z
  .string()
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, 'The code has six digits.');

/** POST /auth/email/code, which answers 204 whether or not the address has an account. */
export const codeRequest = z.object({ email: emailAddress });

/** POST /auth/email/session */
export const emailSignInRequest = z.object({ email: emailAddress, code: signInCode });

export const session = z.object({ token: z.string(), userId: z.uuid() });

export type Session = z.infer<typeof session>;
