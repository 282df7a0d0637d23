import { readFileSync } from "node:fs";
import type { MapGraph } from "@meltem/api-client";
import { zMapGraph } from "@meltem/api-client/zod";
import { parseSiteMap } from "../../server/src/site-map/geojson/parse-site-map";
import { toMapGraph } from "../../server/src/site-map/site-map.mapper";

/** Relative to client/, the working directory of its npm scripts. */
export const DEMO_MAP_PATH = "../server/dev/site-map/meltem-marina.geojson";

/** What `GET /map/graph` returns in English after the server has imported the GeoJSON file. */
export function readMapGraph(geoJsonPath: string): MapGraph {
  return zMapGraph.parse(toMapGraph(parseSiteMap(readFileSync(geoJsonPath)), [], "en"));
}
