import { useEffect } from "react";

// The router supports one blocker at a time, so every form reports to the one in the shell.
const dirtyChecks = new Set<() => boolean>();

/** The state of a replacing navigation that leaves without asking, as after a deletion. */
export const DISCARD_CHANGES_STATE = "discardChanges";

/** Asks before leaving the page while `isDirty` returns true. `useApiForm` already calls this. */
export function useUnsavedChangesGuard(isDirty: () => boolean): void {
  useEffect(() => {
    dirtyChecks.add(isDirty);
    return () => {
      dirtyChecks.delete(isDirty);
    };
  }, [isDirty]);
}

export function hasUnsavedChanges(): boolean {
  return [...dirtyChecks].some(isDirty => isDirty());
}
