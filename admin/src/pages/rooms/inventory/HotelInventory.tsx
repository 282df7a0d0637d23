import { Button, Card, Group, SegmentedControl } from "@mantine/core";
import type { RoomInventory } from "@meltem/api-client";
import { CalendarRange } from "lucide-react";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { DateStepper } from "@/components/availability/DateStepper";
import { GridSkeleton } from "@/components/availability/GridSkeleton";
import { QueryView } from "@/components/QueryView";
import type { DateRange } from "@/domain/dates";
import { addDays } from "@/domain/time";
import { useDateSelection } from "@/hooks/useDateSelection";
import { useUrlParameters } from "@/hooks/useUrlParameters";
import { useInventoryQuery } from "../roomQueries";
import { NoRoomTypesState } from "../types/NoRoomTypesState";
import { AllotmentNotice } from "./AllotmentNotice";
import { InventoryDialog } from "./InventoryDialog";
import { InventoryGrid } from "./InventoryGrid";

const DEFAULT_DAY_COUNT = 14;
const DAY_COUNTS = [7, DEFAULT_DAY_COUNT, 30];

export function HotelInventory({ venueId }: { venueId: string }): ReactElement {
  const { t } = useTranslation();
  const [parameters, updateParameters] = useUrlParameters();
  const { date, today, editableDate } = useDateSelection();
  const dayCount = DAY_COUNTS.find(count => count === Number(parameters.days)) ?? DEFAULT_DAY_COUNT;
  const query = useInventoryQuery(venueId, createRange(date));
  const [selection, setSelection] = useState<{ row: RoomInventory; range: DateRange } | null>(null);
  const firstRow = query.data?.[0];

  function createRange(startDate: string): DateRange {
    return { startDate, endDate: addDays(startDate, dayCount - 1) };
  }

  if (query.data?.length === 0) return <NoRoomTypesState venueId={venueId} />;

  return (
    <>
      {query.data?.map(row => (
        <AllotmentNotice
          key={row.roomTypeId}
          roomTypeId={row.roomTypeId}
          today={today}
          onEdit={range => setSelection({ row, range })}
        />
      ))}
      <Card padding="md">
        <Group gap="sm">
          <DateStepper label={t("rooms.grid.firstDate")} stepDayCount={dayCount} />
          <SegmentedControl
            aria-label={t("rooms.grid.period")}
            visibleFrom="sm"
            data={DAY_COUNTS.map(count => ({
              value: String(count),
              label: t("rooms.grid.dayCount", { count }),
            }))}
            value={String(dayCount)}
            onChange={days => updateParameters({ days })}
          />
          <Button
            ml="auto"
            w={{ base: "100%", xs: "auto" }}
            leftSection={<CalendarRange size={18} />}
            disabled={!firstRow}
            onClick={() =>
              firstRow && setSelection({ row: firstRow, range: createRange(editableDate) })
            }
          >
            {t("rooms.edit.action")}
          </Button>
        </Group>
      </Card>
      <QueryView query={query} skeleton={<GridSkeleton />}>
        {rows => (
          <InventoryGrid
            venueId={venueId}
            rows={rows}
            today={today}
            isLoading={query.isPlaceholderData}
            onSelect={(row, range) => setSelection({ row, range })}
          />
        )}
      </QueryView>
      {selection && (
        <InventoryDialog venueId={venueId} {...selection} onClose={() => setSelection(null)} />
      )}
    </>
  );
}
