import { type ReactElement, useState } from "react";
import { QueryState } from "@/components/QueryState";
import type { SuggestionCriteria } from "@/domain/suggestions/types";
import { DayChooser } from "./DayChooser";
import { SuggestionsSkeleton } from "./SuggestionsSkeleton";
import { useDayBooking } from "./useDayBooking";
import { type SuggestionData, useSuggestionData } from "./useSuggestionData";

type SuggestionResultsProps = { criteria: SuggestionCriteria; onEditChoices(): void };

/** Days are suggested anew only if this changes. New availability leaves the visitor's swaps alone. */
function getSuggestionKey({ input }: SuggestionData): string {
  const existingTimes = input.existingItems.map(item => [item.id, item.startTime, item.endTime]);
  return JSON.stringify([input.criteria, existingTimes]);
}

export function SuggestionResults({
  criteria,
  onEditChoices,
}: SuggestionResultsProps): ReactElement {
  const booking = useDayBooking();
  const { data, query } = useSuggestionData(criteria);

  // The last data stays while the plan loads after a sign-in. It also stays while a request may
  // have succeeded, so that a retry has the same body and therefore the same idempotency key.
  const [shownData, setShownData] = useState(data);
  if (data && data !== shownData && !booking.mayBeBooked) setShownData(data);

  if (!shownData || (!data && query.isError)) {
    return (
      <QueryState query={query} skeleton={<SuggestionsSkeleton />}>
        {() => <SuggestionsSkeleton />}
      </QueryState>
    );
  }

  return (
    <DayChooser
      key={getSuggestionKey(shownData)}
      data={shownData}
      isLoading={!data}
      booking={booking}
      onEditChoices={onEditChoices}
    />
  );
}
