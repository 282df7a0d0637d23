import type { destination as en } from "../en/destination";

export const destination: typeof en = {};
