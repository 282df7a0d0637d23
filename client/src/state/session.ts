import { CryptoDigestAlgorithm, digestStringAsync } from "expo-crypto";
import { atom } from "jotai";

interface Session {
  token: string;
  /** Identifies the session in query keys, which are stored unencrypted. */
  id: string;
}

/** Setting it to null signs out: the stored token and the visitor's cached data are removed. */
export const sessionAtom = atom<Session | null>(null);

/** State that depends on this count is discarded on sign-out. */
export const signOutCountAtom = atom(0);

export async function createSession(token: string): Promise<Session> {
  return { token, id: await digestStringAsync(CryptoDigestAlgorithm.SHA256, token) };
}
