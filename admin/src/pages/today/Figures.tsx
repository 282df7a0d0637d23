import { Card, Group, type MantineColor, Text, ThemeIcon } from "@mantine/core";
import type { Dashboard } from "@meltem/api-client";
import {
  ArrowLeftRight,
  DoorOpen,
  Hourglass,
  type LucideIcon,
  MessagesSquare,
  UserCheck,
} from "lucide-react";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormatters } from "@/hooks/useFormatters";

interface FiguresProps {
  dashboard: Dashboard;
  hasHotel: boolean;
  hasResidence: boolean;
}

export function Figures({ dashboard, hasHotel, hasResidence }: FiguresProps): ReactElement {
  const { t } = useTranslation();
  const hasArrivals = dashboard.arrivalCount > 0;
  return (
    <Group align="stretch">
      <Figure
        icon={DoorOpen}
        color="blue"
        label={t("today.arrivals.title")}
        value={dashboard.arrivalCount}
        caption={hasArrivals && t("today.figures.guests", { count: dashboard.arrivingGuestCount })}
      />
      <Figure
        icon={UserCheck}
        color="green"
        label={t("today.figures.checkedIn")}
        value={dashboard.checkedInCount}
        caption={hasArrivals && t("today.figures.total", { total: dashboard.arrivalCount })}
      />
      {hasHotel && (
        <>
          <Figure
            icon={Hourglass}
            color="yellow"
            label={t("today.figures.pendingRooms")}
            value={dashboard.pendingBookingCount}
          />
          <Figure
            icon={ArrowLeftRight}
            color="violet"
            label={t("today.figures.changeRequests")}
            value={dashboard.changeRequestCount}
          />
        </>
      )}
      {hasResidence && (
        <Figure
          icon={MessagesSquare}
          color="teal"
          label={t("today.enquiries.title")}
          value={dashboard.newEnquiryCount}
        />
      )}
    </Group>
  );
}

interface FigureProps {
  icon: LucideIcon;
  color: MantineColor;
  label: string;
  value: number;
  caption?: ReactNode;
}

function Figure({ icon: Icon, color, label, value, caption }: FigureProps): ReactElement {
  const { formatNumber } = useFormatters();
  return (
    <Card padding="md" flex="1 1 9.5rem" role="group" aria-label={label}>
      <Group justify="space-between" wrap="nowrap" gap={4} mb="auto">
        <Text size="sm" c="dimmed">
          {label}
        </Text>
        <ThemeIcon color={color}>
          <Icon size={18} />
        </ThemeIcon>
      </Group>
      <Group gap="xs" align="baseline" fz="sm" c="dimmed">
        <Text ff="var(--title-font)" fz={32} lh={1.25} fw={600} c="gray.9">
          {formatNumber(value)}
        </Text>
        {caption}
      </Group>
    </Card>
  );
}
