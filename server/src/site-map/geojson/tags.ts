import type { LocalizedText } from "../../database/schema/columns.js";

/** OpenStreetMap tags with lower-case keys and trimmed, non-empty values. */
export type Tags = ReadonlyMap<string, string>;

const HSTORE_PAIR_PATTERN = /"([^"]+)"=>"((?:[^"\\]|\\.)*)"/g;
const NO_ENTRY_VALUES = ["no", "private"];
const NO_ENTRY_HIGHWAYS = ["motorway", "motorway_link", "construction", "proposed"];

/** QGIS writes the tags that have no column of their own to `other_tags`, as `"key"=>"value"`. */
function parseOtherTags(otherTags: unknown): [string, string][] {
  if (typeof otherTags !== "string") return [];
  return [...otherTags.matchAll(HSTORE_PAIR_PATTERN)].map(([, key = "", value = ""]) => [
    key,
    value.replaceAll(/\\(.)/g, "$1"),
  ]);
}

function formatTagValue(value: unknown): string {
  if (typeof value === "boolean") return value ? "yes" : "no";
  if (typeof value === "number") return String(value);
  if (typeof value !== "string") return "";
  // PostgreSQL's jsonb rejects NUL characters and unpaired surrogates.
  return value
    .replaceAll(/[\s\p{Cc}\p{Cs}]+/gu, " ")
    .trim()
    .normalize();
}

export function parseTags(properties: Record<string, unknown>): Tags {
  const tags = new Map<string, string>();
  for (const [key, value] of [
    ...parseOtherTags(properties.other_tags),
    ...Object.entries(properties),
  ]) {
    const text = formatTagValue(value);
    // QGIS renames a column such as `name:tr` to `name_tr`.
    const tagKey = key
      .trim()
      .toLowerCase()
      .replace(/_(tr|en)$/, ":$1");
    if (text !== "") tags.set(tagKey, text);
  }
  return tags;
}

/** Returns the value of an enumerated tag, such as `highway`, in lower case. */
export function getKeyword(tags: Tags, key: string): string | undefined {
  return tags.get(key)?.toLowerCase();
}

/** Each language falls back to the tag without a language suffix, then to the other language. */
export function getLocalizedTag(tags: Tags, key: "name" | "instruction"): LocalizedText | null {
  const tr = tags.get(`${key}:tr`);
  const en = tags.get(`${key}:en`);
  const fallback = tags.get(key) ?? tr ?? en;
  return fallback === undefined ? null : { tr: tr ?? fallback, en: en ?? fallback };
}

/** Returns the slope in the line's drawing direction: 1 up, -1 down, 0 level or unspecified. */
export function getInclineSign(tags: Tags): number {
  const incline = getKeyword(tags, "incline") ?? "";
  if (incline === "up") return 1;
  if (incline === "down") return -1;
  return Math.sign(Number.parseFloat(incline)) || 0;
}

export function hasIncline(tags: Tags): boolean {
  const incline = getKeyword(tags, "incline") ?? "no";
  return incline !== "no" && Number.parseFloat(incline) !== 0;
}

/** Whether visitors may use a path or lift. As in OpenStreetMap, `foot` overrides `access`. */
export function isWalkable(tags: Tags): boolean {
  const highway = getKeyword(tags, "highway") ?? "";
  const access = getKeyword(tags, "foot") ?? getKeyword(tags, "access") ?? "yes";
  return !NO_ENTRY_HIGHWAYS.includes(highway) && !NO_ENTRY_VALUES.includes(access);
}
