import { createPosition } from "@dev/mock-server/factories/map";
import fc from "fast-check";
import { DOT_DIAMETER, layOutPins, quantizeScale } from "./pinLayout";

function createPin(id, eastMeters, northMeters, overrides = {}) {
  const position = createPosition(eastMeters, northMeters);
  return {
    id,
    position,
    diameter: 30,
    labelSize: { width: 80, height: 16 },
    isRequired: false,
    ...overrides,
  };
}

/** [left, top, right, bottom] of what a pin from `createPin` draws around (x, y). */
function listDrawnBoxes(display, x, y) {
  const radius = DOT_DIAMETER / 2;
  const icon = [x - 15, y - 15, x + 15, y + 15];
  const boxes = {
    labelBelow: [icon, [x - 40, y + 15, x + 40, y + 31]],
    labelAbove: [icon, [x - 40, y - 31, x + 40, y - 15]],
    icon: [icon],
    dot: [[x - radius, y - radius, x + radius, y + radius]],
  };
  return boxes[display] ?? [];
}

describe("layOutPins", () => {
  test("labels every pin that has room", () => {
    const displays = layOutPins([createPin("a", 0, 0), createPin("b", 100, 0)], [], 1);

    expect([...displays.values()]).toEqual(["labelBelow", "labelBelow"]);
  });

  test("reduces the later of two pins to a dot when zoomed out", () => {
    const displays = layOutPins([createPin("a", 0, 0), createPin("b", 100, 0)], [], 4);

    expect(Object.fromEntries(displays)).toEqual({ a: "labelBelow", b: "dot" });
  });

  test("gives a required pin priority over earlier pins", () => {
    const displays = layOutPins(
      [createPin("a", 0, 0), createPin("b", 0, 0, { isRequired: true })],
      [],
      1,
    );

    expect([...displays.keys()]).toEqual(["b"]);
  });

  test("moves a label above its pin to keep it off a line", () => {
    const line = [createPosition(0, 0), createPosition(0, -100)];

    expect(layOutPins([createPin("a", 0, 0, { isRequired: true })], [line], 1).get("a")).toBe(
      "labelAbove",
    );
  });

  test("never overlaps two icons or labels at any zoom", () => {
    const offsets = fc.array(fc.tuple(fc.nat(300), fc.nat(300)), { minLength: 20, maxLength: 40 });
    const scales = fc.integer({ min: 10, max: 1000 }).map(centimeters => centimeters / 100);

    fc.assert(
      fc.property(offsets, scales, (offsets, metersPerPoint) => {
        const pins = offsets.map(([east, north], index) => createPin(String(index), east, north));

        const displays = layOutPins(pins, [], quantizeScale(metersPerPoint));

        const boxes = offsets.flatMap(([east, north], index) =>
          listDrawnBoxes(
            displays.get(String(index)),
            east / metersPerPoint,
            -north / metersPerPoint,
          ),
        );
        const collidingBoxes = boxes.filter(a =>
          boxes.some(b => a !== b && a[0] < b[2] && b[0] < a[2] && a[1] < b[3] && b[1] < a[3]),
        );
        expect(collidingBoxes).toEqual([]);
      }),
      { seed: 20270610, numRuns: 100 },
    );
  });
});
