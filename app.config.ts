import path from 'node:path';

import { type ConfigContext, type ExpoConfig } from 'expo/config';

const APP_ID = 'app.laqta';
const BRAND_NAVY = '#151D4F';
const BRAND_ORANGE = '#F97316';

// docs/release.md describes these settings.
const linkHost = process.env.APP_LINK_HOST;
const androidFirebaseFile = process.env.GOOGLE_SERVICES_JSON;
const iosFirebaseFile = process.env.GOOGLE_SERVICES_PLIST;

if (Boolean(androidFirebaseFile) !== Boolean(iosFirebaseFile)) {
  throw new Error('Set both GOOGLE_SERVICES_JSON and GOOGLE_SERVICES_PLIST, or neither');
}
if (linkHost && !/^[a-z\d.-]+$/.test(linkHost)) {
  throw new Error(`APP_LINK_HOST must be a lowercase host name without a scheme: "${linkHost}"`);
}

const isFirebaseConfigured = Boolean(androidFirebaseFile);

const FIREBASE_PLUGINS: NonNullable<ExpoConfig['plugins']> = [
  // With Swift packages, Crashlytics 26.4 looks for its plist in the wrong directory and fails the
  // build (react-native-firebase#9304). With CocoaPods it needs static frameworks.
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
  [
    'expo-build-properties',
    { ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] } },
  ],
];

const COLLECTED_DATA_PURPOSES = {
  DeviceID: 'AppFunctionality',
  ProductInteraction: 'Analytics',
  CrashData: 'AppFunctionality',
};

// The reasons that React Native and the Expo modules give in their own manifests, which Apple does
// not read from statically linked pods.
const ACCESSED_API_REASONS = {
  UserDefaults: ['CA92.1'],
  FileTimestamp: ['C617.1', '0A2A.1', '3B52.1'],
  SystemBootTime: ['35F9.1'],
  DiskSpace: ['E174.1', '85F4.1'],
};

export default function createConfig({ projectRoot }: ConfigContext): ExpoConfig {
  // Expo resolves assets from the project root, which is dev/ for the development entry.
  function resolveAsset(name: string): string {
    return path.relative(projectRoot, path.join(__dirname, 'assets', `${name}.png`));
  }

  return {
    name: 'لقطة',
    slug: 'laqta',
    scheme: 'laqta',
    version: '1.0.0',
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: resolveAsset('icon'),
    extra: { isFirebaseConfigured },

    ios: {
      bundleIdentifier: APP_ID,
      buildNumber: '1',
      googleServicesFile: iosFirebaseFile,
      associatedDomains: linkHost ? [`applinks:${linkHost}`] : undefined,
      config: { usesNonExemptEncryption: false },
      // Makes the system's own controls, such as the share sheet, Arabic too.
      infoPlist: { CFBundleDevelopmentRegion: 'ar' },
      privacyManifests: {
        NSPrivacyTracking: false,
        NSPrivacyCollectedDataTypes: Object.entries(COLLECTED_DATA_PURPOSES).map(
          ([type, purpose]) => ({
            NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
            NSPrivacyCollectedDataTypeLinked: false,
            NSPrivacyCollectedDataTypeTracking: false,
            NSPrivacyCollectedDataTypePurposes: [`NSPrivacyCollectedDataTypePurpose${purpose}`],
          }),
        ),
        NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(
          ([category, reasons]) => ({
            NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
            NSPrivacyAccessedAPITypeReasons: reasons,
          }),
        ),
      },
    },

    android: {
      package: APP_ID,
      versionCode: 1,
      googleServicesFile: androidFirebaseFile,
      // A restored backup would give two phones the same device id.
      allowBackup: false,
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
      adaptiveIcon: {
        backgroundImage: resolveAsset('adaptive-background'),
        foregroundImage: resolveAsset('adaptive-foreground'),
        monochromeImage: resolveAsset('adaptive-monochrome'),
      },
      intentFilters: linkHost
        ? [
            {
              action: 'VIEW',
              autoVerify: true,
              category: ['BROWSABLE', 'DEFAULT'],
              data: [{ scheme: 'https', host: linkHost, pathPrefix: '/p/' }],
            },
          ]
        : undefined,
    },

    plugins: [
      ['expo-localization', { supportsRTL: true, forcesRTL: true, supportedLocales: ['ar'] }],
      [
        'expo-notifications',
        { icon: resolveAsset('notification-icon'), color: BRAND_ORANGE, defaultChannel: 'alerts' },
      ],
      // Navy in both themes, like the header of the first screen.
      [
        'expo-splash-screen',
        { image: resolveAsset('splash-icon'), imageWidth: 160, backgroundColor: BRAND_NAVY },
      ],
      'expo-background-task',
      'expo-sqlite',
      ...(isFirebaseConfigured ? FIREBASE_PLUGINS : []),
    ],
  };
}
