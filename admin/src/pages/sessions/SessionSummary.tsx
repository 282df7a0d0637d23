import { Group, Text, ThemeIcon } from "@mantine/core";
import type { StaffEvent, StaffEventSession } from "@meltem/api-client";
import { CalendarClock } from "lucide-react";
import type { ReactElement } from "react";
import { getIstanbulTime } from "@/domain/time";
import { useFormatters } from "@/hooks/useFormatters";
import { useLocale } from "@/hooks/useLocale";

export interface SessionProps {
  event: StaffEvent;
  session: StaffEventSession;
}

export interface SessionDialogProps extends SessionProps {
  onClose: () => void;
}

export function formatSessionTimes({ startTime, endsAt }: StaffEventSession): string {
  return `${startTime}–${getIstanbulTime(endsAt)}`;
}

export function SessionSummary({ event, session }: SessionProps): ReactElement {
  const locale = useLocale();
  const { formatLongDate } = useFormatters();
  return (
    <Group gap="sm" wrap="nowrap">
      <ThemeIcon color="pink">
        <CalendarClock size={18} />
      </ThemeIcon>
      <div>
        <Text size="sm" fw={600}>
          {event.title[locale]}
        </Text>
        <Text size="sm" c="dimmed">
          {formatLongDate(session.date)},{" "}
          <Text span inherit display="inline-block">
            {formatSessionTimes(session)}
          </Text>
        </Text>
      </div>
    </Group>
  );
}
