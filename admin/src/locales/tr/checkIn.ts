import type { checkIn as en } from "../en/checkIn";

export const checkIn: typeof en = {};
