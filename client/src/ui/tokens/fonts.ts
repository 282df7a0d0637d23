import { Poppins_600SemiBold } from "@expo-google-fonts/poppins/600SemiBold";
import type { FontSource } from "expo-font";
import { fontFamilies } from "./typography";

export const fontAssets: Record<string, FontSource> = {
  [fontFamilies.title]: Poppins_600SemiBold,
  [fontFamilies.semiBold]: require("pretendard-std/dist/public/static/PretendardStd-SemiBold.otf"),
  [fontFamilies.regular]: require("pretendard-std/dist/public/static/PretendardStd-Regular.otf"),
};
