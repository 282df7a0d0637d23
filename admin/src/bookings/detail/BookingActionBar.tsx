import { Button, Group } from "@mantine/core";
import type { StaffBooking } from "@meltem/api-client";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useCurrentMember } from "@/hooks/useCurrentMember";
import { canEraseGuest, listAvailableActions } from "../actions/bookingActions";
import { CheckInButton } from "../actions/CheckInButton";
import { UndoCheckInButton } from "../actions/UndoCheckInButton";
import type { DialogAction } from "./ActionDialog";
import classes from "./BookingDrawer.module.css";

interface BookingActionBarProps {
  booking: StaffBooking;
  onOpenDialog: (action: DialogAction) => void;
}

export function BookingActionBar({
  booking,
  onOpenDialog,
}: BookingActionBarProps): ReactElement | null {
  const { t } = useTranslation();
  const actions = listAvailableActions(booking, new Date());
  const isErasable = canEraseGuest(booking, useCurrentMember().role);
  if (actions.length === 0 && !isErasable) return null;
  return (
    <Group gap="xs" className={classes.actionBar}>
      {isErasable && (
        <Button variant="light" color="red" onClick={() => onOpenDialog("eraseGuest")}>
          {t("bookings.eraseGuest.action")}
        </Button>
      )}
      {actions.includes("cancel") && (
        <Button variant="light" color="red" onClick={() => onOpenDialog("cancel")}>
          {t("bookings.cancel.submit")}
        </Button>
      )}
      {actions.includes("markNoShow") && (
        <Button variant="default" onClick={() => onOpenDialog("markNoShow")}>
          {t("bookings.markNoShow.action")}
        </Button>
      )}
      {actions.includes("modify") && (
        <Button variant="default" onClick={() => onOpenDialog("modify")}>
          {t("bookings.modify.action")}
        </Button>
      )}
      {actions.includes("undoCheckIn") && <UndoCheckInButton bookingId={booking.id} />}
      {actions.includes("checkIn") && <CheckInButton booking={booking} />}
    </Group>
  );
}
