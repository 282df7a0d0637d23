const { getDefaultConfig } = require("expo/metro-config");
const { withBabelModuleTransform } = require("../../scripts/withBabelModuleTransform");

// Without this file, Expo would load the configuration of an entry in a parent directory.
module.exports = withBabelModuleTransform(getDefaultConfig(__dirname));
