import { createFakeStorageServices } from '@/testing/fakes/storage';

import { eraseEncryptedStorage, openEncryptedStorage } from './encryptedStorage';

async function createServicesWithNote() {
  const services = createFakeStorageServices();
  const storage = await openEncryptedStorage(services, 'user-1');
  await storage.writeEntries({ note: 'pelvic pain' });
  return services;
}

test('an entry is readable after reopening', async () => {
  const storage = await openEncryptedStorage(await createServicesWithNote(), 'user-1');

  expect(storage.readEntry('note')).toBe('pelvic pain');
});

test('an entry is not stored as plain text', async () => {
  const { keyValueStore } = await createServicesWithNote();

  expect(keyValueStore.entries.get('avens.v1.user-1.note')).not.toContain('pelvic');
});

test("another user's storage is empty", async () => {
  const storage = await openEncryptedStorage(await createServicesWithNote(), 'user-2');

  expect(storage.readEntries('')).toEqual([]);
});

test('a key that reads as missing is not replaced', async () => {
  const services = await createServicesWithNote();
  services.secureStore.getItem.mockResolvedValueOnce(null);
  await expect(openEncryptedStorage(services, 'user-1')).rejects.toThrow('missing');

  const storage = await openEncryptedStorage(services, 'user-1');

  expect(storage.readEntry('note')).toBe('pelvic pain');
});

test('a corrupt entry does not hide the others', async () => {
  const services = await createServicesWithNote();
  services.keyValueStore.entries.set('avens.v1.user-1.other', 'corrupt');

  const storage = await openEncryptedStorage(services, 'user-1');

  expect([storage.corruptNames, storage.readEntries('')]).toEqual([['other'], ['pelvic pain']]);
});

test('closed storage rejects writes', async () => {
  const storage = await openEncryptedStorage(createFakeStorageServices(), 'user-1');
  await storage.close();

  await expect(storage.writeEntries({ note: 'late' })).rejects.toMatchObject({
    code: 'invalid_session',
  });
});

test('an entry that Android could not read back is refused', async () => {
  const storage = await openEncryptedStorage(createFakeStorageServices(), 'user-1');

  await expect(storage.writeEntries({ note: 'é'.repeat(800_000) })).rejects.toMatchObject({
    code: 'storage_failed',
  });
});

test('erasure removes the key when the entries cannot be removed', async () => {
  const services = await createServicesWithNote();
  services.keyValueStore.multiRemove.mockRejectedValue(new Error('disk full'));

  await expect(eraseEncryptedStorage(services, 'user-1')).rejects.toThrow('disk full');

  expect(services.secureStore.entries.size).toBe(0);
});
