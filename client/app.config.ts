import type { ExpoConfig } from "expo/config";
import { withGradleProperties } from "expo/config-plugins";

const APPLICATION_ID = "com.meltemmarina.app";
const BRAND_COLOR = "#0066D6";
/** AsyncStorage's default is 6 MB. A site map at the import limit takes an estimated 55 MB. */
const ANDROID_STORAGE_LIMIT_MB = 200;

const IOS_PERMISSION_TEXTS = {
  en: {
    NSLocationWhenInUseUsageDescription:
      "Meltem uses your location to show where you are on the map and to give directions. It stays on your phone.",
    NSCalendarsUsageDescription: "Meltem uses your calendar only to add the bookings you choose.",
    NSMotionUsageDescription: "Meltem does not read your motion or fitness activity.",
  },
  tr: {
    NSLocationWhenInUseUsageDescription:
      "Meltem, haritada yerinizi göstermek ve yol tarifi vermek için konumunuzu kullanır. Konumunuz telefonunuzda kalır.",
    NSCalendarsUsageDescription:
      "Meltem, takviminizi yalnızca seçtiğiniz rezervasyonları eklemek için kullanır.",
    NSMotionUsageDescription: "Meltem, hareket ve fitness verilerinizi okumaz.",
  },
};

/** Gradle would merge these from the manifests of Expo's template and of the libraries. */
const UNUSED_ANDROID_PERMISSIONS = [
  // The system's calendar editor needs no permission.
  "android.permission.READ_CALENDAR",
  "android.permission.WRITE_CALENDAR",
  // Expo's template
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.WRITE_EXTERNAL_STORAGE",
  "android.permission.SYSTEM_ALERT_WINDOW",
  // NetInfo, for the name of the Wi-Fi network
  "android.permission.ACCESS_WIFI_STATE",
  // expo-secure-store, for `requireAuthentication`
  "android.permission.USE_BIOMETRIC",
  "android.permission.USE_FINGERPRINT",
  // expo-application, for the store link that led to the installation
  "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
  // expo-notifications, for a count on the app's icon
  "android.permission.READ_APP_BADGE",
  "com.anddoes.launcher.permission.UPDATE_COUNT",
  "com.htc.launcher.permission.READ_SETTINGS",
  "com.htc.launcher.permission.UPDATE_SHORTCUT",
  "com.huawei.android.launcher.permission.CHANGE_BADGE",
  "com.huawei.android.launcher.permission.READ_SETTINGS",
  "com.huawei.android.launcher.permission.WRITE_SETTINGS",
  "com.majeur.launcher.permission.UPDATE_BADGE",
  "com.oppo.launcher.permission.READ_SETTINGS",
  "com.oppo.launcher.permission.WRITE_SETTINGS",
  "com.sec.android.provider.badge.permission.READ",
  "com.sec.android.provider.badge.permission.WRITE",
  "com.sonyericsson.home.permission.BROADCAST_BADGE",
  "com.sonymobile.home.permission.PROVIDER_INSERT_BADGE",
  "me.everything.badger.permission.BADGE_COUNT_READ",
  "me.everything.badger.permission.BADGE_COUNT_WRITE",
];

/** The plugin uploads source maps, which would fail the build of an operator without Sentry. */
function listSentryPlugins(): NonNullable<ExpoConfig["plugins"]> {
  if (!process.env.EXPO_PUBLIC_SENTRY_DSN) return [];
  const options = { organization: process.env.SENTRY_ORG, project: process.env.SENTRY_PROJECT };
  return [["@sentry/react-native/expo", options]];
}

/** Without a key, the Maps SDK crashes the Android app on the first screen that has a map. */
function getGoogleMapsApiKey(): string | undefined {
  const apiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;
  if (!apiKey && process.env.EAS_BUILD_PLATFORM === "android") {
    throw new Error("GOOGLE_MAPS_ANDROID_API_KEY must be set for an Android build");
  }
  return apiKey;
}

function withAndroidStorageLimit(config: ExpoConfig): ExpoConfig {
  const key = "AsyncStorage_db_size_in_MB";
  return withGradleProperties(config, modConfig => {
    modConfig.modResults = [
      ...modConfig.modResults.filter(item => item.type !== "property" || item.key !== key),
      { type: "property", key, value: String(ANDROID_STORAGE_LIMIT_MB) },
    ];
    return modConfig;
  });
}

/** `assetDirectory` is absolute, or relative to the entry's own Expo project root. */
export function createAppConfig(assetDirectory: string): ExpoConfig {
  return withAndroidStorageLimit({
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
          // Never requested, but App Store Connect rejects a binary that links Core Motion without it.
          motionUsagePermission: IOS_PERMISSION_TEXTS.en.NSMotionUsageDescription,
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
      ["react-native-maps", { androidGoogleMapsApiKey: getGoogleMapsApiKey() }],
      // Neither language is right-to-left, so a phone set to Arabic must not mirror the layout.
      ["expo-localization", { supportedLocales: ["tr", "en"], supportsRTL: false }],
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
  });
}

export default createAppConfig("./assets");
