import {
  createTheme,
  darken,
  lighten,
  type MantineColorsTuple,
  type MantineThemeComponents,
  type MantineThemeOverride,
  rem,
} from "@mantine/core";
import type { TFunction } from "i18next";

const TEXT_COLOR = "#111418";
const SECONDARY_TEXT_COLOR = "#5B626C";

/** Mantine fills with shade 6, and draws its `light` variant as shade 9 on shade 1. */
function createPalette(color: string, tint = lighten(color, 0.93)): MantineColorsTuple {
  return [
    lighten(color, 0.96),
    tint,
    lighten(color, 0.88),
    lighten(color, 0.65),
    lighten(color, 0.4),
    lighten(color, 0.2),
    color,
    darken(color, 0.12),
    darken(color, 0.2),
    color,
  ];
}

const colors: Record<string, MantineColorsTuple> = {
  blue: createPalette("#0066D6", "#E6F0FC"),
  green: createPalette("#14763F", "#E4F5EA"),
  yellow: createPalette("#8F5300", "#FFF1D9"),
  red: createPalette("#C62828", "#FDEBEB"),
  // The app's colours for Stay, Dine, Events and Discover.
  violet: createPalette("#6D4FD1"),
  orange: createPalette("#A85800"),
  pink: createPalette("#B8189A"),
  teal: createPalette("#0B7C7C"),
  gray: [
    "#F4F5F7",
    "#F1F2F4",
    "#E8EAED",
    "#E8EAED",
    "#D9DCE1",
    "#69707A",
    SECONDARY_TEXT_COLOR,
    "#444A53",
    "#2B3038",
    TEXT_COLOR,
  ],
};

export function createConsoleTheme(t: TFunction): MantineThemeOverride {
  return createTheme({
    colors,
    black: TEXT_COLOR,
    primaryColor: "blue",
    fontFamily: "Pretendard, sans-serif",
    fontSizes: { xs: rem(13), sm: rem(14), md: rem(16), lg: rem(18), xl: rem(24) },
    fontWeights: { medium: "600", bold: "600" },
    headings: {
      fontFamily: "Pretendard, sans-serif",
      fontWeight: "600",
      sizes: {
        h1: { fontSize: rem(24), lineHeight: rem(32) },
        h2: { fontSize: rem(18), lineHeight: rem(26) },
        h3: { fontSize: rem(16), lineHeight: rem(24) },
        h4: { fontSize: rem(14), lineHeight: rem(22) },
      },
    },
    spacing: { xs: rem(8), sm: rem(12), md: rem(16), lg: rem(24), xl: rem(32) },
    radius: { xs: rem(4), sm: rem(8), md: rem(12), lg: rem(16), xl: rem(24) },
    defaultRadius: "md",
    shadows: {
      sm: `0 2px 8px ${SECONDARY_TEXT_COLOR}1A`,
      md: `0 8px 24px ${SECONDARY_TEXT_COLOR}33`,
    },
    cursorType: "pointer",
    respectReducedMotion: true,
    components: createComponentDefaults(t),
  });
}

function createComponentDefaults(t: TFunction): MantineThemeComponents {
  const closeButtonProps = { "aria-label": t("common.close"), iconSize: 20 };
  const dialogProps = {
    closeButtonProps,
    overlayProps: { color: TEXT_COLOR, backgroundOpacity: 0.45 },
    // The header would otherwise count as a second banner landmark of the page.
    attributes: { header: { role: "presentation" } },
  };
  const dateProps = {
    valueFormat: "D MMM YYYY",
    hideOutsideDates: true,
    ariaLabels: t("common.calendar", { returnObjects: true }),
  };
  return {
    ActionIcon: { defaultProps: { variant: "subtle", color: "gray", size: 44 } },
    Badge: { defaultProps: { variant: "light", size: "lg" } },
    Card: { defaultProps: { radius: "lg", shadow: "sm", padding: "lg" } },
    Checkbox: { defaultProps: { radius: 6 } },
    Chip: { defaultProps: { variant: "light" } },
    DatePickerInput: { defaultProps: dateProps },
    Drawer: { defaultProps: dialogProps },
    InputClearButton: { defaultProps: { "aria-label": t("common.clear") } },
    InputWrapper: {
      defaultProps: { inputWrapperOrder: ["label", "input", "error", "description"] },
    },
    Modal: { defaultProps: { ...dialogProps, centered: true, radius: "xl", padding: "lg" } },
    MultiSelect: { defaultProps: { nothingFoundMessage: t("common.nothingMatches") } },
    Notification: { defaultProps: { closeButtonProps } },
    Popover: { defaultProps: { shadow: "md" } },
    Select: {
      defaultProps: {
        allowDeselect: false,
        checkIconPosition: "right",
        nothingFoundMessage: t("common.nothingMatches"),
      },
    },
    ThemeIcon: { defaultProps: { variant: "light", size: 36 } },
  };
}
