import { createEvent, createProgramme, createVenue } from "@dev/mock-server/factories/catalogue";
import { createSessionAt } from "@dev/mock-server/factories/events";
import { pressButton } from "@test/interactions";
import { renderApp } from "@test/renderApp";
import { screen } from "@testing-library/react-native";
import { createInstant } from "@/domain/time";

const venue = createVenue();
const programme = createProgramme({
  title: "Summer Regatta",
  startDate: "2027-06-11",
  endDate: "2027-06-13",
});
const race = createEvent({
  venueId: venue.id,
  title: "Race Day",
  programmeId: programme.id,
  programme: programme.title,
});
const concert = createEvent({ venueId: venue.id, title: "Jazz" });
const path = `/programmes/${programme.id}`;
const state = {
  venues: [venue],
  programmes: [programme],
  events: [race, concert],
  eventSessions: [
    createSessionAt(race, "2027-06-12", "12:00"),
    createSessionAt(concert, "2027-06-20", "21:00"),
  ],
};

test("lists only the programme's own events", async () => {
  await renderApp({ path, state });

  expect(
    await screen.findByRole("button", { name: /^Race Day, Sat 12 June · 12:00/ }),
  ).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /^Jazz/ })).not.toBeOnTheScreen();
});

test("opens from one of its events", async () => {
  await renderApp({ path: `/events/${race.id}`, state });

  await pressButton("Part of, Summer Regatta");

  expect(await screen.findByText(programme.description)).toBeOnTheScreen();
});

test("opens the calendar on its dates", async () => {
  await renderApp({ path, state });

  await pressButton("See in the calendar");

  expect(await screen.findByRole("button", { name: "Dates, 11–13 June" })).toBeOnTheScreen();
});

test("says when it has ended", async () => {
  await renderApp({ path, state, now: createInstant("2027-06-14", "00:00") });

  expect(await screen.findByText(/^This programme has ended/)).toBeOnTheScreen();
});
