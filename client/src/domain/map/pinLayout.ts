import type { Size } from "./camera";
import { type Coordinates, type Point, projectPosition } from "./coordinates";
import { sampleLine } from "./outlines";

export const DOT_DIAMETER = 9;
const LINE_CLEARANCE = 10;
/** The free space that each form needs around it, in points. Unlabelled icons clutter soonest. */
const GAPS = { labelled: 3, icon: 9, dot: 1 };
const SCALE_STEPS_PER_ZOOM_LEVEL = 4;

export type PinDisplay = keyof typeof GAPS;

export interface PinGeometry {
  id: string;
  position: Coordinates;
  diameter: number;
  /** The label is centred under the icon. */
  labelSize: Size | null;
  /** Its icon is shown even where it collides. */
  isRequired: boolean;
}

interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

function createSquare({ x, y }: Point, side: number): Box {
  return { left: x - side / 2, top: y - side / 2, right: x + side / 2, bottom: y + side / 2 };
}

function createLabelBox({ x, y }: Point, diameter: number, { width, height }: Size): Box {
  const top = y + diameter / 2;
  return { left: x - width / 2, top, right: x + width / 2, bottom: top + height };
}

function overlaps(a: Box, b: Box, gap: number): boolean {
  return (
    a.left < b.right + gap &&
    b.left < a.right + gap &&
    a.top < b.bottom + gap &&
    b.top < a.bottom + gap
  );
}

/** Rounds up, so that a layout stays valid, and unchanged, over a small range of zoom. */
export function quantizeScale(metersPerPoint: number): number {
  const step = Math.ceil(Math.log2(metersPerPoint) * SCALE_STEPS_PER_ZOOM_LEVEL);
  return 2 ** (step / SCALE_STEPS_PER_ZOOM_LEVEL);
}

/**
 * Chooses the fullest form of each pin that collides with no other pin and none of `lines`.
 * Earlier pins take priority, and a pin without room is left out. Panning doesn't affect the result.
 */
export function layOutPins(
  pins: PinGeometry[],
  lines: Coordinates[][],
  metersPerPoint: number,
): Map<string, PinDisplay> {
  const displays = new Map<string, PinDisplay>();

  function toPoint(position: Coordinates): Point {
    const { x, y } = projectPosition(position, pins[0]?.position ?? position);
    return { x: x / metersPerPoint, y: y / metersPerPoint };
  }

  const candidates = pins.map(({ id, position, diameter, labelSize, isRequired }) => {
    const center = toPoint(position);
    const icon = createSquare(center, diameter);
    const label = labelSize ? [createLabelBox(center, diameter, labelSize)] : [];
    const boxes = {
      labelled: [icon, ...label],
      icon: [icon],
      dot: [createSquare(center, DOT_DIAMETER)],
    };
    return { id, isRequired, icon, label, boxes };
  });
  const requiredPins = candidates.filter(pin => pin.isRequired);
  const occupiedBoxes = requiredPins.map(pin => pin.icon);

  function tryOccupy(boxes: Box[], gap: number): boolean {
    const isFree = boxes.every(box => !occupiedBoxes.some(other => overlaps(box, other, gap)));
    if (isFree) occupiedBoxes.push(...boxes);
    return isFree;
  }

  for (const pin of requiredPins)
    displays.set(pin.id, tryOccupy(pin.label, 0) ? "labelled" : "icon");

  for (const { position } of lines.flatMap(line =>
    sampleLine(line, LINE_CLEARANCE * metersPerPoint),
  )) {
    occupiedBoxes.push(createSquare(toPoint(position), LINE_CLEARANCE));
  }

  for (const display of ["labelled", "icon", "dot"] as const) {
    for (const { id, boxes } of candidates) {
      if (!displays.has(id) && tryOccupy(boxes[display], GAPS[display])) displays.set(id, display);
    }
  }
  return displays;
}
