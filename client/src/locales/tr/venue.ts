import type { venue as en } from "../en/venue";

export const venue: typeof en = {};
