const { getDefaultConfig } = require('expo/metro-config');

/** The Metro configuration shared by the production and development entry points. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.resolver.assetExts.push('topojson', 'bin');
  // The default is a single worker on two cores.
  config.maxWorkers = Math.max(config.maxWorkers, 2);
  // React Native's own defaults. Inline requires evaluate a module at first use, which keeps most
  // of the app out of launch. Expo's import transform is larger and slower: it adds a getter per export.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: false, inlineRequires: true },
  });
  return config;
}

module.exports = { createMetroConfig };
