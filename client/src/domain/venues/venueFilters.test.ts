import { createDailyHours, createVenue } from "@dev/mock-server/factories/catalogue";
import type { Venue } from "@meltem/api-client";
import { createInstant } from "../time";
import { EMPTY_VENUE_FILTERS, filterVenues, type VenueFilters } from "./venueFilters";

function applyFilters(venues: Venue[], filters: Partial<VenueFilters>, time = "12:00") {
  return filterVenues(
    venues,
    { ...EMPTY_VENUE_FILTERS, ...filters },
    createInstant("2027-06-10", time),
  );
}

test("a venue needs only one of the selected cuisines", () => {
  const italian = createVenue({ cuisine: ["italian"] });
  const seafood = createVenue({ cuisine: ["aegean", "seafood"] });
  const french = createVenue({ cuisine: ["french"] });

  expect(applyFilters([italian, seafood, french], { cuisines: ["italian", "seafood"] })).toEqual([
    italian,
    seafood,
  ]);
});

test("a venue needs all of the selected features", () => {
  const both = createVenue({ features: ["stepFree", "seaView"] });
  const viewOnly = createVenue({ features: ["seaView"] });

  expect(applyFilters([both, viewOnly], { features: ["stepFree", "seaView"] })).toEqual([both]);
});

test("different filters narrow each other", () => {
  const frenchBreakfast = createVenue({ cuisine: ["french"], meals: ["breakfast"] });
  const frenchDinner = createVenue({ cuisine: ["french"], meals: ["dinner"] });
  const turkishBreakfast = createVenue({ cuisine: ["turkish"], meals: ["breakfast"] });

  const venues = applyFilters([frenchBreakfast, frenchDinner, turkishBreakfast], {
    cuisines: ["french"],
    meals: ["breakfast"],
  });

  expect(venues).toEqual([frenchBreakfast]);
});

test("open now includes a venue in its last minutes after midnight", () => {
  const late = createVenue({ openingHours: createDailyHours("18:00", "02:00") });
  const early = createVenue({ openingHours: createDailyHours("08:00", "17:00") });

  expect(applyFilters([late, early], { openNow: true }, "01:55")).toEqual([late]);
});
