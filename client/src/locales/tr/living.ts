import type { living as en } from "../en/living";

export const living: typeof en = {};
