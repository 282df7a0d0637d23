import type { Venue } from "@meltem/api-client";
import { useNavigation } from "@react-navigation/native";
import Navigation from "lucide-react-native/icons/navigation";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { match } from "ts-pattern";
import { EventRow } from "@/components/event/EventRow";
import type { EventListing } from "@/domain/events/listings";
import { useRequireSignIn } from "@/hooks/useRequireSignIn";
import { type Action, Button } from "@/ui/components/Button";
import { Footer } from "@/ui/components/Footer";
import { Sheet } from "@/ui/components/Sheet";

type VenueFooterProps = {
  venue: Venue;
  /** The venue's events that have an upcoming session. */
  listings: EventListing[];
};

export function VenueFooter({ venue, listings }: VenueFooterProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn("table");
  const [isChoosingActivity, setIsChoosingActivity] = useState(false);
  const venueId = venue.id;

  function getActivityAction(label: string): Action | undefined {
    const [firstListing] = listings;
    if (!firstListing) return undefined;
    if (listings.length > 1) return { label, onPress: () => setIsChoosingActivity(true) };
    return {
      label,
      onPress: () => navigation.navigate("EventDetail", { eventId: firstListing.id }),
    };
  }

  const mainAction = match(venue)
    .with({ type: "restaurant", bookable: true }, () => ({
      label: t("venue.reserveTable"),
      onPress: () => requireSignIn(() => navigation.navigate("TableBooking", { venueId })),
    }))
    .with({ type: "hotel", bookable: true }, () => ({
      label: t("venue.bookRoom"),
      onPress: () => navigation.navigate("RoomResults", { venueId }),
    }))
    .with({ type: "residence" }, () => ({
      label: t("venue.viewResidence"),
      onPress: () => navigation.navigate("Residence", { venueId }),
    }))
    .with({ type: "family" }, () => getActivityAction(t("venue.bookActivity")))
    .with({ type: "boat" }, () => getActivityAction(t("venue.bookBoat")))
    .with({ type: "attraction" }, () => getActivityAction(t("venue.bookEvent")))
    .otherwise(() => undefined);

  return (
    <>
      <Footer>
        <Button
          variant={mainAction ? "secondary" : "primary"}
          icon={Navigation}
          label={t("directions.title")}
          onPress={() => navigation.navigate("Directions", { toId: venueId })}
        />
        {mainAction && <Button {...mainAction} />}
      </Footer>
      <Sheet
        visible={isChoosingActivity}
        title={t("venue.chooseActivity")}
        closeLabel={t("common.close")}
        onClose={() => setIsChoosingActivity(false)}
      >
        {listings.map(listing => (
          <EventRow key={listing.id} listing={listing} />
        ))}
      </Sheet>
    </>
  );
}
