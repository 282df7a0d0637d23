import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Overlap } from "@/domain/plan/items";
import { usePlanFormatters } from "@/hooks/formatters";
import type { Action } from "@/ui/components/Button";
import { Notice } from "@/ui/components/Notice";

type OverlapNoticeProps = { overlaps: Overlap[]; title?: string; action?: Action };

/** Names both items of the first overlap. Renders nothing if there is none. */
export function OverlapNotice({ overlaps, ...props }: OverlapNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatOverlap } = usePlanFormatters();
  const [overlap] = overlaps;
  if (!overlap) return null;

  const message = `${formatOverlap(overlap)} ${t("plan.overlap.advice")}`;
  return <Notice {...props} tone="danger" message={message} />;
}
