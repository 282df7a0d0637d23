import { Badge, Group, Pagination, Text } from "@mantine/core";
import type { StaffEvent, StaffEventSession } from "@meltem/api-client";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { OccupancyMeter } from "@/components/availability/OccupancyMeter";
import { type Column, DataTable } from "@/components/DataTable";
import { formatSessionTimes } from "@/domain/formatters";
import { useFormatters } from "@/hooks/useFormatters";
import { SessionActions } from "./SessionActions";
import { getSessionStatus, type SessionStatus } from "./sessionStatus";

const PAGE_SIZE = 20;
const STATUS_COLORS: Record<SessionStatus, string> = {
  onSale: "green",
  soldOut: "red",
  inProgress: "blue",
  ended: "gray",
  cancelled: "gray",
};

interface SessionTableProps {
  event: StaffEvent;
  sessions: StaffEventSession[];
}

export function SessionTable({ event, sessions }: SessionTableProps): ReactElement {
  const { t } = useTranslation();
  const { formatLongDate } = useFormatters();
  const [requestedPage, setRequestedPage] = useState(1);
  const pageCount = Math.ceil(sessions.length / PAGE_SIZE);
  // A deletion can remove the last page.
  const page = Math.min(requestedPage, pageCount);
  const startIndex = (page - 1) * PAGE_SIZE;
  const rows = sessions.slice(startIndex, startIndex + PAGE_SIZE);

  function changePage(nextPage: number): void {
    setRequestedPage(nextPage);
    window.scrollTo({ top: 0 });
  }

  const columns: Column<StaffEventSession>[] = [
    {
      header: t("availability.date"),
      width: "30%",
      renderCell: ({ date, cancelledAt }) => (
        <Text size="sm" fw={600} td={cancelledAt ? "line-through" : undefined}>
          {formatLongDate(date)}
        </Text>
      ),
    },
    { header: t("sessions.time"), renderCell: formatSessionTimes },
    {
      header: t("sessions.booked"),
      width: "24%",
      renderCell: ({ bookedCount, capacity, cancelledAt }) =>
        !cancelledAt && <OccupancyMeter bookedCount={bookedCount} capacity={capacity} />,
    },
    {
      header: t("content.status"),
      renderCell: session => {
        const status = getSessionStatus(session, new Date());
        return <Badge color={STATUS_COLORS[status]}>{t(`sessions.statuses.${status}`)}</Badge>;
      },
    },
  ];
  return (
    <>
      <DataTable
        label={t("shell.sections.sessions")}
        columns={columns}
        rows={rows}
        renderActions={session => <SessionActions event={event} session={session} />}
      />
      {pageCount > 1 && (
        <Pagination.Root size="xl" total={pageCount} value={page} onChange={changePage}>
          <Group gap="xs">
            <Text size="sm" c="dimmed" flex={1} role="status">
              {t("sessions.pages.range", {
                first: startIndex + 1,
                last: startIndex + rows.length,
                total: sessions.length,
              })}
            </Text>
            <Pagination.Previous aria-label={t("sessions.pages.previous")} />
            <Pagination.Next aria-label={t("sessions.pages.next")} />
          </Group>
        </Pagination.Root>
      )}
    </>
  );
}
