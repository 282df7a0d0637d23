const TIME_PATTERN = /^(\d{1,2})(?:[:., ]?([0-5]\d))?$/;
const DECIMAL_PATTERN = /^[-+]?\d+(?:[.,](\d+))?$/;
const COORDINATE_PAIR_PATTERN = /^\(?(-?\d+[.,]\d+)[\s,;]+(-?\d+[.,]\d+)\)?$/;

/** Reads "9", "930", "9.30" or "09:30" as `HH:MM`. "24:00" is midnight. */
export function parseTime(text: string): string | null {
  const [, hours, minutes = "00"] = TIME_PATTERN.exec(text.trim()) ?? [];
  if (hours === undefined) return null;
  const time = `${hours.padStart(2, "0")}:${minutes}`;
  if (time === "24:00") return "00:00";
  return time < "24:00" ? time : null;
}

/**
 * Accepts a point or a comma as the decimal separator. With `maxFractionDigits` below 3, "1.250" is
 * refused, since its separator may be one of thousands.
 */
export function parseDecimal(text: string, maxFractionDigits: number): number | null {
  const [digits, fraction = ""] = DECIMAL_PATTERN.exec(text.trim()) ?? [];
  if (digits === undefined || fraction.length > maxFractionDigits) return null;
  return Number(digits.replace(",", "."));
}

/** Reads "37.1040, 27.2840", which is how maps apps copy a position. */
export function parseCoordinatePair(text: string): { lat: number; lon: number } | null {
  const [, latText = "", lonText = ""] = COORDINATE_PAIR_PATTERN.exec(text.trim()) ?? [];
  const lat = parseDecimal(latText, Infinity);
  const lon = parseDecimal(lonText, Infinity);
  return lat === null || lon === null ? null : { lat, lon };
}
