import { createDestination } from "@dev/mock-server/factories/catalogue";
import { pressButton } from "@test/interactions";
import { renderApp } from "@test/renderApp";
import { fireEventAsync, screen } from "@testing-library/react-native";

test("reading the notice from sign-in keeps the typed address", async () => {
  await renderApp({ path: "/sign-in" });
  await fireEventAsync.changeText(screen.getByLabelText("Email"), "ada@example.com");

  await fireEventAsync.press(screen.getByRole("link", { name: "Privacy notice" }));
  await screen.findByRole("heading", { name: "What we keep, and why" });
  await pressButton("Back");

  expect(await screen.findByDisplayValue("ada@example.com")).toBeOnTheScreen();
});

test("the notice gives the destination's address for data requests", async () => {
  const destination = createDestination({ email: "desk@example.com" });

  await renderApp({ path: "/privacy", state: { destination } });

  expect(await screen.findByRole("button", { name: /desk@example.com/ })).toBeOnTheScreen();
});
