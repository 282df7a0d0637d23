import { createVenue } from "@dev/mock-server/factories/catalogue";
import { pressButton, selectTab } from "@test/interactions";
import { renderApp } from "@test/renderApp";
import { screen } from "@testing-library/react-native";

async function saveVenue() {
  const app = await renderApp({
    path: "/explore?tab=dine",
    state: { venues: [createVenue({ name: "İskele" })] },
  });
  await pressButton("Save İskele");
  return app;
}

test("a guest's saved venue is still there after an offline restart", async () => {
  const { restartApp } = await saveVenue();

  await restartApp({ path: "/saved", network: "offline" });

  expect(await screen.findByText("İskele")).toBeOnTheScreen();
});

test("removing the last saved venue shows how to save one", async () => {
  await saveVenue();
  await pressButton("Saved places");

  await pressButton("Remove İskele from saved places");

  expect(screen.getByText("No saved places yet")).toBeOnTheScreen();
});

test("a saved venue appears on Home", async () => {
  await saveVenue();

  await selectTab("Home");

  expect(await screen.findByRole("heading", { name: "Saved places" })).toBeOnTheScreen();
  expect(screen.getByText("İskele")).toBeOnTheScreen();
});
