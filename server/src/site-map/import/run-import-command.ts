import { readFile, stat } from "node:fs/promises";
import path from "node:path";
import { ConfigurationError, parseDatabaseUrl } from "../../config/app-config.js";
import { runWithDatabase } from "../../database/run-with-database.js";
import { ClosuresRepository } from "../closures/closures.repository.js";
import { assertMapFileSize, type ParsedSiteMap, parseSiteMap } from "../geojson/parse-site-map.js";
import { SiteMapRepository } from "../site-map.repository.js";
import { formatImportReport } from "./format-import-report.js";
import { MapImportService } from "./map-import.service.js";

async function readSiteMapFile(filePath: string): Promise<ParsedSiteMap> {
  try {
    // Checked before reading, so that an oversized file is never loaded into memory.
    assertMapFileSize((await stat(filePath)).size);
    return parseSiteMap(await readFile(filePath));
  } catch (error) {
    const cause = error instanceof Error ? error.message : String(error);
    throw new ConfigurationError(`Cannot import ${filePath}\n${cause}\nNothing was changed.`, {
      cause: error,
    });
  }
}

/** Imports the file that `args` names, and returns the report as text. */
export async function runImportCommand(
  args: string[],
  environment: NodeJS.ProcessEnv,
): Promise<string> {
  const [file] = args;
  if (file === undefined || args.length > 1) {
    throw new ConfigurationError("Usage: npm run map:import --prefix server -- FILE");
  }
  // npm runs scripts in the package's directory, and passes the caller's directory in INIT_CWD.
  const siteMap = await readSiteMapFile(path.resolve(environment.INIT_CWD ?? ".", file));

  return runWithDatabase(parseDatabaseUrl(environment), async database => {
    const service = new MapImportService(
      database,
      new ClosuresRepository(),
      new SiteMapRepository(),
    );
    return formatImportReport(await service.applyImport(siteMap, "en"));
  });
}
