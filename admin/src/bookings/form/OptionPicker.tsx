import { Radio, Stack, Text } from "@mantine/core";
import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { BlockSkeleton } from "@/components/BlockSkeleton";
import { Notice } from "@/components/Notice";
import { QueryView } from "@/components/QueryView";
import { useFormatters } from "@/hooks/useFormatters";
import { useBookingFormatters } from "../useBookingFormatters";
import type { BookingOption } from "./bookingOptions";
import classes from "./OptionPicker.module.css";
import type { SelectionForm } from "./SelectionForm";

interface OptionPickerProps {
  form: SelectionForm;
  query: UseQueryResult<BookingOption[]>;
  /** False while the hotel or restaurant takes no bookings. */
  isBookable: boolean;
}

export function OptionPicker({ form, query, isBookable }: OptionPickerProps): ReactElement {
  const { t } = useTranslation();
  const { kind } = form.values;
  const optionType = kind === "room" || kind === "table" ? kind : "session";

  function renderOptions(options: BookingOption[]): ReactNode {
    if (options.length === 0) {
      return isBookable && <Notice tone="info">{t(`bookings.options.${optionType}.empty`)}</Notice>;
    }
    const meals = new Set(options.map(option => option.meal));
    return [...meals].map(meal => (
      <div key={meal ?? optionType} className={classes.options} data-type={optionType}>
        {meal && <div className={classes.meal}>{t(`catalogue.meals.${meal}`)}</div>}
        {options
          .filter(option => option.meal === meal)
          .map(option => (
            <OptionCard key={option.id} option={option} />
          ))}
      </div>
    ));
  }

  return (
    <Radio.Group
      label={t(`bookings.options.${optionType}.label`)}
      // A failed validation focuses the group, which scrolls its error into view.
      tabIndex={-1}
      className={classes.picker}
      inputWrapperOrder={["label", "error", "input"]}
      errorProps={{ mb: "xs" }}
      {...form.getInputProps("refId")}
    >
      <Stack gap="xs">
        {!isBookable && (
          <Notice tone="warning" title={t("availability.notBookable.title")}>
            {t("bookings.options.notBookable")}
          </Notice>
        )}
        <QueryView query={query} skeleton={<BlockSkeleton height={120} />}>
          {renderOptions}
        </QueryView>
      </Stack>
    </Radio.Group>
  );
}

function OptionCard({ option }: { option: BookingOption }): ReactElement {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const { formatDay } = useBookingFormatters();
  const { id, title, date, totalPrice, remainingCount, isAvailable } = option;
  return (
    <Radio.Card value={id} disabled={!isAvailable} className={classes.option}>
      {date && <span>{formatDay(date)}</span>}
      <b>{title}</b>
      {totalPrice && <span>{t("bookings.options.total", { price: formatPrice(totalPrice) })}</span>}
      <Text span size="xs" c="dimmed">
        {remainingCount > 0
          ? t("bookings.options.remaining", { count: remainingCount })
          : t("bookings.options.full")}
      </Text>
    </Radio.Card>
  );
}
