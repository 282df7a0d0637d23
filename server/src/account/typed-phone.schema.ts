import { parsePhoneNumberFromString } from "libphonenumber-js";
import { z } from "zod";

const DEFAULT_REGION = "TR";
const MAX_TYPED_PHONE_LENGTH = 40;
// Contacts apps wrap a copied number in invisible direction marks, and use non-breaking hyphens.
const SEPARATOR_PATTERN = /[\p{Format}\p{Dash_Punctuation}\p{White_Space}()]/gu;

/** A phone number as people type it, such as "0532 123 45 67". The output is E.164. */
export const typedPhoneSchema = z
  .string()
  .max(MAX_TYPED_PHONE_LENGTH)
  .transform((text, context) => {
    const phone = parsePhoneNumberFromString(text.replace(SEPARATOR_PATTERN, ""), {
      defaultCountry: DEFAULT_REGION,
      extract: false,
    });
    if (!phone?.isValid()) {
      context.addIssue("must be a Turkish phone number, or start with + and a country code");
      return z.NEVER;
    }
    return phone.format("E.164");
  });
