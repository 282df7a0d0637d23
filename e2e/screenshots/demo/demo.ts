import { mkdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { fileURLToPath } from "node:url";
import type { StaffSession } from "../../support/sessions";

export const OUTPUT_DIRECTORY = fileURLToPath(new URL("../output", import.meta.url));
const DEMO_FILE = path.join(OUTPUT_DIRECTORY, "demo.json");

/** A summer Saturday. The server and the browser both start at `NOW`, when most venues are open. */
export const TODAY = "2027-06-12";
export const NOW = new Date(createInstant("12:10"));

export type Language = "en" | "tr";

export interface DemoVisitor {
  token: string;
  bookingIds: Record<string, string>;
}

/** What the global setup hands to the workers. */
export interface Demo {
  previewUrl: string;
  apiUrl: string;
  /** By English name. */
  catalogueIds: Record<string, string>;
  visitors: Record<Language, DemoVisitor>;
  /** The token of an account without a name, bookings or plan. */
  newcomerToken: string;
  staffCookies: Record<Language, StaffSession["cookie"]>;
}

/** `time` is `HH:MM` in Istanbul on `TODAY`. */
export function createInstant(time: string): string {
  return new Date(`${TODAY}T${time}:00+03:00`).toISOString();
}

export function writeDemo(demo: Demo): void {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  writeFileSync(DEMO_FILE, JSON.stringify(demo));
}

export function readDemo(): Demo {
  return JSON.parse(readFileSync(DEMO_FILE, "utf8"));
}

export function getId(ids: Record<string, string>, name: string): string {
  const id = ids[name];
  if (!id) throw new Error(`The demo data has no item named "${name}"`);
  return id;
}

/** Replaces each `{name}` in `template` with its entry in `ids`. */
export function resolveIds(template: string, ids: Record<string, string>): string {
  return template.replace(/\{(.+?)\}/g, (_match, name) => getId(ids, name));
}
