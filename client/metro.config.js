const { getSentryExpoConfig } = require("@sentry/react-native/metro");
const tsx = require("tsx/cjs/api");

// Only the production entry is bundled with this file. An invalid variable fails its build here,
// where it would otherwise crash the installed app at launch.
const { parseEnvironment } = tsx.require("./src/core/environment.ts", __filename);
parseEnvironment(process.env);

// Expo's default configuration, plus the debug IDs that match a bundle to its source map.
module.exports = getSentryExpoConfig(__dirname);
