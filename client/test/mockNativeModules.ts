import { Platform, ReactNativeVersion } from "react-native";

// The preset reports version 1000, which sends React Navigation down a deprecated code path.
const { major, minor, patch } = ReactNativeVersion;
Platform.constants.reactNativeVersion = { major, minor, patch };

jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock("@react-native-async-storage/async-storage", () => require("./asyncStorage"));
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("expo-constants", () => ({
  __esModule: true,
  ...jest.requireActual("expo-constants"),
  default: { executionEnvironment: "bare", expoConfig: require("../app.config").default },
}));
jest.mock("expo-crypto", () => {
  const crypto = require("node:crypto");
  return {
    ...jest.requireActual("expo-crypto"),
    randomUUID: crypto.randomUUID,
    getRandomValues: crypto.getRandomValues,
    digestStringAsync: async (algorithm, data, options) =>
      crypto.hash(algorithm, data, options?.encoding),
  };
});
jest.mock("expo-secure-store", () => {
  const { keychain } = require("./keychain");
  return {
    getItemAsync: jest.fn(async key => keychain.get(key) ?? null),
    setItemAsync: async (key, value) => keychain.set(key, value),
    deleteItemAsync: async key => keychain.delete(key),
  };
});
jest.mock("expo-localization", () => ({ getLocales: jest.fn(() => [{ languageCode: "en" }]) }));
jest.mock("expo-web-browser", () => ({
  openAuthSessionAsync: jest.fn(),
  openBrowserAsync: jest.fn(async () => ({ type: "opened" })),
}));
jest.mock("react-native-maps/src/specs/NativeAirMapsModule", () => ({}));
jest.mock("expo-location", () => ({
  ...jest.requireActual("expo-location"),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
  geocodeAsync: jest.fn(),
}));
jest.mock("expo-notifications", () => require("./expoNotifications"));
jest.mock("expo-calendar/legacy", () => ({
  createEventInCalendarAsync: jest.fn(async () => ({ action: "saved" })),
  requestCalendarPermissionsAsync: jest.fn(async () => ({ granted: true })),
}));
