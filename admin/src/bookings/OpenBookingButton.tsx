import { UnstyledButton } from "@mantine/core";
import type { StaffBooking } from "@meltem/api-client";
import type { ReactElement } from "react";
import { useUrlParameters } from "@/hooks/useUrlParameters";
import classes from "./OpenBookingButton.module.css";
import { useBookingFormatters } from "./useBookingFormatters";

/** The guest's name. It makes its whole `tr` or `li` open the page's `BookingDrawer`. */
export function OpenBookingButton({ booking }: { booking: StaffBooking }): ReactElement {
  const { formatGuestName } = useBookingFormatters();
  const [, updateParameters] = useUrlParameters();
  return (
    <UnstyledButton
      className={classes.button}
      aria-haspopup="dialog"
      onClick={() => updateParameters({ bookingId: booking.id })}
    >
      {formatGuestName(booking)}
    </UnstyledButton>
  );
}
