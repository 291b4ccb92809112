import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { PALETTES } from './lib/theme/palette';

const { light, dark } = PALETTES;
const SUFFIXES: Record<string, string> = { development: 'dev', preview: 'preview', production: '' };
const NATIVE_SETTINGS = [
  'APP_ID',
  'GOOGLE_SERVICES_JSON',
  'GOOGLE_SERVICES_PLIST',
  'GOOGLE_MAPS_ANDROID_KEY',
] as const;

/** What needs no keys. The dev entry builds on it too. */
export const common = {
  name: 'Rigcall',
  slug: 'rigcall',
  scheme: 'rigcall',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
} satisfies ExpoConfig;

export default function config(): ExpoConfig {
  const { env } = process;
  const missing = NATIVE_SETTINGS.filter(name => !env[name]);
  if (missing.length)
    throw new Error(
      `Missing settings: ${missing.join(', ')}. See .env.example, or use "npm run dev", which needs none.`,
    );
  const suffix = SUFFIXES[env.RIGCALL_BUILD || 'production'];
  if (suffix === undefined)
    throw new Error('RIGCALL_BUILD must be development, preview or production.');
  const id = [env.APP_ID, suffix].filter(Boolean).join('.');

  return {
    ...common,
    name: `${common.name} ${suffix}`.trim(),
    platforms: ['ios', 'android'],
    ios: {
      bundleIdentifier: id,
      googleServicesFile: env.GOOGLE_SERVICES_PLIST,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: id,
      googleServicesFile: env.GOOGLE_SERVICES_JSON,
      // A restored backup would replay an old outbox on a new phone.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        backgroundColor: light.primary,
      },
    },
    plugins: [
      // With Swift Package Manager, which is its default, `pod install` rejects static frameworks.
      ['@react-native-firebase/app', { ios: { disableSPM: true } }],
      '@react-native-firebase/crashlytics',
      '@react-native-google-signin/google-signin',
      '@react-native-community/datetimepicker',
      [
        'expo-build-properties',
        { ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] } },
      ],
      ['react-native-maps', { androidGoogleMapsApiKey: env.GOOGLE_MAPS_ANDROID_KEY }],
      ['expo-notifications', { icon: './assets/notification-icon.png', color: light.primary }],
      [
        'expo-splash-screen',
        {
          image: './assets/splash.png',
          imageWidth: 120,
          backgroundColor: light.background,
          dark: { backgroundColor: dark.background },
        },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission:
            'Rigcall uses your position to find spots and overdue riders near you. It stays on your phone.',
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
        },
      ],
    ],
  };
}
