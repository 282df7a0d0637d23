import type { siteMap as en } from "../en/siteMap";

export const siteMap: typeof en = {};
