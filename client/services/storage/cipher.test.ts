import { createDecipheriv } from 'node:crypto';

import { aesDecryptAsync } from 'expo-crypto';

import { createFakeStorageServices } from '@/testing/fakes/storage';

import { cipher } from './cipher';

// The members that accept base64 in expo-crypto's Android module, which excludes `fromCombined`.
jest.mock('expo-crypto', () => ({
  aesDecryptAsync: jest.fn(),
  AESEncryptionKey: { import: async (encodedKey, encoding) => Buffer.from(encodedKey, encoding) },
  AESSealedData: {
    fromParts(encodedIv, encodedContent) {
      const iv = Buffer.from(encodedIv, 'base64');
      const content = Buffer.from(encodedContent, 'base64');
      return {
        iv,
        content,
        ivSize: iv.length,
        tagSize: 16,
        combinedSize: iv.length + content.length,
      };
    },
  },
}));

function decryptBytes({ iv, content, tagSize }, key) {
  const aes = createDecipheriv('aes-256-gcm', key, iv).setAuthTag(content.subarray(-tagSize));
  return Buffer.concat([aes.update(content.subarray(0, -tagSize)), aes.final()]);
}

test.each([
  { androidVersion: 10, paddingSize: 0 },
  { androidVersion: 9, paddingSize: 16 },
])('decrypts on Android $androidVersion', async ({ paddingSize }) => {
  aesDecryptAsync.mockImplementation(async (sealedData, key) =>
    Buffer.concat([decryptBytes(sealedData, key), Buffer.alloc(paddingSize)]),
  );
  const expected = '{"note":"Très fatiguée"}';
  const referenceCipher = createFakeStorageServices().cipher;
  const encodedKey = await referenceCipher.generateKey();
  const ciphertext = await (await referenceCipher.importKey(encodedKey)).encryptText(expected);

  const actual = await (await cipher.importKey(encodedKey)).decryptText(ciphertext);

  expect(actual).toBe(expected);
});
