import { Button } from "@mantine/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Link } from "react-router";
import { ActionNotice } from "@/components/ActionNotice";
import { getDayBookingsPath } from "@/core/paths";
import { useFormatters } from "@/hooks/useFormatters";
import type { ScheduleProps } from "./tableQueries";

export function OutsideBookingsNotice({ venueId, schedule }: ScheduleProps): ReactNode {
  const { t } = useTranslation();
  const { formatLongDate } = useFormatters();
  const { outsideBookingCount: count, firstOutsideBookingDate: date } = schedule;
  if (!date) return null;
  return (
    <ActionNotice
      title={t("tables.outside.title", { count, date: formatLongDate(date) })}
      description={t("tables.outside.description")}
      action={
        <Button component={Link} to={getDayBookingsPath(venueId, "table", date)} variant="default">
          {t("availability.viewBookings")}
        </Button>
      }
    />
  );
}
