import { createDailyHours, createVenue } from "@dev/mock-server/factories/catalogue";
import { renderApp } from "@test/renderApp";
import { fireEventAsync, screen } from "@testing-library/react-native";

const shops = [
  createVenue({
    type: "shop",
    name: "Keten",
    category: ["fashion"],
    locationName: "Old Bazaar",
    news: "New linen is in.",
    openingHours: createDailyHours("10:00", "22:00"),
  }),
  createVenue({
    type: "shop",
    name: "Sabun",
    category: ["beauty"],
    openingHours: createDailyHours("14:00", "20:00"),
  }),
];

async function renderShop() {
  await renderApp({ path: "/explore?tab=shop", state: { venues: [...shops, createVenue()] } });
  await screen.findByText("2 results");
}

test("a shop's card shows its location, hours and news", async () => {
  await renderShop();

  expect(screen.getByText(/Old Bazaar/)).toBeOnTheScreen();
  expect(screen.getByText("Today · 10:00–22:00")).toBeOnTheScreen();
  expect(screen.getByText("New linen is in.")).toBeOnTheScreen();
});

test.each([
  ["Beauty", "Sabun"],
  ["Open now", "Keten"],
])("the filter %s leaves %s", async (filterName, expectedName) => {
  await renderShop();

  await fireEventAsync.press(screen.getByRole("checkbox", { name: filterName }));

  expect(screen.getByText("1 result")).toBeOnTheScreen();
  expect(screen.getByText(expectedName)).toBeOnTheScreen();
});
