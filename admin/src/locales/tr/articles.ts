import type { articles as en } from "../en/articles";

export const articles: typeof en = {};
