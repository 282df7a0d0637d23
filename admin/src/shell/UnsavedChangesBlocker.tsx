import { useWindowEvent } from "@mantine/hooks";
import type { ReactElement } from "react";
import { useBlocker } from "react-router";
import { DiscardChangesDialog } from "@/forms/DiscardChangesDialog";
import { hasUnsavedChanges } from "@/forms/unsavedChanges";

export function UnsavedChangesBlocker(): ReactElement | null {
  const blocker = useBlocker(hasUnsavedChanges);
  useWindowEvent("beforeunload", event => {
    if (hasUnsavedChanges()) event.preventDefault();
  });

  if (blocker.state !== "blocked") return null;
  return <DiscardChangesDialog onDiscard={blocker.proceed} onClose={blocker.reset} />;
}
