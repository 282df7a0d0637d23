import {
  createAmenity,
  createArticle,
  createDestination,
  createEvent,
  createProgramme,
  createVenue,
} from "@dev/mock-server/factories/catalogue";
import { pressButton, selectRadio } from "@test/interactions";
import { renderApp } from "@test/renderApp";
import { fireEventAsync, screen } from "@testing-library/react-native";

const venue = createVenue({ name: "İskele Balık" });
const event = createEvent({ venueId: venue.id, title: "Harbour Jazz" });
const article = createArticle({ title: "The old harbour", body: "Set off early." });
const amenity = createAmenity({ kind: "atm", title: "Cash machine", note: "Lira and euros." });
const programme = createProgramme();
const arrivalOption = { kind: "road", title: "By minibus", text: "Every 20 minutes." };

function renderSearch() {
  return renderApp({
    path: "/search",
    state: {
      venues: [venue],
      events: [event],
      articles: [article],
      amenities: [amenity],
      programmes: [programme],
      destination: createDestination({ arrivalOptions: [arrivalOption] }),
    },
  });
}

async function typeQuery(query: string) {
  await fireEventAsync.changeText(await screen.findByRole("searchbox"), query);
}

test("search finds a venue as the visitor types, offline", async () => {
  const { restartApp } = await renderSearch();
  await screen.findByText("Try searching for");
  await restartApp({ network: "offline" });

  await typeQuery("ISKE");

  expect(await screen.findByText("İskele Balık")).toBeOnTheScreen();
});

test("a lift's result omits its hours, which a closure would contradict", async () => {
  const lift = createAmenity({ kind: "stepfree", title: "Lift", locationName: "Bazaar" });
  await renderApp({ path: "/search", state: { venues: [venue], amenities: [lift] } });

  await typeQuery("lift");

  expect(await screen.findByRole("button", { name: "Lift, Bazaar" })).toBeOnTheScreen();
});

test.each([
  ["venue", venue.name, venue.description],
  ["event", event.title, event.description],
  ["programme", programme.title, programme.description],
  ["arrival option", arrivalOption.title, arrivalOption.text],
  ["article", article.title, article.body],
  ["amenity", amenity.title, amenity.note],
])("a result opens its %s", async (_kind, title, expectedText) => {
  await renderSearch();
  await typeQuery(title);

  await pressButton(new RegExp(`^${title}`));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test("a scope narrows the results to one kind", async () => {
  await renderSearch();
  await typeQuery("harbour");
  await screen.findByRole("radio", { name: "All · 2" });

  await selectRadio("Guides · 1");

  expect(screen.getByText(/harbour/i)).toHaveTextContent("The old harbour");
});

test("a query without results offers suggestions that search", async () => {
  await renderSearch();
  await typeQuery("helicopter");
  await screen.findByText("Nothing found for “helicopter”");

  await pressButton("Music");

  expect(await screen.findByText("Harbour Jazz")).toBeOnTheScreen();
});

test("a search that led to a result can be repeated after a restart", async () => {
  const { restartApp } = await renderSearch();
  await typeQuery("balik");
  await pressButton(/^İskele Balık/);
  await restartApp();

  await pressButton("balik");

  expect(await screen.findByText("İskele Balık")).toBeOnTheScreen();
});

test("recent searches can be cleared", async () => {
  await renderSearch();
  await typeQuery("jazz");
  await fireEventAsync(screen.getByRole("searchbox"), "submitEditing");
  await pressButton("Clear search");

  await pressButton("Clear recent searches");

  expect(screen.queryAllByText("jazz")).toHaveLength(0);
});
