import { parseEnvironment } from "@/core/environment";
import { registerApp } from "@/registerApp";
import { startCrashReporting } from "@/services/crashReporting";
import { nativeServices } from "@/services/native";

const { EXPO_PUBLIC_API_URL, EXPO_PUBLIC_SENTRY_DSN } = parseEnvironment({
  // Expo inlines a variable only where it is read by its full name.
  EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL,
  EXPO_PUBLIC_SENTRY_DSN: process.env.EXPO_PUBLIC_SENTRY_DSN,
});

startCrashReporting(EXPO_PUBLIC_SENTRY_DSN);
registerApp({ ...nativeServices, apiUrl: EXPO_PUBLIC_API_URL });
