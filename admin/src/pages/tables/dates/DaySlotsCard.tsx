import { Button, Group, Stack, Text } from "@mantine/core";
import type { Meal, StaffTableSlot } from "@meltem/api-client";
import { zMeal } from "@meltem/api-client/zod";
import { CalendarOff } from "lucide-react";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { DateStepper } from "@/components/availability/DateStepper";
import { OccupancyMeter } from "@/components/availability/OccupancyMeter";
import { BlockSkeleton } from "@/components/BlockSkeleton";
import { EmptyState } from "@/components/EmptyState";
import { QueryView } from "@/components/QueryView";
import { SectionCard } from "@/components/SectionCard";
import { getWeekday } from "@/domain/dates";
import { sumBookedCounts } from "@/domain/occupancy";
import { getIstanbulDate } from "@/domain/time";
import { useDateSelection } from "@/hooks/useDateSelection";
import { useFormatters } from "@/hooks/useFormatters";
import { MealLabel } from "../MealLabel";
import { useSlotsQuery } from "../tableQueries";
import classes from "./DaySlotsCard.module.css";

interface DaySlotsCardProps {
  venueId: string;
  onEdit: (date: string) => void;
}

export function DaySlotsCard({ venueId, onEdit }: DaySlotsCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatLongDate } = useFormatters();
  const { date, today } = useDateSelection();
  const query = useSlotsQuery(venueId, date);

  function renderSlots(allSlots: StaffTableSlot[]): ReactNode {
    // A slot that has left the schedule matters only while it has guests.
    const slots = allSlots.filter(slot => !slot.closed || slot.bookedCount > 0);
    if (slots.length === 0) {
      return (
        <EmptyState
          icon={CalendarOff}
          color="gray"
          title={t("tables.day.empty.title")}
          description={t("tables.day.empty.description")}
        />
      );
    }
    return zMeal.options.map(meal => (
      <MealSlots key={meal} meal={meal} slots={slots.filter(slot => slot.meal === meal)} />
    ));
  }

  return (
    <SectionCard title={t("tables.day.title")} description={formatLongDate(date)}>
      <Group justify="space-between" gap="xs">
        <DateStepper label={t("tables.day.date")} stepDayCount={1} />
        <Button
          variant="default"
          w={{ base: "100%", xs: "auto" }}
          disabled={date < today}
          onClick={() => onEdit(date)}
        >
          {t("tables.day.edit")}
        </Button>
      </Group>
      <QueryView query={query} skeleton={<BlockSkeleton height={320} />}>
        {renderSlots}
      </QueryView>
    </SectionCard>
  );
}

function MealSlots({ meal, slots }: { meal: Meal; slots: StaffTableSlot[] }): ReactNode {
  const { t } = useTranslation();
  if (slots.length === 0) return null;
  return (
    <Stack gap="xs">
      <MealLabel meal={meal} caption={t("tables.day.booked", { count: sumBookedCounts(slots) })} />
      <ul className={classes.slots} aria-label={t(`catalogue.meals.${meal}`)}>
        {slots.map(slot => (
          <SlotTile key={slot.id} slot={slot} />
        ))}
      </ul>
    </Stack>
  );
}

function SlotTile({ slot }: { slot: StaffTableSlot }): ReactElement {
  const { t } = useTranslation();
  const { formatShortWeekday } = useFormatters();
  const { time, closed, bookedCount, capacity } = slot;
  const startDate = getIstanbulDate(slot.startsAt);
  return (
    <li className={classes.slot} data-booked={bookedCount > 0} data-closed={closed}>
      <Text size="sm" fw={600}>
        {time}{" "}
        {startDate !== slot.date && (
          <Text span size="xs" c="violet">
            {formatShortWeekday(getWeekday(startDate))}
          </Text>
        )}
      </Text>
      {closed ? (
        <Text size="xs">{t("tables.day.closedSlot", { bookedCount })}</Text>
      ) : (
        <OccupancyMeter bookedCount={bookedCount} capacity={capacity} />
      )}
    </li>
  );
}
