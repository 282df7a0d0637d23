import { atom, type createStore, type WritableAtom } from "jotai";
import type { ZodType } from "zod";
import {
  logStorageError,
  readStorageEntries,
  removeStorageValue,
  writeStorageValue,
} from "@/core/storage";

export type Store = ReturnType<typeof createStore>;

const KEY_PREFIX = "preference-";
/** These describe the phone. Every other persisted atom is personal, and is reset on sign-out. */
const DEVICE_KEYS = ["locale", "stepFree", "isPushRegistered"].map(name => KEY_PREFIX + name);

const storedJsonAtom = atom<Record<string, string>>({});

/** Runs before the first render, so that persisted atoms are synchronous and never suspend. */
export async function restorePersistedAtoms(store: Store): Promise<void> {
  store.set(storedJsonAtom, Object.fromEntries(await readStorageEntries(KEY_PREFIX)));
}

export async function resetPersonalAtoms(store: Store): Promise<void> {
  const rows = Object.entries(store.get(storedJsonAtom));
  const deviceRows = rows.filter(([key]) => DEVICE_KEYS.includes(key));
  const personalRows = rows.filter(([key]) => !DEVICE_KEYS.includes(key));
  store.set(storedJsonAtom, Object.fromEntries(deviceRows));
  await Promise.all(personalRows.map(([key]) => removeStorageValue(key)));
}

/** An atom kept on the phone. A stored value that fails `schema` reads as `defaultValue`. */
export function createPersistedAtom<Value>(
  name: string,
  schema: ZodType<Value>,
  defaultValue: NoInfer<Value>,
): WritableAtom<Value, [Value], void> {
  const key = KEY_PREFIX + name;
  // The intermediate atom keeps the parsed value's identity when another key is written.
  const jsonAtom = atom(get => get(storedJsonAtom)[key]);

  function parseValue(json: string | undefined): Value {
    try {
      return json === undefined ? defaultValue : schema.parse(JSON.parse(json));
    } catch {
      return defaultValue;
    }
  }

  return atom(
    get => parseValue(get(jsonAtom)),
    (get, set, value) => {
      const json = JSON.stringify(value);
      set(storedJsonAtom, { ...get(storedJsonAtom), [key]: json });
      writeStorageValue(key, json).catch(logStorageError);
    },
  );
}
