import type { ExpoConfig } from "expo/config";

const APPLICATION_ID = "com.meltemmarina.app";
const BRAND_COLOR = "#0066D6";

const LOCATION_PERMISSION_TEXTS = {
  en: "Meltem uses your location to show where you are on the map and to give directions. It stays on your phone.",
  tr: "Meltem, haritada yerinizi göstermek ve yol tarifi vermek için konumunuzu kullanır. Konumunuz telefonunuzda kalır.",
};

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
    locales: {
      en: { ios: { NSLocationWhenInUseUsageDescription: LOCATION_PERMISSION_TEXTS.en } },
      tr: { ios: { NSLocationWhenInUseUsageDescription: LOCATION_PERMISSION_TEXTS.tr } },
    },
    plugins: [
      [
        "expo-location",
        {
          locationWhenInUsePermission: LOCATION_PERMISSION_TEXTS.en,
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          motionUsagePermission: false,
        },
      ],
      ["react-native-maps", { androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_API_KEY }],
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
