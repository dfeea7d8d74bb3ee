import axios from 'axios';

import { cipher } from '@/services/storage/cipher';
import { keyValueStore } from '@/services/storage/keyValueStore';
import { secureStore } from '@/services/storage/secureStore';
import type { DeviceServices } from '@/services/types';

import { appLockService } from './appLock';
import { DateTimePicker } from './DateTimePicker';
import { dialogService } from './dialogs';
import { fileService } from './files';
import { linkService } from './links';
import { locationService } from './location';
import { createMapService } from './maps';
import { networkService } from './network';
import { pdfService } from './pdf';
import { createReminderService } from './reminders';

export function createDeviceServices({
  hasGoogleMapsKey,
}: {
  hasGoogleMapsKey: boolean;
}): DeviceServices {
  // A report stays in the cache when the app is killed while another app displays it.
  fileService
    .deleteCachedFiles()
    .catch((error: unknown) => console.warn('Failed to delete cached files', error));
  return {
    appLock: appLockService,
    cipher,
    createWebSocket: (url, protocols) => new WebSocket(url, protocols),
    DateTimePicker,
    dialogs: dialogService,
    files: fileService,
    httpAdapter: axios.getAdapter('xhr'),
    keyValueStore,
    links: linkService,
    location: locationService,
    maps: createMapService(hasGoogleMapsKey),
    network: networkService,
    pdf: pdfService,
    reminders: createReminderService(),
    secureStore,
  };
}
