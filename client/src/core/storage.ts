import AsyncStorage from "@react-native-async-storage/async-storage";

type StorageEntry = [key: string, value: string];

/** Android cannot read a row over 2 MB, and a UTF-16 code unit takes up to 3 bytes there. */
const CHUNK_LENGTH = 500_000;
/** A key never holds it: JSON escapes a line break. */
const CHUNK_SEPARATOR = "\n";
const HIGH_SURROGATE_PATTERN = /[\ud800-\udbff]/;

let lastOperation: Promise<unknown> = Promise.resolve();

function getChunkKey(key: string, chunkIndex: number): string {
  return chunkIndex === 0 ? key : `${key}${CHUNK_SEPARATOR}${chunkIndex}`;
}

/** Only the last chunk is shorter than `CHUNK_LENGTH`, and it may be empty. */
function splitIntoChunks(value: string): string[] {
  if (value.length < CHUNK_LENGTH) return [value];
  // Half a surrogate pair would not survive the conversion to UTF-8.
  const endsInsidePair = HIGH_SURROGATE_PATTERN.test(value.charAt(CHUNK_LENGTH - 1));
  const length = endsInsidePair ? CHUNK_LENGTH + 1 : CHUNK_LENGTH;
  return [value.slice(0, length), ...splitIntoChunks(value.slice(length))];
}

async function readChunks(key: string): Promise<string> {
  const chunks: string[] = [];
  let chunk: string;
  do {
    chunk = (await AsyncStorage.getItem(getChunkKey(key, chunks.length))) ?? "";
    chunks.push(chunk);
  } while (chunk.length >= CHUNK_LENGTH);
  return chunks.join("");
}

/** An operation takes several native calls, between which no other operation may run. */
function runInSequence<Result>(operation: () => Promise<Result>): Promise<Result> {
  const result = lastOperation.then(operation, operation);
  lastOperation = result;
  return result;
}

/** Stores a `value` of any length. A long one takes several rows. */
export function writeStorageValue(key: string, value: string): Promise<void> {
  return runInSequence(() =>
    AsyncStorage.multiSet(
      splitIntoChunks(value).map((chunk, index) => [getChunkKey(key, index), chunk]),
    ),
  );
}

/** Resolves to an empty string if `key` has no value. */
export function readStorageValue(key: string): Promise<string> {
  return runInSequence(() => readChunks(key));
}

/** Skips a value that cannot be read, so that it never takes the others with it. */
export function readStorageEntries(keyPrefix: string): Promise<StorageEntry[]> {
  return runInSequence(async () => {
    const rowKeys = await AsyncStorage.getAllKeys();
    const keys = rowKeys.filter(key => key.startsWith(keyPrefix) && !key.includes(CHUNK_SEPARATOR));
    const entries: StorageEntry[] = [];
    await Promise.allSettled(keys.map(async key => entries.push([key, await readChunks(key)])));
    return entries;
  });
}

export function removeStorageValue(key: string): Promise<void> {
  return runInSequence(async () => {
    const rowKeys = await AsyncStorage.getAllKeys();
    const chunkKeys = rowKeys.filter(rowKey => rowKey.startsWith(key + CHUNK_SEPARATOR));
    await AsyncStorage.multiRemove([key, ...chunkKeys]);
  });
}

/** A failed storage operation is not fatal: the app continues with the value in memory. */
export function logStorageError(error: unknown): void {
  console.warn("Device storage operation failed", error);
}
