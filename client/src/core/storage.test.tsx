import AsyncStorage from "@react-native-async-storage/async-storage";
import { ANDROID_ROW_LIMIT_BYTES } from "@test/asyncStorage";
import { readStorageEntries, removeStorageValue, writeStorageValue } from "./storage";

const LONG_VALUE = "₺".repeat(1_200_000);

async function readRowValues() {
  const rows = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return rows.map(([, value]) => value ?? "");
}

beforeEach(() => AsyncStorage.clear());

test.each([1, 499_999, 500_000, 500_001, 1_000_000, 3_300_000])(
  "a value of %d characters is read back whole",
  async length => {
    const value = "0123456".repeat(length).slice(0, length);

    await writeStorageValue("map", value);

    expect(await readStorageEntries("map")).toEqual([["map", value]]);
  },
);

test("no row exceeds what Android can read", async () => {
  await writeStorageValue("map", LONG_VALUE);

  const byteCounts = (await readRowValues()).map(value => Buffer.byteLength(value));

  expect(Math.max(...byteCounts)).toBeLessThan(ANDROID_ROW_LIMIT_BYTES);
});

test("no row holds half of a surrogate pair", async () => {
  await writeStorageValue("map", `a${"🌊".repeat(300_000)}`);

  expect((await readRowValues()).map(value => value.isWellFormed())).toEqual([true, true]);
});

test("a short value replaces a long one", async () => {
  await writeStorageValue("map", LONG_VALUE);

  await writeStorageValue("map", "short");

  expect(await readStorageEntries("map")).toEqual([["map", "short"]]);
});

test("removing a long value leaves only the rows of other keys", async () => {
  await writeStorageValue("map", LONG_VALUE);
  await writeStorageValue("mapStyle", "light");

  await removeStorageValue("map");

  expect(await AsyncStorage.getAllKeys()).toEqual(["mapStyle"]);
});

test("a write that follows a pending removal is kept", async () => {
  await writeStorageValue("map", LONG_VALUE);

  await Promise.all([removeStorageValue("map"), writeStorageValue("map", "new")]);

  expect(await readStorageEntries("map")).toEqual([["map", "new"]]);
});

test("a read that follows a pending write sees it", async () => {
  const [, entries] = await Promise.all([
    writeStorageValue("map", "new"),
    readStorageEntries("map"),
  ]);

  expect(entries).toEqual([["map", "new"]]);
});

test("a failed write does not block the next one", async () => {
  jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error("Disk is full"));

  await Promise.allSettled([writeStorageValue("map", "first"), writeStorageValue("map", "second")]);

  expect(await readStorageEntries("map")).toEqual([["map", "second"]]);
});
