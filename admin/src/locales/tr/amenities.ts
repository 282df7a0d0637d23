import type { amenities as en } from "../en/amenities";

export const amenities: typeof en = {};
