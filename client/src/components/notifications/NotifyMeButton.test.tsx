import { setNetwork } from "@test/device";
import { completeSignIn, pressButton } from "@test/interactions";
import { renderTableBooking } from "@test/renderTableBooking";
import { screen } from "@testing-library/react-native";

function renderFullMeal(options = {}) {
  return renderTableBooking({ slots: [{ remainingCapacity: 0 }], ...options });
}

test("a guest joins the waitlist by signing in", async () => {
  const { server } = await renderFullMeal({ signedIn: false });

  await pressButton("Notify me");
  await completeSignIn();

  await screen.findByRole("button", { name: "Cancel alert" });
  expect(server.state.waitlistEntries).toHaveLength(1);
});

test("a second press leaves the waitlist", async () => {
  const { server } = await renderFullMeal();
  await pressButton("Notify me");

  await pressButton("Cancel alert");

  await screen.findByRole("button", { name: "Notify me" });
  expect(server.state.waitlistEntries).toEqual([]);
});

test("a refusal names its cause", async () => {
  const { server } = await renderFullMeal();
  server.state.fault = { code: "waitlist_limit_reached", route: "POST /waitlist" };

  await pressButton("Notify me");

  expect(await screen.findByText(/waiting list is full/)).toBeOnTheScreen();
});

test("the button is disabled offline", async () => {
  await renderFullMeal();
  await screen.findByRole("button", { name: "Notify me" });

  setNetwork("offline");

  expect(screen.getByRole("button", { name: "Notify me" })).toBeDisabled();
});
