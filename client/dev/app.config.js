const path = require("node:path");

// Expo transpiles only the config file itself, not the TypeScript that it imports.
require("tsx/cjs");
const { createAppConfig } = require("../app.config.ts");

// Expo Go requests the icon by appending this path to a URL, which would collapse "..".
module.exports = createAppConfig(path.join(__dirname, "../assets"));
