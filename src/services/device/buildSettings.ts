import {Platform} from 'react-native';

const DEBUG_API_BASE_URL = 'http://localhost:8000';

interface BuildSettings {
  apiBaseUrl: string;
  hasMapsKey: boolean;
  sentryDsn: string | null;
}

function parseApiBaseUrl(value = ''): string {
  const url = value.trim().replace(/\/+$/, '');
  if (__DEV__) {
    return url || DEBUG_API_BASE_URL;
  }
  if (!url.startsWith('https://')) {
    throw new Error(
      `EXPO_PUBLIC_API_BASE_URL must be an https URL in a release build, got "${url}"`,
    );
  }
  return url;
}

/** Metro replaces each `process.env.EXPO_PUBLIC_*` expression when it bundles. */
export function readBuildSettings(): BuildSettings {
  const mapsKey = Platform.select({
    ios: process.env.EXPO_PUBLIC_GOOGLE_MAPS_IOS_KEY,
    android: process.env.EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY,
  });
  return {
    apiBaseUrl: parseApiBaseUrl(process.env.EXPO_PUBLIC_API_BASE_URL),
    hasMapsKey: Boolean(mapsKey),
    sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN || null,
  };
}
