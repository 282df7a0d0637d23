import type { Services } from "../Services";
import { NativeMapCanvas } from "./NativeMapCanvas";
import { secureTokenStorage } from "./secureTokenStorage";

export const nativeServices: Omit<Services, "apiUrl"> = {
  tokenStorage: secureTokenStorage,
  MapCanvas: NativeMapCanvas,
};
