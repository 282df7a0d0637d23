import { Checkbox } from "@mantine/core";
import type { ReactElement, ReactNode } from "react";
import { WEEKDAYS } from "@/domain/time";
import { useFormatters } from "@/hooks/useFormatters";
import classes from "./WeekdaysField.module.css";

interface WeekdaysFieldProps {
  label: string;
  /** 0 is Sunday. */
  value?: number[];
  error?: ReactNode;
  onChange: (weekdays: number[]) => void;
}

export function WeekdaysField({ label, value, error, onChange }: WeekdaysFieldProps): ReactElement {
  const { formatShortWeekday } = useFormatters();
  return (
    <Checkbox.Group
      label={label}
      error={error}
      errorProps={{ mt: 4 }}
      value={value?.map(String)}
      onChange={selection => onChange(selection.map(Number))}
    >
      <div className={classes.days}>
        {WEEKDAYS.map(weekday => (
          <Checkbox.Card key={weekday} value={String(weekday)} className={classes.day}>
            {formatShortWeekday(weekday)}
          </Checkbox.Card>
        ))}
      </div>
    </Checkbox.Group>
  );
}
