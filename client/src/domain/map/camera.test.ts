import { createPosition } from "@dev/mock-server/factories/map";
import { fitCamera, getScreenPoint } from "./camera";

const SIZE = { width: 400, height: 800 };
const PADDING = { top: 100, bottom: 300, horizontal: 50 };

describe("fitCamera", () => {
  test("fits the positions between unequal top and bottom padding", () => {
    const positions = [createPosition(0, 800), createPosition(0, 0)];

    const camera = fitCamera(positions, SIZE, PADDING, 0.5);

    expect(positions.map(position => Math.round(getScreenPoint(position, camera, SIZE).y))).toEqual(
      [100, 500],
    );
  });

  test("zooms no closer than minMetersPerPoint on a single position", () => {
    expect(fitCamera([createPosition(0, 0)], SIZE, PADDING, 0.5).metersPerPoint).toBe(0.5);
  });
});
