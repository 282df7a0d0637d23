const os = require("node:os");
const path = require("node:path");

// A worker that has loaded the app holds over 1 GB.
const MAX_WORKER_COUNT = 6;

const lucideDirectory = path.dirname(require.resolve("lucide-react-native"));

const aliases = {
  "^@/(.*)$": "<rootDir>/src/$1",
  "^@dev/(.*)$": "<rootDir>/dev/$1",
  "^@test/(.*)$": "<rootDir>/test/$1",
};

// These packages publish JSX, Flow, ES modules or assets.
const untranspiledPackages = [
  "@?react-native",
  "@?expo",
  "@react-navigation",
  "standard-navigation",
  "@gorhom",
  "@sentry/react-native",
  "@shopify/flash-list",
  "pretendard-std",
];

function createNativeProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/**/*.test.tsx"],
    setupFiles: ["react-native-gesture-handler/jestSetup", "<rootDir>/test/mockNativeModules.ts"],
    setupFilesAfterEnv: ["<rootDir>/test/clearIntervals.ts"],
    transform: {
      // As in Metro, `engine` leaves the syntax that Hermes supports untranspiled.
      "\\.[jt]sx?$": [
        "babel-jest",
        { caller: { name: "metro", bundler: "jest", platform, engine: "hermes" } },
      ],
    },
    transformIgnorePatterns: [`/node_modules/(?!${untranspiledPackages.join("|")})`],
    moduleNameMapper: {
      ...aliases,
      // jest-expo stubs fetch, so only axios's Node build reaches the mock server.
      "^axios$": require.resolve("axios"),
      // The entry that Metro uses. Worklets in the CommonJS build capture all of react-native.
      "^@gorhom/bottom-sheet$": "@gorhom/bottom-sheet/src",
      "^lucide-react-native/icons/(.*)$": `${lucideDirectory}/icons/$1.js`,
    },
  };
}

module.exports = {
  maxWorkers: Math.min(os.availableParallelism(), MAX_WORKER_COUNT),
  workerIdleMemoryLimit: "2GB",
  // With a cold cache, a file's first test also waits for Babel.
  testTimeout: 120_000,
  projects: [
    { displayName: "unit", testMatch: ["<rootDir>/**/*.test.ts"], moduleNameMapper: aliases },
    createNativeProject("ios"),
    createNativeProject("android"),
  ],
};
