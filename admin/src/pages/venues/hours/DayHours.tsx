import { ActionIcon, Group, Stack, Switch, Text } from "@mantine/core";
import { Plus } from "lucide-react";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { ApiForm } from "@/forms/useApiForm";
import type { VenueValues } from "../venueValues";
import classes from "./DayHours.module.css";
import { PeriodFields } from "./PeriodFields";
import { DEFAULT_PERIOD, EMPTY_PERIOD, type Period } from "./periods";

const MAX_PERIOD_COUNT = 6;

interface DayHoursProps {
  form: ApiForm<VenueValues>;
  label: string;
  /** Each of the day's periods, with its path in the form. */
  entries: { path: string; period: Period }[];
  onChange: (periods: Period[]) => void;
  actions?: ReactNode;
}

/** The opening periods of a weekday or of a single date. */
export function DayHours({ form, label, entries, onChange, actions }: DayHoursProps): ReactElement {
  const { t } = useTranslation();
  const periods = entries.map(({ period }) => period);
  const isOpen = periods.length > 0;
  return (
    <Group role="group" aria-label={label} gap={0} className={classes.day}>
      <Switch
        py="sm"
        label={label}
        checked={isOpen}
        onChange={() => onChange(isOpen ? [] : [DEFAULT_PERIOD])}
      />
      {isOpen ? (
        <Stack gap="xs" className={classes.periods}>
          {entries.map(({ path, period }, index) => (
            <PeriodFields
              key={path}
              form={form}
              path={path}
              period={period}
              onRemove={() => onChange(periods.toSpliced(index, 1))}
            />
          ))}
        </Stack>
      ) : (
        <Text size="sm" c="dimmed" className={classes.closed}>
          {t("venues.hours.closed")}
        </Text>
      )}
      <Group gap={0}>
        {isOpen && (
          <ActionIcon
            aria-label={t("venues.hours.addPeriod")}
            title={t("venues.hours.addPeriod")}
            disabled={periods.length >= MAX_PERIOD_COUNT}
            onClick={() => onChange([...periods, EMPTY_PERIOD])}
          >
            <Plus size={18} />
          </ActionIcon>
        )}
        {actions}
      </Group>
    </Group>
  );
}
