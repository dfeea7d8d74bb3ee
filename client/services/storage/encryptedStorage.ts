import { AppError } from '@/lib/errors/AppError';
import type { Services } from '@/services/types';

import type { Cipher } from './cipher';
import { createSerialExecutor } from './serialExecutor';

const FORMAT_VERSION = 1;
/** Android stores a row over 2 MB, and then fails every read that includes it. */
const MAX_CIPHERTEXT_LENGTH = 1_500_000;

type StorageServices = Pick<Services, 'cipher' | 'keyValueStore' | 'secureStore'>;

/** One user's JSON entries, decrypted into memory when it is opened. */
export interface EncryptedStorage {
  /** The entries that failed to decrypt. */
  corruptNames: string[];
  listNames(): string[];
  readEntry<Value>(name: string): Value | undefined;
  readEntries<Value>(namePrefix: string): Value[];
  /** Writes run in call order. An undefined value removes its entry. */
  writeEntries(entries: Record<string, unknown>): Promise<void>;
  /** Waits for the writes in progress and rejects later ones. */
  close(): Promise<void>;
}

export async function openEncryptedStorage(
  services: StorageServices,
  userId: string,
): Promise<EncryptedStorage> {
  const { keyValueStore } = services;
  const keyPrefix = getKeyPrefix(userId);
  const storedKeys = await listStoredKeys(services, userId);
  const cipher = await loadCipher(services, userId, storedKeys.length);

  const values = new Map<string, unknown>();
  const corruptNames: string[] = [];
  await Promise.all(
    (await keyValueStore.multiGet(storedKeys)).map(async ([key, ciphertext]) => {
      const name = key.slice(keyPrefix.length);
      try {
        values.set(name, JSON.parse(await cipher.decryptText(ciphertext ?? '')));
      } catch {
        corruptNames.push(name);
      }
    }),
  );

  async function persistEntries(entries: [string, unknown][]): Promise<void> {
    const encryptedPairs = await Promise.all(
      entries
        .filter(([, value]) => value !== undefined)
        .map(async ([name, value]): Promise<[string, string]> => [
          keyPrefix + name,
          await cipher.encryptText(JSON.stringify(value)),
        ]),
    );
    if (encryptedPairs.some(([, ciphertext]) => ciphertext.length > MAX_CIPHERTEXT_LENGTH)) {
      throw new Error(`A ciphertext exceeds ${MAX_CIPHERTEXT_LENGTH} characters`);
    }
    const removedKeys = entries
      .filter(([, value]) => value === undefined)
      .map(([name]) => keyPrefix + name);
    // AsyncStorage rejects an empty list.
    if (encryptedPairs.length > 0) await keyValueStore.multiSet(encryptedPairs);
    if (removedKeys.length > 0) await keyValueStore.multiRemove(removedKeys);
    for (const [name, value] of entries) {
      if (value === undefined) values.delete(name);
      else values.set(name, value);
    }
  }

  let isClosed = false;
  const runSerially = createSerialExecutor();
  return {
    corruptNames,
    listNames: () => [...values.keys()],
    readEntry: <Value>(name: string) => values.get(name) as Value | undefined,
    readEntries: <Value>(namePrefix: string) =>
      [...values]
        .filter(([name]) => name.startsWith(namePrefix))
        .map(([, value]) => value as Value),
    async writeEntries(entries) {
      if (isClosed) throw new AppError('invalid_session');
      try {
        await runSerially(() => persistEntries(Object.entries(entries)));
      } catch (cause) {
        throw new AppError('storage_failed', { cause });
      }
    },
    async close() {
      isClosed = true;
      await runSerially(() => Promise.resolve());
    },
  };
}

export async function eraseEncryptedStorage(
  services: StorageServices,
  userId: string,
): Promise<void> {
  try {
    await removeEntries(services, userId, () => true);
  } finally {
    // Without the key, entries that could not be removed are unreadable.
    await services.secureStore.removeItem(getEncryptionKeyName(userId));
  }
}

/** For a storage that is closed. */
export async function removeEntries(
  services: StorageServices,
  userId: string,
  matchesName: (name: string) => boolean,
): Promise<void> {
  const keys = (await listStoredKeys(services, userId)).filter((key) =>
    matchesName(key.slice(getKeyPrefix(userId).length)),
  );
  if (keys.length > 0) await services.keyValueStore.multiRemove(keys);
}

/** Generates a key only for empty storage, so that a failed key read never orphans entries. */
async function loadCipher(
  { cipher, secureStore }: StorageServices,
  userId: string,
  entryCount: number,
): Promise<Cipher> {
  let encodedKey = await secureStore.getItem(getEncryptionKeyName(userId));
  if (encodedKey === null) {
    if (entryCount > 0) throw new Error(`The encryption key of ${entryCount} entries is missing`);
    encodedKey = await cipher.generateKey();
    await secureStore.setItem(getEncryptionKeyName(userId), encodedKey);
  }
  return cipher.importKey(encodedKey);
}

async function listStoredKeys(
  { keyValueStore }: StorageServices,
  userId: string,
): Promise<string[]> {
  return (await keyValueStore.getAllKeys()).filter((key) => key.startsWith(getKeyPrefix(userId)));
}

function getKeyPrefix(userId: string): string {
  return `avens.v${FORMAT_VERSION}.${userId}.`;
}

function getEncryptionKeyName(userId: string): string {
  return `avens.encryptionKey.${userId}`;
}
