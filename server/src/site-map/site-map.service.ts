import { Inject, Injectable } from "@nestjs/common";
import type { Database, Executor } from "../database/database.js";
import { BROWSING_DATABASE } from "../database/database.module.js";
import type { Locale } from "../database/schema/columns.js";
import { ClosuresRepository } from "./closures/closures.repository.js";
import { findNearestNode } from "./graph/nearest-node.js";
import { toMapGraph } from "./site-map.mapper.js";
import { SiteMapRepository } from "./site-map.repository.js";
import type { MapGraph } from "./site-map.schemas.js";
import type { MapLocation } from "./site-map.types.js";

@Injectable()
export class SiteMapService {
  constructor(
    @Inject(BROWSING_DATABASE) private readonly database: Database,
    private readonly closuresRepository: ClosuresRepository,
    private readonly siteMapRepository: SiteMapRepository,
  ) {}

  getMapGraph(locale: Locale): Promise<MapGraph> {
    // One snapshot, so that a concurrent import cannot pair old edges with new closures.
    return this.database.transaction(
      async transaction => {
        const siteMap = await this.siteMapRepository.getSiteMap(transaction);
        const closures = await this.closuresRepository.listUnexpiredClosures(
          transaction,
          new Date(),
        );
        return toMapGraph(siteMap, closures, locale);
      },
      { isolationLevel: "repeatable read", accessMode: "read only" },
    );
  }

  /**
   * Returns the `mapNodeId` for a venue or amenity at `location`, or null if its level has no node.
   * Call it in the transaction that saves the row, before the write: imports lock in that order.
   */
  async findNearestNodeId(transaction: Executor, location: MapLocation): Promise<string | null> {
    const { nodes } = await this.siteMapRepository.getGraphForShare(transaction);
    return findNearestNode(nodes, location)?.id ?? null;
  }
}
