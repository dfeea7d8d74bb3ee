import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

import type { CipherService } from '@/services/storage/cipher';

const IV_LENGTH = 12;
const TAG_LENGTH = 16;

/** expo-crypto's sealed format (IV, ciphertext, tag) on Node's AES-GCM. */
const cipher: CipherService = {
  generateKey: async () => randomBytes(32).toString('base64'),
  importKey: async (encodedKey) => ({
    async encryptText(plaintext) {
      const iv = randomBytes(IV_LENGTH);
      const aes = createCipheriv('aes-256-gcm', Buffer.from(encodedKey, 'base64'), iv);
      return Buffer.concat([iv, aes.update(plaintext), aes.final(), aes.getAuthTag()]).toString(
        'base64',
      );
    },
    async decryptText(ciphertext) {
      const bytes = Buffer.from(ciphertext, 'base64');
      const aes = createDecipheriv(
        'aes-256-gcm',
        Buffer.from(encodedKey, 'base64'),
        bytes.subarray(0, IV_LENGTH),
      );
      aes.setAuthTag(bytes.subarray(-TAG_LENGTH));
      return Buffer.concat([
        aes.update(bytes.subarray(IV_LENGTH, -TAG_LENGTH)),
        aes.final(),
      ]).toString();
    },
  }),
};

function createMemoryStore() {
  const entries = new Map<string, string>();
  return {
    entries,
    getItem: jest.fn(async (key) => entries.get(key) ?? null),
    setItem: jest.fn(async (key, value) => void entries.set(key, value)),
    removeItem: jest.fn(async (key) => void entries.delete(key)),
    getAllKeys: jest.fn(async () => [...entries.keys()]),
    multiGet: jest.fn(async (keys) => keys.map((key) => [key, entries.get(key)])),
    multiSet: jest.fn(async (pairs) => pairs.forEach(([key, value]) => entries.set(key, value))),
    multiRemove: jest.fn(async (keys) => keys.forEach((key) => entries.delete(key))),
  };
}

export function createFakeStorageServices() {
  return { cipher, keyValueStore: createMemoryStore(), secureStore: createMemoryStore() };
}
