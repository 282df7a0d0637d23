import type { MapEdge, MapNode } from "@meltem/api-client";
import { type Coordinates, projectPosition } from "../map/coordinates";
import type { Route, RouteSegment } from "./route";
import { getHeading, getTurn, type Heading, type Turn } from "./turns";

const MAX_LANDMARK_METERS = 18;

type StepKind = "walk" | "stairs" | "ramp" | "lift";

interface Landmark extends Coordinates {
  name: string;
  level: number;
}

export interface RouteStep {
  kind: StepKind;
  /** The turn that starts the step. Null for the first step and at a lift: use `heading` there. */
  turn: Turn | null;
  heading: Heading;
  name: string | null;
  /** Whether the previous step is on a path of the same name. */
  staysOnPath: boolean;
  /** The name of a venue beside the turn. */
  landmark: string | null;
  instruction: string | null;
  meters: number;
  start: MapNode;
  end: MapNode;
  /** From `start` to `end`, inclusive. */
  nodes: MapNode[];
}

function getStepKind({ kind }: MapEdge): StepKind {
  return kind === "path" || kind === "road" ? "walk" : kind;
}

function findLandmark(node: MapNode, landmarks: Landmark[]): string | null {
  let nearestName: string | null = null;
  let minMeters = MAX_LANDMARK_METERS;
  for (const landmark of landmarks) {
    const { x, y } = projectPosition(landmark, node);
    const meters = Math.hypot(x, y);
    if (landmark.level === node.level && meters < minMeters) {
      nearestName = landmark.name;
      minMeters = meters;
    }
  }
  return nearestName;
}

function canExtendStep(step: RouteStep, segment: RouteSegment, turn: Turn | null): boolean {
  const { edge, startsAtJunction } = segment;
  if (getStepKind(edge) !== step.kind) return false;
  if (edge.name !== null && edge.name !== step.name) return false;
  if (turn === null || turn === "straight") return true;
  if (startsAtJunction) return false;
  // With no other way to go, a gentle bend or the hairpin of a ramp needs no instruction.
  return step.kind !== "walk" || turn === "slightLeft" || turn === "slightRight";
}

/** Groups the segments of `route` into steps. They hold no sentences: screens translate them. */
export function listRouteSteps(route: Route, landmarks: Landmark[]): RouteStep[] {
  const steps: RouteStep[] = [];

  for (const [index, segment] of route.segments.entries()) {
    const { edge, from, to } = segment;
    const previousSegment = route.segments[index - 1];
    const turn = previousSegment ? getTurn(previousSegment, segment) : null;
    const step = steps.at(-1);

    if (step && canExtendStep(step, segment, turn)) {
      step.instruction ??= edge.instruction;
      step.meters += edge.meters;
      step.end = to;
      step.nodes.push(to);
      continue;
    }

    steps.push({
      kind: getStepKind(edge),
      turn,
      heading: getHeading(segment),
      name: edge.name,
      staysOnPath: edge.name !== null && edge.name === step?.name,
      landmark: turn === null || turn === "straight" ? null : findLandmark(from, landmarks),
      instruction: edge.instruction,
      meters: edge.meters,
      start: from,
      end: to,
      nodes: [from, to],
    });
  }
  return steps;
}
