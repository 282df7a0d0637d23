import { ActionIcon } from "@mantine/core";
import type { StaffOrigin } from "@meltem/api-client";
import { Pencil } from "lucide-react";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { type Column, DataTable } from "@/components/DataTable";
import { SectionCard } from "@/components/SectionCard";
import { AddItemButton, ListItemActions } from "@/forms/ListField";
import type { ApiForm } from "@/forms/useApiForm";
import { useLocale } from "@/hooks/useLocale";
import type { DestinationValues } from "./destinationValues";
import { OriginDialog } from "./OriginDialog";

const MINUTES_PER_HOUR = 60;

export function OriginsSection({ form }: { form: ApiForm<DestinationValues> }): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const { origins } = form.values;
  // The index after the last origin stands for a new one.
  const [editedIndex, setEditedIndex] = useState<number | null>(null);

  function formatDuration(totalMinutes: number): string {
    const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
    const minutes = totalMinutes % MINUTES_PER_HOUR;
    return hours > 0
      ? t("destination.origins.hoursAndMinutes", { hours, minutes })
      : t("destination.origins.minutes", { minutes });
  }

  const columns: Column<StaffOrigin & { id: number }>[] = [
    { header: t("content.name"), width: "40%", renderCell: ({ name }) => <b>{name[locale]}</b> },
    {
      header: t("destination.origins.distance"),
      renderCell: ({ roadDistanceKm }) =>
        t("destination.origins.kilometers", { value: roadDistanceKm }),
    },
    {
      header: t("destination.origins.duration"),
      renderCell: ({ drivingMinutes }) => formatDuration(drivingMinutes),
    },
  ];
  return (
    <SectionCard
      title={t("destination.origins.title")}
      description={t("destination.origins.description")}
    >
      {origins.length > 0 && (
        <DataTable
          label={t("destination.origins.title")}
          columns={columns}
          rows={origins.map((origin, index) => ({ ...origin, id: index }))}
          renderActions={({ id: index, name }) => (
            <>
              <ActionIcon
                aria-label={t("content.edit", { name: name[locale] })}
                onClick={() => setEditedIndex(index)}
              >
                <Pencil size={18} />
              </ActionIcon>
              <ListItemActions
                form={form}
                path="origins"
                index={index}
                itemCount={origins.length}
                name={name[locale]}
              />
            </>
          )}
        />
      )}
      <AddItemButton
        label={t("destination.origins.add")}
        listError={form.errors.origins}
        onClick={() => setEditedIndex(origins.length)}
      />
      {editedIndex !== null && (
        <OriginDialog
          origin={origins[editedIndex]}
          onApply={origin =>
            form.setFieldValue("origins", origins.toSpliced(editedIndex, 1, origin))
          }
          onClose={() => setEditedIndex(null)}
        />
      )}
    </SectionCard>
  );
}
