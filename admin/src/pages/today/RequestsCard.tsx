import { Box, Group, Text } from "@mantine/core";
import type { Dashboard, StaffBooking } from "@meltem/api-client";
import { CheckCheck } from "lucide-react";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { type ReasonAction, ReasonDialog } from "@/bookings/actions/ReasonDialog";
import { RequestButtons } from "@/bookings/actions/RequestButtons";
import { BookingStatusBadge } from "@/bookings/BookingStatusBadge";
import { ChangeComparison } from "@/bookings/detail/ChangeComparison";
import { OpenBookingButton } from "@/bookings/OpenBookingButton";
import { useBookingFormatters } from "@/bookings/useBookingFormatters";
import { EmptyState } from "@/components/EmptyState";
import { SectionCard } from "@/components/SectionCard";
import { useFormatters } from "@/hooks/useFormatters";
import { AgeBadge } from "./AgeBadge";
import { getRequestInstant, listOpenRequests } from "./dashboard";
import { ExpandableList } from "./ExpandableList";
import classes from "./Today.module.css";

const COLLAPSED_ROW_COUNT = 5;

export function RequestsCard({ dashboard }: { dashboard: Dashboard }): ReactElement {
  const { t } = useTranslation();
  // Held above the rows, so that a refresh that removes one keeps the typed reason.
  const [decline, setDecline] = useState<{ action: ReasonAction; booking: StaffBooking }>();
  const requests = listOpenRequests(dashboard);
  const unlistedCount =
    dashboard.pendingBookingCount + dashboard.changeRequestCount - requests.length;

  return (
    <SectionCard title={t("today.requests.title")} description={t("today.requests.description")}>
      {requests.length === 0 ? (
        <EmptyState
          icon={CheckCheck}
          color="green"
          title={t("today.requests.emptyTitle")}
          description={t("today.requests.emptyDescription")}
        />
      ) : (
        <ExpandableList collapsedRowCount={COLLAPSED_ROW_COUNT}>
          {requests.map(booking => (
            <li key={booking.id} className={classes.row}>
              <RequestSummary booking={booking} generatedAt={dashboard.generatedAt} />
              <RequestButtons
                booking={booking}
                onDecline={action => setDecline({ action, booking })}
              />
            </li>
          ))}
        </ExpandableList>
      )}
      {unlistedCount > 0 && (
        <Text size="sm" c="dimmed" ta="center">
          {t("today.requests.remaining", { count: unlistedCount })}
        </Text>
      )}
      {decline && <ReasonDialog {...decline} onClose={() => setDecline(undefined)} />}
    </SectionCard>
  );
}

interface RequestSummaryProps {
  booking: StaffBooking;
  generatedAt: string;
}

function RequestSummary({ booking, generatedAt }: RequestSummaryProps): ReactElement {
  const { formatPrice } = useFormatters();
  const { formatDates, formatParty } = useBookingFormatters();
  const { changeRequest, totalPrice, note } = booking;
  return (
    <>
      <Group w="100%" gap="xs" wrap="nowrap" align="flex-start">
        <Box flex={1}>
          <OpenBookingButton booking={booking} />
          <Text size="xs" c="dimmed">
            {booking.title} · {booking.venueName}
          </Text>
        </Box>
        <AgeBadge createdAt={getRequestInstant(booking)} generatedAt={generatedAt} />
      </Group>
      {note && (
        <Text w="100%" size="xs" lineClamp={2}>
          “{note}”
        </Text>
      )}
      {changeRequest ? (
        <>
          <ChangeComparison booking={booking} request={changeRequest} />
          <BookingStatusBadge booking={booking} />
        </>
      ) : (
        <div>
          <Text size="sm">{formatDates(booking)}</Text>
          <Text size="xs" c="dimmed">
            {formatParty(booking)} · {totalPrice && formatPrice(totalPrice)}
          </Text>
        </div>
      )}
    </>
  );
}
