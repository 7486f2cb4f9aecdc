import type { ExpoConfig } from 'expo/config';

const BRAND_COLOR = '#0F766E';
const CAMERA_PERMISSION =
  "Roamwell uses the camera to scan a collar's QR code and to take your dog's photo.";

const config: ExpoConfig = {
  name: 'Roamwell',
  slug: 'roamwell',
  scheme: 'roamwell',
  version: '1.1.0',
  description: "Live location, virtual fences and health for your dog's GPS collar.",
  icon: './assets/icon.png',
  orientation: 'portrait',
  primaryColor: BRAND_COLOR,
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: 'app.roamwell.mobile',
    config: { usesNonExemptEncryption: false },
    // Lets a Danger alert through Focus modes.
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
  },
  android: {
    package: 'app.roamwell.mobile',
    adaptiveIcon: {
      backgroundColor: BRAND_COLOR,
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
    },
    // The cache holds the positions of dogs and homes, and the server restores all of it.
    allowBackup: false,
    // Expo's template and libraries request these for features that the app does not use.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png', lang: 'en', themeColor: BRAND_COLOR },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 120,
        backgroundColor: '#FFFFFF',
        dark: { backgroundColor: '#111917' },
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_PERMISSION,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: CAMERA_PERMISSION,
        microphonePermission: false,
        photosPermission: "Roamwell uses the photo you choose for your dog's profile.",
      },
    ],
    [
      'expo-location',
      {
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        locationWhenInUsePermission:
          'Roamwell shows where you are on the map, and how far away your dog is.',
        motionUsagePermission: false,
      },
    ],
    // Mods run in reverse order, so this precedes the plugin that it corrects.
    './plugins/withoutPushEntitlement.ts',
    ['expo-notifications', { color: BRAND_COLOR, icon: './assets/notification-icon.png' }],
    ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: false }],
    './plugins/withRequiredMapKeys.ts',
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_API_KEY,
        iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_API_KEY,
      },
    ],
  ],
};

export default config;
