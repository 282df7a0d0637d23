import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "@/ui/components/Badge";

const LOW_AVAILABILITY_ROOM_COUNT = 3;

/** Renders nothing unless few rooms are left. */
export function RoomsLeftBadge({ count }: { count: number }): ReactElement | null {
  const { t } = useTranslation();
  if (count > LOW_AVAILABILITY_ROOM_COUNT) return null;
  return <Badge tone="warning" label={t("stay.room.roomsLeft", { count })} />;
}
