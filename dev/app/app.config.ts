// Expo transpiles only this file; the hook lets it import another TypeScript module.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import productionConfig from '../../apps/mobile/app.config';

/** The production config names its assets relative to its own directory. */
function rebaseAssetPath(_key: string, value: unknown): unknown {
  return typeof value === 'string' ? value.replace(/^\.\//, '../../apps/mobile/') : value;
}

const config: ExpoConfig = {
  ...JSON.parse(JSON.stringify(productionConfig), rebaseAssetPath),
  slug: 'roamwell-dev',
};

export default config;
