const { getDefaultConfig } = require("expo/metro-config");

// Without this file, Expo would load the configuration of an entry in a parent directory.
module.exports = getDefaultConfig(__dirname);
