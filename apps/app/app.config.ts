import type { ExpoConfig } from 'expo/config';

const DEEP = '#0A2540';
const CAMERA_PURPOSE = 'Take photos of your dives and cards, and scan certification codes.';
const APP_ID = process.env.APP_ID ?? 'social.scubadiving.app';

// The server's address is EXPO_PUBLIC_SERVER_URL, which the build writes into the code.
// A permission added here must also be allowed in scripts/check-native.ts.
const config: ExpoConfig = {
  name: 'Scuba Social',
  slug: 'scuba-diving-social',
  version: '0.1.0',
  scheme: 'scubasocial',
  icon: './assets/icon.png',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: DEEP,
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true } },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: DEEP },
    // A restored copy of the store would sync under another device's identity.
    allowBackup: false,
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  extra: { eas: { projectId: process.env.EXPO_PUBLIC_EAS_PROJECT_ID } },
  web: { output: 'single' },
  plugins: [
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 140, backgroundColor: DEEP }],
    '@maplibre/maplibre-react-native',
    ['expo-notifications', { color: DEEP }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Add photos to your dives and your profile.',
        cameraPermission: CAMERA_PURPOSE,
        microphonePermission: false,
      },
    ],
    ['expo-camera', { cameraPermission: CAMERA_PURPOSE, microphonePermission: false, recordAudioAndroid: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Find dive sites and reports near you.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-calendar', { calendarPermission: 'Add your bookings to your calendar.', remindersPermission: false }],
    [
      'react-native-ble-manager',
      { bluetoothAlwaysPermission: 'Download dives from your dive computer.', neverForLocation: true },
    ],
  ],
};

export default config;
