import { registerRootComponent, requireNativeModule } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';

import { App } from './App';
import type { StoreBillingModule } from './services/billing/nativeModule';
import { createStoreBillingService } from './services/billing/storeBilling';
import { nativeWebRtc } from './services/call/nativeWebRtc';
import { createWebRtcCallService } from './services/call/webRtcCallService';
import { appleSignInService } from './services/device/appleSignIn';
import { createDeviceServices } from './services/device/createDeviceServices';
import type { Services } from './services/types';

// app.config.ts validates these at build time.
const { hasGoogleMapsKey, ...config } = Constants.expoConfig?.extra as Services['config'] & {
  hasGoogleMapsKey: boolean;
};

const services: Services = {
  ...createDeviceServices({ hasGoogleMapsKey }),
  config,
  appleSignIn: appleSignInService,
  billing: createStoreBillingService(requireNativeModule<StoreBillingModule>('StoreBilling')),
  call: createWebRtcCallService(nativeWebRtc),
};

registerRootComponent(() => createElement(App, { services }));
