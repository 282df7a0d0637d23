import { createFakePushGateway } from "@dev/createFakePushGateway";
import { createBooking } from "@dev/mock-server/factories/bookings";
import { signOut, switchToTurkish, toggleSwitch } from "@test/account";
import { setNetwork, setNow } from "@test/device";
import { notificationState, PUSH_TOKEN } from "@test/expoNotifications";
import { pressButton } from "@test/interactions";
import { deliverNotification, listScheduledDates, listScheduledTitles } from "@test/notifications";
import { renderApp } from "@test/renderApp";
import { act, screen, waitFor } from "@testing-library/react-native";
import { unregisterForNotificationsAsync } from "expo-notifications";
import { Platform } from "react-native";
import { createInstant } from "@/domain/time";

const DEVICE_ROUTE = "PUT /notifications/device";
const PERMITTED = { path: "/account", signedIn: true, notifications: { permission: "granted" } };

describe("push registration", () => {
  test("a launch sends the device's token and platform", async () => {
    const { server } = await renderApp(PERMITTED);

    await waitFor(() => expect(server.getRequests(DEVICE_ROUTE)).toHaveLength(1));
    expect(server.getRequests(DEVICE_ROUTE)[0].body).toEqual({
      token: PUSH_TOKEN,
      platform: Platform.OS,
    });
  });

  async function failRegistration() {
    const warn = jest.spyOn(console, "warn").mockImplementation();
    const state = { fault: { code: "internal_error", route: DEVICE_ROUTE } };
    const app = await renderApp({ ...PERMITTED, state });
    await waitFor(() => expect(warn).toHaveBeenCalled());
    warn.mockRestore();
    return app;
  }

  test("a failed registration is silent", async () => {
    await failRegistration();

    expect(screen.queryByText(/went wrong/)).not.toBeOnTheScreen();
  });

  test("a failed registration is retried at the next launch", async () => {
    const { server, restartApp } = await failRegistration();
    server.state.fault = null;

    await restartApp();

    await waitFor(() => expect(server.getRequests(DEVICE_ROUTE)).toHaveLength(2));
  });

  test("signing out unregisters", async () => {
    const pushGateway = createFakePushGateway();
    await renderApp({ ...PERMITTED, services: { pushGateway } });

    await signOut();

    expect(pushGateway.calls).toEqual([
      { method: "register", token: PUSH_TOKEN },
      { method: "unregister" },
    ]);
  });

  test("a failed unregistration is retried on reconnection", async () => {
    const warn = jest.spyOn(console, "warn").mockImplementation();
    const { server } = await renderApp(PERMITTED);
    await waitFor(() => expect(server.getRequests(DEVICE_ROUTE)).toHaveLength(1));
    unregisterForNotificationsAsync.mockRejectedValueOnce(new Error("SERVICE_NOT_AVAILABLE"));
    setNetwork("offline");
    await signOut();
    warn.mockRestore();

    setNetwork("online");

    expect(unregisterForNotificationsAsync).toHaveBeenCalledTimes(2);
  });
});

describe("reminders", () => {
  /** The clock stands at noon. */
  async function renderWithTableTonight(options = {}) {
    const startAt = createInstant("2027-06-10", "20:00").toISOString();
    const booking = createBooking({ title: "İskele Balık", startAt });
    const app = await renderApp({ ...PERMITTED, state: { bookings: [booking] }, ...options });
    await waitFor(() => expect(listScheduledTitles()).toEqual(["Coming up: İskele Balık"]));
    return { ...app, booking };
  }

  test("a 20:00 table cancelled at noon has no reminder", async () => {
    await renderWithTableTonight({ path: "/account/delete" });

    await pressButton("Cancel this booking");
    await pressButton("Yes, cancel");

    await waitFor(() => expect(listScheduledTitles()).toEqual([]));
  });

  test("a push message about a cancellation by the venue removes the reminder", async () => {
    const { booking } = await renderWithTableTonight();
    booking.status = "cancelled";

    deliverNotification({ url: `meltem://bookings/${booking.id}` });

    await waitFor(() => expect(listScheduledTitles()).toEqual([]));
  });

  test("a reminder moves with its booking", async () => {
    const pushGateway = createFakePushGateway();
    const { booking } = await renderWithTableTonight({ services: { pushGateway } });
    booking.startAt = createInstant("2027-06-10", "21:00").toISOString();

    act(() => pushGateway.emitMessage({ title: "Booking changed", body: null, url: null }));

    await waitFor(() =>
      expect(listScheduledDates()).toEqual([createInstant("2027-06-10", "20:00")]),
    );
  });

  test("a reminder follows the language", async () => {
    await renderWithTableTonight();

    await switchToTurkish();

    await waitFor(() => expect(listScheduledTitles()).toEqual(["Az kaldı: İskele Balık"]));
  });

  test("a reminder can be turned off while offline", async () => {
    await renderWithTableTonight({ path: "/account/notifications" });
    setNetwork("offline");

    await toggleSwitch(/^An hour before/);

    await waitFor(() => expect(listScheduledTitles()).toEqual([]));
  });

  test("an offline restart leaves the reminder scheduled once", async () => {
    const { restartApp } = await renderWithTableTonight({ path: "/account/notifications" });

    await restartApp({ network: "offline" });

    await screen.findByText("Notifications are allowed on this phone.");
    expect(listScheduledTitles()).toEqual(["Coming up: İskele Balık"]);
  });

  test("a permission granted in the system settings schedules reminders on return", async () => {
    await renderApp({
      ...PERMITTED,
      path: "/account/notifications",
      state: { bookings: [createBooking()] },
      notifications: { permission: "denied" },
    });
    await screen.findByText("Notifications are turned off");
    notificationState.permission = "granted";

    setNow(new Date());

    await waitFor(() => expect(listScheduledTitles()).toHaveLength(2));
  });
});
