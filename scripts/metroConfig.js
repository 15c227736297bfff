const { getDefaultConfig } = require('expo/metro-config');

/** The Metro configuration shared by the production and development entry points. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.resolver.assetExts.push('topojson', 'bin');
  // Inline requires evaluate a module at first use, which keeps most of the app out of launch.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
}

module.exports = { createMetroConfig };
