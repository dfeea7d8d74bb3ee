import type { ExpoConfig } from 'expo/config';

import production from '../app.json';

const { name, slug, version, orientation, userInterfaceStyle, experiments } =
  production.expo as ExpoConfig;

const config: ExpoConfig = {
  name,
  slug,
  version,
  orientation,
  userInterfaceStyle,
  experiments,
  platforms: ['ios', 'android', 'web'],
};

export default config;
