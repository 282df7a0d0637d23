import { describe, expect, it } from "vitest";
import { parseCoordinatePair, parseDecimal, parseTime } from "./typedValues";

describe("parseTime", () => {
  it.each([
    ["9", "09:00"],
    ["930", "09:30"],
    ["9.30", "09:30"],
    [" 19:05 ", "19:05"],
    ["2330", "23:30"],
    ["24:00", "00:00"],
  ])("reads %j as %s", (text, expected) => {
    expect(parseTime(text)).toBe(expected);
  });

  it.each(["", "25", "24:30", "9:5", "9:60", "9pm"])("refuses %j", text => {
    expect(parseTime(text)).toBeNull();
  });
});

describe("parseDecimal", () => {
  it.each(["12.5", "12,5", " 12,50 "])("reads %j as 12.5", text => {
    expect(parseDecimal(text, 2)).toBe(12.5);
  });

  it.each(["1.250", "1,250", "1.250,5"])("refuses the thousands separator in %j", text => {
    expect(parseDecimal(text, 2)).toBeNull();
  });
});

describe("parseCoordinatePair", () => {
  it.each(["37.104, 27.284", "37.104,27.284", "(37,104, 27,284)", "37,104 27,284"])(
    "reads %j",
    text => {
      expect(parseCoordinatePair(text)).toEqual({ lat: 37.104, lon: 27.284 });
    },
  );

  it("does not split one number at its decimal comma", () => {
    expect(parseCoordinatePair("37,104")).toBeNull();
  });
});
