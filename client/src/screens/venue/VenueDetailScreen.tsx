import type { Venue } from "@meltem/api-client";
import type { StaticScreenProps } from "@react-navigation/native";
import Megaphone from "lucide-react-native/icons/megaphone";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { DetailQueryState } from "@/components/DetailQueryState";
import { DetailScreen } from "@/components/DetailScreen";
import { AddToPlan } from "@/components/plan/AddToPlan";
import { ShareButton } from "@/components/ShareButton";
import { RoomTypeList } from "@/components/stay/RoomTypeList";
import { SaveVenueButton } from "@/components/venue/SaveVenueButton";
import { VenueLocation } from "@/components/venue/VenueLocation";
import { sortByNextSession } from "@/domain/events/listings";
import { joinFacts } from "@/domain/joinFacts";
import { useVenueQuery } from "@/hooks/catalogue";
import { useEventListings } from "@/hooks/eventSchedule";
import { Button } from "@/ui/components/Button";
import { Notice } from "@/ui/components/Notice";
import { VenueEvents } from "./VenueEvents";
import { VenueFacts } from "./VenueFacts";
import { VenueFooter } from "./VenueFooter";
import { VenueSummary } from "./VenueSummary";

export function VenueDetailScreen({ route }: StaticScreenProps<{ venueId: string }>): ReactElement {
  const query = useVenueQuery(route.params.venueId);

  return (
    <DetailQueryState query={query}>{venue => <VenueDetail venue={venue} />}</DetailQueryState>
  );
}

function VenueDetail({ venue }: { venue: Venue }): ReactElement {
  const { t } = useTranslation();
  const { listings: allListings, query } = useEventListings();
  const listings = sortByNextSession(
    allListings.filter(listing => listing.venue.id === venue.id && listing.sessions.length > 0),
  );

  return (
    <DetailScreen
      query={query}
      title={venue.name}
      actions={
        <>
          <ShareButton
            message={joinFacts(venue.name, t("common.appName"))}
            path={`venues/${venue.id}`}
          />
          <SaveVenueButton venue={venue} />
        </>
      }
      photos={venue.photos}
      footer={<VenueFooter venue={venue} listings={listings} />}
    >
      <VenueSummary venue={venue} />
      <VenueFacts venue={venue} />
      <AddToPlan target={{ venue }}>
        {action => <Button {...action} compact variant="secondary" />}
      </AddToPlan>
      {venue.news ? <Notice icon={Megaphone} title={t("venue.news")} message={venue.news} /> : null}
      {venue.hotel && <RoomTypeList roomTypes={venue.hotel.roomTypes} />}
      <VenueEvents query={query} venue={venue} listings={listings} />
      <VenueLocation venue={venue} />
    </DetailScreen>
  );
}
