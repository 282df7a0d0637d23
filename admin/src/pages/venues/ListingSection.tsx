import { Divider, Input, SegmentedControl, Switch } from "@mantine/core";
import type { VenueCategory, VenueType } from "@meltem/api-client";
import { zCuisine, zVenueFeature } from "@meltem/api-client/zod";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SectionCard } from "@/components/SectionCard";
import { ChipField } from "@/forms/ChipField";
import { LocalizedTextInput } from "@/forms/LocalizedTextInput";
import type { ApiForm } from "@/forms/useApiForm";
import { useCurrentMember } from "@/hooks/useCurrentMember";
import { BOOKABLE_TYPES, DINING_TYPES, type VenueValues } from "./venueValues";

const PRICE_LEVELS = [1, 2, 3, 4];
const NO_PRICE_LEVEL = 0;

const DINING_CATEGORIES: VenueCategory[] = [
  "fineDining",
  "casual",
  "meyhane",
  "streetFood",
  "cocktails",
  "wine",
  "coffee",
  "tea",
  "desserts",
];

const CATEGORIES_BY_TYPE: Record<VenueType, VenueCategory[]> = {
  hotel: ["luxury", "boutique", "design"],
  restaurant: DINING_CATEGORIES,
  bar: DINING_CATEGORIES,
  cafe: DINING_CATEGORIES,
  shop: ["fashion", "beauty", "home", "lifestyle"],
  family: ["workshop", "play", "sport"],
  residence: [],
  boat: [],
  attraction: ["stage", "gallery", "sport", "wellness", "viewpoint"],
};

/** How the app lists, filters and promotes the venue. */
export function ListingSection({ form }: { form: ApiForm<VenueValues> }): ReactElement {
  const { t } = useTranslation();
  const isAdministrator = useCurrentMember().role === "administrator";
  const { type, category, priceLevel } = form.values;
  // A category left from another type stays visible, so that it can be removed.
  const categories = [...new Set([...CATEGORIES_BY_TYPE[type], ...category])];
  return (
    <SectionCard title={t("venues.listing.title")} description={t("venues.listing.description")}>
      {categories.length > 0 && (
        <ChipField
          label={t("venues.listing.categories")}
          options={categories.map(value => ({
            value,
            label: t(`catalogue.venueCategories.${value}`),
          }))}
          {...form.getInputProps("category")}
        />
      )}
      {DINING_TYPES.includes(type) && (
        <ChipField
          label={t("venues.listing.cuisines")}
          options={zCuisine.options.map(value => ({
            value,
            label: t(`catalogue.cuisines.${value}`),
          }))}
          {...form.getInputProps("cuisine")}
        />
      )}
      <ChipField
        label={t("venues.listing.features")}
        options={zVenueFeature.options.map(value => ({
          value,
          label: t(`catalogue.features.${value}`),
        }))}
        {...form.getInputProps("features")}
      />
      <Input.Wrapper
        label={t("venues.listing.priceLevel")}
        labelElement="div"
        error={form.errors.priceLevel}
      >
        <div>
          <SegmentedControl<number>
            aria-label={t("venues.listing.priceLevel")}
            data={[
              { value: NO_PRICE_LEVEL, label: t("venues.listing.noPriceLevel") },
              ...PRICE_LEVELS.map(value => ({ value, label: "₺".repeat(value) })),
            ]}
            value={priceLevel ?? NO_PRICE_LEVEL}
            onChange={value =>
              form.setFieldValue("priceLevel", value === NO_PRICE_LEVEL ? null : value)
            }
          />
        </div>
      </Input.Wrapper>
      <LocalizedTextInput
        form={form}
        path="news"
        label={t("venues.listing.news")}
        description={t("venues.listing.newsHint")}
        minRows={2}
      />
      <Divider />
      {BOOKABLE_TYPES.includes(type) && (
        <Switch
          label={t("venues.listing.bookable")}
          description={
            type === "family"
              ? t("venues.listing.familyBookableHint")
              : t("venues.listing.bookableHint")
          }
          {...form.getInputProps("bookable", { type: "checkbox" })}
        />
      )}
      <Switch
        label={t("venues.featured")}
        description={t("venues.listing.featuredHint")}
        disabled={!isAdministrator}
        {...form.getInputProps("featured", { type: "checkbox" })}
      />
    </SectionCard>
  );
}
