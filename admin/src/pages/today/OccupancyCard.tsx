import { BarChart } from "@mantine/charts";
import { Button, Group, Paper, VisuallyHidden } from "@mantine/core";
import type { BookingKind, Occupancy } from "@meltem/api-client";
import dayjs from "dayjs";
import { ChartColumn } from "lucide-react";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { BOOKING_KIND_STYLES } from "@/components/bookingKindStyles";
import { EmptyState } from "@/components/EmptyState";
import { SectionCard } from "@/components/SectionCard";
import { getWeekday } from "@/domain/dates";
import { getPercentage } from "@/domain/occupancy";
import { useFormatters } from "@/hooks/useFormatters";
import classes from "./Today.module.css";

export function OccupancyCard({ occupancy }: { occupancy: Occupancy[] }): ReactElement {
  const { t } = useTranslation();
  const [selectedKind, setSelectedKind] = useState<BookingKind>();
  const selected = occupancy.find(({ kind }) => kind === selectedKind) ?? occupancy[0];
  const kindButtons = occupancy.map(({ kind }) => (
    <Button
      key={kind}
      variant={kind === selected?.kind ? "light" : "subtle"}
      color={kind === selected?.kind ? BOOKING_KIND_STYLES[kind].color : "gray"}
      px="sm"
      aria-pressed={kind === selected?.kind}
      onClick={() => setSelectedKind(kind)}
    >
      {t(`today.occupancy.kinds.${kind}`)}
    </Button>
  ));

  return (
    <SectionCard
      title={t("today.occupancy.title")}
      description={t("today.occupancy.description")}
      actions={occupancy.length > 1 && <Group gap={2}>{kindButtons}</Group>}
    >
      {selected ? (
        <OccupancyChart {...selected} />
      ) : (
        <EmptyState
          icon={ChartColumn}
          title={t("today.occupancy.emptyTitle")}
          description={t("today.occupancy.emptyDescription")}
        />
      )}
    </SectionCard>
  );
}

function OccupancyChart({ kind, days }: Occupancy): ReactElement {
  const { t } = useTranslation();
  const { formatShortDate, formatShortWeekday } = useFormatters();
  const unit = kind === "room" ? "rooms" : "seats";
  const bars = days.map(({ date, capacity, bookedCount }) => ({
    label: `${formatShortWeekday(getWeekday(date))} ${dayjs(date).date()}`,
    percentage: capacity > 0 ? getPercentage(bookedCount, capacity) : null,
    summary: t(`today.occupancy.${capacity > 0 ? unit : "closed"}`, {
      date: formatShortDate(date),
      bookedCount,
      capacity,
    }),
  }));

  return (
    <>
      <BarChart
        aria-hidden
        className={classes.chart}
        h={220}
        data={bars}
        dataKey="label"
        series={[{ name: "percentage", color: `${BOOKING_KIND_STYLES[kind].color}.5` }]}
        valueFormatter={value => t("today.occupancy.percentage", { value })}
        withBarValueLabel
        tickLine="none"
        gridColor="gray.4"
        textColor="gray.6"
        yAxisProps={{ domain: [0, 100], ticks: [0, 50, 100], width: 48 }}
        barProps={{ radius: [6, 6, 0, 0], maxBarSize: 40 }}
        barChartProps={{ accessibilityLayer: false, margin: { top: 24 } }}
        tooltipProps={{
          filterNull: false,
          content: ({ label }) => (
            <Paper shadow="md" px="sm" py="xs" fz="sm">
              {bars.find(bar => bar.label === label)?.summary}
            </Paper>
          ),
        }}
      />
      <VisuallyHidden component="ul">
        {bars.map(({ label, summary }) => (
          <li key={label}>{summary}</li>
        ))}
      </VisuallyHidden>
    </>
  );
}
