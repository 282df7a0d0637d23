import { Group, Text, Title } from "@mantine/core";
import type { StaffBooking } from "@meltem/api-client";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ContactLinks } from "@/components/ContactLinks";
import { BookingStatusBadge } from "../BookingStatusBadge";
import { useBookingFormatters } from "../useBookingFormatters";

export function BookingHeading({ booking }: { booking: StaffBooking }): ReactElement {
  const { t } = useTranslation();
  const { formatGuestName } = useBookingFormatters();
  return (
    <div>
      <Group justify="space-between" gap="xs">
        <Title order={3} size="h1" ff="var(--title-font)">
          {formatGuestName(booking)}
        </Title>
        <BookingStatusBadge booking={booking} />
      </Group>
      <Text size="sm" c="dimmed" mt={4}>
        <Text span size="md" fw={600} c="gray.9" lts="0.08em">
          {booking.code}
        </Text>{" "}
        · {t(`bookings.sources.${booking.source}`)}
      </Text>
      <ContactLinks phone={booking.guestPhone} email={booking.guestEmail} />
    </div>
  );
}
