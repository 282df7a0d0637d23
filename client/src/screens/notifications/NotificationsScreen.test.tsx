import { createBooking } from "@dev/mock-server/factories/bookings";
import { createBookingNotification } from "@dev/mock-server/factories/notifications";
import { findQrCode, pressButton } from "@test/interactions";
import { deliverNotification } from "@test/notifications";
import { renderApp } from "@test/renderApp";
import { screen } from "@testing-library/react-native";

function renderWithTwoUnread(path = "/notifications") {
  const booking = createBooking();
  const notifications = [
    createBookingNotification(booking, {
      type: "bookingChanged",
      title: "Your booking has changed",
    }),
    createBookingNotification(booking),
  ];
  return renderApp({ path, signedIn: true, state: { bookings: [booking], notifications } });
}

test("a guest is asked to sign in", async () => {
  await renderApp({ path: "/notifications" });

  expect(screen.getByRole("button", { name: "Sign in" })).toBeOnTheScreen();
});

test("an empty inbox says so", async () => {
  await renderApp({ path: "/notifications", signedIn: true });

  expect(await screen.findByText("No notifications yet")).toBeOnTheScreen();
});

test("a notification opens its booking", async () => {
  await renderWithTwoUnread();

  await pressButton(/^Unread, Your booking is confirmed/);

  expect(await findQrCode()).toBeOnTheScreen();
});

test("opening a notification marks only that one as read", async () => {
  await renderWithTwoUnread();

  await pressButton(/^Unread, Your booking is confirmed/);
  await findQrCode();
  await pressButton(/^(Back|Close)$/);

  expect(await screen.findByRole("heading", { name: "1 unread" })).toBeOnTheScreen();
  expect(
    screen.getByRole("button", { name: /^Unread, Your booking has changed/ }),
  ).toBeOnTheScreen();
});

test("marking all as read clears the count on Home's bell", async () => {
  await renderWithTwoUnread("/");
  await pressButton("Notifications, 2 unread");

  await pressButton("Mark all as read");
  await screen.findByText("You’re all caught up");
  await pressButton("Back");

  expect(await screen.findByRole("button", { name: "Notifications" })).toBeOnTheScreen();
});

test("a push message adds its entry to the open inbox", async () => {
  const { server } = await renderApp({ path: "/notifications", signedIn: true });
  await screen.findByText("No notifications yet");
  const notification = createBookingNotification(createBooking());
  server.state.notifications.push(notification);

  deliverNotification({ url: notification.url });

  expect(await screen.findByText("Your booking is confirmed")).toBeOnTheScreen();
});

test("the inbox shows after an offline restart", async () => {
  const { restartApp } = await renderWithTwoUnread();
  await screen.findByText("Your booking is confirmed");

  await restartApp({ network: "offline" });

  expect(await screen.findByText("Your booking is confirmed")).toBeOnTheScreen();
});
