import { pressButton } from "@test/interactions";
import { renderApp } from "@test/renderApp";
import { fireEventAsync, screen } from "@testing-library/react-native";

async function renderWithTypedName(name: string) {
  const app = await renderApp({ path: "/account", signedIn: true });
  await pressButton(/^Profile, Deniz Aksoy/);
  await fireEventAsync.changeText(await screen.findByLabelText("Full name"), name);
  return app;
}

test("a saved name shows on Account", async () => {
  await renderWithTypedName("Deniz Kaya");

  await pressButton("Save");
  await screen.findByText("Your profile has been saved");
  await pressButton("Back");

  expect(await screen.findByRole("button", { name: /^Profile, Deniz Kaya/ })).toBeOnTheScreen();
});

test("a failed save keeps the typed name", async () => {
  const { server } = await renderWithTypedName("Deniz Kaya");
  server.state.fault = { code: "internal_error", route: "PATCH /account" };

  await pressButton("Save");

  await screen.findByRole("button", { name: "Try again" });
  expect(screen.getByLabelText("Full name")).toHaveDisplayValue("Deniz Kaya");
});

test("going back with an unsaved change asks first", async () => {
  await renderWithTypedName("Deniz Kaya");

  await pressButton("Back");

  expect(await screen.findByRole("button", { name: "Discard" })).toBeOnTheScreen();
});
