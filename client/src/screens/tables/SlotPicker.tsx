import type { TableSlot } from "@meltem/api-client";
import type { ReactElement } from "react";
import { QueryState } from "@/components/QueryState";
import { getIstanbulDate } from "@/domain/time";
import { useBookingFormatters, useFormatters } from "@/hooks/formatters";
import { ChoiceGrid } from "@/ui/components/ChoiceGrid";
import { joinLabels } from "@/ui/joinLabels";
import { NoFreeSlots } from "./NoFreeSlots";
import { SlotsSkeleton } from "./TableBookingSkeleton";
import type { TableSelection } from "./useTableSelection";

export function SlotPicker({ selection }: { selection: TableSelection }): ReactElement {
  const { formatShortWeekday } = useFormatters();
  const { formatOvernight } = useBookingFormatters();
  const { slotsQuery, meal, updateChoices } = selection;

  function renderSlots(slots: TableSlot[]): ReactElement {
    const mealSlots = slots.filter(slot => slot.meal === meal);
    if (mealSlots.length === 0) return <NoFreeSlots selection={selection} />;

    const options = mealSlots.map(({ id, date, time, startsAt }) => {
      const overnight = formatOvernight(date, startsAt);
      const dates = [date, getIstanbulDate(startsAt)];
      return {
        value: id,
        label: time,
        caption: overnight && dates.map(formatShortWeekday).join("–"),
        "aria-label": joinLabels(time, overnight),
      };
    });

    return (
      <ChoiceGrid
        options={options}
        value={selection.slot?.id}
        onChange={slotId => updateChoices({ slotId, meal })}
      />
    );
  }

  return (
    <QueryState query={slotsQuery} skeleton={<SlotsSkeleton />}>
      {renderSlots}
    </QueryState>
  );
}
