import type { Venue } from "@meltem/api-client";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Carousel } from "@/components/Carousel";
import { VenueCard } from "@/components/venue/VenueCard";
import { useVenuesQuery } from "@/hooks/catalogue";
import { useSavedVenues } from "@/hooks/useSavedVenues";
import { HomeSection } from "./HomeSection";

function renderVenueCard(venue: Venue): ReactElement {
  return <VenueCard compact venue={venue} style={styles.card} />;
}

export function VenueCarousels(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: venues = [] } = useVenuesQuery();
  const featuredVenues = venues.filter(venue => venue.featured);
  const savedVenues = useSavedVenues();

  return (
    <>
      {featuredVenues.length > 0 && (
        <HomeSection title={t("home.featured")}>
          <Carousel items={featuredVenues} renderCard={renderVenueCard} />
        </HomeSection>
      )}
      {savedVenues.length > 0 && (
        <HomeSection title={t("venue.saved.title")} onSeeAll={() => navigation.navigate("Saved")}>
          <Carousel items={savedVenues} renderCard={renderVenueCard} />
        </HomeSection>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
});
