import type { ExpoConfig } from "expo/config";

const APPLICATION_ID = "com.meltemmarina.app";
const BRAND_COLOR = "#0066D6";

const IOS_PERMISSION_TEXTS = {
  en: {
    NSLocationWhenInUseUsageDescription:
      "Meltem uses your location to show where you are on the map and to give directions. It stays on your phone.",
    NSCalendarsUsageDescription: "Meltem uses your calendar only to add the bookings you choose.",
  },
  tr: {
    NSLocationWhenInUseUsageDescription:
      "Meltem, haritada yerinizi göstermek ve yol tarifi vermek için konumunuzu kullanır. Konumunuz telefonunuzda kalır.",
    NSCalendarsUsageDescription:
      "Meltem, takviminizi yalnızca seçtiğiniz rezervasyonları eklemek için kullanır.",
  },
};

/** Expo's template and libraries declare these. The system's calendar editor needs none. */
const UNUSED_ANDROID_PERMISSIONS = [
  "android.permission.READ_CALENDAR",
  "android.permission.WRITE_CALENDAR",
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.WRITE_EXTERNAL_STORAGE",
  "android.permission.SYSTEM_ALERT_WINDOW",
];

/** The plugin uploads source maps, which would fail the build of an operator without Sentry. */
function listSentryPlugins(): NonNullable<ExpoConfig["plugins"]> {
  if (!process.env.EXPO_PUBLIC_SENTRY_DSN) return [];
  const options = { organization: process.env.SENTRY_ORG, project: process.env.SENTRY_PROJECT };
  return [["@sentry/react-native/expo", options]];
}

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
      infoPlist: {
        // Only the development server on the local network may be reached without TLS.
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      },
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
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
      googleServicesFile: process.env.GOOGLE_SERVICES_JSON || undefined,
    },
    locales: {
      en: { ios: IOS_PERMISSION_TEXTS.en },
      tr: { ios: IOS_PERMISSION_TEXTS.tr },
    },
    plugins: [
      [
        "expo-location",
        {
          locationWhenInUsePermission: IOS_PERMISSION_TEXTS.en.NSLocationWhenInUseUsageDescription,
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          motionUsagePermission: false,
        },
      ],
      [
        "expo-calendar",
        {
          // Only iOS 16 asks. The next two options leave out both access levels of later versions.
          calendarPermission: IOS_PERMISSION_TEXTS.en.NSCalendarsUsageDescription,
          writeOnlyAccess: true,
          writeOnlyCalendarPermission: false,
          remindersPermission: false,
        },
      ],
      [
        "expo-notifications",
        {
          icon: `${assetDirectory}/notification-icon.png`,
          color: BRAND_COLOR,
          defaultChannel: "bookings",
        },
      ],
      ...listSentryPlugins(),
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
