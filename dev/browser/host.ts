import axios from 'axios';

import { createWebRtcCallService } from '@/services/call/webRtcCallService';
import { linkService } from '@/services/device/links';
import { networkService } from '@/services/device/network';
import { cipher } from '@/services/storage/cipher';
import { keyValueStore } from '@/services/storage/keyValueStore';

import { buildApiUrl, type Host } from '../host';
import { browserAppLockService } from './appLock';
import { BrowserDateTimePicker } from './DateTimePicker';
import { browserFileService } from './files';
import { browserLocationService } from './location';
import { browserMapService } from './maps';
import { browserPdfService } from './pdf';
import { browserReminderService, grantReminderPermission } from './reminders';
import { browserWebRtc } from './webRtc';

const services: Host['services'] = {
  appLock: browserAppLockService,
  call: createWebRtcCallService(browserWebRtc),
  cipher,
  createWebSocket: (url, protocols) => new WebSocket(url, protocols),
  DateTimePicker: BrowserDateTimePicker,
  dialogs: {
    confirmAction: async ({ title, message }) => window.confirm(`${title}\n\n${message}`),
  },
  files: browserFileService,
  httpAdapter: axios.getAdapter('xhr'),
  keyValueStore,
  // A page cannot open the system settings, so this does what she would do there.
  links: { ...linkService, openSettings: async () => grantReminderPermission() },
  location: browserLocationService,
  maps: browserMapService,
  network: networkService,
  pdf: browserPdfService,
  reminders: browserReminderService,
  secureStore: {
    getItem: async (key) => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
    removeItem: async (key) => localStorage.removeItem(key),
  },
};

export const host: Host = {
  // playwright.config.ts stores the address of its own server here.
  apiUrl: localStorage.getItem('avensDev.apiUrl') ?? buildApiUrl(location.hostname),
  services,
};
