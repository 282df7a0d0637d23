import type { BookingLimits, Meal, TableSlot, Venue } from "@meltem/api-client";
import { zMeal } from "@meltem/api-client/zod-app";
import type { UseQueryResult } from "@tanstack/react-query";
import { useState } from "react";
import { getTableDateRange, type TableDateRange } from "@/domain/tables/tableDates";
import { getIstanbulDate, type IsoDate } from "@/domain/time";
import { type TableSearch, useTableSlotsQuery } from "@/hooks/availability";
import { useNow } from "@/hooks/useNow";

const DEFAULT_PARTY_SIZE = 2;

/** What the visitor, a link or an existing booking chose. Anything missing gets a default. */
export type TableChoices = { date?: IsoDate; partySize?: number; meal?: Meal; slotId?: string };

interface TableSelectionOptions {
  venue: Venue;
  limits: BookingLimits;
  initialChoices: TableChoices;
  bookingId: string | undefined;
}

export interface TableSelection {
  /** Its `meal` is set only if one was chosen. */
  search: TableSearch & { venueId: string };
  dateRange: TableDateRange;
  meals: Meal[];
  meal: Meal;
  /** The free slots of every meal. */
  slotsQuery: UseQueryResult<TableSlot[]>;
  /** The chosen slot, as long as it is free. */
  slot: TableSlot | undefined;
  isChosenSlotUnavailable: boolean;
  updateChoices(changes: TableChoices): void;
}

export function useTableSelection({
  venue,
  limits,
  initialChoices,
  bookingId,
}: TableSelectionOptions): TableSelection {
  const now = useNow();
  const [choices, setChoices] = useState({
    ...initialChoices,
    date: initialChoices.date ?? getIstanbulDate(now),
  });

  const dateRange = getTableDateRange(now, limits);
  const isDateInRange = choices.date >= dateRange.minDate && choices.date <= dateRange.maxDate;
  const daySearch = {
    venueId: venue.id,
    date: isDateInRange ? choices.date : getIstanbulDate(now),
    partySize: Math.min(choices.partySize ?? DEFAULT_PARTY_SIZE, limits.maxTablePartySize),
  };

  const slotsQuery = useTableSlotsQuery(daySearch, bookingId);
  const slots = slotsQuery.data ?? [];
  const slot = slots.find(({ id }) => id === choices.slotId);

  // A single date can offer a meal that the venue's weekly schedule lacks.
  const offeredMeals = [...venue.meals, ...slots.map(({ meal }) => meal)];
  const meals = zMeal.options.filter(meal => offeredMeals.includes(meal));
  const chosenMeal = meals.find(meal => meal === choices.meal);

  return {
    search: { ...daySearch, meal: chosenMeal },
    dateRange,
    meals,
    meal: slot?.meal ?? chosenMeal ?? slots[0]?.meal ?? meals.at(-1) ?? "dinner",
    slotsQuery,
    slot,
    isChosenSlotUnavailable: slotsQuery.isSuccess && choices.slotId !== undefined && !slot,
    updateChoices: changes => setChoices(current => ({ ...current, ...changes })),
  };
}
