/** Apple's side of signing in. Each call throws if Apple cannot be asked. */
export type AppleSignIn = {
  /** Gives an identity token's claims, or null unless Apple made it for this app. */
  verifyToken(identityToken: string): Promise<unknown>;
  /** Gives a refresh token, or null if the code is used, old or another person's. */
  exchangeCode(authorizationCode: string, subject: string): Promise<string | null>;
  revoke(refreshToken: string): Promise<void>;
};
