import { execFileSync, spawnSync } from "node:child_process";
import type { ExpoConfig } from "expo/config";

const EXPO_CLI = require.resolve("expo/bin/cli");
const environment = {
  ...process.env,
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_NO_DOTENV: "1",
};

describe("the native projects", () => {
  let config: ExpoConfig;

  beforeAll(() => {
    const output = execFileSync(
      process.execPath,
      [EXPO_CLI, "config", "--type", "introspect", "--json"],
      { cwd: __dirname, env: environment, encoding: "utf8" },
    );
    config = JSON.parse(output);
  });

  function listIosPermissions() {
    return Object.keys(config.ios.infoPlist)
      .filter(key => key.endsWith("UsageDescription"))
      .sort();
  }

  test("iOS declares only the calendar, location while in use and the motion text that Apple requires", () => {
    expect(listIosPermissions()).toEqual([
      "NSCalendarsUsageDescription",
      "NSLocationWhenInUseUsageDescription",
      "NSMotionUsageDescription",
    ]);
  });

  test.each(["en", "tr"])("each iOS permission has a text in %s", locale => {
    expect(Object.keys(config.locales[locale].ios).sort()).toEqual(listIosPermissions());
  });

  test("the app's Android manifest declares only location, the network and vibration", () => {
    const { manifest } = config._internal.modResults.android.manifest;
    const permissions = manifest["uses-permission"]
      .filter(({ $ }) => $["tools:node"] !== "remove")
      .map(({ $ }) => $["android:name"]);

    expect(permissions.sort()).toEqual([
      "android.permission.ACCESS_COARSE_LOCATION",
      "android.permission.ACCESS_FINE_LOCATION",
      "android.permission.INTERNET",
      "android.permission.VIBRATE",
    ]);
  });

  test("Android's storage limit is raised to hold a large site map", () => {
    expect(config._internal.modResults.android.gradleProperties).toContainEqual({
      type: "property",
      key: "AsyncStorage_db_size_in_MB",
      value: "200",
    });
  });
});

test("an Android store build without a Google Maps key fails", () => {
  const { status, stderr } = spawnSync(process.execPath, [EXPO_CLI, "config"], {
    cwd: __dirname,
    env: { ...environment, EAS_BUILD_PLATFORM: "android", GOOGLE_MAPS_ANDROID_API_KEY: "" },
    encoding: "utf8",
  });

  expect(status).toBe(1);
  expect(stderr).toContain("GOOGLE_MAPS_ANDROID_API_KEY must be set");
});

test.each(["http://api.example.com", undefined])(
  "a production build with the API address %j fails before bundling",
  url => {
    const { status, stderr } = spawnSync(process.execPath, ["metro.config.js"], {
      cwd: __dirname,
      env: { ...environment, EXPO_PUBLIC_API_URL: url },
      encoding: "utf8",
    });

    expect(status).toBe(1);
    expect(stderr).toMatch(/Expected an https URL.*EXPO_PUBLIC_API_URL/s);
  },
);
