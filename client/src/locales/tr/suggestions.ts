import type { suggestions as en } from "../en/suggestions";

export const suggestions: typeof en = {};
