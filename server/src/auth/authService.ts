/** Proves that someone can read an address's mail. Both calls throw a `Refusal` past a limit. */
export type AuthService = {
  sendCode(email: string): Promise<void>;
  /** Says whether the code is right, and if so uses it up. */
  redeemCode(email: string, code: string): Promise<boolean>;
};

export type DeliverCode = (email: string, code: string) => Promise<void>;
