import { Badge, type MantineColor, Text } from "@mantine/core";
import type { AuditAction, AuditEntry } from "@meltem/api-client";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { type Column, DataTable } from "@/components/DataTable";
import { useFormatters } from "@/hooks/useFormatters";
import { formatEntityLabel } from "./entityLabel";

const ACTION_COLORS: Record<AuditAction, MantineColor> = {
  create: "green",
  update: "blue",
  delete: "red",
  archive: "yellow",
  restore: "green",
  import: "violet",
  confirm: "green",
  decline: "red",
  cancel: "red",
  markNoShow: "yellow",
  checkIn: "teal",
  undoCheckIn: "yellow",
  reply: "blue",
  export: "violet",
  eraseGuest: "red",
};

export function AuditTable({ entries }: { entries: AuditEntry[] }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const columns: Column<AuditEntry>[] = [
    {
      header: t("audit.entity"),
      width: "36%",
      renderCell: entry => <EntitySummary entry={entry} />,
    },
    {
      header: t("audit.action"),
      renderCell: ({ action }) => (
        <Badge color={ACTION_COLORS[action]}>{t(`audit.actions.${action}`)}</Badge>
      ),
    },
    { header: t("common.venue"), renderCell: entry => entry.venueName },
    { header: t("audit.member"), renderCell: entry => entry.staffName },
    { header: t("audit.time"), width: 170, renderCell: entry => formatDateTime(entry.createdAt) },
  ];
  return <DataTable label={t("shell.sections.audit")} columns={columns} rows={entries} />;
}

function EntitySummary({ entry }: { entry: AuditEntry }): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  // Entries outlive the fields that they name, so a field without a label shows its own name.
  const fieldLabels: Record<string, string> = t("audit.fields", { returnObjects: true });
  const changedLabels = new Set(entry.changedFields.map(field => fieldLabels[field] ?? field));
  return (
    <>
      <Text size="sm" fw={600}>
        {formatEntityLabel(entry, t, formatters)}
      </Text>
      <Text size="xs" c="dimmed">
        {t(`audit.entityTypes.${entry.entityType}`)}
        {changedLabels.size > 0 && ` · ${[...changedLabels].join(", ")}`}
      </Text>
    </>
  );
}
