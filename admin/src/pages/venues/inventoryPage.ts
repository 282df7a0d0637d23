import type { StaffVenue } from "@meltem/api-client";
import { getRoomsPath, getTablesPath } from "@/core/paths";

interface InventoryPage {
  section: "rooms" | "tables";
  path: string;
}

/** The page on which the venue's availability is set, if it has one. */
export function findInventoryPage({ id, type, archivedAt }: StaffVenue): InventoryPage | null {
  if (archivedAt) return null;
  if (type === "hotel") return { section: "rooms", path: getRoomsPath(id) };
  if (type === "restaurant") return { section: "tables", path: getTablesPath(id) };
  return null;
}
