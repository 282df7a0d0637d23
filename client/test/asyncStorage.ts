import AsyncStorage from "@react-native-async-storage/async-storage/jest/async-storage-mock";
import { Platform } from "react-native";

export const ANDROID_ROW_LIMIT_BYTES = 2 * 1024 * 1024;

/** The library's own mock, with Android's limit on the size of a row that can be read. */
export default {
  ...AsyncStorage,
  getItem: jest.fn(async key => {
    const value = await AsyncStorage.getItem(key);
    if (Platform.OS === "android" && Buffer.byteLength(value ?? "") > ANDROID_ROW_LIMIT_BYTES) {
      throw new Error("Row too big to fit into CursorWindow");
    }
    return value;
  }),
};
