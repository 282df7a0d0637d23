import type { TableSlot } from "@meltem/api-client";
import type { ReactElement } from "react";
import { QueryState } from "@/components/QueryState";
import { useBookingFormatters } from "@/hooks/formatters";
import { ChoiceGrid } from "@/ui/components/ChoiceGrid";
import { joinLabels } from "@/ui/joinLabels";
import { NoFreeSlots } from "./NoFreeSlots";
import { SlotsSkeleton } from "./TableBookingSkeleton";
import type { TableSelection } from "./useTableSelection";

export function SlotPicker({ selection }: { selection: TableSelection }): ReactElement {
  const { formatOvernight, formatShortOvernight } = useBookingFormatters();
  const { slotsQuery, meal, updateChoices } = selection;

  function renderSlots(slots: TableSlot[]): ReactElement {
    const mealSlots = slots.filter(slot => slot.meal === meal);
    if (mealSlots.length === 0) return <NoFreeSlots selection={selection} />;

    const options = mealSlots.map(({ id, date, time, startsAt }) => ({
      value: id,
      label: time,
      caption: formatShortOvernight(date, startsAt),
      "aria-label": joinLabels(time, formatOvernight(date, startsAt)),
    }));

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
