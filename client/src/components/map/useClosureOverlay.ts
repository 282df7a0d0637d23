import Construction from "lucide-react-native/icons/construction";
import { useMemo } from "react";
import { listEdgeNodes } from "@/domain/map/pathLines";
import { getClosedEdgeIds } from "@/domain/routing/closures";
import { useActiveClosures, useMapGraphQuery, useRoutingGraph } from "@/hooks/map";
import type { MapLine } from "@/services/MapCanvas";
import { colors } from "@/ui/tokens";
import type { MapPin } from "./pins";

const CLOSED_LINE_STYLE = { color: colors.danger, width: 4, dashPattern: [1, 7] };

/** A dotted line on each closed edge, and a pin on each closed lift, which has no length to dot. */
export function useClosureOverlay(): { lines: MapLine[]; pins: MapPin[] } {
  const edges = useMapGraphQuery().data?.edges;
  const graph = useRoutingGraph();
  const closures = useActiveClosures();

  return useMemo(() => {
    const closedEdgeIds = getClosedEdgeIds(closures);
    const closedEdges = (edges ?? []).filter(edge => closedEdgeIds.has(edge.id));
    const lines: MapLine[] = [];
    const pins: MapPin[] = [];
    for (const edge of closedEdges) {
      const positions = listEdgeNodes(graph, edge);
      if (edge.kind === "lift" && positions[0]) {
        pins.push({
          id: edge.id,
          position: positions[0],
          variant: "waypoint",
          color: "danger",
          icon: Construction,
        });
      } else {
        lines.push({ ...CLOSED_LINE_STYLE, id: edge.id, positions });
      }
    }
    return { lines, pins };
  }, [edges, graph, closures]);
}
