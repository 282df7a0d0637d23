/**
 * Compiles imports and exports with Babel, as React Native and Jest do. Expo's own transform
 * defines a getter for each export, which adds 0.3 MB of bytecode.
 */
function withBabelModuleTransform(config) {
  const transform = { experimentalImportSupport: false, inlineRequires: false };
  return {
    ...config,
    transformer: { ...config.transformer, getTransformOptions: async () => ({ transform }) },
  };
}

module.exports = { withBabelModuleTransform };
