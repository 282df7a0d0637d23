export interface Occupancy {
  bookedCount: number;
  capacity: number;
}

export function sumBookedCounts(items: Occupancy[]): number {
  return items.reduce((sum, item) => sum + item.bookedCount, 0);
}

/** A whole percentage that is 0 only if `count` is 0, and 100 only if it reaches `total`. */
export function getPercentage(count: number, total: number): number {
  if (count === 0) return 0;
  if (count >= total) return 100;
  return Math.min(Math.max(Math.round((count / total) * 100), 1), 99);
}

/** Null when there is no capacity. */
export function getOccupancyPercentage(items: Occupancy[]): number | null {
  const capacity = items.reduce((sum, item) => sum + item.capacity, 0);
  return capacity === 0 ? null : getPercentage(sumBookedCounts(items), capacity);
}
