import { createEvent, createProgramme, createVenue } from "@dev/mock-server/factories/catalogue";
import { createSessionAt } from "@dev/mock-server/factories/events";
import { pressButton, selectRadio, toggleCheckbox } from "@test/interactions";
import { renderApp } from "@test/renderApp";
import { screen, waitFor } from "@testing-library/react-native";
import { colors } from "@/ui/tokens";

const venue = createVenue();
const jazz = createEvent({ venueId: venue.id, title: "Jazz", category: "concert" });
const film = createEvent({ venueId: venue.id, title: "Film", category: "cinema" });
const yoga = createEvent({ venueId: venue.id, title: "Yoga", category: "wellness" });
const programme = createProgramme({
  title: "Summer Regatta",
  startDate: "2027-06-11",
  endDate: "2027-06-13",
});
const path = "/explore?tab=events";

async function renderSection() {
  const eventSessions = [
    createSessionAt(jazz, "2027-06-10", "21:00", { remainingCapacity: 0 }),
    createSessionAt(film, "2027-06-12", "20:00"),
    createSessionAt(yoga, "2027-06-15", "08:00"),
    createSessionAt(film, "2027-06-16", "19:00"),
  ];
  const app = await renderApp({
    path,
    state: { venues: [venue], events: [yoga, film, jazz], programmes: [programme], eventSessions },
  });
  await screen.findByText("3 events");
  return app;
}

function listTitles() {
  return screen
    .queryAllByText(/^(Jazz|Film|Yoga)$/)
    .map(element => element.props.children)
    .sort();
}

test("the week strip marks only the days that have events", async () => {
  await renderSection();

  expect(screen.getByRole("radio", { name: "Saturday 12 June, has events" })).toBeOnTheScreen();
  expect(screen.getByRole("radio", { name: "Friday 11 June" })).toBeOnTheScreen();
});

test.each([
  ["Today", "Jazz"],
  ["This weekend", "Film"],
])("the shortcut %s leaves only %s", async (shortcut, expectedTitle) => {
  await renderSection();

  await toggleCheckbox(shortcut);

  expect(await screen.findByText("1 event")).toBeOnTheScreen();
  expect(listTitles()).toEqual([expectedTitle]);
});

test("the week strip highlights the days of a range", async () => {
  await renderSection();

  await toggleCheckbox("This weekend");

  const highlight = { backgroundColor: colors.accentSoft };
  expect(screen.getByRole("radio", { name: /^Sunday 13 June/ })).toHaveStyle(highlight);
  expect(screen.getByRole("radio", { name: /^Friday 11 June/ })).not.toHaveStyle(highlight);
});

test("a day in the week strip shows that day", async () => {
  await renderSection();

  await selectRadio(/^Tuesday 15 June/);

  expect(listTitles()).toEqual(["Yoga"]);
});

test("a range in the calendar includes both of its ends", async () => {
  await renderSection();

  await pressButton("Calendar");
  await pressButton(/^12 June 2027/);
  await pressButton(/^15 June 2027/);
  await pressButton("Show 2 events");

  await waitFor(() => expect(listTitles()).toEqual(["Film", "Yoga"]));
});

test("filters by category", async () => {
  await renderSection();

  await pressButton("Category");
  await toggleCheckbox("Cinema");
  await pressButton("Show 1 event");

  await waitFor(() => expect(listTitles()).toEqual(["Film", "Film"]));
});

test("an empty result can be reset", async () => {
  await renderSection();
  await selectRadio("Friday 11 June");
  await screen.findByText("Nothing matches");

  await pressButton("Reset filters");

  expect(await screen.findByText("3 events")).toBeOnTheScreen();
});

test("an event opens with that day's session selected", async () => {
  await renderSection();

  await pressButton(/^Film, 19:00/);

  expect(await screen.findByRole("radio", { name: /^Wednesday 16 June, 19:00/ })).toBeChecked();
});

test("the calendar names the programme on its days", async () => {
  await renderSection();

  await pressButton("Calendar");

  expect(await screen.findAllByRole("button", { name: /June 2027.*Summer Regatta$/ })).toHaveLength(
    3,
  );
});

test("a day's programme opens its page", async () => {
  await renderSection();

  await pressButton("Programme, Summer Regatta");

  expect(await screen.findByText(programme.description)).toBeOnTheScreen();
});

test("offline, the agenda shows without any capacity", async () => {
  const { restartApp } = await renderSection();
  await screen.findByText("Sold out");

  await restartApp({ network: "offline" });

  expect(await screen.findByText("3 events")).toBeOnTheScreen();
  expect(screen.getByText(/^You’re offline/)).toBeOnTheScreen();
  expect(screen.queryByText("Sold out")).not.toBeOnTheScreen();
});

test("one retry recovers after every request has failed", async () => {
  const { server, restartApp } = await renderApp({ path, network: "offline" });
  server.state.fault = { code: "internal_error" };
  await restartApp();
  await screen.findByText("This didn’t load");
  server.state.fault = null;

  await pressButton("Try again");

  expect(await screen.findByText("Nothing here yet")).toBeOnTheScreen();
});
