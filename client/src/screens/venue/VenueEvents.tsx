import type { Venue } from "@meltem/api-client";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { EventRow } from "@/components/event/EventRow";
import type { EventListing } from "@/domain/events/listings";
import { SectionHeader } from "@/ui/components/SectionHeader";
import { spacing } from "@/ui/tokens";

type VenueEventsProps = { venue: Venue; listings: EventListing[] };

export function VenueEvents({ venue, listings }: VenueEventsProps): ReactElement | null {
  const { t } = useTranslation();
  if (listings.length === 0) return null;

  function getTitle(): string {
    if (venue.type === "family") return t("venue.activities");
    if (venue.type === "boat") return t("venue.departures");
    return t("venue.upcomingEvents");
  }

  return (
    <View style={styles.list}>
      <SectionHeader title={getTitle()} />
      {listings.map(listing => (
        <EventRow key={listing.id} listing={listing} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
});
