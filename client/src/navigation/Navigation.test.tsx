import { openLink } from "@test/device";
import { pressButton } from "@test/interactions";
import { renderApp } from "@test/renderApp";
import { fireEventAsync, screen } from "@testing-library/react-native";

test("pressing a tab selects it", async () => {
  await renderApp();

  await fireEventAsync.press(screen.getByRole("tab", { name: "Bookings" }));

  expect(screen.getByRole("tab", { name: "Bookings" })).toBeSelected();
});

test("a launch link opens its screen above the tabs", async () => {
  await renderApp({ path: "/sign-in" });

  await pressButton("Close");

  expect(await screen.findByRole("tab", { name: "Home" })).toBeSelected();
});

test("a link opens its screen in the running app", async () => {
  await renderApp();

  openLink("/bookings");

  expect(screen.getByRole("tab", { name: "Bookings" })).toBeSelected();
});

test("an unknown launch link opens Home", async () => {
  await renderApp({ path: "/no-such-screen" });

  expect(screen.getByRole("tab", { name: "Home" })).toBeSelected();
});

test("the sign-in redirect, which Android also delivers as a link, keeps the screen", async () => {
  await renderApp({ path: "/sign-in" });

  openLink("/auth?code=abc&state=def");

  expect(screen.getByLabelText("Email")).toBeOnTheScreen();
});

test("a link with a repeated param uses its last value", async () => {
  await renderApp({ path: "/explore?tab=stay&tab=shop" });

  expect(screen.getByRole("tab", { name: "Shop" })).toBeSelected();
});

test("a link's param without a value gets its default", async () => {
  await renderApp({ path: "/rooms?checkIn=2027-06-18&checkOut=2027-06-20&adults" });

  expect(await screen.findByText("2 adults")).toBeOnTheScreen();
});
