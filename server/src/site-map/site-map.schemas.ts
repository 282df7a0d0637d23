import { z } from "zod";
import { idSchema, instantSchema } from "../common/field.schemas.js";
import { AREA_KINDS, EDGE_KINDS, POI_TYPES } from "./site-map.types.js";

export const edgeKindSchema = z.enum(EDGE_KINDS).meta({ id: "MapEdgeKind" });

const mapNodeSchema = z
  .object({
    id: z.string(),
    lat: z.number(),
    lon: z.number(),
    level: z.int(),
    stepFree: z.boolean(),
  })
  .meta({ id: "MapNode" });

const mapEdgeSchema = z
  .object({
    id: z.string(),
    from: z.string(),
    to: z.string(),
    meters: z.number(),
    stepFree: z.boolean(),
    instruction: z.string().nullable().describe("Landmark text, valid in both directions"),
    kind: edgeKindSchema,
    name: z.string().nullable(),
  })
  .meta({ id: "MapEdge", description: "An undirected edge between two nodes" });

const mapAreaSchema = z
  .object({
    id: z.string(),
    kind: z.enum(AREA_KINDS).meta({ id: "MapAreaKind" }),
    name: z.string().nullable(),
    rings: z
      .array(z.array(z.array(z.number()).length(2)))
      .describe("Rings of [lon, lat] positions: the outer ring, then the holes"),
  })
  .meta({ id: "MapArea" });

const mapClosureSchema = z
  .object({
    id: z.string(),
    edgeId: z.string(),
    startsAt: instantSchema,
    endsAt: instantSchema.nullable().describe("Exclusive; null until further notice"),
    reason: z.string().nullable(),
  })
  .meta({ id: "MapClosure" });

export const mapGraphSchema = z
  .object({
    nodes: z.array(mapNodeSchema),
    edges: z.array(mapEdgeSchema),
    areas: z.array(mapAreaSchema).describe("In drawing order, bottom first"),
    closures: z.array(mapClosureSchema).describe("Current and future closures, one per edge"),
  })
  .meta({ id: "MapGraph" });

export const mapPoiSchema = z
  .object({ id: idSchema, type: z.enum(POI_TYPES), name: z.string() })
  .meta({ id: "MapPoi", description: "A point of interest: a venue or an amenity" });

export type MapClosure = z.infer<typeof mapClosureSchema>;
export type MapGraph = z.infer<typeof mapGraphSchema>;
export type MapPoi = z.infer<typeof mapPoiSchema>;
