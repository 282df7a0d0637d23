import { randomUUID } from "expo-crypto";
import { useState } from "react";

interface IdempotencyKeys {
  /** Equal bodies get the same key, so the server treats a retry as the first request. */
  getKey(body: unknown): string;
  /** Call it after a success: from then on, an equal body is a new request. */
  clearKeys(): void;
}

export function useIdempotencyKeys(): IdempotencyKeys {
  const [keysByBody] = useState(() => new Map<string, string>());

  function getKey(body: unknown): string {
    const serializedBody = JSON.stringify(body);
    const key = keysByBody.get(serializedBody) ?? randomUUID();
    keysByBody.set(serializedBody, key);
    return key;
  }

  return { getKey, clearKeys: () => keysByBody.clear() };
}
