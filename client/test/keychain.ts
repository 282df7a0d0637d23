/** The contents of the mocked expo-secure-store. */
export const keychain = new Map<string, string>();
