import { Button } from "@mantine/core";
import { listStaffBookings, type StaffBookingPage } from "@meltem/api-client";
import { keepPreviousData, useInfiniteQuery } from "@tanstack/react-query";
import { Phone, Printer, Ticket } from "lucide-react";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Link, useLocation } from "react-router";
import { BookingDrawer } from "@/bookings/detail/BookingDrawer";
import { CatalogueLoader } from "@/bookings/form/CatalogueLoader";
import { PhoneBookingDialog } from "@/bookings/form/PhoneBookingDialog";
import { EmptyState } from "@/components/EmptyState";
import { NextPageButton } from "@/components/NextPageButton";
import { NoMatchesState } from "@/components/NoMatchesState";
import { PageHeader } from "@/components/PageHeader";
import { QueryView } from "@/components/QueryView";
import { getIstanbulDate } from "@/domain/time";
import { BookingFilterBar } from "./BookingFilterBar";
import { BookingTable } from "./BookingTable";
import { toListQuery } from "./bookingFilters";
import { ExportButton } from "./ExportButton";
import { useBookingFilters } from "./useBookingFilters";

const PAGE_SIZE = 50;

export function BookingsPage(): ReactElement {
  const { t } = useTranslation();
  const location = useLocation();
  const [isCreating, setIsCreating] = useState(false);
  const filters = useBookingFilters();
  const listQuery = toListQuery(filters, getIstanbulDate(new Date()));
  const query = useInfiniteQuery({
    queryKey: ["staffBookings", listQuery],
    queryFn: async ({ pageParam }: { pageParam: string | null }) => {
      const cursor = pageParam ?? undefined;
      return (await listStaffBookings({ query: { ...listQuery, cursor, limit: PAGE_SIZE } })).data;
    },
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
    placeholderData: keepPreviousData,
  });

  function renderBookings({ pages }: { pages: StaffBookingPage[] }): ReactElement {
    const bookings = pages.flatMap(page => page.items);
    if (bookings.length > 0) {
      return (
        <>
          <BookingTable bookings={bookings} />
          <NextPageButton query={query} label={t("bookings.showMore")} />
        </>
      );
    }
    if (Object.values(filters).some(Boolean)) {
      return <NoMatchesState description={t("bookings.noMatches")} />;
    }
    return (
      <EmptyState
        icon={Ticket}
        title={t("bookings.empty.title")}
        description={t("bookings.empty.description")}
      />
    );
  }

  return (
    <>
      <PageHeader
        title={t("shell.sections.bookings")}
        description={t("bookings.description")}
        actions={
          <>
            <Button
              component={Link}
              to={{ pathname: "service-list", search: location.search }}
              variant="default"
              leftSection={<Printer size={18} />}
            >
              {t("bookings.serviceList.title")}
            </Button>
            <ExportButton query={listQuery} />
            <Button leftSection={<Phone size={18} />} onClick={() => setIsCreating(true)}>
              {t("bookings.create.title")}
            </Button>
          </>
        }
      />
      <BookingFilterBar defaultDatesLabel={t("bookings.filters.fromToday")} />
      <QueryView query={query}>{renderBookings}</QueryView>
      <BookingDrawer />
      {isCreating && (
        <CatalogueLoader title={t("bookings.create.title")} onClose={() => setIsCreating(false)}>
          {catalogue => (
            <PhoneBookingDialog catalogue={catalogue} onClose={() => setIsCreating(false)} />
          )}
        </CatalogueLoader>
      )}
    </>
  );
}
