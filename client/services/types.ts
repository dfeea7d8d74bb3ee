import type { AxiosAdapter } from 'axios';
import type { ComponentType } from 'react';

import type { BillingService } from './billing/types';
import type { CallService } from './call/types';
import type { AppleSignInService } from './device/appleSignIn';
import type { AppLockService } from './device/appLock';
import type { DateTimePickerProps } from './device/DateTimePicker';
import type { DialogService } from './device/dialogs';
import type { FileService } from './device/files';
import type { LinkService } from './device/links';
import type { LocationService } from './device/location';
import type { MapService } from './device/maps';
import type { NetworkService } from './device/network';
import type { PdfService } from './device/pdf';
import type { ReminderService } from './device/reminders';
import type { CreateWebSocket } from './realtime/eventSocket';
import type { CipherService } from './storage/cipher';
import type { KeyValueStore } from './storage/keyValueStore';
import type { SecureStore } from './storage/secureStore';

/** Everything outside JavaScript that the app depends on. Each entry point builds its own. */
export interface Services {
  config: { apiUrl: string; termsUrl: string };
  appleSignIn: AppleSignInService;
  appLock: AppLockService;
  billing: BillingService;
  call: CallService;
  cipher: CipherService;
  createWebSocket: CreateWebSocket;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  dialogs: DialogService;
  files: FileService;
  httpAdapter: AxiosAdapter;
  keyValueStore: KeyValueStore;
  links: LinkService;
  location: LocationService;
  maps: MapService;
  network: NetworkService;
  pdf: PdfService;
  reminders: ReminderService;
  secureStore: SecureStore;
}

/** The services that work in any build on a phone, Expo Go included. */
export type DeviceServices = Omit<Services, 'config' | 'appleSignIn' | 'billing' | 'call'>;
