import { DEFAULT_ACCOUNT_EMAIL } from "@dev/mock-server/factories/account";
import { createVenue } from "@dev/mock-server/factories/catalogue";
import { expireSession } from "@test/account";
import { openLink } from "@test/device";
import { completeSignIn, pressButton, selectTab } from "@test/interactions";
import { renderApp } from "@test/renderApp";
import { screen } from "@testing-library/react-native";

async function saveVenue({ signedIn = false } = {}) {
  const app = await renderApp({
    signedIn,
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

describe("after a session expires", () => {
  async function signInAgain(email) {
    const { server } = await saveVenue({ signedIn: true });
    openLink("/account");
    await screen.findByText(DEFAULT_ACCOUNT_EMAIL);
    await expireSession(server);
    await pressButton("Sign in");
    await completeSignIn(email);
    await screen.findByText(email);
  }

  test("the same account gets its saved venues back", async () => {
    await signInAgain(DEFAULT_ACCOUNT_EMAIL);

    openLink("/saved");

    expect(await screen.findByText("İskele")).toBeOnTheScreen();
  });

  test("another account sees none of them", async () => {
    await signInAgain("can@example.com");

    openLink("/saved");

    expect(await screen.findByText("No saved places yet")).toBeOnTheScreen();
  });
});
