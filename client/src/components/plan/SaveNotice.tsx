import type { PlanItem } from "@meltem/api-client";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { listOverlaps, MAX_ITEMS_PER_DAY } from "@/domain/plan/items";
import { getErrorCode } from "@/services/ApiError";
import type { Action } from "@/ui/components/Button";
import { Notice } from "@/ui/components/Notice";
import { MutationNotice } from "../MutationNotice";
import { OverlapNotice } from "./OverlapNotice";

type SaveNoticeProps = {
  items: PlanItem[];
  error: Error | null;
  onRetry(): void;
  overlapAction?: Action;
};

/** Says why `items` cannot be saved, or why the last save failed. */
export function SaveNotice({
  items,
  error,
  onRetry,
  overlapAction,
}: SaveNoticeProps): ReactElement {
  const { t } = useTranslation();
  const overlaps = listOverlaps(items);

  if (overlaps.length > 0) return <OverlapNotice overlaps={overlaps} action={overlapAction} />;
  if (items.length > MAX_ITEMS_PER_DAY) {
    return <Notice tone="danger" message={t("plan.tooManyStops", { max: MAX_ITEMS_PER_DAY })} />;
  }
  if (getErrorCode(error) === "stale_version") {
    return <Notice tone="warning" message={t("plan.staleSave")} />;
  }
  return <MutationNotice error={error} onRetry={onRetry} />;
}
