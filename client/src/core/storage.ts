import AsyncStorage from "@react-native-async-storage/async-storage";

type StorageRow = [key: string, value: string];

/** Reads each row separately and skips failures, since Android cannot read a row over 2 MB. */
export async function readStorageRows(keyPrefix: string): Promise<StorageRow[]> {
  const keys = (await AsyncStorage.getAllKeys()).filter(key => key.startsWith(keyPrefix));
  const rows: StorageRow[] = [];
  await Promise.allSettled(
    keys.map(async key => {
      const value = await AsyncStorage.getItem(key);
      if (value !== null) rows.push([key, value]);
    }),
  );
  return rows;
}

/** A failed storage operation is not fatal: the app continues with the value in memory. */
export function logStorageError(error: unknown): void {
  console.warn("Device storage operation failed", error);
}
