import { SimpleGrid } from "@mantine/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SectionCard } from "@/components/SectionCard";
import { AgeRangeFields } from "@/forms/AgeRangeFields";
import { NumberField, TimeField } from "@/forms/ParsedInputs";
import { TextListField } from "@/forms/TextListField";
import type { ApiForm } from "@/forms/useApiForm";
import type { VenueValues } from "./venueValues";

/** The fields that only one type of venue has. */
export function VenueTypeSection({ form }: { form: ApiForm<VenueValues> }): ReactNode {
  const { t } = useTranslation();
  switch (form.values.type) {
    case "hotel":
      return (
        <SectionCard title={t("venues.hotel.title")} description={t("venues.hotel.description")}>
          <SimpleGrid cols={2}>
            <TimeField
              label={t("venues.hotel.checkInTime")}
              {...form.getInputProps("checkInTime")}
            />
            <TimeField
              label={t("venues.hotel.checkOutTime")}
              {...form.getInputProps("checkOutTime")}
            />
          </SimpleGrid>
        </SectionCard>
      );
    case "family":
      return (
        <SectionCard title={t("venues.ages.title")} description={t("venues.ages.description")}>
          <AgeRangeFields form={form} />
        </SectionCard>
      );
    case "residence":
      return (
        <SectionCard
          title={t("venues.residence.title")}
          description={t("venues.residence.description")}
        >
          <SimpleGrid cols={{ base: 1, xs: 3 }}>
            {(["sizeM2", "bedrooms", "bathrooms"] as const).map(field => (
              <NumberField
                key={field}
                label={t(`venues.residence.${field}`)}
                {...form.getInputProps(`residence.${field}`)}
              />
            ))}
          </SimpleGrid>
          <TextListField
            form={form}
            path="residence.features"
            items={form.values.residence.features}
            itemLabel={t("venues.residence.feature")}
            addLabel={t("venues.residence.addFeature")}
          />
        </SectionCard>
      );
    default:
      return null;
  }
}
