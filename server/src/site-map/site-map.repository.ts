import { Injectable } from "@nestjs/common";
import { eq, sql } from "drizzle-orm";
import type { Executor } from "../database/database.js";
import { amenities } from "../database/schema/amenities.js";
import { siteMaps } from "../database/schema/site-map.js";
import { venues } from "../database/schema/venues.js";
import type { Poi, SiteGraph, SiteMap } from "./site-map.types.js";

const EMPTY_SITE_MAP: SiteMap = { nodes: [], edges: [], areas: [] };

@Injectable()
export class SiteMapRepository {
  async getSiteMap(executor: Executor): Promise<SiteMap> {
    const [siteMap] = await executor.select().from(siteMaps);
    return siteMap ?? EMPTY_SITE_MAP;
  }

  /** Blocks imports until `transaction` ends, so that the ids it stores stay valid. */
  async getGraphForShare(transaction: Executor): Promise<SiteGraph> {
    const [graph] = await transaction
      .select({ nodes: siteMaps.nodes, edges: siteMaps.edges })
      .from(siteMaps)
      .for("share");
    return graph ?? EMPTY_SITE_MAP;
  }

  /** Blocks other imports and `getGraphForShare`, but not plain reads. */
  async lockSiteMap(transaction: Executor): Promise<void> {
    await transaction.execute(sql`lock table ${siteMaps} in exclusive mode`);
  }

  async replaceSiteMap(transaction: Executor, { nodes, edges, areas }: SiteMap): Promise<void> {
    await transaction.delete(siteMaps);
    await transaction.insert(siteMaps).values({ nodes, edges, areas });
  }

  async listPois(executor: Executor): Promise<Poi[]> {
    const venueRows = await executor.select().from(venues).orderBy(venues.name);
    const amenityRows = await executor.select().from(amenities).orderBy(amenities.title);
    return [
      ...venueRows.map((row): Poi => ({
        ...row,
        type: "venue",
        isArchived: row.archivedAt !== null,
      })),
      ...amenityRows.map((row): Poi => ({
        ...row,
        type: "amenity",
        name: row.title,
        isArchived: false,
      })),
    ];
  }

  /** Leaves `version` unchanged: the node is derived, so it cannot conflict with a staff edit. */
  async updatePoiNode(executor: Executor, { id, type, mapNodeId }: Poi): Promise<void> {
    const table = type === "venue" ? venues : amenities;
    await executor.update(table).set({ mapNodeId }).where(eq(table.id, id));
  }
}
