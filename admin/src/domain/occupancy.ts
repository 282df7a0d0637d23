export interface Occupancy {
  bookedCount: number;
  capacity: number;
}

export function sumBookedCounts(items: Occupancy[]): number {
  return items.reduce((sum, item) => sum + item.bookedCount, 0);
}

/** Rounds down, so that 100 means sold out. Null when there is no capacity. */
export function getOccupancyPercent(items: Occupancy[]): number | null {
  const capacity = items.reduce((sum, item) => sum + item.capacity, 0);
  return capacity === 0 ? null : Math.floor((100 * sumBookedCounts(items)) / capacity);
}
