import { expect, it } from "vitest";
import { getZoomExponent } from "./gestures";

it("zooms in proportion to a trackpad pinch", () => {
  expect(getZoomExponent({ deltaY: -5 })).toBeCloseTo(0.1);
});

it("limits the zoom of a mouse wheel's notch", () => {
  expect(getZoomExponent({ deltaY: 100 })).toBe(-0.5);
});
