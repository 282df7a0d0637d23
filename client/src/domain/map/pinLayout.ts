import type { Size } from "./camera";
import { type Coordinates, type Point, projectPosition } from "./coordinates";
import { sampleLine } from "./outlines";

export const DOT_DIAMETER = 9;
const LINE_CLEARANCE = 10;
/** The free space that each form needs around it, in points. Unlabelled icons clutter soonest. */
const GAPS = { labelBelow: 3, labelAbove: 3, icon: 9, dot: 1 };
const LABELLED_DISPLAYS = ["labelBelow", "labelAbove"] as const;
const SCALE_STEPS_PER_ZOOM_LEVEL = 4;

export type PinDisplay = keyof typeof GAPS;

export interface PinGeometry {
  id: string;
  position: Coordinates;
  diameter: number;
  /** The label is centred below or above the icon. */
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

function createLabelBox(centerX: number, top: number, { width, height }: Size): Box {
  return { left: centerX - width / 2, top, right: centerX + width / 2, bottom: top + height };
}

/** The space that each form takes. A required pin's icon is placed beforehand, and is left out. */
function getBoxes(
  { diameter, labelSize, isRequired }: PinGeometry,
  center: Point,
): Record<PinDisplay, Box[]> {
  const icon = isRequired ? [] : [createSquare(center, diameter)];
  const dot = [createSquare(center, DOT_DIAMETER)];
  if (!labelSize) return { labelBelow: icon, labelAbove: icon, icon, dot };
  return {
    labelBelow: [...icon, createLabelBox(center.x, center.y + diameter / 2, labelSize)],
    labelAbove: [
      ...icon,
      createLabelBox(center.x, center.y - diameter / 2 - labelSize.height, labelSize),
    ],
    icon,
    dot,
  };
}

function areBoxesOverlapping(a: Box, b: Box, gap: number): boolean {
  return (
    a.left < b.right + gap &&
    b.left < a.right + gap &&
    a.top < b.bottom + gap &&
    b.top < a.bottom + gap
  );
}

export function hasLabel(display: PinDisplay): boolean {
  return display === "labelBelow" || display === "labelAbove";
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
  function toPoint(position: Coordinates): Point {
    const { x, y } = projectPosition(position, pins[0]?.position ?? position);
    return { x: x / metersPerPoint, y: y / metersPerPoint };
  }

  const obstacles: { pinId?: string; box: Box }[] = [
    ...pins
      .filter(pin => pin.isRequired)
      .map(pin => ({ pinId: pin.id, box: createSquare(toPoint(pin.position), pin.diameter) })),
    ...lines
      .flatMap(line => sampleLine(line, LINE_CLEARANCE * metersPerPoint))
      .map(({ position }) => ({ box: createSquare(toPoint(position), LINE_CLEARANCE) })),
  ];
  const displays = new Map<string, PinDisplay>();

  function placePin(pin: PinGeometry, options: readonly PinDisplay[], canCoverLines = false): void {
    if (displays.has(pin.id)) return;
    const boxes = getBoxes(pin, toPoint(pin.position));
    const others = obstacles.filter(({ pinId }) => (pinId ? pinId !== pin.id : !canCoverLines));
    const display = options.find(option =>
      boxes[option].every(
        box => !others.some(other => areBoxesOverlapping(box, other.box, GAPS[option])),
      ),
    );
    if (!display) return;
    displays.set(pin.id, display);
    obstacles.push(...boxes[display].map(box => ({ pinId: pin.id, box })));
  }

  for (const pin of pins.filter(({ isRequired }) => isRequired)) {
    placePin(pin, LABELLED_DISPLAYS);
    placePin(pin, [...LABELLED_DISPLAYS, "icon"], true);
  }
  // Every pin gets the chance of a label before any falls back to a smaller form.
  for (const pin of pins) placePin(pin, LABELLED_DISPLAYS);
  for (const pin of pins) placePin(pin, ["icon"]);
  for (const pin of pins) placePin(pin, ["dot"]);
  return displays;
}
