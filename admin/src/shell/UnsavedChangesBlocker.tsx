import { useWindowEvent } from "@mantine/hooks";
import type { ReactElement } from "react";
import { useBlocker } from "react-router";
import { DiscardChangesDialog } from "@/forms/DiscardChangesDialog";
import { DISCARD_CHANGES_STATE, hasUnsavedChanges } from "@/hooks/unsavedChanges";

export function UnsavedChangesBlocker(): ReactElement | null {
  const blocker = useBlocker(({ historyAction, nextLocation }) => {
    // The state stays in the history, and must not apply when the member goes back to it.
    const isDiscarding =
      historyAction === "REPLACE" && nextLocation.state === DISCARD_CHANGES_STATE;
    return !isDiscarding && hasUnsavedChanges();
  });
  useWindowEvent("beforeunload", event => {
    if (hasUnsavedChanges()) event.preventDefault();
  });

  if (blocker.state !== "blocked") return null;
  return <DiscardChangesDialog onDiscard={blocker.proceed} onClose={blocker.reset} />;
}
