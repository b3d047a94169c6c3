import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withAndroidStyles,
  withDangerousMod,
} from 'expo/config-plugins';
import { cp } from 'node:fs/promises';
import { join } from 'node:path';

import { version } from './package.json';

const IDENTIFIER = 'app.kalach.delivery';
/** Increment for every store upload. */
const BUILD_NUMBER = 1;
const FOREST = '#17481B';

const NATIVE_STRINGS = {
  en: {
    name: 'Kalach',
    locationUsage: 'Kalach uses your location to put the delivery pin at your door.',
    motionUsage: 'Kalach does not request or read your motion data.',
  },
  ru: {
    name: 'Калач',
    locationUsage: 'Калач использует геопозицию, чтобы поставить метку доставки у вашей двери.',
    motionUsage: 'Калач не запрашивает и не читает данные о вашем движении.',
  },
};

// Whatever is set here is readable by anyone who has the app.
if (process.env.EXPO_PUBLIC_SUPABASE_PUBLISHABLE_KEY?.startsWith('sb_secret_')) {
  throw new Error(
    'EXPO_PUBLIC_SUPABASE_PUBLISHABLE_KEY holds a secret key. Use the publishable one.',
  );
}

const buildLocale = ({ name, locationUsage, motionUsage }: typeof NATIVE_STRINGS.en) => ({
  ios: {
    CFBundleDisplayName: name,
    NSLocationWhenInUseUsageDescription: locationUsage,
    NSMotionUsageDescription: motionUsage,
  },
  android: { app_name: name },
});

/** From Android 12, `allowBackup: false` disables cloud backup but not device-to-device transfer. */
const withDeviceTransferDisabled: ConfigPlugin = (appConfig) => {
  const configWithRulesFile = withDangerousMod(appConfig, [
    'android',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      await cp(
        join(projectRoot, 'assets/android/data_extraction_rules.xml'),
        join(platformProjectRoot, 'app/src/main/res/xml/data_extraction_rules.xml'),
      );
      return modConfig;
    },
  ]);
  return withAndroidManifest(configWithRulesFile, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });
};

/**
 * React Native styles the three-button bar before Expo applies `userInterfaceStyle`, so under a
 * light system theme its contrast scrim would be white.
 */
const withTransparentNavigationBar: ConfigPlugin = (appConfig) =>
  withAndroidStyles(appConfig, (modConfig) => {
    modConfig.modResults = AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: 'android:enforceNavigationBarContrast',
      value: 'false',
      targetApi: '29',
    });
    return modConfig;
  });

const config: ExpoConfig = {
  name: NATIVE_STRINGS.en.name,
  slug: 'kalach',
  scheme: 'kalach',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: '#0A0A0A',
  primaryColor: FOREST,
  icon: './assets/app/icon.png',
  locales: { en: buildLocale(NATIVE_STRINGS.en), ru: buildLocale(NATIVE_STRINGS.ru) },
  ios: {
    bundleIdentifier: IDENTIFIER,
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: IDENTIFIER,
    versionCode: BUILD_NUMBER,
    // A backup would carry the session to another phone.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/app/adaptive-icon.png',
      monochromeImage: './assets/app/monochrome-icon.png',
      backgroundColor: FOREST,
    },
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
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
    // A build from Xcode 27 crashes at launch without the UIScene lifecycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-localization', { supportedLocales: ['en', 'ru'] }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: NATIVE_STRINGS.en.locationUsage,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // expo-location links CoreMotion, so App Store Connect rejects a build without this string.
        motionUsagePermission: NATIVE_STRINGS.en.motionUsage,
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

export default withTransparentNavigationBar(withDeviceTransferDisabled(config));
