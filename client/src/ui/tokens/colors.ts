const categoryColors = {
  stay: "#6D4FD1",
  dine: "#A85800",
  events: "#B8189A",
  shop: "#14763F",
  family: "#C73E24",
  living: "#5B626C",
  discover: "#0B7C7C",
} as const;

export const mapColors = {
  water: "#A9D8EA",
  land: "#F6F1E7",
  building: "#E9E1D2",
  garden: "#D3E8C6",
  path: "#FFFFFF",
  pier: "#E9DFC9",
  beach: "#F9EBC3",
  wood: "#BBDBAB",
  pitch: "#B5DBC0",
  plaza: "#F1EADB",
  parking: "#E3E3E4",
  boat: "#FFFFFF",
  buildingOutline: "#D9CFBB",
  pathCasing: "#E2DACA",
  tread: "#B8AD98",
  inactiveRoute: "#8FBCED",
} as const;

export const colors = {
  page: "#F1F2F4",
  surface: "#FFFFFF",
  surfaceInverse: "#2A2F37",
  field: "#F4F5F7",
  border: "#D9DCE1",
  divider: "#E8EAED",
  text: "#111418",
  textSecondary: "#5B626C",
  /** Below 4.5:1 contrast: for disabled controls and decoration only. */
  textDisabled: "#8B919A",
  textInverse: "#FFFFFF",
  accent: "#0066D6",
  accentSoft: "#E6F0FC",
  accentInverse: "#9CCBFF",
  success: "#14763F",
  successSoft: "#E4F5EA",
  warning: "#8F5300",
  warningSoft: "#FFF1D9",
  danger: "#C62828",
  dangerSoft: "#FDEBEB",
  scrim: "#081626",
  transparent: "#00000000",
  ...categoryColors,
} as const;

export type ColorName = keyof typeof colors;

export type Tone = "neutral" | "info" | "success" | "warning" | "danger";

export type ColorPair = { foreground: ColorName; background: ColorName };

export const tones: Record<Tone, ColorPair> = {
  neutral: { foreground: "textSecondary", background: "field" },
  info: { foreground: "accent", background: "accentSoft" },
  success: { foreground: "success", background: "successSoft" },
  warning: { foreground: "warning", background: "warningSoft" },
  danger: { foreground: "danger", background: "dangerSoft" },
};

/** Returns `#RRGGBBAA` for a `#RRGGBB` colour and an opacity from 0 to 1. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return `${hexColor}${alpha.toString(16).padStart(2, "0")}`;
}
