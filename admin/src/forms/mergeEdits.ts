import isEqual from "fast-deep-equal";
import { isRecord } from "./values";

interface MergeResult<Values> {
  values: Values;
  /** The fields, such as `name.tr`, that both sides changed to different values. */
  conflictPaths: string[];
}

/**
 * Applies the changes from `base` to `edited` on top of `latest`. In a conflict the edited value
 * is kept. An array counts as one field.
 */
export function mergeEdits<Values extends object>(
  base: Values,
  edited: Values,
  latest: Values,
): MergeResult<Values> {
  const baseFields = new Map<string, unknown>(Object.entries(base));
  const latestFields = new Map<string, unknown>(Object.entries(latest));
  const changes: Record<string, unknown> = {};
  const conflictPaths: string[] = [];

  for (const [name, editedValue] of Object.entries(edited)) {
    const baseValue = baseFields.get(name);
    const latestValue = latestFields.get(name);
    if (isEqual(editedValue, baseValue) || isEqual(editedValue, latestValue)) continue;

    if (isRecord(baseValue) && isRecord(editedValue) && isRecord(latestValue)) {
      const nested = mergeEdits(baseValue, editedValue, latestValue);
      changes[name] = nested.values;
      conflictPaths.push(...nested.conflictPaths.map(path => `${name}.${path}`));
    } else {
      changes[name] = editedValue;
      if (!isEqual(latestValue, baseValue)) conflictPaths.push(name);
    }
  }
  return { values: { ...latest, ...changes }, conflictPaths };
}
