import { isDeepStrictEqual } from "node:util";

/** The names of the `values` that differ from `storedRow`, for an entry's `changedFields`. */
export function listChangedFields(storedRow: object, values: object): string[] {
  const storedValues = new Map(Object.entries(storedRow));
  return Object.entries(values)
    .filter(([name, value]) => !isDeepStrictEqual(storedValues.get(name), value))
    .map(([name]) => name);
}
