import { ActionIcon, Badge, Group, Input } from "@mantine/core";
import { X } from "lucide-react";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { parseTime } from "@/domain/typedValues";
import { TimeField } from "@/forms/ParsedInputs";
import type { ApiForm } from "@/forms/useApiForm";
import type { VenueValues } from "../venueValues";
import { addClosesNextDay, type Period } from "./periods";

interface PeriodFieldsProps {
  form: ApiForm<VenueValues>;
  path: string;
  period: Period;
  onRemove: () => void;
}

export function PeriodFields({ form, path, period, onRemove }: PeriodFieldsProps): ReactElement {
  const { t } = useTranslation();
  const hasInvalidTime = form.errors[`${path}.opens`] || form.errors[`${path}.closes`];
  return (
    <div>
      <Group gap={6} onInput={() => form.clearFieldError(path)}>
        {(["opens", "closes"] as const).map(field => (
          <Group key={field} gap={6}>
            {field === "closes" && <span aria-hidden>–</span>}
            <TimeField
              w="5.25rem"
              aria-label={t(`venues.hours.${field}`)}
              {...form.getInputProps(`${path}.${field}`)}
              error={Boolean(form.errors[`${path}.${field}`] || form.errors[path])}
            />
          </Group>
        ))}
        <ActionIcon aria-label={t("venues.hours.removePeriod")} onClick={onRemove}>
          <X size={18} />
        </ActionIcon>
        <NextDayBadge period={period} />
      </Group>
      {hasInvalidTime && (
        <Input.Error role="alert" mt={4}>
          {t("venues.hours.invalidTime")}
        </Input.Error>
      )}
      {/* The server reports an overlap at the period's own path, which has no input to focus. */}
      {form.errors[path] && (
        <Input.Error ref={scrollToElement} role="alert" mt={4}>
          {t("venues.hours.overlap")}
        </Input.Error>
      )}
    </div>
  );
}

function NextDayBadge({ period }: { period: Period }): ReactNode {
  const { t } = useTranslation();
  const { opens, closes, closesNextDay } = addClosesNextDay(period);
  if (!parseTime(opens) || !parseTime(closes) || !closesNextDay) return null;
  if (opens === closes) return <Badge color="green">{t("venues.hours.fullDay")}</Badge>;
  return (
    <Badge color="violet">
      {closes === "00:00" ? t("venues.hours.midnight") : t("venues.hours.nextDay")}
    </Badge>
  );
}

function scrollToElement(element: HTMLElement | null): void {
  element?.scrollIntoView({ block: "center" });
}
