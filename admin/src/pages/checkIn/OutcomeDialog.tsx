import { Button, type MantineColor, Stack, Text } from "@mantine/core";
import type { CheckInOutcome, CheckInResult } from "@meltem/api-client";
import {
  Ban,
  CalendarX,
  Check,
  History,
  Hourglass,
  type LucideIcon,
  SearchX,
  Signpost,
} from "lucide-react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { describeOutcome } from "@/bookings/actions/describeOutcome";
import { UndoCheckInButton } from "@/bookings/actions/UndoCheckInButton";
import { VisitFacts } from "@/bookings/detail/VisitFacts";
import { useBookingFormatters } from "@/bookings/useBookingFormatters";
import { Dialog } from "@/components/Dialog";
import { useFormatters } from "@/hooks/useFormatters";
import classes from "./OutcomeDialog.module.css";

const OUTCOME_STYLES: Record<CheckInOutcome, { Icon: LucideIcon; color: MantineColor }> = {
  valid: { Icon: Check, color: "green" },
  already_used: { Icon: History, color: "orange" },
  cancelled: { Icon: Ban, color: "red" },
  pending: { Icon: Hourglass, color: "blue" },
  wrong_day: { Icon: CalendarX, color: "violet" },
  wrong_venue: { Icon: Signpost, color: "pink" },
  unknown: { Icon: SearchX, color: "gray" },
};

interface OutcomeDialogProps {
  result: CheckInResult;
  onClose: () => void;
}

export function OutcomeDialog({ result, onClose }: OutcomeDialogProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { formatGuestName } = useBookingFormatters();
  const { outcome, booking, venueName } = result;
  const { Icon, color } = OUTCOME_STYLES[outcome];
  const isCheckedIn = outcome === "valid" || outcome === "already_used";

  return (
    <Dialog
      withCloseButton={false}
      closeOnClickOutside={false}
      style={{ "--outcome-color": `var(--mantine-color-${color}-filled)` }}
      classNames={{
        inner: classes.inner,
        content: classes.content,
        header: classes.header,
        title: classes.title,
        body: classes.body,
      }}
      title={
        <>
          <Icon className={classes.icon} />
          {t(`checkIn.outcomes.${outcome}.title`)}
        </>
      }
      onClose={onClose}
    >
      <p className={classes.description}>{describeOutcome(result, t, formatters)}</p>
      {booking && (
        <Stack gap="xs" px="md" pt="md">
          <Text size="xl" lh={1.3} fw={600}>
            {formatGuestName(booking)}
          </Text>
          <VisitFacts booking={booking} venueName={venueName} />
        </Stack>
      )}
      <Stack gap="xs" className={classes.footer}>
        {booking && isCheckedIn && <UndoCheckInButton bookingId={booking.id} onSuccess={onClose} />}
        <Button size="md" data-autofocus onClick={onClose}>
          {outcome === "unknown" ? t("common.retry") : t("checkIn.next")}
        </Button>
      </Stack>
    </Dialog>
  );
}
