import type { FastifyRequest } from "fastify";
import { ProblemException } from "../../common/problem.js";
import { readUploadedFile } from "../../common/uploaded-file.js";
import { MapFileError } from "../geojson/map-file.error.js";
import { MAX_MAP_FILE_BYTES, type ParsedSiteMap, parseSiteMap } from "../geojson/parse-site-map.js";

export async function readUploadedSiteMap(request: FastifyRequest): Promise<ParsedSiteMap> {
  const content = await readUploadedFile(request, MAX_MAP_FILE_BYTES);
  try {
    return parseSiteMap(content);
  } catch (error) {
    if (error instanceof MapFileError) {
      throw new ProblemException("invalid_site_map", error.message, {
        reason: error.reason,
        ...error.feature,
      });
    }
    throw error;
  }
}
