import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';

const NONCE_AND_TAG_BYTES = 12 + 16;

/** AES-256-GCM. What is sealed is a random 12-byte nonce, the ciphertext and a 16-byte tag. */
export type Cipher = {
  seal(key: Uint8Array, plain: Uint8Array, associatedData: Uint8Array): Promise<Uint8Array>;
  /** Null for a wrong key, other associated data or a changed byte. */
  open(key: Uint8Array, sealed: Uint8Array, associatedData: Uint8Array): Promise<Uint8Array | null>;
};

export const cipher: Cipher = {
  async seal(keyBytes, plain, additionalData) {
    const key = await AESEncryptionKey.import(keyBytes);
    const sealed = await aesEncryptAsync(plain, key, { additionalData });
    return sealed.combined();
  },
  async open(keyBytes, sealedBytes, additionalData) {
    if (sealedBytes.length < NONCE_AND_TAG_BYTES) return null;
    const key = await AESEncryptionKey.import(keyBytes);
    const sealed = AESSealedData.fromCombined(sealedBytes);
    return aesDecryptAsync(sealed, key, { additionalData }).catch(() => null);
  },
};
