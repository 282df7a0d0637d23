import { Button } from "@mantine/core";
import { BedDouble } from "lucide-react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Link } from "react-router";
import { VenueAvailabilityPage } from "@/components/availability/VenueAvailabilityPage";
import { getRoomTypesPath } from "@/core/paths";
import { HotelInventory } from "./inventory/HotelInventory";

export function RoomsPage(): ReactElement {
  const { t } = useTranslation();
  return (
    <VenueAvailabilityPage
      section="rooms"
      renderActions={venueId => (
        <Button
          component={Link}
          to={getRoomTypesPath(venueId)}
          variant="default"
          leftSection={<BedDouble size={18} />}
        >
          {t("rooms.types.title")}
        </Button>
      )}
      renderContent={venueId => <HotelInventory venueId={venueId} />}
    />
  );
}
