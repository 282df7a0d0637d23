import { Checkbox, SimpleGrid } from "@mantine/core";
import type { RoomInventoryNight } from "@meltem/api-client";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/Notice";
import { MoneyField } from "@/forms/MoneyField";
import { NumberField } from "@/forms/ParsedInputs";
import type { ApiForm } from "@/forms/useApiForm";
import { useFormatters } from "@/hooks/useFormatters";
import type { InventoryValues } from "./inventoryValues";
import { formatValueRange } from "./nights";

interface NightFieldsProps {
  form: ApiForm<InventoryValues>;
  /** The selected nights, whose current values are the placeholders. */
  nights: RoomInventoryNight[];
  standardRate: string;
}

export function NightFields({ form, nights, standardRate }: NightFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatPrice } = useFormatters();
  const { rate, resetsRate } = form.values;
  const maxBookedCount = Math.max(0, ...nights.map(night => night.bookedCount));

  function describeCurrentValues(
    field: "capacity" | "rate",
    formatValue: (value: number) => string,
  ): string | undefined {
    if (nights.length === 0) return undefined;
    const values = nights.map(night => Number(night[field]));
    return t("rooms.edit.current", { value: formatValueRange(values, formatValue) });
  }

  return (
    <>
      <SimpleGrid cols={{ base: 1, xs: 2 }}>
        <NumberField
          data-autofocus
          inputMode="numeric"
          label={t("rooms.edit.allotment")}
          description={t("rooms.edit.allotmentHint")}
          placeholder={describeCurrentValues("capacity", formatNumber)}
          {...form.getInputProps("capacity")}
        />
        <MoneyField
          label={t("rooms.edit.rate")}
          description={t("rooms.edit.rateHint")}
          placeholder={describeCurrentValues("rate", amount => formatPrice(String(amount)))}
          disabled={resetsRate}
          onInput={() => form.clearFieldError("capacity")}
          {...form.getInputProps("rate")}
          value={resetsRate ? standardRate : rate}
        />
      </SimpleGrid>
      <Checkbox
        label={t("rooms.edit.resetRate", { rate: formatPrice(standardRate) })}
        {...form.getInputProps("resetsRate", { type: "checkbox" })}
      />
      {maxBookedCount > 0 && (
        <Notice tone="info">{t("rooms.edit.booked", { count: maxBookedCount })}</Notice>
      )}
    </>
  );
}
