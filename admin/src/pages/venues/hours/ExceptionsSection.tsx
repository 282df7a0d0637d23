import { Grid } from "@mantine/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { DateField } from "@/components/DateField";
import { SectionCard } from "@/components/SectionCard";
import { AddItemButton, ListField } from "@/forms/ListField";
import { LocalizedTextInput } from "@/forms/LocalizedTextInput";
import { EMPTY_TEXT } from "@/forms/localizedText";
import type { ApiForm } from "@/forms/useApiForm";
import { useFormatters } from "@/hooks/useFormatters";
import type { ExceptionValues, VenueValues } from "../venueValues";
import { DayHours } from "./DayHours";

const EMPTY_EXCEPTION: ExceptionValues = { date: null, label: EMPTY_TEXT, periods: [] };

export function ExceptionsSection({ form }: { form: ApiForm<VenueValues> }): ReactElement {
  const { t } = useTranslation();
  const { formatLongDate } = useFormatters();
  const exceptions = form.values.openingExceptions;

  function renderException(path: string, exception: ExceptionValues): ReactElement {
    return (
      <>
        <Grid>
          <Grid.Col span={{ base: 12, md: 3 }}>
            <DateField
              label={t("venues.exceptions.date")}
              excludeDate={date =>
                exceptions.some(other => other !== exception && other.date === date)
              }
              {...form.getInputProps(`${path}.date`)}
            />
          </Grid.Col>
          <Grid.Col span={{ base: 12, md: 9 }}>
            <LocalizedTextInput
              form={form}
              path={`${path}.label`}
              label={t("venues.exceptions.label")}
            />
          </Grid.Col>
        </Grid>
        <DayHours
          form={form}
          label={t("venues.exceptions.open")}
          entries={exception.periods.map((period, index) => ({
            path: `${path}.periods.${index}`,
            period,
          }))}
          onChange={form.getInputProps(`${path}.periods`).onChange}
        />
      </>
    );
  }

  return (
    <SectionCard
      title={t("venues.exceptions.title")}
      description={t("venues.exceptions.description")}
    >
      <ListField
        form={form}
        path="openingExceptions"
        items={exceptions}
        getItemName={({ date }) => (date ? formatLongDate(date) : t("venues.exceptions.new"))}
        renderItem={renderException}
      />
      <AddItemButton
        label={t("venues.exceptions.add")}
        listError={form.errors.openingExceptions}
        onClick={() => form.insertListItem("openingExceptions", EMPTY_EXCEPTION)}
      />
    </SectionCard>
  );
}
