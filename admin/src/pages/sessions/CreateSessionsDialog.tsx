import { SegmentedControl } from "@mantine/core";
import { createEventSessions, type StaffEventSession } from "@meltem/api-client";
import { zCreateEventSessionsRequest } from "@meltem/api-client/zod";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { DateField } from "@/components/DateField";
import { showWarningToast } from "@/core/toasts";
import { getIstanbulDate } from "@/domain/time";
import { FormDialog } from "@/forms/FormDialog";
import { RecurrenceFields } from "@/forms/RecurrenceFields";
import { useApiForm } from "@/forms/useApiForm";
import { DurationCapacityFields } from "./DurationCapacityFields";
import { StartTimesField } from "./StartTimesField";
import { countFutureStarts, createSeriesValues, toSeries } from "./seriesValues";
import { MAX_RANGE_DAYS } from "./sessionQueries";

interface CreateSessionsDialogProps {
  eventId: string;
  eventTitle: string;
  initialDate: string;
  template: StaffEventSession | undefined;
  onCreate: (firstDate: string) => void;
  onClose: () => void;
}

export function CreateSessionsDialog({
  eventId,
  eventTitle,
  initialDate,
  template,
  onCreate,
  onClose,
}: CreateSessionsDialogProps): ReactElement {
  const { t } = useTranslation();
  const form = useApiForm({
    schema: zCreateEventSessionsRequest,
    initialValues: createSeriesValues(initialDate, template),
    toRequest: values => ({ ...toSeries(values), eventId }),
    sendRequest: body => createEventSessions({ body }),
    successMessage: t("sessions.create.success"),
    onSuccess: ({ sessions: [firstSession], skippedCount }) => {
      if (skippedCount > 0) showWarningToast(t("sessions.create.skipped", { count: skippedCount }));
      if (firstSession) onCreate(firstSession.date);
      onClose();
    },
  });
  const now = new Date();
  const sessionCount = countFutureStarts(form.values, now);

  return (
    <FormDialog
      title={t("sessions.create.title", { name: eventTitle })}
      form={form}
      submitLabel={
        sessionCount > 0
          ? t("sessions.create.submit", { count: sessionCount })
          : t("sessions.create.action")
      }
      onClose={onClose}
    >
      <SegmentedControl
        aria-label={t("sessions.create.recurrence")}
        data={[
          { value: "single", label: t("sessions.create.single") },
          { value: "repeating", label: t("sessions.create.repeating") },
        ]}
        {...form.getInputProps("recurrence", { withError: false })}
      />
      {form.values.recurrence === "single" ? (
        <DateField
          label={t("availability.date")}
          minDate={getIstanbulDate(now)}
          {...form.getInputProps("date")}
        />
      ) : (
        <RecurrenceFields
          form={form}
          startLabel={t("sessions.create.firstDate")}
          endLabel={t("sessions.create.lastDate")}
          maxRangeDays={MAX_RANGE_DAYS}
        />
      )}
      <StartTimesField form={form} />
      <DurationCapacityFields form={form} />
    </FormDialog>
  );
}
