import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createDeviceServices } from '@/services/device/createDeviceServices';

import { createFakeCallService } from '../fakes/call';
import { buildApiUrl, type Host } from '../host';
import { androidServices } from './androidServices';

export const host: Host = {
  apiUrl: buildApiUrl(new URL(`http://${Constants.expoConfig?.hostUri}`).hostname),
  // Expo Go has its own Google Maps key, and no WebRTC.
  services: {
    ...createDeviceServices({ hasGoogleMapsKey: true }),
    ...(Platform.OS === 'android' && androidServices),
    call: createFakeCallService(),
  },
};
