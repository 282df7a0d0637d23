import type { Services } from "../Services";
import { secureTokenStorage } from "./secureTokenStorage";

export const nativeServices: Omit<Services, "apiUrl"> = {
  tokenStorage: secureTokenStorage,
};
