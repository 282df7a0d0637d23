import { Card, Group, Text } from "@mantine/core";
import type { RoomInventory } from "@meltem/api-client";
import dayjs from "dayjs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { type DateRange, getWeekday } from "@/domain/dates";
import { getOccupancyPercentage } from "@/domain/occupancy";
import { useFormatters } from "@/hooks/useFormatters";
import { useLocale } from "@/hooks/useLocale";
import classes from "./InventoryGrid.module.css";
import { NIGHT_STATUSES } from "./nights";
import { RoomTypeRows } from "./RoomTypeRows";

const WEEKEND_DAYS = [6, 0];

interface InventoryGridProps {
  venueId: string;
  rows: RoomInventory[];
  today: string;
  /** `rows` are those of the previous range. */
  isLoading: boolean;
  onSelect: (row: RoomInventory, range: DateRange) => void;
}

export function InventoryGrid({
  venueId,
  rows,
  today,
  isLoading,
  onSelect,
}: InventoryGridProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const { formatShortWeekday } = useFormatters();
  const nights = rows.flatMap(row => row.nights);
  const dates = [...new Set(nights.map(night => night.date))];

  function formatOccupancy(date: string): string {
    const percent = getOccupancyPercentage(nights.filter(night => night.date === date));
    return percent === null ? "–" : t("rooms.grid.percent", { percent });
  }

  return (
    <Card padding={0}>
      <div className={classes.scroller} aria-busy={isLoading}>
        <table className={classes.grid} aria-label={t("rooms.grid.label")}>
          <thead>
            <tr>
              <th scope="col" className={classes.rowHeader}>
                {t("rooms.grid.night")}
              </th>
              {dates.map(date => (
                <th
                  key={date}
                  scope="col"
                  aria-current={date === today ? "date" : undefined}
                  data-weekend={WEEKEND_DAYS.includes(getWeekday(date))}
                >
                  <span className={classes.weekday}>{formatShortWeekday(getWeekday(date))}</span>{" "}
                  {dayjs(date).locale(locale).format("D MMM")}
                </th>
              ))}
            </tr>
          </thead>
          {rows.map(row => (
            <RoomTypeRows
              key={row.roomTypeId}
              venueId={venueId}
              row={row}
              today={today}
              onSelect={range => onSelect(row, range)}
            />
          ))}
          <tfoot>
            <tr>
              <th scope="row" className={classes.rowHeader}>
                {t("rooms.grid.occupancy")}
              </th>
              {dates.map(date => (
                <td key={date}>{formatOccupancy(date)}</td>
              ))}
            </tr>
          </tfoot>
        </table>
      </div>
      <GridLegend />
    </Card>
  );
}

function GridLegend(): ReactElement {
  const { t } = useTranslation();
  return (
    <div className={classes.legend}>
      {NIGHT_STATUSES.map(status => (
        <Group key={status} gap={6}>
          <span className={classes.swatch} data-status={status} />
          {t(`rooms.statuses.${status}`)}
        </Group>
      ))}
      <span className={classes.rate} data-dated>
        {t("rooms.grid.datedRate")}
      </span>
      <Text inherit c="dimmed" ml="auto" visibleFrom="md">
        {t("rooms.grid.hint")}
      </Text>
    </div>
  );
}
