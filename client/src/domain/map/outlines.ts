import { type Coordinates, offsetPosition, projectPosition } from "./coordinates";

const QUARTER_TURN = Math.PI / 2;
/** The corners of a rounded line end, in radians from the line's direction. */
const CAP_ANGLES = [-1, -0.5, 0, 0.5, 1].map(fraction => fraction * QUARTER_TURN);

/** In radians, clockwise from east. */
function getDirection(from: Coordinates, to: Coordinates): number {
  const { x, y } = projectPosition(to, from);
  return Math.atan2(y, x);
}

function movePosition(position: Coordinates, direction: number, meters: number): Coordinates {
  return offsetPosition(position, {
    x: Math.cos(direction) * meters,
    y: Math.sin(direction) * meters,
  });
}

/** The left side of `line`, then the cap around its last position. */
function createHalfOutline(line: Coordinates[], radiusMeters: number): Coordinates[] {
  return line.flatMap((position, index) => {
    const previous = line[index - 1];
    if (!previous) return [];
    const direction = getDirection(previous, position);
    const next = line[index + 1];
    if (!next)
      return CAP_ANGLES.map(angle => movePosition(position, direction + angle, radiusMeters));

    const halfTurn = (getDirection(position, next) - direction) / 2;
    return movePosition(
      position,
      direction + halfTurn - QUARTER_TURN,
      radiusMeters / Math.cos(halfTurn),
    );
  });
}

/** The ring around `line`, with mitred corners and rounded ends. */
export function createOutline(line: Coordinates[], widthMeters: number): Coordinates[] {
  return [line, [...line].reverse()].flatMap(side => createHalfOutline(side, widthMeters / 2));
}

interface LineSample {
  position: Coordinates;
  direction: number;
}

/** Positions along `line`, at most `intervalMeters` apart. */
export function sampleLine(line: Coordinates[], intervalMeters: number): LineSample[] {
  return line.flatMap((from, index) => {
    const to = line[index + 1] ?? from;
    const { x, y } = projectPosition(to, from);
    const meters = Math.hypot(x, y);
    const direction = getDirection(from, to);
    const sampleCount = Math.ceil(meters / intervalMeters);
    return Array.from({ length: sampleCount }, (_, sampleIndex) => ({
      position: movePosition(from, direction, ((sampleIndex + 0.5) * meters) / sampleCount),
      direction,
    }));
  });
}

/** Short lines across `line`, such as the treads of stairs. */
export function listCrossLines(
  line: Coordinates[],
  widthMeters: number,
  intervalMeters: number,
): Coordinates[][] {
  return sampleLine(line, intervalMeters).map(({ position, direction }) =>
    [-QUARTER_TURN, QUARTER_TURN].map(angle =>
      movePosition(position, direction + angle, widthMeters / 2),
    ),
  );
}
