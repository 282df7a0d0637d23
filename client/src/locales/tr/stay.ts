import type { stay as en } from "../en/stay";

export const stay: typeof en = {};
