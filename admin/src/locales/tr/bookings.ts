import type { bookings as en } from "../en/bookings";

export const bookings: typeof en = {};
