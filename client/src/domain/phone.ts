import { parsePhoneNumberFromString } from "libphonenumber-js/min";
import { z } from "zod";

const DEFAULT_COUNTRY = "TR";
/** Includes the invisible direction marks around a number that is pasted from Contacts. */
const SEPARATOR_PATTERN = /[\s\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
const NO_BREAK_SPACE = "\u00a0";

/** The E.164 form of a number as people type it, or null. Without a country code it is Turkish. */
export function parsePhoneNumber(text: string): string | null {
  const phone = parsePhoneNumberFromString(text.replace(SEPARATOR_PATTERN, ""), {
    defaultCountry: DEFAULT_COUNTRY,
    extract: false,
  });
  return phone?.isValid() ? phone.number : null;
}

/** A form field whose output is E.164. */
export const typedPhoneSchema = z.string().transform(parsePhoneNumber).pipe(z.string());

/** "+90 252 000 00 01", which never wraps, for a number in E.164. */
export function formatPhoneNumber(phone: string): string {
  const formattedPhone = parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
  return formattedPhone.replaceAll(" ", NO_BREAK_SPACE);
}
