import type { MapEdge } from "@meltem/api-client";
import { getDistanceToSegment, type Point } from "./geometry";
import type { ProjectedEdge } from "./projectedMap";

/** A lift takes precedence, since the paths that meet it are just as near. */
export function findEdgeAt(
  edges: ProjectedEdge[],
  point: Point,
  toleranceMeters: number,
): ProjectedEdge | undefined {
  const nearbyEdges = edges
    .map(edge => ({
      edge,
      distance: getDistanceToSegment(point, edge.start.point, edge.end.point),
    }))
    .filter(({ distance }) => distance <= toleranceMeters)
    .toSorted((first, second) => first.distance - second.distance)
    .map(({ edge }) => edge);
  return nearbyEdges.find(edge => edge.kind === "lift") ?? nearbyEdges[0];
}

/** The edges that continue `firstEdge` both ways, up to a junction or a change of name or kind. */
export function listSectionEdgeIds(edges: MapEdge[], firstEdge: MapEdge): string[] {
  const section = new Set([firstEdge]);
  // The loop also visits the edges that are added during it.
  for (const { from, to } of section) {
    for (const nodeId of [from, to]) {
      const nodeEdges = edges.filter(edge => edge.from === nodeId || edge.to === nodeId);
      const isSameLine = nodeEdges.every(
        ({ kind, name }) => kind === firstEdge.kind && name === firstEdge.name,
      );
      if (nodeEdges.length !== 2 || !isSameLine) continue;
      for (const edge of nodeEdges) section.add(edge);
    }
  }
  return [...section].map(edge => edge.id);
}

/** Removes `edgeIds` if all of them are selected, and adds them otherwise. */
export function toggleEdgeIds(selectedIds: string[], edgeIds: string[]): string[] {
  const otherIds = selectedIds.filter(id => !edgeIds.includes(id));
  return edgeIds.every(id => selectedIds.includes(id)) ? otherIds : [...otherIds, ...edgeIds];
}

/** Lifts come first, then the other names in alphabetical order. */
export function groupEdgeIdsByName(edges: MapEdge[], locale: string): Map<string, string[]> {
  const idsByName = new Map<string, string[]>();
  const collator = new Intl.Collator(locale);
  const sortedEdges = edges.toSorted(
    (first, second) =>
      Number(second.kind === "lift") - Number(first.kind === "lift") ||
      collator.compare(first.name ?? "", second.name ?? ""),
  );
  for (const { id, name } of sortedEdges) {
    if (name) idsByName.set(name, [...(idsByName.get(name) ?? []), id]);
  }
  return idsByName;
}
