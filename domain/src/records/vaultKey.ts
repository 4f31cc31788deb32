import { z } from 'zod';

/** A Vault key, wrapped under a key that only the recovery phrase gives. */
export const vaultKey = z.strictObject({
  keyId: z.hex().length(32),
  salt: z.base64().max(100),
  wrappedKey: z.base64().max(200),
});
