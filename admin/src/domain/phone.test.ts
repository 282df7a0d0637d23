import { expect, it } from "vitest";
import { formatPhoneNumber } from "./phone";

it.each([
  ["+905321234567", "+90 532 123 45 67"],
  ["+442079460958", "+44 20 7946 0958"],
])("groups %s as its country does", (phone, expected) => {
  expect(formatPhoneNumber(phone)).toBe(expected);
});
