import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Roamwell',
  slug: 'roamwell-dev',
  scheme: 'roamwell',
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
};

export default config;
