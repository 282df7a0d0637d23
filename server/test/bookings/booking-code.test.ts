import { describe, expect, it } from "vitest";
import {
  generateBookingCode,
  normalizeBookingCode,
} from "../../src/bookings/rules/booking-code.js";

describe("generateBookingCode", () => {
  it("returns 8 characters that start with a letter, without 0, O, 1 or I", () => {
    for (const code of Array.from({ length: 500 }, generateBookingCode)) {
      expect(code).toMatch(/^[A-HJ-NP-Z][A-HJ-NP-Z2-9]{7}$/);
    }
  });
});

describe("normalizeBookingCode", () => {
  it.each(["ab3k9x2c", " AB3K 9X2C\r\n", "#ab3k–9x2ç", "ＡＢ３Ｋ９Ｘ２Ｃ"])(
    "reads %j",
    typedCode => {
      expect(normalizeBookingCode(typedCode)).toBe("AB3K9X2C");
    },
  );
});
