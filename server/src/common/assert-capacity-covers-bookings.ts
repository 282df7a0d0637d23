import { ProblemException } from "./problem.js";

export function assertCapacityCoversBookings(
  capacity: number,
  { date, bookedCount }: { date: string; bookedCount: number },
): void {
  if (capacity < bookedCount) {
    throw new ProblemException(
      "capacity_below_booked",
      `capacity must be at least the ${bookedCount} booked on ${date}, received ${capacity}`,
      { date, bookedCount },
    );
  }
}
