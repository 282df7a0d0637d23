import type { TFunction } from "i18next";

/** How staff find a GeoJSON feature in their file: by its 1-based index, and its name if any. */
export function describeFeature(
  number: number,
  name: string | null | undefined,
  t: TFunction,
): string {
  const label = t("siteMap.import.feature", { number });
  return name ? `${label} (${name})` : label;
}
