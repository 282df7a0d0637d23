import { Group, Text, ThemeIcon } from "@mantine/core";
import { CalendarClock } from "lucide-react";
import type { ReactElement } from "react";
import { formatSessionTimes } from "@/domain/formatters";
import { useFormatters } from "@/hooks/useFormatters";
import { useLocale } from "@/hooks/useLocale";
import type { SessionProps } from "./SessionProps";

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
