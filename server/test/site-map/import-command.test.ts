import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { expect, it, onTestFinished } from "vitest";
import { runImportCommand } from "../../src/site-map/import/run-import-command.js";
import { createVenue } from "../support/factories.js";
import { setUpTestServer } from "../support/test-server.js";
import {
  createMapFile,
  createPoint,
  QUAY,
  STAIRS,
  TERRACE,
  toLocation,
} from "./geojson-factories.js";
import { getStoredGraph } from "./map-requests.js";

const server = setUpTestServer();

/** Writes `site.geojson` to a temporary directory, and runs the command from there. */
async function runCommand(content: Buffer, args = ["site.geojson"]) {
  const directory = await mkdtemp(path.join(tmpdir(), "meltem-map-"));
  onTestFinished(() => rm(directory, { recursive: true }));
  await writeFile(path.join(directory, "site.geojson"), content);
  return runImportCommand(args, {
    INIT_CWD: directory,
    DATABASE_URL: server.database.$client.options.connectionString,
  });
}

it("resolves a relative path against the caller's directory", async () => {
  await runCommand(createMapFile([QUAY]));

  expect((await getStoredGraph(server)).edges).toHaveLength(3);
});

it("returns the report as text", async () => {
  await createVenue(server, { ...toLocation([100, 120], 1), name: { en: "Roof Bar", tr: "Çatı" } });
  const statue = createPoint({ name: "Statue" }, [5, 5]);

  const output = await runCommand(createMapFile([QUAY, TERRACE, STAIRS, statue]));

  expect(output.split("\n")).toEqual([
    "Imported 7 nodes, 6 edges and 0 areas.",
    "Skipped features: 1",
    '  Feature 4 ("Statue"): not a path, lift, barrier or area',
    "Venues and amenities attached: 1",
    "Far from any path: 1",
    "  Roof Bar: 80 m",
    "No step-free route: 1",
    "  Roof Bar",
    "Closures retained: 0",
    "Closures shortened: 0",
    "Closures removed: 0",
  ]);
});

it("names the file and the cause when the file is broken", async () => {
  await expect(runCommand(Buffer.from("{"))).rejects.toThrow(
    /site\.geojson\nThe file is not valid JSON/,
  );
});

it("names a file that does not exist", async () => {
  await expect(runCommand(createMapFile([QUAY]), ["other.geojson"])).rejects.toThrow(
    /other\.geojson\nENOENT/,
  );
});

it("shows the usage when the file argument is missing", async () => {
  await expect(runImportCommand([], {})).rejects.toThrow("Usage: npm run map:import");
});
