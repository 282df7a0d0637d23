import { expect, it } from "vitest";
import { createScanFilter, RESCAN_DELAY_MS } from "./scanFilter";

const SCAN = { code: "K7MQ2XPD", timeMs: 0, isPaused: false };

it("accepts a code once however long it stays in view", () => {
  const scans = [0, 1000, 2000, 3000, 4000].map(timeMs => ({ ...SCAN, timeMs }));

  expect(scans.filter(createScanFilter())).toEqual([SCAN]);
});

it("accepts a code again after it has been out of view", () => {
  const scans = [SCAN, { ...SCAN, timeMs: RESCAN_DELAY_MS }];

  expect(scans.filter(createScanFilter())).toEqual(scans);
});

it("accepts another code at once", () => {
  const scans = [SCAN, { ...SCAN, code: "B4TR9WNC", timeMs: 1 }];

  expect(scans.filter(createScanFilter())).toEqual(scans);
});

it("accepts the next guest's code only when the pause ends", () => {
  const nextScan = { ...SCAN, code: "B4TR9WNC" };
  const scans = [SCAN, { ...nextScan, isPaused: true }, nextScan];

  expect(scans.filter(createScanFilter())).toEqual([SCAN, nextScan]);
});

it("ignores a code that came back into view during its own outcome", () => {
  const scans = [SCAN, { ...SCAN, timeMs: 9000, isPaused: true }, { ...SCAN, timeMs: 9100 }];

  expect(scans.filter(createScanFilter())).toEqual([SCAN]);
});

it("ignores an empty decode", () => {
  expect(createScanFilter()({ ...SCAN, code: "" })).toBe(false);
});
