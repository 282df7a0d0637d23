import { z } from "zod";
import type { Position } from "../site-map.types.js";
import { type FeatureReference, MapFileError } from "./map-file.error.js";
import { getLocalizedTag, parseTags, type Tags } from "./tags.js";

/** OpenStreetMap's precision, about 1 cm. Positions that are equal at this precision are joined. */
const COORDINATE_DECIMALS = 7;
const WGS84_NAME_PATTERN = /(CRS:?84h?|\b4326|\b4979)$/i;
const WGS84_HINT = "export the file as WGS 84 (EPSG:4326)";

function createDegreesSchema(axis: string, limit: number): z.ZodType<number> {
  return z
    .number()
    .refine(degrees => Math.abs(degrees) <= limit, {
      error: ({ input }) =>
        `${axis} must be between -${limit} and ${limit}, received ${String(input)}; ${WGS84_HINT}`,
    })
    .transform(degrees => Number(degrees.toFixed(COORDINATE_DECIMALS)));
}

/** Keeps both ends of a zero-length line, because vertical stairs have them on different levels. */
function removeRepeatedPositions(positions: Position[]): Position[] {
  const distinctPositions = positions.filter(
    (position, index) => position.join() !== positions[index - 1]?.join(),
  );
  return distinctPositions.length > 1 ? distinctPositions : positions.slice(0, 2);
}

const positionSchema = z
  .tuple([createDegreesSchema("longitude", 180), createDegreesSchema("latitude", 90)], z.unknown())
  .transform(([lon, lat]): Position => [lon, lat]);
const lineSchema = z
  .array(positionSchema)
  .min(2, "a line must have at least 2 positions")
  .transform(removeRepeatedPositions);
const polygonSchema = z.array(
  z.array(positionSchema).min(4, "a polygon ring must have at least 4 positions"),
);

const geometrySchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("Point"), coordinates: positionSchema }),
  z.object({ type: z.literal("MultiPoint"), coordinates: z.array(positionSchema) }),
  z.object({ type: z.literal("LineString"), coordinates: lineSchema }),
  z.object({ type: z.literal("MultiLineString"), coordinates: z.array(lineSchema) }),
  z.object({ type: z.literal("Polygon"), coordinates: polygonSchema }),
  z.object({ type: z.literal("MultiPolygon"), coordinates: z.array(polygonSchema) }),
  z.object({ type: z.literal("GeometryCollection") }),
]);

const featureHeaderSchema = z.object({
  type: z.literal("Feature"),
  properties: z.record(z.string(), z.unknown()).nullish(),
});
/** RFC 7946 lets a reader treat empty coordinates, which QGIS writes, as a null geometry. */
const emptyFeatureSchema = z.object({ geometry: z.object({ coordinates: z.tuple([]) }) });
const featureGeometrySchema = z.object({ geometry: geometrySchema.nullish() });

const collectionSchema = z.object({
  type: z.literal("FeatureCollection"),
  crs: z.object({ properties: z.object({ name: z.string() }) }).nullish(),
  features: z.array(z.unknown()),
});

export interface Feature {
  reference: FeatureReference;
  tags: Tags;
  geometry: z.output<typeof geometrySchema> | null;
}

function formatFirstIssue({ issues: [issue] }: z.ZodError): string {
  return [z.core.toDotPath(issue?.path ?? []), issue?.message].filter(Boolean).join(": ");
}

function decodeText(content: Uint8Array): string {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(content);
  } catch {
    throw new MapFileError(
      "invalid_encoding",
      "The file is not UTF-8 text; save it as GeoJSON with UTF-8 encoding",
    );
  }
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new MapFileError("invalid_json", `The file is not valid JSON (${String(error)})`);
  }
}

function parseFeature(input: unknown, featureNumber: number): Feature {
  // The properties are parsed first, so that a geometry error can name its feature.
  const header = featureHeaderSchema.safeParse(input);
  if (!header.success) {
    throw new MapFileError("invalid_feature", formatFirstIssue(header.error), {
      featureNumber,
      featureName: null,
    });
  }
  const tags = parseTags(header.data.properties ?? {});
  const featureName = getLocalizedTag(tags, "name")?.en ?? tags.get("@id") ?? null;
  const reference = { featureNumber, featureName };

  const body = featureGeometrySchema.safeParse(input);
  if (body.success) return { reference, tags, geometry: body.data.geometry ?? null };
  if (emptyFeatureSchema.safeParse(input).success) return { reference, tags, geometry: null };
  throw new MapFileError("invalid_feature", formatFirstIssue(body.error), reference);
}

export function parseFeatures(content: Uint8Array): Feature[] {
  const collection = collectionSchema.safeParse(parseJson(decodeText(content)));
  if (!collection.success) {
    throw new MapFileError(
      "not_feature_collection",
      `The file is not a GeoJSON FeatureCollection (${formatFirstIssue(collection.error)})`,
    );
  }
  const crsName = collection.data.crs?.properties.name;
  if (crsName !== undefined && !WGS84_NAME_PATTERN.test(crsName)) {
    throw new MapFileError(
      "unsupported_crs",
      `crs ${JSON.stringify(crsName)} is not supported; ${WGS84_HINT}`,
    );
  }
  return collection.data.features.map((input, index) => parseFeature(input, index + 1));
}
