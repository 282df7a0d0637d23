import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SectionCard } from "@/components/SectionCard";
import type { FormFields } from "../FormFields";
import { LocalizedTextInput } from "../LocalizedTextInput";
import { LocationPicker, type PositionValues } from "./LocationPicker";

/** The location of a venue or an amenity. */
export function LocationSection({
  form,
}: {
  form: FormFields & { values: PositionValues };
}): ReactElement {
  const { t } = useTranslation();
  return (
    <SectionCard title={t("location.title")} description={t("location.description")}>
      <LocalizedTextInput form={form} path="locationName" label={t("location.name")} />
      <LocationPicker form={form} />
    </SectionCard>
  );
}
