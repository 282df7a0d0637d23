import { sql } from "drizzle-orm";
import { check, jsonb, pgTable, smallint, text, timestamp, uuid } from "drizzle-orm/pg-core";
import type { SiteArea, SiteEdge, SiteNode } from "../../site-map/site-map.types.js";
import { createdAtColumn, type LocalizedText } from "./columns.js";

/** At most one row. The map is only read and replaced whole, so it is stored as a document. */
export const siteMaps = pgTable(
  "site_maps",
  {
    id: smallint().primaryKey().default(1),
    nodes: jsonb().$type<SiteNode[]>().notNull(),
    edges: jsonb().$type<SiteEdge[]>().notNull(),
    areas: jsonb().$type<SiteArea[]>().notNull(),
    createdAt: createdAtColumn,
  },
  table => [check("site_maps_single_row", sql`${table.id} = 1`)],
);

export const mapClosures = pgTable(
  "map_closures",
  {
    id: uuid().primaryKey().defaultRandom(),
    edgeIds: text().array().notNull(),
    startsAt: timestamp({ withTimezone: true }).notNull(),
    /** Exclusive; null until further notice. */
    endsAt: timestamp({ withTimezone: true }),
    reason: jsonb().$type<LocalizedText>(),
    createdAt: createdAtColumn,
  },
  table => [check("map_closures_period", sql`${table.endsAt} > ${table.startsAt}`)],
);

export type MapClosureRow = typeof mapClosures.$inferSelect;
