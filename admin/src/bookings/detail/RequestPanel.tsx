import { Stack, Text } from "@mantine/core";
import type { ComponentProps, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { RequestButtons } from "../actions/RequestButtons";
import { ChangeComparison } from "./ChangeComparison";

/** What the guest is waiting for the hotel to answer, if anything. */
export function RequestPanel({
  booking,
  onDecline,
}: ComponentProps<typeof RequestButtons>): ReactElement | null {
  const { t } = useTranslation();
  const { changeRequest, status } = booking;
  if (!changeRequest && status !== "pending") return null;
  const requestType = changeRequest ? "change" : "room";
  return (
    <Stack gap="sm" p="md" bdrs="lg" bd={`1px solid ${changeRequest ? "violet.3" : "yellow.3"}`}>
      <div>
        <Text fw={600}>{t(`bookings.requests.${requestType}.title`)}</Text>
        <Text size="sm" c="dimmed">
          {t(`bookings.requests.${requestType}.description`)}
        </Text>
      </div>
      {changeRequest && <ChangeComparison booking={booking} request={changeRequest} />}
      <RequestButtons booking={booking} onDecline={onDecline} />
    </Stack>
  );
}
