// Expo transpiles only the config file itself, not the TypeScript that it imports.
require("tsx/cjs");
const { createAppConfig } = require("../../app.config.ts");

module.exports = {
  ...createAppConfig("../../assets"),
  platforms: ["web"],
  // Expo resolves a relative favicon path against the working directory.
  web: { output: "single", favicon: require.resolve("../../assets/icon.png") },
};
