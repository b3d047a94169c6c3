import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const IDENTIFIER = 'app.kalach.delivery';
const FOREST = '#17481B';

const LOCATION_REASON = {
  en: 'Kalach uses your location to put the delivery pin at your door.',
  ru: 'Калач использует геопозицию, чтобы поставить метку доставки у вашей двери.',
};

// Whatever is set here is readable by anyone who has the app.
if (process.env.EXPO_PUBLIC_SUPABASE_PUBLISHABLE_KEY?.startsWith('sb_secret_')) {
  throw new Error(
    'EXPO_PUBLIC_SUPABASE_PUBLISHABLE_KEY holds a secret key. Use the publishable one.',
  );
}

const localised = (name: string, locationReason: string) => ({
  ios: { CFBundleDisplayName: name, NSLocationWhenInUseUsageDescription: locationReason },
  android: { app_name: name },
});

const config: ExpoConfig = {
  name: 'Kalach',
  slug: 'kalach',
  scheme: 'kalach',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: '#0A0A0A',
  icon: './assets/app/icon.png',
  locales: {
    en: localised('Kalach', LOCATION_REASON.en),
    ru: localised('Калач', LOCATION_REASON.ru),
  },
  ios: {
    bundleIdentifier: IDENTIFIER,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: IDENTIFIER,
    // A backup would carry the session to another phone.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/app/adaptive-icon.png',
      monochromeImage: './assets/app/monochrome-icon.png',
      backgroundColor: FOREST,
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { output: 'single', favicon: './assets/app/favicon.png', themeColor: FOREST },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/app/splash.png', imageWidth: 160, backgroundColor: FOREST },
    ],
    ['expo-localization', { supportedLocales: ['en', 'ru'] }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_REASON.en,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: process.env.EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY,
        iosGoogleMapsApiKey: process.env.EXPO_PUBLIC_GOOGLE_MAPS_IOS_KEY,
      },
    ],
  ],
};

export default config;
