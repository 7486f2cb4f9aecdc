const { createMetroConfig } = require('./createMetroConfig');

const config = createMetroConfig(__dirname);

// The address is inlined into the bundle, and release builds refuse cleartext HTTP.
const { getTransformOptions } = config.transformer;
config.transformer.getTransformOptions = (entryFiles, options, getDependencies) => {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
  if (
    !options.dev &&
    ['ios', 'android'].includes(options.platform) &&
    !apiUrl.startsWith('https://')
  ) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be the API's https:// address for a production ${options.platform} bundle; got "${apiUrl}"`,
    );
  }
  return getTransformOptions(entryFiles, options, getDependencies);
};

module.exports = config;
