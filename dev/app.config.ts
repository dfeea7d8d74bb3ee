import type { ExpoConfig } from 'expo/config';

import productionConfig from '../app.config.ts';

const { name, slug, version, orientation, userInterfaceStyle, experiments } = productionConfig;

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
