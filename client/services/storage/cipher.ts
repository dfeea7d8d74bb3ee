import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';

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
        const bytes = await aesDecryptAsync(AESSealedData.fromCombined(ciphertext), key);
        return new TextDecoder().decode(bytes);
      },
    };
  },
};
