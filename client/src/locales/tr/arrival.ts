import type { arrival as en } from "../en/arrival";

export const arrival: typeof en = {};
