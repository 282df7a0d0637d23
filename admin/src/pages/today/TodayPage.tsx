import {
  type Dashboard,
  getDashboard,
  listStaffEnquiries,
  type StaffEnquiry,
} from "@meltem/api-client";
import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { BookingDrawer } from "@/bookings/detail/BookingDrawer";
import { PageHeader } from "@/components/PageHeader";
import { QueryView } from "@/components/QueryView";
import { VenueFilter } from "@/components/VenueFilter";
import { getIstanbulDate, getIstanbulTime } from "@/domain/time";
import { useFormatters } from "@/hooks/useFormatters";
import { useVenueFilter } from "@/hooks/useVenueFilter";
import { AllotmentNotices } from "./AllotmentNotices";
import { ArrivalsCard } from "./ArrivalsCard";
import { EnquiriesCard } from "./EnquiriesCard";
import { Figures } from "./Figures";
import { NoVenuesState } from "./NoVenuesState";
import { OccupancyCard } from "./OccupancyCard";
import { RequestsCard } from "./RequestsCard";
import classes from "./Today.module.css";
import { TodaySkeleton } from "./TodaySkeleton";

const REFRESH_INTERVAL_MS = 30_000;

interface TodayData {
  dashboard: Dashboard;
  newEnquiries: StaffEnquiry[];
}

export function TodayPage(): ReactElement {
  const { t } = useTranslation();
  const { formatLongDate } = useFormatters();
  const { venueId, filteredVenues } = useVenueFilter();
  const hasHotel = filteredVenues.some(venue => venue.type === "hotel");
  const hasResidence = filteredVenues.some(venue => venue.type === "residence");
  const query = useQuery({
    queryKey: ["today", venueId],
    queryFn: () => loadToday(venueId),
    refetchInterval: REFRESH_INTERVAL_MS,
  });
  const generatedAt = query.data?.dashboard.generatedAt;
  const date = formatLongDate(getIstanbulDate(generatedAt ?? new Date()));

  if (filteredVenues.length === 0) {
    return (
      <>
        <PageHeader title={t("shell.sections.today")} description={date} />
        <NoVenuesState />
      </>
    );
  }
  return (
    <>
      <PageHeader
        title={t("shell.sections.today")}
        description={
          generatedAt ? t("today.updated", { date, time: getIstanbulTime(generatedAt) }) : date
        }
        actions={<VenueFilter w={260} />}
      />
      <QueryView query={query} skeleton={<TodaySkeleton />}>
        {({ dashboard, newEnquiries }) => (
          <>
            <AllotmentNotices venues={filteredVenues} />
            <Figures dashboard={dashboard} hasHotel={hasHotel} hasResidence={hasResidence} />
            <div className={classes.columns}>
              {hasHotel && <RequestsCard dashboard={dashboard} />}
              <div className={classes.column}>
                <ArrivalsCard dashboard={dashboard} />
                {hasResidence && <EnquiriesCard dashboard={dashboard} enquiries={newEnquiries} />}
              </div>
            </div>
            <OccupancyCard occupancy={dashboard.occupancy} />
          </>
        )}
      </QueryView>
      <BookingDrawer />
    </>
  );
}

async function loadToday(venueId: string | undefined): Promise<TodayData> {
  const [dashboard, enquiries] = await Promise.all([
    getDashboard({ query: { venueId } }),
    listStaffEnquiries({ query: { venueId, status: "new" } }),
  ]);
  return { dashboard: dashboard.data, newEnquiries: enquiries.data.items };
}
