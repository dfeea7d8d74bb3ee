import type { ConfigContext, ExpoConfig } from 'expo/config';
import { AndroidConfig, withEntitlementsPlist, withGradleProperties } from 'expo/config-plugins';

// A limit, not an allocation. The default is 6 MB; fifty years of 5 KB daily logs take 91 MB.
const ASYNC_STORAGE_SIZE_MB = 256;

function requireHttpsUrl(name: string, value = ''): string {
  if (!value.startsWith('https://') || !URL.canParse(value)) {
    throw new Error(`${name} must be an https URL, but is "${value}"`);
  }
  return value;
}

function withAsyncStorageSize(config: ExpoConfig): ExpoConfig {
  return withGradleProperties(config, (modConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(ASYNC_STORAGE_SIZE_MB),
    );
    return modConfig;
  });
}

/** expo-notifications always adds the push entitlement, which local notifications do not use. */
function withoutPushEntitlement(config: ExpoConfig): ExpoConfig {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
}

/** Extends app.json, which Expo passes as `config`, with the build environment's settings. */
export default function createConfig({ config }: ConfigContext): ExpoConfig {
  const googleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY;
  const buildConfig: ExpoConfig = {
    ...(config as ExpoConfig),
    plugins: [
      ...(config.plugins ?? []),
      ['react-native-maps', { androidGoogleMapsApiKey: googleMapsApiKey }],
    ],
    extra: {
      ...config.extra,
      apiUrl: requireHttpsUrl('EXPO_PUBLIC_API_URL', process.env.EXPO_PUBLIC_API_URL),
      termsUrl: requireHttpsUrl('EXPO_PUBLIC_TERMS_URL', process.env.EXPO_PUBLIC_TERMS_URL),
      hasGoogleMapsKey: Boolean(googleMapsApiKey),
    },
  };
  return withoutPushEntitlement(withAsyncStorageSize(buildConfig));
}
