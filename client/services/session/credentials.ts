import type { Services } from '@/services/types';

const CREDENTIALS_KEY = 'avens.credentials';
const INSTALL_MARKER_KEY = 'avens.installed';

type CredentialServices = Pick<Services, 'keyValueStore' | 'secureStore'>;

export interface Credentials {
  userId: string;
  token: string;
}

/** A null `token` marks a sign-out whose erasure has not finished. */
type StoredCredentials = Credentials | { userId: string; token: null };

export async function loadCredentials(
  services: CredentialServices,
): Promise<StoredCredentials | null> {
  // The iOS keychain outlives an uninstall, while AsyncStorage does not.
  if ((await services.keyValueStore.getItem(INSTALL_MARKER_KEY)) === null) {
    await removeCredentials(services);
    return null;
  }
  const json = await services.secureStore.getItem(CREDENTIALS_KEY);
  return json === null ? null : (JSON.parse(json) as StoredCredentials);
}

export async function saveCredentials(
  services: CredentialServices,
  credentials: Credentials,
): Promise<void> {
  await services.secureStore.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));
  await services.keyValueStore.setItem(INSTALL_MARKER_KEY, 'true');
}

export function removeToken(services: CredentialServices, userId: string): Promise<void> {
  return services.secureStore.setItem(CREDENTIALS_KEY, JSON.stringify({ userId, token: null }));
}

export function removeCredentials(services: CredentialServices): Promise<void> {
  return services.secureStore.removeItem(CREDENTIALS_KEY);
}
