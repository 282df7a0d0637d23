import { createEvent, createProgramme, createVenue } from "@dev/mock-server/factories/catalogue";
import {
  createBoat,
  createKidsEvent,
  createPackage,
  createSessionAt,
} from "@dev/mock-server/factories/events";
import fc from "fast-check";
import { listDates } from "../time";
import { createAgenda, filterByCategory, resolveDateFilter } from "./agenda";
import { createEventListings } from "./listings";
import { isDateInSpan, toScheduledSession } from "./sessions";

const venue = createVenue();
const concert = createEvent({ venueId: venue.id, title: "Concert" });
const film = createEvent({ venueId: venue.id, title: "Film", category: "cinema" });
const workshop = createKidsEvent({ venueId: venue.id, title: "Workshop" });

function createListings(sessions) {
  return createEventListings([concert, film, workshop], [venue], sessions.map(toScheduledSession));
}

test.each([
  ["Monday", "2027-06-07", "2027-06-12"],
  ["Saturday", "2027-06-12", "2027-06-12"],
  ["Sunday", "2027-06-13", "2027-06-13"],
])("on %s %s, this weekend runs from %s to Sunday", (_, today, startDate) => {
  expect(resolveDateFilter("weekend", today)).toEqual({ startDate, endDate: "2027-06-13" });
});

test("a range without an end selects its first day", () => {
  expect(resolveDateFilter({ startDate: "2027-06-20" }, "2027-06-10")).toEqual({
    startDate: "2027-06-20",
    endDate: "2027-06-20",
  });
});

test("packages and boats are not in the calendar", () => {
  const events = [concert, createPackage({ venueId: venue.id }), createBoat({ venueId: venue.id })];

  const listings = filterByCategory(createEventListings(events, [venue], []), []);

  expect(listings.map(listing => listing.event)).toEqual([concert]);
});

test("a day lists its events by start, then those for children", () => {
  const listings = createListings([
    createSessionAt(workshop, "2027-06-12", "10:00"),
    createSessionAt(film, "2027-06-12", "19:00"),
    createSessionAt(concert, "2027-06-12", "21:00"),
  ]);

  const items = createAgenda(listings, [], undefined);

  expect(items.map(item => item.listing?.event.title ?? item.type)).toEqual([
    "day",
    "Film",
    "Concert",
    "kidsHeading",
    "Workshop",
  ]);
});

test("a programme is shown from its first day to its last", () => {
  const programme = createProgramme({ startDate: "2027-06-11", endDate: "2027-06-12" });
  const listings = createListings(
    listDates("2027-06-10", 4).map(date => createSessionAt(film, date, "19:00")),
  );

  const days = createAgenda(listings, [programme], undefined).filter(item => item.type === "day");

  expect(days.map(day => day.programmes.length)).toEqual([0, 1, 1, 0]);
});

test("every session in the span is listed exactly once, under its own day", () => {
  const span = { startDate: "2027-06-11", endDate: "2027-06-13" };
  const sessionArbitrary = fc
    .tuple(
      fc.constantFrom(concert, film, workshop),
      fc.constantFrom(...listDates("2027-06-10", 5)),
      fc.constantFrom("00:00", "12:00", "23:59"),
    )
    .map(([event, date, time]) => ({ ...createSessionAt(event, date, time), date }));

  const property = fc.property(fc.array(sessionArbitrary), sessions => {
    const entries = [];
    let headingDate = "";
    for (const item of createAgenda(createListings(sessions), [], span)) {
      if (item.type === "day") headingDate = item.date;
      if (item.type === "event")
        entries.push(...item.listing.sessions.map(({ id }) => `${headingDate}/${id}`));
    }

    const expected = sessions
      .filter(({ date }) => isDateInSpan(date, span))
      .map(({ date, id }) => `${date}/${id}`);
    expect(entries.sort()).toEqual(expected.sort());
  });

  fc.assert(property, { seed: 1 });
});
