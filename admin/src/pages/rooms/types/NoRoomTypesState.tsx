import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/EmptyState";
import { VENUE_TYPE_STYLES } from "@/components/venueTypeStyles";
import { AddRoomTypeButton } from "./AddRoomTypeButton";

export function NoRoomTypesState({ venueId }: { venueId: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      {...VENUE_TYPE_STYLES.hotel}
      title={t("rooms.types.empty.title")}
      description={t("rooms.types.empty.description")}
      action={<AddRoomTypeButton venueId={venueId} />}
    />
  );
}
