import { completeSignIn, pressButton } from "@test/interactions";
import { renderApp } from "@test/renderApp";
import { applyStayDates, createHotelFixture, STAY_QUERY } from "@test/stay";
import { setTimeZone } from "@test/timeZone";
import { screen } from "@testing-library/react-native";

const NO_NIGHTS_MESSAGE = "Check-out must be at least one night after check-in.";

test("acceptance check 2: check-out equal to check-in shows an error and lists no rooms", async () => {
  const { state } = createHotelFixture();
  const { server } = await renderApp({ path: "/rooms", signedIn: true, state });

  await pressButton("18 June 2027");
  await pressButton("18 June 2027");

  expect(await screen.findByRole("alert")).toHaveTextContent(NO_NIGHTS_MESSAGE);
  expect(screen.getByRole("button", { name: "Select check-in and check-out" })).toBeDisabled();
  expect(screen.queryByText("Waterfront Room", { includeHiddenElements: true })).toBeNull();
  expect(server.getRequests("GET /rooms/availability")).toEqual([]);
});

test("a later date corrects a check-out that equals the check-in", async () => {
  await renderApp({ path: "/rooms", state: createHotelFixture().state });
  await pressButton("18 June 2027");
  await pressButton("18 June 2027");

  await pressButton("20 June 2027");

  expect(await screen.findByRole("button", { name: "Select 2 nights" })).toBeEnabled();
});

test.each([
  ["checkIn=2027-06-18&checkOut=2027-06-18", NO_NIGHTS_MESSAGE],
  ["checkIn=2027-06-18&checkOut=2027-07-19", "A stay can be up to 30 nights."],
  ["checkIn=2027-06-09&checkOut=2027-06-11", "This check-in date has passed."],
])("a link with %s shows its error and sends no search", async (query, expected) => {
  const { server } = await renderApp({
    path: `/rooms?${query}`,
    state: createHotelFixture().state,
  });

  expect(await screen.findByText(expected)).toBeOnTheScreen();
  expect(server.getRequests("GET /rooms/availability")).toEqual([]);
});

test("a link with a malformed date asks for dates", async () => {
  await renderApp({ path: "/rooms?checkIn=tomorrow&checkOut=2027-06-31" });

  expect(await screen.findByRole("heading", { name: "Dates of your stay" })).toBeOnTheScreen();
});

test("a room shows its total and the range of its nightly rates", async () => {
  const { state } = createHotelFixture();
  state.roomNights.find(night => night.date === "2027-06-18").rate = "7500.00";
  await renderApp({ path: "/rooms", state });

  await applyStayDates("17 June 2027", "19 June 2027");

  expect(await screen.findByText("₺13,500 total")).toBeOnTheScreen();
  expect(screen.getByText("₺6,000–₺7,500 a night")).toBeOnTheScreen();
});

test("adding a child leaves only the rooms that sleep the whole party", async () => {
  const { state } = createHotelFixture([{ maxGuests: 2 }, { name: "Family Room", maxGuests: 4 }]);
  await renderApp({ path: `/rooms?${STAY_QUERY}`, state });

  await pressButton("Guests, 2 adults");
  await pressButton("Add a child");
  await pressButton("Done");

  expect(await screen.findByRole("button", { name: "Guests, 3 guests" })).toBeOnTheScreen();
  expect(await screen.findByText("Family Room")).toBeOnTheScreen();
  expect(screen.queryByText("Waterfront Room")).not.toBeOnTheScreen();
});

test("the party cannot exceed the largest room", async () => {
  const { state } = createHotelFixture([{ maxGuests: 3 }]);
  await renderApp({ path: `/rooms?${STAY_QUERY}`, state });

  await pressButton("Guests, 2 adults");
  await pressButton("Add an adult");

  expect(screen.getByRole("button", { name: "Add a child" })).toBeDisabled();
});

test("a full hotel offers to search all hotels", async () => {
  const { state } = createHotelFixture([{ name: "Studio Loft" }], { name: "Tersane Lofts" });
  const { hotel: fullHotel } = createHotelFixture();
  state.venues.push(fullHotel);
  await renderApp({ path: `/rooms?${STAY_QUERY}&venueId=${fullHotel.id}`, state });

  await pressButton("Search all hotels");

  expect(
    await screen.findByRole("button", { name: /^Studio Loft, Tersane Lofts/ }),
  ).toBeOnTheScreen();
});

test("a failed search can be retried", async () => {
  const fault = { code: "internal_error", route: "GET /rooms/availability" };
  const { server } = await renderApp({
    path: `/rooms?${STAY_QUERY}`,
    state: { ...createHotelFixture().state, fault },
  });
  await screen.findByText("This didn’t load");

  server.state.fault = null;
  await pressButton("Try again");

  expect(await screen.findByText("Waterfront Room")).toBeOnTheScreen();
});

test("a guest who chooses a room signs in and continues with the same selection", async () => {
  await renderApp({ path: `/rooms?${STAY_QUERY}`, state: createHotelFixture().state });

  await pressButton("Choose Waterfront Room");
  await completeSignIn();

  expect(await screen.findByText("Friday 18 June, from 15:00")).toBeOnTheScreen();
});

test("in London, a stay across the end of summer time counts calendar nights", async () => {
  setTimeZone("Europe/London");
  await renderApp({
    path: "/rooms",
    now: "2027-10-20T09:00:00Z",
    state: createHotelFixture().state,
  });

  await pressButton("29 October 2027");
  await pressButton("Next month");
  await pressButton("1 November 2027");
  await pressButton("Select 3 nights");

  expect(await screen.findByText("29 October – 1 November · 3 nights")).toBeOnTheScreen();
});

test("in New York, the tapped day is the booked day", async () => {
  setTimeZone("America/New_York");
  const { state } = createHotelFixture();
  const { server } = await renderApp({
    path: "/rooms",
    now: "2027-08-20T02:00:00Z",
    signedIn: true,
    state,
  });

  await applyStayDates("28 August 2027", "29 August 2027");
  await pressButton("Choose Waterfront Room");
  await pressButton("Confirm");

  expect(await screen.findByText("Sat 28 August")).toBeOnTheScreen();
  expect(server.getRequests("POST /bookings")[0].body.checkIn).toBe("2027-08-28");
});
