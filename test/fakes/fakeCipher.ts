import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import { bytesOf } from './bytes';

const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/** Real AES-256-GCM, in the phone's own layout. */
export const fakeCipher = {
  async seal(key, plain, associatedData) {
    const nonce = randomBytes(NONCE_BYTES);
    const cipher = createCipheriv('aes-256-gcm', key, nonce).setAAD(associatedData);
    return bytesOf(nonce, cipher.update(plain), cipher.final(), cipher.getAuthTag());
  },
  async open(key, sealed, associatedData) {
    if (sealed.length < NONCE_BYTES + TAG_BYTES) return null;
    const decipher = createDecipheriv('aes-256-gcm', key, sealed.subarray(0, NONCE_BYTES));
    decipher.setAAD(associatedData).setAuthTag(sealed.subarray(-TAG_BYTES));
    try {
      return bytesOf(decipher.update(sealed.subarray(NONCE_BYTES, -TAG_BYTES)), decipher.final());
    } catch {
      return null;
    }
  },
};
