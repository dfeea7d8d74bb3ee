import { openBrowserAsync } from 'expo-web-browser';
import { Linking } from 'react-native';

export interface LinkService {
  openPage(url: string): Promise<unknown>;
  /** Rejects on a device that cannot place calls. */
  dialNumber(phoneNumber: string): Promise<unknown>;
  /** Opens the app's page in the system settings, where permissions are granted. */
  openSettings(): Promise<unknown>;
}

export const linkService: LinkService = {
  openPage: (url) => openBrowserAsync(url),
  dialNumber: (phoneNumber) => Linking.openURL(`tel:${phoneNumber}`),
  openSettings: () => Linking.openSettings(),
};
