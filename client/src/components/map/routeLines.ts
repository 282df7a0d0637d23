import type { Coordinates } from "@/domain/map/coordinates";
import type { MapLine } from "@/services/MapCanvas";
import { colors } from "@/ui/tokens";

const ROUTE_WIDTH = 5;
const CASING_WIDTH = 8;

/** A line over a white casing, or nothing if `positions` are fewer than two. */
export function createRouteLines(
  id: string,
  positions: Coordinates[],
  color: string = colors.accent,
): MapLine[] {
  if (positions.length < 2) return [];
  return [
    { id: `${id}-casing`, positions, color: colors.surface, width: CASING_WIDTH },
    { id, positions, color, width: ROUTE_WIDTH },
  ];
}
