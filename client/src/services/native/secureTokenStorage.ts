import { deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store";
import type { TokenStorage } from "../TokenStorage";

const TOKEN_KEY = "sessionToken";

export const secureTokenStorage: TokenStorage = {
  getToken: () => getItemAsync(TOKEN_KEY),
  setToken: token => setItemAsync(TOKEN_KEY, token),
  deleteToken: () => deleteItemAsync(TOKEN_KEY),
};
