import type { StaffMapClosure } from "@meltem/api-client";
import type { ZoomTransform } from "d3-zoom";
import { ArrowUpDown } from "lucide-react";
import type { ReactElement } from "react";
import { type ProjectedEdge, toEdgePathData } from "@/domain/map/projectedMap";
import { EDGE_STATUS_COLORS, EDGE_STATUSES, getClosureStatus } from "./closureDisplay";

interface ClosureOverlayProps {
  edges: ProjectedEdge[];
  closures: StaffMapClosure[];
  selectedIds: string[];
  transform: ZoomTransform;
}

/** Marks the lifts, and colours the edges that are closed, planned to close or selected. */
export function ClosureOverlay({
  edges,
  closures,
  selectedIds,
  transform,
}: ClosureOverlayProps): ReactElement {
  const idsByStatus = {
    planned: new Set<string>(),
    closed: new Set<string>(),
    selected: new Set(selectedIds),
  };
  for (const closure of closures) {
    const status = getClosureStatus(closure, new Date());
    for (const edgeId of closure.edgeIds) idsByStatus[status].add(edgeId);
  }
  return (
    <>
      <LiftMarkers edges={edges} color="var(--mantine-color-gray-8)" transform={transform} />
      {EDGE_STATUSES.map(status => {
        const statusEdges = edges.filter(edge => idsByStatus[status].has(edge.id));
        const color = `var(--mantine-color-${EDGE_STATUS_COLORS[status]}-6)`;
        return (
          <g key={status}>
            <path
              d={toEdgePathData(statusEdges)}
              transform={transform.toString()}
              stroke={color}
              strokeWidth={6}
              vectorEffect="non-scaling-stroke"
            />
            <LiftMarkers edges={statusEdges} color={color} transform={transform} />
          </g>
        );
      })}
    </>
  );
}

function LiftMarkers({
  edges,
  color,
  transform,
}: Pick<ClosureOverlayProps, "edges" | "transform"> & { color: string }): ReactElement[] {
  return edges
    .filter(edge => edge.kind === "lift")
    .map(({ id, start }) => (
      <g key={id} transform={`translate(${transform.apply(start.point)})`}>
        <rect
          x={-12}
          y={-12}
          width={24}
          height={24}
          rx={8}
          fill={color}
          stroke="white"
          strokeWidth={2}
        />
        <ArrowUpDown x={-7} y={-7} size={14} color="white" />
      </g>
    ));
}
