import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { App } from '@/App';
import type { Services } from '@/services/types';

import { fakeAppleSignInService } from './fakes/appleSignIn';
import { billingControls, fakeBillingService } from './fakes/billing';
import type { Host } from './host';

// Loaded conditionally, because each host imports packages that throw on the other.
const { host }: { host: Host } =
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  Platform.OS === 'web' ? require('./browser/host') : require('./expoGo/host');

const services: Services = {
  ...host.services,
  config: { apiUrl: host.apiUrl, termsUrl: 'https://example.com/terms' },
  appleSignIn: fakeAppleSignInService,
  billing: fakeBillingService,
};

// The controls that dev/README.md describes.
Object.assign(globalThis, { avensDev: { billing: billingControls, call: services.call } });

registerRootComponent(() => createElement(App, { services }));
