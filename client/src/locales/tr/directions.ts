import type { directions as en } from "../en/directions";

export const directions: typeof en = {};
