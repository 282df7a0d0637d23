import type { Poi, SiteEdge, SiteGraph } from "../site-map.types.js";

/** Returns the node ids of each connected component that `edges` form. */
export function findComponents(edges: Pick<SiteEdge, "from" | "to">[]): Set<string>[] {
  const neighbourIds = new Map<string, string[]>(
    edges.flatMap(({ from, to }) => [from, to]).map(nodeId => [nodeId, []]),
  );
  for (const { from, to } of edges) {
    neighbourIds.get(from)?.push(to);
    neighbourIds.get(to)?.push(from);
  }

  const unvisitedIds = new Set(neighbourIds.keys());
  const components: Set<string>[] = [];
  for (const startId of unvisitedIds) {
    // A Set iterator also visits the values added during iteration, so this is breadth-first.
    const component = new Set([startId]);
    for (const nodeId of component) {
      unvisitedIds.delete(nodeId);
      for (const neighbourId of neighbourIds.get(nodeId) ?? []) component.add(neighbourId);
    }
    components.push(component);
  }
  return components;
}

/** Returns the POIs outside the site's main step-free network: the component with most nodes. */
export function findPoisWithoutStepFreeRoute(
  { nodes, edges }: SiteGraph,
  pois: Poi[],
  closedEdgeIds: string[] = [],
): Poi[] {
  const closedIds = new Set(closedEdgeIds);
  const barrierIds = new Set(nodes.filter(node => !node.stepFree).map(node => node.id));
  const usableEdges = edges.filter(
    ({ id, from, to, stepFree }) =>
      stepFree && !closedIds.has(id) && !barrierIds.has(from) && !barrierIds.has(to),
  );
  const [mainNetwork] = findComponents(usableEdges).toSorted(
    (first, second) => second.size - first.size,
  );
  return pois.filter(({ mapNodeId }) => mapNodeId === null || !mainNetwork?.has(mapNodeId));
}
