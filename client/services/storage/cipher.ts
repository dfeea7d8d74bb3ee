import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';

/** A ciphertext starts with its 12-byte IV, which is a whole number of base64 groups. */
const ENCODED_IV_LENGTH = 16;

export interface Cipher {
  encryptText(plaintext: string): Promise<string>;
  /** Rejects when `ciphertext` was altered or sealed with another key. */
  decryptText(ciphertext: string): Promise<string>;
}

/** AES-256-GCM. Keys and ciphertexts are base64. */
export interface CipherService {
  generateKey(): Promise<string>;
  importKey(encodedKey: string): Promise<Cipher>;
}

export const cipher: CipherService = {
  async generateKey() {
    const key = await AESEncryptionKey.generate();
    return key.encoded('base64');
  },

  async importKey(encodedKey) {
    const key = await AESEncryptionKey.import(encodedKey, 'base64');
    return {
      async encryptText(plaintext) {
        const sealedData = await aesEncryptAsync(new TextEncoder().encode(plaintext), key);
        return sealedData.combined('base64');
      },
      async decryptText(ciphertext) {
        // On Android, `fromCombined` rejects the base64 string that its type allows.
        const sealedData = AESSealedData.fromParts(
          ciphertext.slice(0, ENCODED_IV_LENGTH),
          ciphertext.slice(ENCODED_IV_LENGTH),
        );
        const bytes = await aesDecryptAsync(sealedData, key);
        // Before Android 10, `bytes` ends with `tagSize` extra zeros.
        const plaintextSize = sealedData.combinedSize - sealedData.ivSize - sealedData.tagSize;
        return new TextDecoder().decode(bytes.subarray(0, plaintextSize));
      },
    };
  },
};
