import { DEFAULT_ACCOUNT_ID } from "@dev/mock-server/factories/account";
import { createBooking } from "@dev/mock-server/factories/bookings";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { expireSession, signOut } from "@test/account";
import { openLink, readDeviceStorage } from "@test/device";
import { notificationState } from "@test/expoNotifications";
import { pressButton, selectTab } from "@test/interactions";
import { deliverNotification, listScheduledTitles } from "@test/notifications";
import { renderApp } from "@test/renderApp";
import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";

const RETAINED_VENUES_ROW = [
  "preference-retainedVenues",
  JSON.stringify({ accountId: DEFAULT_ACCOUNT_ID, venueIds: ["venue-1"] }),
];
const PERSONAL_ROWS = [
  ["preference-childAges", "[4,7]"],
  ["preference-recentSearches", '["prayer room"]'],
  ["preference-savedVenueIds", '["venue-1"]'],
];
const DEVICE_ROWS = [
  ["preference-locale", '"en"'],
  ["preference-stepFree", "true"],
];

async function deleteAccount() {
  await pressButton("Delete my account");
  await pressButton("Delete account");
  await pressButton("Delete for good");
}

describe.each([
  ["signing out", signOut, DEVICE_ROWS],
  ["a 401", expireSession, [...DEVICE_ROWS, RETAINED_VENUES_ROW]],
  ["account deletion", deleteAccount, DEVICE_ROWS],
])("%s", (_name, endSession, expectedRows) => {
  test("removes the visitor's data from storage", async () => {
    const { server, restartApp } = await renderApp({ path: "/account", signedIn: true });
    await screen.findByText("Deniz Aksoy");
    await AsyncStorage.multiSet([...PERSONAL_ROWS, ...DEVICE_ROWS]);
    await restartApp();

    await endSession(server);

    await waitFor(async () => {
      const rows = await readDeviceStorage();
      expect(rows.filter(([key]) => !key.includes("catalogue"))).toEqual(expectedRows);
    });
  });

  test("dismisses delivered notifications", async () => {
    const { server } = await renderApp({ path: "/account", signedIn: true });
    deliverNotification({ url: "meltem://enquiries" });

    await endSession(server);

    await waitFor(() => expect(notificationState.delivered).toEqual([]));
  });
});

test.each([
  ["signing out", signOut],
  ["a 401", expireSession],
])("%s cancels reminders", async (_name, endSession) => {
  const { server } = await renderApp({
    path: "/account",
    signedIn: true,
    state: { bookings: [createBooking()] },
    notifications: { permission: "granted" },
  });
  await waitFor(() => expect(listScheduledTitles()).toHaveLength(2));
  await waitFor(() => expect(server.getRequests("PUT /notifications/device")).toHaveLength(1));

  await endSession(server);

  await waitFor(() => expect(listScheduledTitles()).toEqual([]));
});

test("signing out discards text typed on a screen that is still open", async () => {
  await renderApp({ path: "/search", signedIn: true });
  await fireEventAsync.changeText(await screen.findByRole("searchbox"), "prayer room");
  openLink("/account");

  await signOut();
  await pressButton("Back");

  expect(await screen.findByRole("searchbox")).toHaveDisplayValue("");
});

test("a 401 keeps the visitor on their tab", async () => {
  const { server } = await renderApp({ signedIn: true });
  await selectTab("Plan");

  await expireSession(server);

  await screen.findByRole("button", { name: "Sign in" });
  expect(screen.getByRole("tab", { name: "Plan" })).toBeSelected();
});
