import type { AmenityKind, StaffAmenity } from "@meltem/api-client";
import { zAmenityKind } from "@meltem/api-client/zod";
import { useQuery } from "@tanstack/react-query";
import {
  Accessibility,
  Anchor,
  Baby,
  Banknote,
  BriefcaseMedical,
  ConciergeBell,
  EvCharger,
  Info,
  KeyRound,
  type LucideIcon,
  MoonStar,
  PackageSearch,
  SquareParking,
  Toilet,
  Wifi,
} from "lucide-react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { TypeFilter } from "@/components/content/filters";
import { ListPage } from "@/components/content/ListPage";
import { EditLink, RowLink } from "@/components/content/links";
import { type Column, DataTable } from "@/components/DataTable";
import { useLocale } from "@/hooks/useLocale";
import { useUrlParameters } from "@/hooks/useUrlParameters";
import { amenitiesQuery } from "./amenityQueries";

const KIND_ICONS: Record<AmenityKind, LucideIcon> = {
  wifi: Wifi,
  parking: SquareParking,
  valet: KeyRound,
  info: Info,
  lostfound: PackageSearch,
  atm: Banknote,
  ev: EvCharger,
  prayer: MoonStar,
  babychange: Baby,
  stepfree: Accessibility,
  pier: Anchor,
  toilets: Toilet,
  firstaid: BriefcaseMedical,
};

export function AmenitiesPage(): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const query = useQuery(amenitiesQuery);
  const [{ type }] = useUrlParameters();
  const columns: Column<StaffAmenity>[] = [
    {
      header: t("content.name"),
      width: "42%",
      renderCell: ({ id, kind, title, locationName }) => (
        <RowLink
          id={id}
          name={title[locale]}
          caption={locationName[locale]}
          icon={KIND_ICONS[kind]}
          color="blue"
        />
      ),
    },
    { header: t("content.type"), renderCell: ({ kind }) => t(`catalogue.amenityKinds.${kind}`) },
    { header: t("amenities.hours"), renderCell: ({ hours }) => hours[locale] },
  ];
  return (
    <ListPage
      section="amenities"
      icon={ConciergeBell}
      query={query}
      getName={amenity => amenity.title}
      filters={
        <TypeFilter
          options={zAmenityKind.options.map(value => ({
            value,
            label: t(`catalogue.amenityKinds.${value}`),
          }))}
        />
      }
      matchesFilters={amenity => !type || amenity.kind === type}
      renderRows={amenities => (
        <DataTable
          label={t("shell.sections.amenities")}
          columns={columns}
          rows={amenities}
          renderActions={({ id, title }) => <EditLink id={id} name={title[locale]} />}
        />
      )}
    />
  );
}
