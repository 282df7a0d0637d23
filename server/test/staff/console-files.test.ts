import { mkdir, mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import Fastify from "fastify";
import { beforeAll, expect, it } from "vitest";
import { serveConsole } from "../../src/staff/console.module.js";

const INDEX_HTML = "<title>Console</title>";
let buildDirectory: string;

beforeAll(async () => {
  buildDirectory = await mkdtemp(path.join(tmpdir(), "meltem-console-"));
  await mkdir(path.join(buildDirectory, "assets"));
  await writeFile(path.join(buildDirectory, "index.html"), INDEX_HTML);
  await writeFile(path.join(buildDirectory, "assets/index-abc123.js"), "export {};");
  return () => rm(buildDirectory, { recursive: true });
});

function requestPath(url: string, directory = buildDirectory) {
  return Fastify().register(serveConsole, { buildDirectory: directory }).inject(url);
}

it.each(["/admin", "/admin/", "/admin/bookings/42?tab=history"])(
  "answers %s with an index.html that browsers revalidate",
  async url => {
    const response = await requestPath(url);

    expect(response.body).toBe(INDEX_HTML);
    expect(response.headers["cache-control"]).toBe("public, max-age=0");
  },
);

it("serves an asset as immutable", async () => {
  const response = await requestPath("/admin/assets/index-abc123.js");

  expect(response.headers["cache-control"]).toContain("immutable");
});

it("answers 404 for a missing asset", async () => {
  const response = await requestPath("/admin/assets/index-old.js");

  expect(response.statusCode).toBe(404);
});

it("starts without a built console, and answers 404", async () => {
  const response = await requestPath("/admin/", path.join(buildDirectory, "missing"));

  expect(response.statusCode).toBe(404);
});
