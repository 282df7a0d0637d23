const { getSentryExpoConfig } = require("@sentry/react-native/metro");
const tsx = require("tsx/cjs/api");
const { withBabelModuleTransform } = require("./scripts/withBabelModuleTransform");

// An invalid variable fails the production build here, where it would otherwise crash the
// installed app at launch. The dev entries have their own Metro configurations.
const { parseEnvironment } = tsx.require("./src/core/environment.ts", __filename);
parseEnvironment(process.env);

// Expo's default configuration, plus the debug IDs that match a bundle to its source map.
const config = getSentryExpoConfig(__dirname, { includeWebReplay: false });

module.exports = withBabelModuleTransform(config);
