import type { AmenityKind } from "@meltem/api-client";
import { useNavigation } from "@react-navigation/native";
import CarFront from "lucide-react-native/icons/car-front";
import PawPrint from "lucide-react-native/icons/paw-print";
import TicketCheck from "lucide-react-native/icons/ticket-check";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AMENITY_ICONS } from "@/components/poiStyles";
import { useAmenitiesQuery } from "@/hooks/catalogue";
import { ActionTile } from "@/ui/components/ActionTile";
import { FactRow } from "@/ui/components/FactRow";
import { Grid } from "@/ui/components/Grid";
import { ListCard } from "@/ui/components/ListCard";
import { HomeSection } from "./HomeSection";

const SHORTCUT_KINDS: AmenityKind[] = [
  "toilets",
  "parking",
  "wifi",
  "info",
  "atm",
  "babychange",
  "stepfree",
  "prayer",
];

/** Amenity shortcuts, the way here, and what every visitor should know. */
export const VisitSection = memo(function VisitSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: amenities = [] } = useAmenitiesQuery();
  const kinds = SHORTCUT_KINDS.filter(kind => amenities.some(amenity => amenity.kind === kind));

  return (
    <>
      {amenities.length > 0 && (
        <HomeSection title={t("amenities.title")} onSeeAll={() => navigation.navigate("Amenities")}>
          <Grid>
            {kinds.map(kind => (
              <ActionTile
                key={kind}
                label={t(`catalogue.amenityKinds.${kind}`)}
                icon={AMENITY_ICONS[kind]}
                onPress={() => navigation.navigate("Amenities", { kind })}
              />
            ))}
          </Grid>
        </HomeSection>
      )}
      <HomeSection title={t("home.yourVisit")}>
        <ListCard>
          <FactRow
            icon={CarFront}
            label={t("home.gettingHereHint")}
            value={t("arrival.title")}
            onPress={() => navigation.navigate("GettingHere")}
          />
          <FactRow
            icon={TicketCheck}
            iconColor="success"
            label={t("home.admissionHint")}
            value={t("amenities.freeAdmission")}
          />
          <FactRow
            icon={PawPrint}
            iconColor="dine"
            label={t("home.petsHint")}
            value={t("amenities.petsWelcome")}
          />
        </ListCard>
      </HomeSection>
    </>
  );
});
