import type { Services } from '@/services/types';

const CREDENTIALS_KEY = 'avens.credentials';
const INSTALL_MARKER_KEY = 'avens.installed';

type CredentialServices = Pick<Services, 'keyValueStore' | 'secureStore'>;

export interface Credentials {
  userId: string;
  token: string;
}

export async function loadCredentials(services: CredentialServices): Promise<Credentials | null> {
  // The iOS keychain outlives an uninstall, while AsyncStorage does not.
  if ((await services.keyValueStore.getItem(INSTALL_MARKER_KEY)) === null) {
    await removeCredentials(services);
    return null;
  }
  const json = await services.secureStore.getItem(CREDENTIALS_KEY);
  return json === null ? null : (JSON.parse(json) as Credentials);
}

export async function saveCredentials(
  services: CredentialServices,
  credentials: Credentials,
): Promise<void> {
  await services.secureStore.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));
  await services.keyValueStore.setItem(INSTALL_MARKER_KEY, 'true');
}

export function removeCredentials(services: CredentialServices): Promise<void> {
  return services.secureStore.removeItem(CREDENTIALS_KEY);
}
