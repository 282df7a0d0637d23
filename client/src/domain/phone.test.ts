import { formatPhoneNumber, parsePhoneNumber } from "./phone";

test.each([
  ["0532 000 00 00", "+905320000000"],
  ["0532\u2011000\u201100\u201100", "+905320000000"],
  ["(532) 000-00-00", "+905320000000"],
  ["\u202a+90 532 000 00 00\u202c", "+905320000000"],
  ["+44 (0)20 7946 0000", "+442079460000"],
  ["0044 20 7946 0000", "+442079460000"],
])("parses %s as %s", (text, expectedPhone) => {
  expect(parsePhoneNumber(text)).toBe(expectedPhone);
});

test.each(["", "0532 00", "call 0532 000 00 00"])("rejects %p", text => {
  expect(parsePhoneNumber(text)).toBeNull();
});

test("formats a number in groups that do not wrap", () => {
  expect(formatPhoneNumber("+902520000001")).toBe("+90\u00a0252\u00a0000\u00a000\u00a001");
});
