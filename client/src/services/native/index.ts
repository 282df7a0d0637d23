import type { Services } from "../Services";
import { expoNotificationCenter } from "./expoNotificationCenter";
import { expoPushGateway } from "./expoPushGateway";
import { NativeMapCanvas } from "./NativeMapCanvas";
import { secureTokenStorage } from "./secureTokenStorage";

export const nativeServices: Omit<Services, "apiUrl"> = {
  tokenStorage: secureTokenStorage,
  pushGateway: expoPushGateway,
  notificationCenter: expoNotificationCenter,
  MapCanvas: NativeMapCanvas,
};
