import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Roamwell',
  slug: 'roamwell',
  scheme: 'roamwell',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'app.roamwell.mobile' },
  android: { package: 'app.roamwell.mobile' },
  web: { output: 'single' },
  plugins: [['expo-router', { sitemap: false }]],
};

export default config;
