import { Badge, type MantineColor } from "@mantine/core";
import { Clock } from "lucide-react";
import type { ReactElement } from "react";
import { useFormatters } from "@/hooks/useFormatters";
import { getUrgency, type Urgency } from "./dashboard";

const URGENCY_COLORS: Record<Urgency, MantineColor> = {
  normal: "gray",
  warning: "yellow",
  overdue: "red",
};

interface AgeBadgeProps {
  createdAt: string;
  /** The server's time, since the browser's clock may be wrong. */
  generatedAt: string;
}

export function AgeBadge({ createdAt, generatedAt }: AgeBadgeProps): ReactElement {
  const { formatRelativeTime } = useFormatters();
  const now = new Date(generatedAt);
  return (
    <Badge color={URGENCY_COLORS[getUrgency(createdAt, now)]} leftSection={<Clock size={14} />}>
      {formatRelativeTime(createdAt, now)}
    </Badge>
  );
}
