import type { Venue, VenueType } from "@meltem/api-client";
import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { EventRow } from "@/components/event/EventRow";
import { QueryState } from "@/components/QueryState";
import type { EventListing } from "@/domain/events/listings";
import { SectionHeader } from "@/ui/components/SectionHeader";
import { SkeletonList } from "@/ui/components/SkeletonList";
import { spacing } from "@/ui/tokens";

type VenueEventsProps = { venue: Venue; listings: EventListing[]; query: UseQueryResult };

/** At these venues the events are what a visitor books, so a failure to load them is shown. */
const ACTIVITY_VENUE_TYPES: VenueType[] = ["family", "boat", "attraction"];

export function VenueEvents({ venue, listings, query }: VenueEventsProps): ReactElement | null {
  const { t } = useTranslation();
  const isAwaitingListings = query.data === undefined && ACTIVITY_VENUE_TYPES.includes(venue.type);
  if (listings.length === 0 && !isAwaitingListings) return null;

  function getTitle(): string {
    if (venue.type === "family") return t("venue.activities");
    if (venue.type === "boat") return t("venue.departures");
    return t("venue.upcomingEvents");
  }

  return (
    <View style={styles.list}>
      <SectionHeader title={getTitle()} />
      <QueryState
        query={query}
        skeleton={<SkeletonList variant="thumbnail" count={2} aria-label={t("common.loading")} />}
      >
        {() => listings.map(listing => <EventRow key={listing.id} listing={listing} />)}
      </QueryState>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
});
