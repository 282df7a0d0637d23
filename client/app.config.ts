import type { ExpoConfig } from "expo/config";

const APPLICATION_ID = "com.meltemmarina.app";
const BRAND_COLOR = "#0066D6";

/** `assetDirectory` is relative to the Expo project root, which differs for the dev entries. */
export function createAppConfig(assetDirectory: string): ExpoConfig {
  return {
    name: "Meltem",
    slug: "meltem",
    scheme: "meltem",
    version: "1.0.0",
    platforms: ["ios", "android"],
    orientation: "portrait",
    userInterfaceStyle: "light",
    icon: `${assetDirectory}/icon.png`,
    ios: {
      bundleIdentifier: APPLICATION_ID,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: APPLICATION_ID,
      adaptiveIcon: {
        foregroundImage: `${assetDirectory}/adaptive-icon.png`,
        backgroundColor: BRAND_COLOR,
      },
      // A backup would copy the visitor's cached bookings and preferences off the phone.
      allowBackup: false,
    },
    plugins: [
      ["expo-localization", { supportedLocales: ["tr", "en"] }],
      ["expo-secure-store", { faceIDPermission: false }],
      [
        "expo-splash-screen",
        {
          image: `${assetDirectory}/splash-icon.png`,
          imageWidth: 180,
          backgroundColor: BRAND_COLOR,
        },
      ],
    ],
  };
}

export default createAppConfig("./assets");
