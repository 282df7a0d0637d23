import { randomInt } from "node:crypto";

const CODE_LENGTH = 8;
// Without 0, O, 1 and I, which are misread as each other.
const LETTERS = "ABCDEFGHJKLMNPQRSTUVWXYZ";
const LETTERS_AND_DIGITS = `${LETTERS}23456789`;

/** Starts with a letter, because a spreadsheet reads a code such as 2345E678 as a number. */
export function generateBookingCode(): string {
  let code = pickCharacter(LETTERS);
  while (code.length < CODE_LENGTH) {
    code += pickCharacter(LETTERS_AND_DIGITS);
  }
  return code;
}

/** Drops case, accents and separators: "ab3k-9x2ç" is AB3K9X2C. */
export function normalizeBookingCode(typedCode: string): string {
  return typedCode
    .normalize("NFKD")
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, "");
}

function pickCharacter(alphabet: string): string {
  return alphabet.charAt(randomInt(alphabet.length));
}
