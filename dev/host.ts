import type { DeviceServices, Services } from '@/services/types';

/** What differs between Expo Go and the browser preview. */
export interface Host {
  apiUrl: string;
  services: DeviceServices & Pick<Services, 'call'>;
}

/** The development server runs on the computer that serves the bundle. */
export function buildApiUrl(hostname: string): string {
  return `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? 8080}`;
}
