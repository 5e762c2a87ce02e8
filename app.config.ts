import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { FIREBASE_FILES, isFirebaseConfigured } from './plugins/firebaseFiles';

type Plugins = NonNullable<ExpoConfig['plugins']>;

const APP_ID = process.env.APP_ID || 'app.smidge';
const APPLE_TEAM_ID = process.env.APPLE_TEAM_ID;
const BUILD_NUMBER = process.env.BUILD_NUMBER || '1';
const PASSKEY_RP_ID = process.env.PASSKEY_RP_ID;

const BRAND_NAVY = '#081A51';

// iOS registers a font under its PostScript name, so Android's families are given the same names.
const FONTS = [
  { style: 'Regular', weight: 400 },
  { style: 'SemiBold', weight: 600 },
  { style: 'Bold', weight: 700 },
  { style: 'ExtraBold', weight: 800 },
].map(({ style, weight }) => ({
  fontFamily: `Nunito-${style}`,
  path: `./node_modules/@expo-google-fonts/nunito/${weight}${style}/Nunito_${weight}${style}.ttf`,
  weight,
}));

const appearancePlugins: Plugins = [
  [
    'expo-splash-screen',
    { image: './assets/images/splash-icon.png', imageWidth: 180, backgroundColor: BRAND_NAVY },
  ],
  [
    'expo-font',
    {
      ios: { fonts: FONTS.map(({ path }) => path) },
      android: {
        fonts: FONTS.map(({ fontFamily, path, weight }) => ({
          fontFamily,
          fontDefinitions: [{ path, weight }],
        })),
      },
    },
  ],
];

const cameraPermission =
  'Smidge uses the camera to turn a photo of your space into small steps, and to take your after photo.';
// The system picker needs no permission, but App Store validation requires this text.
const photosPermission = 'Smidge only sees the photo that you pick.';
const savePhotosPermission = 'Smidge adds a before and after to your photos only when you ask.';

const permissionPlugins: Plugins = [
  [
    'expo-camera',
    {
      cameraPermission,
      microphonePermission: false,
      recordAudioAndroid: false,
      barcodeScannerEnabled: false,
    },
  ],
  ['expo-image-picker', { cameraPermission, photosPermission, microphonePermission: false }],
  ['expo-media-library', { photosPermission, savePhotosPermission, granularPermissions: [] }],
  [
    'expo-audio',
    { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
  ],
  ['expo-secure-store', { faceIDPermission: false }],
];

const firebasePlugins: Plugins = [
  '@react-native-firebase/app',
  '@react-native-firebase/crashlytics',
  // Firebase's Swift packages are dynamic libraries.
  ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
];

const config: ExpoConfig = {
  name: 'Smidge',
  slug: 'smidge',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: BUILD_NUMBER,
    appleTeamId: APPLE_TEAM_ID,
    supportsTablet: true,
    // iPad multitasking requires every orientation.
    requireFullScreen: true,
    associatedDomains: PASSKEY_RP_ID ? [`webcredentials:${PASSKEY_RP_ID}`] : undefined,
    googleServicesFile: isFirebaseConfigured ? FIREBASE_FILES.ios : undefined,
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyAccessedAPITypes: [
        {
          // Focus mode reads the app's own defaults (CA92.1) and its app group's (1C8F.1).
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
          NSPrivacyAccessedAPITypeReasons: ['CA92.1', '1C8F.1'],
        },
      ],
    },
  },
  android: {
    package: APP_ID,
    versionCode: Number(BUILD_NUMBER),
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
      backgroundColor: BRAND_NAVY,
    },
    // Auto Backup would upload the private photos to Google Drive.
    allowBackup: false,
    googleServicesFile: isFirebaseConfigured ? FIREBASE_FILES.android : undefined,
    blockedPermissions: [
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    ...appearancePlugins,
    ...permissionPlugins,
    ...(isFirebaseConfigured ? firebasePlugins : []),
    // An upper limit, not an allocation. 10,000 sessions of 20 KB take 200 MB.
    ['./plugins/withAsyncStorageSize.ts', { megabytes: 512 }],
    './modules/focus-mode/withFocusMode.ts',
  ],
  extra: { isFirebaseConfigured },
};

export default config;
