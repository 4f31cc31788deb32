import type { AppleSignIn } from '../../server/src/auth/apple/appleSignIn.ts';

/** Believes any identity token: a real one from a phone, or just its claims as JSON. */
export const fakeAppleSignIn: AppleSignIn = {
  async verifyToken(identityToken) {
    if (identityToken.startsWith('{')) return JSON.parse(identityToken);

    const [, claims] = identityToken.split('.');
    return claims ? JSON.parse(Buffer.from(claims, 'base64url').toString()) : null;
  },
  exchangeCode: async (_code, subject) => `refresh token for ${subject}`,
  revoke: async () => {},
};
