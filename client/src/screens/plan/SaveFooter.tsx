import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { SaveNotice } from "@/components/plan/SaveNotice";
import { canSaveItems } from "@/domain/plan/items";
import { useSavePlanMutation } from "@/hooks/plan";
import { useIsOffline } from "@/hooks/useIsOffline";
import type { PlanDraft } from "@/hooks/usePlanDraft";
import { Button } from "@/ui/components/Button";
import { Footer } from "@/ui/components/Footer";
import { showToast } from "@/ui/showToast";

type SaveFooterProps = { draft: PlanDraft; onDiscard(): void };

/** Renders nothing while the day has no unsaved edits. */
export function SaveFooter({ draft, onDiscard }: SaveFooterProps): ReactElement | null {
  const { savedDay, items, isDirty, updateItems } = draft;
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { mutate, reset, error, isPending } = useSavePlanMutation();

  useEffect(() => {
    // A failure does not apply to the next edits.
    if (error && !isDirty) reset();
  }, [error, isDirty, reset]);

  if (!isDirty) return null;

  function handleSuccess(): void {
    // A new diff against the saved day keeps only the edits made during the request.
    updateItems(latestItems => latestItems);
    showToast({ message: t("plan.saved") });
  }

  function saveDay(): void {
    mutate({ ...savedDay, items }, { onSuccess: handleSuccess });
  }

  return (
    <Footer aboveTabBar notice={<SaveNotice items={items} error={error} onRetry={saveDay} />}>
      <Button
        compact
        variant="secondary"
        label={t("plan.discard.action")}
        disabled={isPending}
        onPress={onDiscard}
      />
      <Button
        compact
        label={t("plan.save")}
        loading={isPending}
        disabled={isOffline || !canSaveItems(items)}
        onPress={saveDay}
      />
    </Footer>
  );
}
