import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from "expo-secure-store";
import type { TokenStorage } from "../TokenStorage";

const TOKEN_KEY = "sessionToken";
/** iOS may prewarm the app on a locked phone, and by default restores a token to another phone. */
const KEYCHAIN_OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStorage: TokenStorage = {
  getToken: () => getItemAsync(TOKEN_KEY),
  setToken: token => setItemAsync(TOKEN_KEY, token, KEYCHAIN_OPTIONS),
  deleteToken: () => deleteItemAsync(TOKEN_KEY),
};
