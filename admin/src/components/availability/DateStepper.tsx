import { ActionIcon, Button, Group } from "@mantine/core";
import { ChevronLeft, ChevronRight } from "lucide-react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { addDays } from "@/domain/time";
import { useDateSelection } from "@/hooks/useDateSelection";
import { DateField } from "../DateField";

interface DateStepperProps {
  label: string;
  stepDayCount: number;
}

/** The input of `useDateSelection`. */
export function DateStepper({ label, stepDayCount }: DateStepperProps): ReactElement {
  const { t } = useTranslation();
  const { date, selectDate } = useDateSelection();
  return (
    <Group gap="xs" w={{ base: "100%", xs: "auto" }}>
      <ActionIcon
        variant="default"
        aria-label={t("availability.previousDays", { count: stepDayCount })}
        onClick={() => selectDate(addDays(date, -stepDayCount))}
      >
        <ChevronLeft size={18} />
      </ActionIcon>
      <DateField aria-label={label} miw="9rem" flex={1} value={date} onChange={selectDate} />
      <ActionIcon
        variant="default"
        aria-label={t("availability.nextDays", { count: stepDayCount })}
        onClick={() => selectDate(addDays(date, stepDayCount))}
      >
        <ChevronRight size={18} />
      </ActionIcon>
      <Button variant="default" visibleFrom="xs" onClick={() => selectDate(null)}>
        {t("availability.today")}
      </Button>
    </Group>
  );
}
