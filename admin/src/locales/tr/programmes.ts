import type { programmes as en } from "../en/programmes";

export const programmes: typeof en = {};
