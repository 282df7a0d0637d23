import { z } from "zod";
import { staffClosureSchema } from "../closures/closure.schemas.js";
import { SKIP_REASONS } from "../geojson/build-graph.js";
import { mapGraphSchema, mapPoiSchema } from "../site-map.schemas.js";

export const MAX_LISTED_FEATURE_COUNT = 50;
export const MAX_NODE_DISTANCE_METERS = 50;

const skippedFeatureSchema = z
  .object({
    featureNumber: z.int().describe("1-based index in the file"),
    featureName: z.string().nullable(),
    reason: z.enum(SKIP_REASONS),
  })
  .meta({ id: "MapSkippedFeature" });

const distantPoiSchema = mapPoiSchema
  .extend({ distanceMeters: z.int().nullable().describe("Null if its level has no path") })
  .meta({ id: "MapDistantPoi" });

export const importReportSchema = z
  .object({
    nodeCount: z.int(),
    edgeCount: z.int(),
    areaCount: z.int(),
    skippedFeatureCount: z.int(),
    skippedFeatures: z
      .array(skippedFeatureSchema)
      .describe(`The first ${MAX_LISTED_FEATURE_COUNT}, starting with lifts and barriers`),
    attachedPoiCount: z.int(),
    distantPois: z
      .array(distantPoiSchema)
      .describe(`More than ${MAX_NODE_DISTANCE_METERS} m from the nearest node on their level`),
    poisWithoutStepFreeRoute: z.array(mapPoiSchema),
    retainedClosureCount: z.int(),
    shortenedClosures: z
      .array(staffClosureSchema)
      .describe("Retained closures of which the new map lacks some edges"),
    removedClosures: z
      .array(staffClosureSchema)
      .describe("Closures of which the new map lacks every edge"),
  })
  .meta({ id: "MapImportReport" });

export const importPreviewSchema = z
  .object({ report: importReportSchema, graph: mapGraphSchema })
  .meta({ id: "MapImportPreview" });

export type ImportReport = z.infer<typeof importReportSchema>;
export type ImportPreview = z.infer<typeof importPreviewSchema>;
