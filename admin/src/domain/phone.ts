import { parsePhoneNumberFromString } from "libphonenumber-js";

/** Groups the digits of an E.164 number: "+90 532 123 45 67". */
export function formatPhoneNumber(phone: string): string {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}
