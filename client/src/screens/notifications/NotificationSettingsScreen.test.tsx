import { toggleSwitch } from "@test/account";
import { setNetwork } from "@test/device";
import { pressButton } from "@test/interactions";
import { renderApp } from "@test/renderApp";
import { screen, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";

const BOOKING_UPDATES = /^Bookings and enquiries/;
const UPDATE_ROUTE = "PATCH /notifications/settings";

function renderSettings(notifications = {}) {
  return renderApp({ path: "/account/notifications", signedIn: true, notifications });
}

test("a switch saves only its own setting", async () => {
  const { server } = await renderSettings();

  await toggleSwitch(BOOKING_UPDATES);

  await waitFor(() => expect(server.getRequests(UPDATE_ROUTE)).toHaveLength(1));
  expect(server.getRequests(UPDATE_ROUTE)[0].body).toEqual({ bookingUpdates: false });
  expect(screen.getByRole("switch", { name: BOOKING_UPDATES })).not.toBeChecked();
});

test("a failed save says so and reverts the switch", async () => {
  const { server } = await renderSettings();
  server.state.fault = { code: "internal_error", route: UPDATE_ROUTE };

  await toggleSwitch(BOOKING_UPDATES);

  await screen.findByText(/went wrong on our side/);
  expect(
    await screen.findByRole("switch", { name: BOOKING_UPDATES, checked: true }),
  ).toBeOnTheScreen();
});

test("the server's settings are disabled offline", async () => {
  await renderSettings();
  await screen.findByRole("switch", { name: BOOKING_UPDATES });

  setNetwork("offline");

  expect(screen.getByRole("switch", { name: BOOKING_UPDATES })).toBeDisabled();
});

test("the permission can be granted from the screen", async () => {
  await renderSettings({ permission: "undetermined" });

  await pressButton("Allow notifications");

  expect(await screen.findByText("Notifications are allowed on this phone.")).toBeOnTheScreen();
});

test("a blocked permission leads to the system settings", async () => {
  await renderSettings({ permission: "denied" });

  await pressButton("Open settings");

  expect(Linking.openSettings).toHaveBeenCalled();
});
