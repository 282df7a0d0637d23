import type { AuditEntityType, AuditEntry } from "@meltem/api-client";
import type { TFunction } from "i18next";
import type { Formatters } from "@/domain/formatters";

const ISO_DATE_PATTERN = /\b\d{4}-\d{2}-\d{2}\b/g;
const TYPES_NAMED_BY_VENUE: AuditEntityType[] = ["venue", "enquiry", "tableSchedule"];

/** Stored labels are in English, while `venueName` is in the member's language. */
export function formatEntityLabel(
  {
    entityType,
    entityLabel,
    venueName,
  }: Pick<AuditEntry, "entityType" | "entityLabel" | "venueName">,
  t: TFunction,
  { formatDate }: Formatters,
): string {
  // A photo has no name, so its stored label is its id.
  if (entityType === "photo") return t("audit.uploadedPhoto");
  if (venueName && TYPES_NAMED_BY_VENUE.includes(entityType)) return venueName;
  return entityLabel.replace(ISO_DATE_PATTERN, formatDate);
}
