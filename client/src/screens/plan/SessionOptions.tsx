import type { PlanItem } from "@meltem/api-client";
import { randomUUID } from "expo-crypto";
import CalendarX from "lucide-react-native/icons/calendar-x";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { QueryState } from "@/components/QueryState";
import { createSessionItem, sortItems } from "@/domain/plan/items";
import { isTargetPlanned } from "@/domain/plan/target";
import type { IsoDate } from "@/domain/time";
import { useEventListings } from "@/hooks/eventSchedule";
import { EmptyState } from "@/ui/components/EmptyState";
import { SkeletonList } from "@/ui/components/SkeletonList";
import { ItemOptions } from "./ItemOptions";

type SessionOptionsProps = { date: IsoDate; items: PlanItem[]; onSelect(item: PlanItem): void };

/** The sessions on `date` that are not among `items`. */
export function SessionOptions({ date, items, onSelect }: SessionOptionsProps): ReactElement {
  const { t } = useTranslation();
  const { listings, query } = useEventListings();
  const options = listings.flatMap(({ event, sessions }) =>
    sessions
      .filter(session => session.date === date && !isTargetPlanned({ event, session }, items))
      .map(session => createSessionItem(session.id, event, session)),
  );

  function renderOptions(): ReactNode {
    if (options.length === 0) {
      return (
        <EmptyState
          icon={CalendarX}
          title={t("plan.add.noEventsTitle")}
          message={t("plan.add.noEventsMessage")}
          style={{ flexGrow: 0 }}
        />
      );
    }
    return (
      <ItemOptions
        items={sortItems(options)}
        onSelect={item => onSelect({ ...item, id: randomUUID() })}
      />
    );
  }

  return (
    <QueryState
      query={query}
      skeleton={<SkeletonList aria-label={t("common.loading")} variant="thumbnail" />}
    >
      {renderOptions}
    </QueryState>
  );
}
