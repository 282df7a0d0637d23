import { Box, Text } from "@mantine/core";
import type { Dashboard, StaffBooking } from "@meltem/api-client";
import { DoorOpen } from "lucide-react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { CheckInButton } from "@/bookings/actions/CheckInButton";
import { BookingKindIcon } from "@/bookings/BookingKindIcon";
import { BookingStatusBadge } from "@/bookings/BookingStatusBadge";
import { OpenBookingButton } from "@/bookings/OpenBookingButton";
import { EmptyState } from "@/components/EmptyState";
import { SectionCard } from "@/components/SectionCard";
import { getIstanbulTime } from "@/domain/time";
import { ExpandableList } from "./ExpandableList";
import classes from "./Today.module.css";
import { ViewAllLink } from "./ViewAllLink";

const COLLAPSED_ROW_COUNT = 6;

export function ArrivalsCard({ dashboard }: { dashboard: Dashboard }): ReactElement {
  const { t } = useTranslation();
  const { arrivals, date } = dashboard;
  return (
    <SectionCard
      title={t("today.arrivals.title")}
      description={t("today.arrivals.description")}
      actions={<ViewAllLink path="/bookings" filters={{ startDate: date, endDate: date }} />}
    >
      {arrivals.length === 0 ? (
        <EmptyState
          icon={DoorOpen}
          title={t("today.arrivals.emptyTitle")}
          description={t("today.arrivals.emptyDescription")}
        />
      ) : (
        <ExpandableList collapsedRowCount={COLLAPSED_ROW_COUNT}>
          {arrivals.map(booking => (
            <ArrivalRow key={booking.id} booking={booking} />
          ))}
        </ExpandableList>
      )}
    </SectionCard>
  );
}

function ArrivalRow({ booking }: { booking: StaffBooking }): ReactElement {
  const { t } = useTranslation();
  const isExpected = booking.status === "confirmed" && !booking.checkedInAt;
  return (
    <li className={classes.row}>
      <Text size="sm" fw={600} miw={40}>
        {getIstanbulTime(booking.startAt)}
      </Text>
      <Box visibleFrom="xs" lh={0}>
        <BookingKindIcon kind={booking.kind} />
      </Box>
      <Box flex={1} miw={0}>
        <OpenBookingButton booking={booking} />
        <Text size="xs" c="dimmed">
          {t("bookings.guestCount", { count: booking.guests })} · {booking.title}
        </Text>
        {booking.note && (
          <Text size="xs" truncate>
            “{booking.note}”
          </Text>
        )}
      </Box>
      {isExpected ? (
        <CheckInButton booking={booking} variant="default" />
      ) : (
        <BookingStatusBadge booking={booking} />
      )}
    </li>
  );
}
