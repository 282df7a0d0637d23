import { createDailyHours, createVenue } from "@dev/mock-server/factories/catalogue";
import { pressButton, selectTab } from "@test/interactions";
import { renderApp } from "@test/renderApp";
import { fireEventAsync, screen } from "@testing-library/react-native";

const venues = [
  createVenue({ name: "İskele", cuisine: ["seafood"], meals: ["dinner"], features: ["seaView"] }),
  createVenue({
    name: "Forno",
    category: ["fineDining"],
    cuisine: ["italian"],
    meals: ["brunch", "dinner"],
  }),
  createVenue({ name: "Mahzen", type: "bar", openingHours: createDailyHours("18:00", "02:00") }),
  createVenue({ name: "Keten", type: "shop" }),
];

async function renderDine() {
  await renderApp({ path: "/explore?tab=dine", state: { venues } });
  await screen.findByText("3 results");
}

function listShownVenues() {
  return venues.map(venue => venue.name).filter(name => screen.queryByText(name));
}

async function selectOption(filterName: string, optionName: string) {
  await pressButton(filterName);
  await fireEventAsync.press(await screen.findByRole("checkbox", { name: optionName }));
}

test("Dine lists restaurants, bars and cafés only", async () => {
  await renderDine();

  expect(listShownVenues()).toEqual(["İskele", "Forno", "Mahzen"]);
});

test.each([
  ["Cuisine", "Seafood", "İskele"],
  ["Meal", "Brunch", "Forno"],
  ["Type", "Bar", "Mahzen"],
  ["Style", "Fine dining", "Forno"],
  ["Features", "Sea view", "İskele"],
])("the filter %s: %s leaves %s", async (filterName, optionName, expectedName) => {
  await renderDine();

  await selectOption(filterName, optionName);
  await pressButton("Show 1 result");

  expect(listShownVenues()).toEqual([expectedName]);
  expect(screen.getByText("1 result")).toBeOnTheScreen();
});

test("Open now hides a closed venue", async () => {
  await renderDine();

  await fireEventAsync.press(screen.getByRole("checkbox", { name: "Open now" }));

  expect(listShownVenues()).toEqual(["İskele", "Forno"]);
});

test("an empty result says that nothing matches", async () => {
  await renderDine();
  await selectOption("Meal", "Breakfast");

  await pressButton("Show 0 results");

  expect(screen.getByText("Nothing matches")).toBeOnTheScreen();
});

test("resetting an empty result lists every venue again", async () => {
  await renderDine();
  await selectOption("Meal", "Breakfast");
  await pressButton("Show 0 results");

  await pressButton("Reset filters");

  expect(screen.getByText("3 results")).toBeOnTheScreen();
});

test("filters are kept while another section is open", async () => {
  await renderDine();
  await fireEventAsync.press(screen.getByRole("checkbox", { name: "Open now" }));

  await selectTab("Shop");
  await selectTab("Dine");

  expect(screen.getByRole("checkbox", { name: "Open now" })).toBeChecked();
});

test("a destination without restaurants does not blame the filters", async () => {
  await renderApp({ path: "/explore?tab=dine" });

  expect(await screen.findByText("Nothing here yet")).toBeOnTheScreen();
});

test("a link to an unknown section opens Dine", async () => {
  await renderApp({ path: "/explore?tab=casino" });

  expect(await screen.findByRole("tab", { name: "Dine" })).toBeSelected();
});
