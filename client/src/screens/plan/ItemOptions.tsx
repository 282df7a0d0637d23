import type { PlanItem } from "@meltem/api-client";
import type { ReactElement } from "react";
import { StopOption } from "@/components/plan/StopOption";
import { useDescribeStop } from "@/components/plan/useDescribeStop";
import { createStop } from "@/domain/plan/timeline";
import { usePlanFormatters } from "@/hooks/formatters";
import { useTimelineSources } from "@/hooks/useTimelineSources";

type ItemOptionsProps = { items: PlanItem[]; onSelect(item: PlanItem): void };

/** Bookings or sessions that one tap adds to the day. */
export function ItemOptions({ items, onSelect }: ItemOptionsProps): ReactElement[] {
  const { formatTimes } = usePlanFormatters();
  const describeStop = useDescribeStop();
  const sources = useTimelineSources();

  return items.map(item => (
    <StopOption
      key={item.id}
      {...describeStop(createStop(item, sources))}
      overline={formatTimes(item)}
      onPress={() => onSelect(item)}
    />
  ));
}
