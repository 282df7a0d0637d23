import { useFormatters } from "./useFormatters";

const METERS_PER_KILOMETER = 1000;

/** Coarser as the distance grows, so that no figure claims more precision than it has. */
function getRoundingMeters(meters: number): number {
  if (meters < 10) return 1;
  if (meters < 100) return 5;
  if (meters < METERS_PER_KILOMETER) return 10;
  return meters < 10 * METERS_PER_KILOMETER ? 100 : METERS_PER_KILOMETER;
}

/** "45 m", "410 m", "1.2 km" or "252 km" */
export function useFormatDistance(): (meters: number) => string {
  const { formatNumber } = useFormatters();

  return meters => {
    const roundingMeters = getRoundingMeters(meters);
    const roundedMeters = Math.round(meters / roundingMeters) * roundingMeters;
    if (roundedMeters < METERS_PER_KILOMETER) return `${roundedMeters} m`;
    return `${formatNumber(roundedMeters / METERS_PER_KILOMETER)} km`;
  };
}
