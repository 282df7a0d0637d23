import { createRequire } from "node:module";
import path from "node:path";

// This file runs from src/, dist/ and dist-dev/src/, so the root is found through package.json.
const SERVER_DIRECTORY = path.dirname(createRequire(import.meta.url).resolve("#package.json"));

/** Resolves `relativePath` against the directory that holds the server's package.json. */
export function resolveServerPath(relativePath: string): string {
  return path.resolve(SERVER_DIRECTORY, relativePath);
}
