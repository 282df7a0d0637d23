import { parseEnvironment } from "@/core/environment";
import { registerApp } from "@/registerApp";
import { nativeServices } from "@/services/native";

const { EXPO_PUBLIC_API_URL } = parseEnvironment({
  // Expo inlines a variable only where it is read by its full name.
  EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL,
});

registerApp({ ...nativeServices, apiUrl: EXPO_PUBLIC_API_URL });
