import type { tables as en } from "../en/tables";

export const tables: typeof en = {};
