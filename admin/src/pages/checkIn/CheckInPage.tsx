import { Stack } from "@mantine/core";
import { checkInBooking } from "@meltem/api-client";
import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmDialog } from "@/components/ConfirmDialog";
import { PageHeader } from "@/components/PageHeader";
import { VenueFilter } from "@/components/VenueFilter";
import { describeError } from "@/core/problems";
import { useVenueFilter } from "@/hooks/useVenueFilter";
import classes from "./CheckInPage.module.css";
import { CodeForm } from "./CodeForm";
import { OutcomeDialog } from "./OutcomeDialog";
import { Scanner } from "./Scanner";

export function CheckInPage(): ReactElement {
  const { t } = useTranslation();
  const { venueId } = useVenueFilter();
  const [typedCode, setTypedCode] = useState("");
  const checkIn = useMutation({
    mutationFn: async (code: string) => (await checkInBooking({ body: { code, venueId } })).data,
    onSuccess: ({ outcome }) => {
      // An unknown code stays in the field, so that a typing error can be corrected.
      if (outcome !== "unknown") setTypedCode("");
    },
    meta: { showsErrorInline: true },
  });

  return (
    <div className={classes.page}>
      <PageHeader title={t("shell.sections.checkIn")} />
      <Stack gap="sm" flex={1} mt="-sm">
        <VenueFilter aria-label={t("checkIn.entrance")} placeholder={t("checkIn.anyEntrance")} />
        <Scanner isPaused={!checkIn.isIdle} onScan={checkIn.mutate} />
        <CodeForm
          code={typedCode}
          isSubmitting={checkIn.isPending}
          onChange={setTypedCode}
          onSubmit={checkIn.mutate}
        />
      </Stack>
      {checkIn.data && <OutcomeDialog result={checkIn.data} onClose={checkIn.reset} />}
      {checkIn.isError && (
        <ConfirmDialog
          title={t("checkIn.failed")}
          confirmLabel={t("common.retry")}
          onConfirm={() => checkIn.mutate(checkIn.variables)}
          onClose={checkIn.reset}
        >
          {describeError(checkIn.error)}
        </ConfirmDialog>
      )}
    </div>
  );
}
