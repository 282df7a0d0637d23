import type { enquiries as en } from "../en/enquiries";

export const enquiries: typeof en = {};
