import { z } from "zod";
import { LOCALES } from "../database/schema/columns.js";

const MAX_EMAIL_LENGTH = 254;
const MAX_VERSION = 2 ** 31 - 2;
// Keeps date arithmetic inside the range that PostgreSQL and the ISO format both accept.
const SUPPORTED_YEAR_PATTERN = /^2[01]/;
const UNSUPPORTED_YEAR_MESSAGE = "year must be between 2000 and 2199";

export const idSchema = z.uuid().toLowerCase();

export const localeSchema = z.enum(LOCALES).meta({ id: "Locale" });

/** `YYYY-MM-DD` in Istanbul. */
export const dateSchema = z.iso
  .date()
  .refine(date => SUPPORTED_YEAR_PATTERN.test(date), UNSUPPORTED_YEAR_MESSAGE);

/** `HH:MM` in Istanbul. */
export const timeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);

/** An ISO 8601 instant in UTC. */
export const instantSchema = z.iso
  .datetime()
  .refine(instant => SUPPORTED_YEAR_PATTERN.test(instant), UNSUPPORTED_YEAR_MESSAGE);

/** A decimal amount in TRY. */
export const moneySchema = z.string().regex(/^\d{1,10}(\.\d{1,2})?$/);

export const emailSchema = z.string().trim().toLowerCase().max(MAX_EMAIL_LENGTH).check(z.email());

export const latitudeSchema = z.number().min(-90).max(90);

export const longitudeSchema = z.number().min(-180).max(180);

/** The `version` of the row that an edit started from. */
export const versionSchema = z.int().min(0).max(MAX_VERSION);

/** Trimmed, NFC-normalised text without the characters that PostgreSQL cannot store. */
export function createTextSchema(minLength: number, maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .normalize()
    .min(minLength)
    .max(maxLength)
    .refine(
      text => text.isWellFormed() && !text.includes("\0"),
      "must not contain NUL or an unpaired surrogate",
    );
}

export function createLocalizedTextSchema(
  maxLength: number,
): z.ZodObject<{ en: z.ZodString; tr: z.ZodString }> {
  return z.object({ en: createTextSchema(1, maxLength), tr: createTextSchema(1, maxLength) });
}
