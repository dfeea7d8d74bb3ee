import type { AxiosAdapter } from 'axios';

import { createFakeAppleSignInService } from './appleSignIn';
import { createFakeAppLockService } from './appLock';
import { createFakeBillingService } from './billing';
import { createFakeCallService } from './call';
import { FakeDateTimePicker } from './DateTimePicker';
import { createFakeFileService } from './files';
import { createFakeLocationService } from './location';
import { createFakeMapService } from './maps';
import { createFakePdfService } from './pdf';
import { createFakeReminderService } from './reminders';
import { createFakeStorageServices } from './storage';
import { createFakeWebSockets } from './webSocket';

export function createFakeServices(httpAdapter: AxiosAdapter) {
  const webSockets = createFakeWebSockets();
  return {
    ...createFakeStorageServices(),
    config: { apiUrl: 'https://api.example.com', termsUrl: 'https://example.com/terms' },
    appleSignIn: createFakeAppleSignInService(),
    appLock: createFakeAppLockService(),
    billing: createFakeBillingService(),
    call: createFakeCallService(),
    createWebSocket: webSockets.createWebSocket,
    DateTimePicker: FakeDateTimePicker,
    dialogs: { confirmAction: jest.fn().mockResolvedValue(true) },
    files: createFakeFileService(),
    httpAdapter,
    links: {
      openPage: jest.fn().mockResolvedValue(undefined),
      dialNumber: jest.fn().mockResolvedValue(undefined),
      openSettings: jest.fn().mockResolvedValue(undefined),
    },
    location: createFakeLocationService(),
    maps: createFakeMapService(),
    network: { watchConnection: () => () => undefined },
    pdf: createFakePdfService(),
    reminders: createFakeReminderService(),
    webSockets,
  };
}
