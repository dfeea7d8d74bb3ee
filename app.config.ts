import type { ExpoConfig } from 'expo/config';

const NAVY = '#172A46';

const config: ExpoConfig = {
  name: 'Avens',
  slug: 'avens',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: 'health.avens.app' },
  android: {
    package: 'health.avens.app',
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: NAVY,
    },
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 120, backgroundColor: NAVY },
    ],
  ],
  experiments: { reactCompiler: true },
};

export default config;
