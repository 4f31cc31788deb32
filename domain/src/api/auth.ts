import { z } from 'zod';

export const emailAddress = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.email('Enter one email address, like name@example.com.').max(254));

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
