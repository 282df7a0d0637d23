import type { venues as en } from "../en/venues";

export const venues: typeof en = {};
