// Expo transpiles only the config file itself, not the TypeScript that it imports.
require("tsx/cjs");
const { createAppConfig } = require("../../app.config.ts");

module.exports = {
  ...createAppConfig("../../assets"),
  platforms: ["web"],
  web: { output: "single", favicon: "../../assets/icon.png" },
};
