import { type ConfigPlugin, withAndroidManifest, withInfoPlist } from 'expo/config-plugins';

const { env } = process;

function requireVariable<Config>(name: string, config: Config): Config {
  if (!env[name]) throw new Error(`${name} is missing: set it to a Google Maps SDK key`);
  return config;
}

/** Stops a platform's prebuild without its key. The app would crash when its first screen opens. */
const withRequiredMapKeys: ConfigPlugin = (config) =>
  withAndroidManifest(
    withInfoPlist(config, (modConfig) => requireVariable('GOOGLE_MAPS_IOS_API_KEY', modConfig)),
    (modConfig) => requireVariable('GOOGLE_MAPS_ANDROID_API_KEY', modConfig),
  );

export default withRequiredMapKeys;
