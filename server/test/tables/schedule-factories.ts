import type { MealHours } from "../../src/database/schema/tables.js";

export const DINNER_HOURS = {
  firstTime: "19:00",
  lastTime: "20:00",
  intervalMinutes: 30,
  durationMinutes: 120,
  capacity: 10,
};

/** A weekly entry that covers the default slot of `createTableSlot`: Saturday 12 June, 19:30. */
export function createSaturdayDinner(overrides: Partial<MealHours> = {}) {
  return { weekday: 6, meal: "dinner" as const, hours: { ...DINNER_HOURS, ...overrides } };
}
