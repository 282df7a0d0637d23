import type { family as en } from "../en/family";

export const family: typeof en = {};
