import { SimpleGrid } from "@mantine/core";
import { type StaffEventSession, updateEventSession } from "@meltem/api-client";
import { zUpdateEventSessionRequest } from "@meltem/api-client/zod";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { DateField } from "@/components/DateField";
import { Notice } from "@/components/Notice";
import { FormDialog } from "@/forms/FormDialog";
import { type NumberValue, TimeField } from "@/forms/ParsedInputs";
import { useApiForm } from "@/forms/useApiForm";
import { useDateSelection } from "@/hooks/useDateSelection";
import { DurationCapacityFields } from "./DurationCapacityFields";
import type { SessionDialogProps } from "./SessionProps";
import { SessionSummary } from "./SessionSummary";
import { loadSessions } from "./sessionQueries";

interface SessionValues extends Pick<StaffEventSession, "date" | "startTime" | "version"> {
  durationMinutes: NumberValue;
  capacity: NumberValue;
}

function toValues(session: StaffEventSession): SessionValues {
  const { date, startTime, durationMinutes, capacity, version } = session;
  return { date, startTime, durationMinutes, capacity, version };
}

export function EditSessionDialog({ event, session, onClose }: SessionDialogProps): ReactElement {
  const { t } = useTranslation();
  const { date: listStartDate, today } = useDateSelection();
  const hasGuests = session.bookedCount > 0;
  const form = useApiForm({
    schema: zUpdateEventSessionRequest,
    initialValues: toValues(session),
    sendRequest: body => updateEventSession({ path: { id: session.id }, body }),
    versioning: {
      loadLatest: async () =>
        (await loadSessions(event.id, listStartDate)).find(({ id }) => id === session.id),
      toValues,
    },
    successMessage: t("forms.saved"),
    onSuccess: onClose,
  });
  return (
    <FormDialog title={t("sessions.edit.title")} form={form} onClose={onClose}>
      <SessionSummary event={event} session={session} />
      {hasGuests && (
        <Notice tone="info">{t("sessions.edit.locked", { count: session.bookedCount })}</Notice>
      )}
      <SimpleGrid cols={{ base: 1, xs: 2 }}>
        <DateField
          label={t("availability.date")}
          minDate={today}
          disabled={hasGuests}
          {...form.getInputProps("date")}
        />
        <TimeField
          label={t("sessions.startTime")}
          disabled={hasGuests}
          {...form.getInputProps("startTime")}
        />
      </SimpleGrid>
      <DurationCapacityFields form={form} isDurationLocked={hasGuests} />
    </FormDialog>
  );
}
