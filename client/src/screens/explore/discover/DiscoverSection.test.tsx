import { createArticle, createVenue } from "@dev/mock-server/factories/catalogue";
import { createBoat, createSessionAt } from "@dev/mock-server/factories/events";
import { pressButton, toggleCheckbox } from "@test/interactions";
import { renderApp } from "@test/renderApp";
import { screen } from "@testing-library/react-native";

const pier = createVenue({ type: "boat", name: "Ferry Pier" });
const taxi = createBoat({
  venueId: pier.id,
  title: "Taxi",
  boat: { type: "transfer", boardingMinutes: 10, stepFreeBoarding: false },
});
const gulet = createBoat({ venueId: pier.id, title: "Gulet" });

async function renderSection() {
  const eventSessions = [
    createSessionAt(taxi, "2027-06-10", "13:00"),
    createSessionAt(taxi, "2027-06-11", "09:00"),
  ];
  const state = {
    venues: [pier],
    events: [taxi, gulet],
    articles: [createArticle({ title: "Windmills" })],
    eventSessions,
  };
  const app = await renderApp({ path: "/explore?tab=discover", state });
  await screen.findByText("3 results");
  return app;
}

test.each([
  ["Transfers", "Taxi"],
  ["Trips", "Gulet"],
  ["Guide", "Windmills"],
])("the filter %s leaves only %s", async (group, expectedTitle) => {
  await renderSection();

  await toggleCheckbox(group);

  expect(await screen.findByText(/^(Taxi|Gulet|Windmills)$/)).toHaveTextContent(expectedTitle);
});

test("a boat's card has its access, pier, duration and boarding time", async () => {
  await renderSection();

  expect(
    screen.getByRole("button", {
      name: "Taxi, Boarding has steps, Sea transfer, Ferry Pier, 1 h 30 min",
    }),
  ).toBeOnTheScreen();
  expect(screen.getByText("Boarding starts 10 min before departure")).toBeOnTheScreen();
});

test("a tap on a departure opens the boat with it selected", async () => {
  await renderSection();

  await pressButton("Tomorrow, 09:00, Taxi");

  expect(await screen.findByRole("radio", { name: /09:00/ })).toBeChecked();
});

test("boats and the guide show offline", async () => {
  const { restartApp } = await renderSection();

  await restartApp({ network: "offline" });

  expect(await screen.findAllByText(/^(Taxi|Gulet|Windmills)$/)).toHaveLength(3);
});
