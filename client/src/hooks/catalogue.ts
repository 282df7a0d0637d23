import {
  type Amenity,
  type Article,
  type Destination,
  type Event,
  getDestination,
  listAmenities,
  listArticles,
  listEvents,
  listProgrammes,
  listVenues,
  type Programme,
  type ResidenceDetails,
  type Venue,
} from "@meltem/api-client";
import { queryOptions, type UseQueryResult, useQuery } from "@tanstack/react-query";
import { findRoomType, type HotelRoomType } from "@/domain/stay/roomTypes";

const venuesQuery = queryOptions({
  queryKey: ["catalogue", "venues"],
  queryFn: async () => (await listVenues()).data,
});

const eventsQuery = queryOptions({
  queryKey: ["catalogue", "events"],
  queryFn: async () => (await listEvents()).data,
});

const programmesQuery = queryOptions({
  queryKey: ["catalogue", "programmes"],
  queryFn: async () => (await listProgrammes()).data,
});

const articlesQuery = queryOptions({
  queryKey: ["catalogue", "articles"],
  queryFn: async () => (await listArticles()).data,
});

export function useDestinationQuery(): UseQueryResult<Destination> {
  return useQuery({
    queryKey: ["catalogue", "destination"],
    queryFn: async () => (await getDestination()).data,
  });
}

export function useVenuesQuery(): UseQueryResult<Venue[]> {
  return useQuery(venuesQuery);
}

/** The data is null if the catalogue has no venue with `venueId`. */
export function useVenueQuery(venueId: string): UseQueryResult<Venue | null> {
  return useQuery({
    ...venuesQuery,
    select: venues => venues.find(venue => venue.id === venueId) ?? null,
  });
}

/** The data is null if no hotel has a room type with `roomTypeId`. */
export function useRoomTypeQuery(roomTypeId: string): UseQueryResult<HotelRoomType | null> {
  return useQuery({ ...venuesQuery, select: venues => findRoomType(venues, roomTypeId) });
}

/** The data is null unless `venueId` is a residence. */
export function useResidenceQuery(
  venueId: string,
): UseQueryResult<{ venue: Venue; residence: ResidenceDetails } | null> {
  return useQuery({
    ...venuesQuery,
    select: venues => {
      const venue = venues.find(({ id }) => id === venueId);
      return venue?.residence ? { venue, residence: venue.residence } : null;
    },
  });
}

export function useEventsQuery(): UseQueryResult<Event[]> {
  return useQuery(eventsQuery);
}

/** The data is null if the catalogue has no event with `eventId`. */
export function useEventQuery(eventId: string): UseQueryResult<Event | null> {
  return useQuery({
    ...eventsQuery,
    select: events => events.find(event => event.id === eventId) ?? null,
  });
}

export function useProgrammesQuery(): UseQueryResult<Programme[]> {
  return useQuery(programmesQuery);
}

/** The data is null if the catalogue has no programme with `programmeId`. */
export function useProgrammeQuery(programmeId: string): UseQueryResult<Programme | null> {
  return useQuery({
    ...programmesQuery,
    select: programmes => programmes.find(programme => programme.id === programmeId) ?? null,
  });
}

export function useAmenitiesQuery(): UseQueryResult<Amenity[]> {
  return useQuery({
    queryKey: ["catalogue", "amenities"],
    queryFn: async () => (await listAmenities()).data,
  });
}

export function useArticlesQuery(): UseQueryResult<Article[]> {
  return useQuery(articlesQuery);
}

/** The data is null if the catalogue has no article with `articleId`. */
export function useArticleQuery(articleId: string): UseQueryResult<Article | null> {
  return useQuery({
    ...articlesQuery,
    select: articles => articles.find(article => article.id === articleId) ?? null,
  });
}

/** Keeps the catalogue cached and current, so that unvisited screens work offline too. */
export function useCatalogueSync(): void {
  useDestinationQuery();
  useVenuesQuery();
  useEventsQuery();
  useProgrammesQuery();
  useAmenitiesQuery();
  useArticlesQuery();
}
