const { getDefaultConfig } = require('expo/metro-config');

/** The Metro settings that the production and development entry points share. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // The browser's QR decoder is a WebAssembly file that ships as an asset.
  config.resolver.assetExts.push('wasm');
  // With inline requires, a module is evaluated on first use instead of at start-up.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
}

module.exports = { createMetroConfig };
