import { Poppins_600SemiBold } from "@expo-google-fonts/poppins/600SemiBold";
import pretendardRegular from "pretendard-std/dist/public/static/PretendardStd-Regular.otf";
import pretendardSemiBold from "pretendard-std/dist/public/static/PretendardStd-SemiBold.otf";
import { fontFamilies } from "./typography";

export const fontAssets = {
  [fontFamilies.title]: Poppins_600SemiBold,
  [fontFamilies.semiBold]: pretendardSemiBold,
  [fontFamilies.regular]: pretendardRegular,
};
