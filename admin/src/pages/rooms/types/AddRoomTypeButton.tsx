import { Button } from "@mantine/core";
import { Plus } from "lucide-react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Link } from "react-router";
import { getRoomTypesPath } from "@/core/paths";

export function AddRoomTypeButton({ venueId }: { venueId: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      component={Link}
      to={`${getRoomTypesPath(venueId)}/new`}
      leftSection={<Plus size={18} />}
    >
      {t("rooms.types.add")}
    </Button>
  );
}
