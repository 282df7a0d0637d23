import { Box, Group, Text } from "@mantine/core";
import type { StaffBooking } from "@meltem/api-client";
import type { ReactElement } from "react";
import { BookingKindIcon } from "../BookingKindIcon";
import { BookingStatusBadge } from "../BookingStatusBadge";
import { ChangeComparison } from "../detail/ChangeComparison";
import { useBookingFormatters } from "../useBookingFormatters";

/** Names the booking that a dialog acts on. */
export function BookingSummary({ booking }: { booking: StaffBooking }): ReactElement {
  const { formatGuestName, formatParty, formatSchedule } = useBookingFormatters();
  return (
    <Group gap="sm" p="sm" bd="1px solid gray.2" bdrs="md">
      <BookingKindIcon kind={booking.kind} />
      <Box flex="1 1 11rem">
        <Text size="sm" fw={600}>
          {formatGuestName(booking)} · {booking.title}
        </Text>
        <Text size="xs" c="dimmed">
          {formatSchedule(booking)} · {formatParty(booking)}
        </Text>
      </Box>
      <BookingStatusBadge booking={booking} />
      {booking.changeRequest && (
        <ChangeComparison booking={booking} request={booking.changeRequest} />
      )}
    </Group>
  );
}
