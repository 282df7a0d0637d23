import { MapFileError } from "./map-file.error.js";
import type { Feature } from "./parse-features.js";

/** One level (`-1`) or an inclusive range (`0-2`), from -99 to 99. */
const LEVEL_PATTERN = /^([+-]?\d{1,2})(?:\.0+)?(?:-(-?\d{1,2}))?$/;

/** Returns the feature's distinct levels in ascending order, or null without a `level` tag. */
export function parseLevels({ tags, reference }: Feature): number[] | null {
  const levelTag = tags.get("level");
  if (levelTag === undefined) return null;

  const levels = new Set<number>();
  for (const part of levelTag.split(";")) {
    const match = LEVEL_PATTERN.exec(part.trim());
    if (!match) {
      throw new MapFileError(
        "invalid_level",
        `level must be integers from -99 to 99, such as "1", "0;1" or "0-2", received ${JSON.stringify(levelTag)}`,
        reference,
      );
    }
    const bounds = [Number(match[1]), Number(match[2] ?? match[1])];
    for (let level = Math.min(...bounds); level <= Math.max(...bounds); level += 1) {
      levels.add(level);
    }
  }
  return [...levels].toSorted((first, second) => first - second);
}
