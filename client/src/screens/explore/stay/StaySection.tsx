import type { RoomAvailability, Venue } from "@meltem/api-client";
import { useAtom } from "jotai";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useVenuesQuery } from "@/hooks/catalogue";
import { useStaySearch } from "@/hooks/useStaySearch";
import { stayCriteriaAtom } from "@/state/stayCriteria";
import { VenueList } from "../VenueList";
import { AvailabilitySummary } from "./AvailabilitySummary";
import { HotelOffer } from "./HotelOffer";
import { StayChips } from "./StayChips";

export function StaySection(): ReactElement {
  const { t } = useTranslation();
  const [criteria, setCriteria] = useAtom(stayCriteriaAtom);
  const { data: venues = [] } = useVenuesQuery();
  const search = useStaySearch(criteria);
  const { dates, query } = search;

  function listFreeRooms(venue: Venue): RoomAvailability[] | undefined {
    return query.data?.filter(room => room.roomType.venueId === venue.id);
  }

  return (
    <>
      <StayChips search={search} onChange={changes => setCriteria({ ...criteria, ...changes })} />
      <VenueList
        section="stay"
        venues={venues.filter(venue => venue.hotel && listFreeRooms(venue)?.length !== 0)}
        filterKey={JSON.stringify(criteria)}
        onReset={dates && (() => setCriteria({}))}
        relatedQueries={query.isEnabled ? [query] : []}
        notice={<AvailabilitySummary search={search} />}
        offlineMessage={dates && t("stay.section.offline")}
        renderCardFooter={venue =>
          venue.bookable &&
          venue.hotel?.lowestRate && (
            <HotelOffer
              venue={venue}
              lowestRate={venue.hotel.lowestRate}
              rooms={listFreeRooms(venue)}
              search={search}
            />
          )
        }
      />
    </>
  );
}
