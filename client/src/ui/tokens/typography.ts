import type { TextStyle } from "react-native";

export const fontFamilies = {
  title: "Poppins-SemiBold",
  semiBold: "PretendardStd-SemiBold",
  regular: "PretendardStd-Regular",
} as const;

export const typography = {
  title: { fontFamily: fontFamilies.title, fontSize: 24, lineHeight: 32, letterSpacing: -0.3 },
  titleSmall: { fontFamily: fontFamilies.title, fontSize: 18, lineHeight: 26, letterSpacing: -0.2 },
  heading: { fontFamily: fontFamilies.semiBold, fontSize: 18, lineHeight: 26 },
  subheading: { fontFamily: fontFamilies.semiBold, fontSize: 16, lineHeight: 24 },
  label: { fontFamily: fontFamilies.semiBold, fontSize: 14, lineHeight: 22 },
  labelSmall: { fontFamily: fontFamilies.semiBold, fontSize: 13, lineHeight: 20 },
  labelTiny: { fontFamily: fontFamilies.semiBold, fontSize: 12, lineHeight: 16 },
  bodyLarge: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 24 },
  body: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 22 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 20 },
  captionSmall: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** For `TextInput`. It has no `lineHeight`, which shifts single-line input off centre on iOS. */
export const inputTypography = { fontFamily: fontFamilies.regular, fontSize: 16 } as const;

/** Font scale limit for text in a cell that can neither wrap nor widen, such as a calendar day. */
export const CELL_MAX_FONT_SCALE = 1.4;

/** Font scale limit for a pinned header, which must leave room for the content under it. */
export const HEADER_MAX_FONT_SCALE = 1.4;
