import { addMilliseconds } from "date-fns/addMilliseconds";
import type { Executor } from "../../src/database/database.js";
import type { PhotoReference } from "../../src/database/schema/columns.js";
import type { VenueKey } from "../demo/demo-types.js";

export interface SeedContext {
  transaction: Executor;
  now: Date;
  today: string;
  photosByName: Map<string, PhotoReference>;
  venueIdsByKey: Map<VenueKey, string>;
}

export function getPhotos(context: SeedContext, photoNames: string[]): PhotoReference[] {
  return photoNames.map(name => getRequiredValue(context.photosByName, name));
}

export function getVenueId(context: SeedContext, key: VenueKey): string {
  return getRequiredValue(context.venueIdsByKey, key);
}

/** The API sorts by `createdAt`, whose default is the same for every row of a transaction. */
export function getCreatedAt(context: SeedContext, index: number): Date {
  return addMilliseconds(context.now, index);
}

/** No Turkish subscriber number starts with 000, so none of these reaches anyone. */
export function createPhoneNumber(lineNumber: number): string {
  return `+90252000${String(lineNumber).padStart(4, "0")}`;
}

export function getRequiredValue<Value>(map: Map<string, Value>, key: string): Value {
  const value = map.get(key);
  if (value === undefined) {
    throw new Error(`The demo data refers to "${key}", which it does not define`);
  }
  return value;
}
