import { ActionIcon, Badge, Box, Button, Divider, Group, Text } from "@mantine/core";
import type { StaffTableSchedule } from "@meltem/api-client";
import { Pencil, Plus, Trash2 } from "lucide-react";
import { Fragment, type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { SectionCard } from "@/components/SectionCard";
import { useDateSelection } from "@/hooks/useDateSelection";
import { useFormatters } from "@/hooks/useFormatters";
import type { ScheduleProps } from "../tableQueries";
import { isDateClosed, listExceptionDates } from "./exceptions";
import { RemoveExceptionDialog } from "./RemoveExceptionDialog";

interface ExceptionsCardProps extends ScheduleProps {
  onEdit: (date: string) => void;
}

export function ExceptionsCard({ venueId, schedule, onEdit }: ExceptionsCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatLongDate } = useFormatters();
  const { today, editableDate } = useDateSelection();
  const [dateToRemove, setDateToRemove] = useState<string | null>(null);
  const dates = listExceptionDates(schedule, today);
  return (
    <SectionCard
      title={t("tables.exceptions.title")}
      description={
        dates.length === 0 ? t("tables.exceptions.empty") : t("tables.exceptions.description")
      }
    >
      {dates.map(date => {
        const name = formatLongDate(date);
        return (
          <Fragment key={date}>
            <Divider />
            <Group gap={0} wrap="nowrap" align="flex-start">
              <Box flex={1}>
                <Text size="sm" fw={600} mb={4}>
                  {name}
                </Text>
                <ExceptionSummary schedule={schedule} date={date} />
              </Box>
              <ActionIcon aria-label={t("content.edit", { name })} onClick={() => onEdit(date)}>
                <Pencil size={18} />
              </ActionIcon>
              <ActionIcon
                aria-label={t("content.list.remove", { name })}
                onClick={() => setDateToRemove(date)}
              >
                <Trash2 size={18} />
              </ActionIcon>
            </Group>
          </Fragment>
        );
      })}
      <Button
        variant="default"
        leftSection={<Plus size={18} />}
        onClick={() => onEdit(editableDate)}
      >
        {t("tables.exceptions.add")}
      </Button>
      {dateToRemove && (
        <RemoveExceptionDialog
          venueId={venueId}
          schedule={schedule}
          date={dateToRemove}
          onClose={() => setDateToRemove(null)}
        />
      )}
    </SectionCard>
  );
}

function ExceptionSummary({
  schedule,
  date,
}: {
  schedule: StaffTableSchedule;
  date: string;
}): ReactNode {
  const { t } = useTranslation();
  if (isDateClosed(schedule, date))
    return <Badge color="red">{t("tables.exceptions.closedAllDay")}</Badge>;
  return schedule.exceptions
    .filter(entry => entry.date === date)
    .map(({ meal, hours }) => (
      <Text key={meal} size="xs" c="dimmed" lh={1.6}>
        {t(`catalogue.meals.${meal}`)}:{" "}
        {hours
          ? `${t("tables.hours.range", hours)} · ${t("tables.hours.pacing", hours)}`
          : t("availability.closed")}
      </Text>
    ));
}
