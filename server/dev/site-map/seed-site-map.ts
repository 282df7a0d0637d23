import { readFile } from "node:fs/promises";
import type { INestApplicationContext } from "@nestjs/common";
import { resolveServerPath } from "../../src/config/server-path.js";
import { parseSiteMap } from "../../src/site-map/geojson/parse-site-map.js";
import type { ImportReport } from "../../src/site-map/import/import.schemas.js";
import { MapImportService } from "../../src/site-map/import/map-import.service.js";

/** Imports Meltem Marina, and attaches the venues and amenities that are already stored. */
export async function seedSiteMap(app: INestApplicationContext): Promise<ImportReport> {
  const content = await readFile(resolveServerPath("dev/site-map/meltem-marina.geojson"));
  return app.get(MapImportService).applyImport(parseSiteMap(content), "en");
}
