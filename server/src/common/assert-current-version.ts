import { ProblemException } from "./problem.js";

/** Refuses an edit that started from an older copy. Read `storedVersion` under the row's lock. */
export function assertCurrentVersion(storedVersion: number, editedVersion: number): void {
  if (editedVersion !== storedVersion) {
    throw new ProblemException(
      "stale_version",
      `version must be ${storedVersion}, received ${editedVersion}`,
    );
  }
}
