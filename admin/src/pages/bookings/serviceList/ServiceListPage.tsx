import { Button, Card, Text } from "@mantine/core";
import { listStaffBookings, type StaffBooking } from "@meltem/api-client";
import { useQuery } from "@tanstack/react-query";
import { ClipboardList, Printer } from "lucide-react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useLocation } from "react-router";
import { EmptyState } from "@/components/EmptyState";
import { Notice } from "@/components/Notice";
import { PageHeader } from "@/components/PageHeader";
import { QueryView } from "@/components/QueryView";
import { getIstanbulDate } from "@/domain/time";
import { useFormatters } from "@/hooks/useFormatters";
import { BookingFilterBar } from "../BookingFilterBar";
import { toServiceListQuery } from "../bookingFilters";
import { useBookingFilters } from "../useBookingFilters";
import classes from "./ServiceList.module.css";
import { ServiceTable } from "./ServiceTable";
import { groupBookings, isGuestExpected, loadAllBookings, MAX_ROW_COUNT } from "./serviceList";

/** The largest page that the API returns. */
const PAGE_SIZE = 100;

export function ServiceListPage(): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const location = useLocation();
  const listQuery = toServiceListQuery(useBookingFilters(), getIstanbulDate(new Date()));
  const query = useQuery({
    queryKey: ["serviceList", listQuery],
    queryFn: ({ signal }) =>
      loadAllBookings(async cursor => {
        const pageQuery = { ...listQuery, cursor, limit: PAGE_SIZE };
        return (await listStaffBookings({ query: pageQuery, signal })).data;
      }),
    select: bookings =>
      bookings && !listQuery.status ? bookings.filter(isGuestExpected) : bookings,
  });

  function renderList(bookings: StaffBooking[] | null): ReactElement {
    if (!bookings) {
      return (
        <Notice tone="warning">
          {t("bookings.serviceList.tooLong", { maxCount: MAX_ROW_COUNT })}
        </Notice>
      );
    }
    if (bookings.length === 0) {
      return (
        <EmptyState
          icon={ClipboardList}
          title={t("bookings.serviceList.emptyTitle")}
          description={t("bookings.serviceList.emptyDescription")}
        />
      );
    }
    return (
      <Card className={classes.sheet}>
        <Text size="xs" c="dimmed">
          {t("bookings.serviceList.summary", {
            bookings: t("bookings.bookingCount", { count: bookings.length }),
            time: formatDateTime(new Date(query.dataUpdatedAt).toISOString()),
          })}
        </Text>
        {groupBookings(bookings).map(group => (
          <ServiceTable key={group.key} group={group} />
        ))}
      </Card>
    );
  }

  return (
    <>
      <div className={classes.controls}>
        <PageHeader
          title={t("bookings.serviceList.title")}
          description={t("bookings.serviceList.description")}
          backPath={`/bookings${location.search}`}
          actions={
            <Button
              leftSection={<Printer size={18} />}
              disabled={!query.data?.length}
              onClick={() => window.print()}
            >
              {t("bookings.serviceList.print")}
            </Button>
          }
        />
        <BookingFilterBar defaultDatesLabel={t("bookings.filters.presets.today")} />
      </div>
      <QueryView query={query}>{renderList}</QueryView>
    </>
  );
}
