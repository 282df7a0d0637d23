import { createPhoto } from "@dev/mock-server/factories/catalogue";
import { pressButton } from "@test/interactions";
import { renderApp } from "@test/renderApp";
import { applyStayDates, createHotelFixture, STAY_QUERY } from "@test/stay";
import { screen } from "@testing-library/react-native";

test("a room type shows its own gallery and details", async () => {
  const photos = [createPhoto("suite-sea-view"), createPhoto("marble-bathroom")];
  const { state, roomType } = createHotelFixture([{ photos, sizeM2: 58, amenities: ["bathtub"] }]);

  await renderApp({ path: `/room-types/${roomType.id}`, state });

  expect(await screen.findByLabelText("Size, 58 m²")).toBeOnTheScreen();
  expect(screen.getByText("Bathtub")).toBeOnTheScreen();
  expect(screen.getByLabelText(/Waterfront Room.*2 of 2/)).toBeOnTheScreen();
});

test("choosing dates leads to the confirm step", async () => {
  const { state, roomType } = createHotelFixture();
  await renderApp({ path: `/room-types/${roomType.id}`, signedIn: true, state });

  await pressButton("Check availability");
  await applyStayDates("18 June 2027", "20 June 2027");
  await pressButton("Choose Waterfront Room");

  expect(await screen.findByText("Sunday 20 June, by 12:00")).toBeOnTheScreen();
});

test("a room that is full offers other dates", async () => {
  const { hotel, roomType } = createHotelFixture();

  await renderApp({ path: `/room-types/${roomType.id}?${STAY_QUERY}`, state: { venues: [hotel] } });

  expect(await screen.findByRole("alert")).toHaveTextContent(/isn’t available/);
  expect(screen.getByRole("button", { name: "Change dates" })).toBeEnabled();
});

test("a room that is too small names its limit", async () => {
  const { state, roomType } = createHotelFixture([{ maxGuests: 2 }]);

  await renderApp({ path: `/room-types/${roomType.id}?${STAY_QUERY}&adults=3`, state });

  expect(await screen.findByRole("alert")).toHaveTextContent("This room sleeps up to 2");
});

test("an unknown room type is reported as not found", async () => {
  await renderApp({ path: "/room-types/unknown" });

  expect(await screen.findByText("We couldn’t find that")).toBeOnTheScreen();
});
