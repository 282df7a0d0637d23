import { pressButton } from "@test/interactions";
import { renderApp } from "@test/renderApp";
import { createHotelFixture, STAY_QUERY } from "@test/stay";
import { fireEventAsync, screen } from "@testing-library/react-native";

const ROOM_TYPES = [
  { name: "Garden Room", nightlyRate: "6000.00", amenities: [] },
  { name: "Terrace Suite", nightlyRate: "26000.00", amenities: ["plungePool"] },
  { name: "Studio Loft" },
  { name: "Penthouse" },
];

async function selectRooms(...names: string[]) {
  const { state } = createHotelFixture(ROOM_TYPES);
  await renderApp({ path: `/rooms?${STAY_QUERY}`, signedIn: true, state });
  for (const name of names) {
    await fireEventAsync.press(await screen.findByRole("checkbox", { name: `Compare ${name}` }));
  }
}

test("the selected rooms are compared by price and amenity", async () => {
  await selectRooms("Garden Room", "Terrace Suite");

  await pressButton("Compare 2 rooms");

  expect(
    await screen.findByLabelText("Garden Room, Total for 2 nights, ₺12,000"),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText("Terrace Suite, Total for 2 nights, ₺52,000")).toBeOnTheScreen();
  expect(screen.getByLabelText("Garden Room, Plunge pool, No")).toBeOnTheScreen();
  expect(screen.getByLabelText("Terrace Suite, Plunge pool, Yes")).toBeOnTheScreen();
  expect(screen.queryByText("Studio Loft")).not.toBeOnTheScreen();
});

test("one room is not enough to compare", async () => {
  await selectRooms("Garden Room");

  expect(screen.getByRole("button", { name: "Pick another room to compare" })).toBeDisabled();
});

test("a fourth room is refused with the limit", async () => {
  await selectRooms("Garden Room", "Terrace Suite", "Studio Loft", "Penthouse");

  expect(await screen.findByText("You can compare up to 3 rooms")).toBeOnTheScreen();
  expect(screen.getByRole("checkbox", { name: "Compare Penthouse" })).not.toBeChecked();
});

test("choosing a column opens the confirm step for that room", async () => {
  await selectRooms("Garden Room", "Terrace Suite");
  await pressButton("Compare 2 rooms");

  await pressButton("Choose Terrace Suite");

  expect(await screen.findByLabelText("Total for 2 nights, ₺52,000")).toBeOnTheScreen();
});

test("a room that is no longer free is left out with an explanation", async () => {
  const {
    state,
    roomTypes: [freeRoom, fullRoom],
  } = createHotelFixture(ROOM_TYPES);
  state.roomNights = state.roomNights.filter(night => night.roomTypeId !== fullRoom.id);

  await renderApp({ path: `/rooms/compare/${freeRoom.id},${fullRoom.id}?${STAY_QUERY}`, state });

  expect(await screen.findByText(/no longer available have been left out/)).toBeOnTheScreen();
  expect(screen.queryByText(fullRoom.name)).not.toBeOnTheScreen();
});
