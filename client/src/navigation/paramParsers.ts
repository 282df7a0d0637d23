import { z } from "zod";

// A link's invalid value counts as missing.
export const parseDate = z.iso.date().optional().catch(undefined).parse;
export const parseCount = z.coerce.number().int().nonnegative().optional().catch(undefined).parse;
export const parsePositiveCount = z.coerce
  .number()
  .int()
  .positive()
  .optional()
  .catch(undefined).parse;
