import AsyncStorage from "@react-native-async-storage/async-storage";
import type { TokenStorage } from "@/services/TokenStorage";

const TOKEN_KEY = "sessionToken";

/** A browser has no keychain. There, AsyncStorage writes to localStorage. */
export const browserTokenStorage: TokenStorage = {
  getToken: () => AsyncStorage.getItem(TOKEN_KEY),
  setToken: token => AsyncStorage.setItem(TOKEN_KEY, token),
  deleteToken: () => AsyncStorage.removeItem(TOKEN_KEY),
};
