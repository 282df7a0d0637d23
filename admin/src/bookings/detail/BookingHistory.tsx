import { Divider, Text, Timeline, Title } from "@mantine/core";
import type { BookingHistoryEntry } from "@meltem/api-client";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useFormatters } from "@/hooks/useFormatters";

export function BookingHistory({ entries }: { entries: BookingHistoryEntry[] }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  return (
    <>
      <Divider />
      <Title order={3}>{t("bookings.history.title")}</Title>
      <Timeline active={0} bulletSize={12} lineWidth={2} ml="sm" fz="sm">
        {entries.toReversed().map(({ id, action, actor, staffName, reason, createdAt }) => (
          <Timeline.Item key={id} title={t(`bookings.history.actions.${action}`)}>
            <Text size="xs" c="dimmed">
              {formatDateTime(createdAt)} · {staffName ?? t(`bookings.history.actors.${actor}`)}
            </Text>
            {reason && <Text size="sm">“{reason}”</Text>}
          </Timeline.Item>
        ))}
      </Timeline>
    </>
  );
}
