import { createBooking } from "@dev/mock-server/factories/bookings";
import { findQrCode } from "@test/interactions";
import { tapNotification } from "@test/notifications";
import { renderApp } from "@test/renderApp";

test("a tapped notification opens its booking in the running app", async () => {
  const booking = createBooking();
  await renderApp({ path: "/account", signedIn: true, state: { bookings: [booking] } });

  tapNotification({ url: `meltem://bookings/${booking.id}` });

  expect(await findQrCode()).toBeOnTheScreen();
});

test("a tapped notification opens its booking from a cold start", async () => {
  const booking = createBooking();

  await renderApp({
    signedIn: true,
    state: { bookings: [booking] },
    notifications: { launchUrl: `meltem://bookings/${booking.id}` },
  });

  expect(await findQrCode()).toBeOnTheScreen();
});
