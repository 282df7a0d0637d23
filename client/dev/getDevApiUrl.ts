import Constants from "expo-constants";

const API_PORT = 3000;

/** The API runs on the computer that serves the bundle, whose LAN address Expo reports. */
export function getDevApiUrl(): string {
  const host = Constants.expoConfig?.hostUri?.split(":")[0] ?? "localhost";
  return process.env.EXPO_PUBLIC_API_URL || `http://${host}:${API_PORT}`;
}
