import { pressButton } from "@test/interactions";
import { renderApp } from "@test/renderApp";
import { applyStayDates, createHotelFixture } from "@test/stay";
import { screen } from "@testing-library/react-native";

/** Two hotels with free rooms, and Avlu Hotel with none. */
function openStaySection() {
  const palas = createHotelFixture([
    { nightlyRate: "11200.00" },
    { name: "Harbour Suite", nightlyRate: "18500.00" },
  ]);
  const lofts = createHotelFixture([{ name: "Studio Loft" }], { name: "Tersane Lofts" });
  const avlu = createHotelFixture([{ nightlyRate: "4800.00" }], { name: "Avlu Hotel" });
  const state = {
    venues: [palas.hotel, lofts.hotel, avlu.hotel],
    roomNights: [...palas.state.roomNights, ...lofts.state.roomNights],
  };
  return renderApp({ path: "/explore?tab=stay", state });
}

async function chooseTwoNights() {
  await pressButton("Choose dates");
  await applyStayDates("18 June 2027", "20 June 2027");
}

test("each hotel shows its lowest nightly rate", async () => {
  await openStaySection();

  expect(await screen.findByText("From ₺11,200")).toBeOnTheScreen();
  expect(screen.getByText("From ₺6,000")).toBeOnTheScreen();
  expect(screen.getByText("From ₺4,800")).toBeOnTheScreen();
});

test("with dates, one request gives the lowest total of each hotel that has a room", async () => {
  const { server } = await openStaySection();

  await chooseTwoNights();

  expect(await screen.findByText("From ₺22,400")).toBeOnTheScreen();
  expect(screen.getByText("From ₺12,000")).toBeOnTheScreen();
  expect(screen.queryByText("Avlu Hotel")).not.toBeOnTheScreen();
  expect(server.getRequests("GET /rooms/availability")).toHaveLength(1);
});

test("the summary opens the free rooms of all hotels", async () => {
  await openStaySection();
  await chooseTwoNights();

  await pressButton(/^3 room types available/);

  expect(await screen.findByText("Harbour Suite")).toBeOnTheScreen();
  expect(screen.getByText("Studio Loft")).toBeOnTheScreen();
});

test("the dates carry over to a room that is opened from its hotel", async () => {
  await openStaySection();
  await chooseTwoNights();

  await pressButton(/^Tersane Lofts/);
  await pressButton(/^Studio Loft/);

  expect(await screen.findByLabelText("Total for 2 nights, ₺12,000")).toBeOnTheScreen();
});

test("when every hotel is full, resetting lists them again", async () => {
  const { server } = await openStaySection();
  server.state.roomNights = [];
  await chooseTwoNights();
  await screen.findByText("Nothing matches");

  await pressButton("Reset filters");

  expect(await screen.findByText("3 results")).toBeOnTheScreen();
});

test("a failed search keeps the hotels and offers a retry", async () => {
  const { server } = await openStaySection();
  server.state.fault = { code: "internal_error", route: "GET /rooms/availability" };

  await chooseTwoNights();

  expect(await screen.findByRole("button", { name: "Try again" })).toBeOnTheScreen();
  expect(screen.getByText("From ₺11,200")).toBeOnTheScreen();
});
