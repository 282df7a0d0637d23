import type { Position } from "../site-map.types.js";
import type { GraphFeature } from "./classify-features.js";
import type { GraphBuilder } from "./graph-builder.js";
import { getInclineSign } from "./tags.js";

/** A connector is a line on several levels: stairs or a ramp. */
export interface ResolvedConnector {
  connector: GraphFeature;
  vertices: { position: Position; level: number }[];
}

interface EndLevels {
  start: number;
  end: number;
}

function getEndPositions({ positions }: GraphFeature): Position[] {
  return [...positions.slice(0, 1), ...positions.slice(-1)];
}

/** A spiral ends above its start, so both directions are equivalent and upward is selected. */
function getSlopeSign({ positions, tags }: GraphFeature): number {
  const isSpiral = positions.at(0)?.join() === positions.at(-1)?.join();
  return isSpiral ? 1 : getInclineSign(tags);
}

/** Maps each position where connectors meet end to end to the levels that they have in common. */
function findLandingLevels(connectors: GraphFeature[]): Map<string, number[]> {
  const commonLevels = new Map<string, number[]>();
  const landingLevels = new Map<string, number[]>();
  for (const connector of connectors) {
    for (const position of getEndPositions(connector)) {
      const levels = commonLevels
        .get(position.join())
        ?.filter(level => connector.levels.includes(level));
      commonLevels.set(position.join(), levels ?? connector.levels);
      if (levels?.length) landingLevels.set(position.join(), levels);
    }
  }
  return landingLevels;
}

/** Prefers the pairs that change level in the direction of `incline`, then any that change level. */
function selectEndLevels(
  startLevels: number[],
  endLevels: number[],
  inclineSign: number,
): EndLevels[] {
  const pairs = startLevels.flatMap(start => endLevels.map(end => ({ start, end })));
  const changingPairs = pairs.filter(({ start, end }) => start !== end);
  const inclinedPairs = changingPairs.filter(
    ({ start, end }) => Math.sign(end - start) === inclineSign,
  );
  if (inclinedPairs.length > 0) return inclinedPairs;
  return changingPairs.length > 0 ? changingPairs : pairs;
}

/** Assigns a level to each connector vertex. `builder` must hold only the single-level paths. */
export function resolveConnectorLevels(
  connectors: GraphFeature[],
  builder: GraphBuilder,
): ResolvedConnector[] {
  const landingLevels = findLandingLevels(connectors);

  function getCandidateLevels(position: Position, levels: number[]): number[] {
    const pathLevels = builder.findNodes(position, levels).map(node => node.level);
    if (pathLevels.length > 0) return pathLevels;
    // Every connector at a landing selects the same level, so that they share one node.
    return (
      landingLevels.get(position.join())?.slice(0, 1) ?? [Math.min(...levels), Math.max(...levels)]
    );
  }

  return connectors.flatMap(connector => {
    const { positions, levels } = connector;
    const [startLevels = [], endLevels = []] = getEndPositions(connector).map(position =>
      getCandidateLevels(position, levels),
    );

    return selectEndLevels(startLevels, endLevels, getSlopeSign(connector)).map(
      ({ start, end }) => {
        const vertices = positions.map((position, index) => {
          if (index === 0) return { position, level: start };
          if (index === positions.length - 1) return { position, level: end };
          const [pathNode] = builder.findNodes(position, levels);
          return { position, level: pathNode?.level ?? Math.min(start, end) };
        });
        return { connector, vertices };
      },
    );
  });
}
