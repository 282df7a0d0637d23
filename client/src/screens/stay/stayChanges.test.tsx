import { reserveCapacity } from "@dev/mock-server/capacity";
import { createStayBooking } from "@dev/mock-server/factories/bookings";
import { setNetwork } from "@test/device";
import { pressButton } from "@test/interactions";
import { renderApp } from "@test/renderApp";
import { applyStayDates, createHotelFixture } from "@test/stay";
import { screen } from "@testing-library/react-native";

/** Opens a stay that holds the only room of its type, by default from 10 to 12 June. */
async function openStay(overrides = {}) {
  const { state, hotel, roomType } = createHotelFixture([
    { nightlyRate: "6000.00" },
    { name: "Harbour Suite", nightlyRate: "18500.00" },
  ]);
  const dates = { checkIn: "2027-06-10", checkOut: "2027-06-12" };
  const booking = createStayBooking(hotel, roomType, { ...dates, ...overrides });
  const { server } = await renderApp({
    path: `/bookings/${booking.id}`,
    now: "2027-06-01T09:00:00Z",
    signedIn: true,
    state: { ...state, bookings: [booking] },
  });
  reserveCapacity(server.state, booking);
  return { server, booking };
}

async function reviewNewDates(checkIn: string, checkOut: string) {
  await pressButton("Modify");
  await pressButton(/^Dates/);
  await applyStayDates(checkIn, checkOut);
  await pressButton("Choose Waterfront Room");
}

async function openStayWithChangeRequest() {
  const stay = await openStay({ status: "confirmed" });
  await reviewNewDates("10 June 2027", "13 June 2027");
  await pressButton("Request change");
  await screen.findByRole("heading", { name: "Change requested" });
  return stay;
}

test("a stay in the last room can move onto one of its own nights", async () => {
  const { booking } = await openStay();

  await reviewNewDates("11 June 2027", "13 June 2027");
  await pressButton("Save changes");

  expect(await screen.findByText("Sun 13 June")).toBeOnTheScreen();
  expect(booking).toMatchObject({ checkIn: "2027-06-11", checkOut: "2027-06-13" });
});

test("extending one night at ₺6,000 to two gives a total of ₺12,000", async () => {
  await openStay({ checkOut: "2027-06-11" });

  await reviewNewDates("10 June 2027", "12 June 2027");
  await pressButton("Save changes");

  await screen.findByText("Pending");
  expect(screen.getByLabelText("Total for 2 nights, ₺12,000")).toBeOnTheScreen();
});

test("a change keeps the party and the note", async () => {
  const details = { guests: 2, children: 1, note: "A cot, please" };
  const { booking } = await openStay(details);

  await reviewNewDates("11 June 2027", "13 June 2027");
  await pressButton("Save changes");

  await screen.findByText("Pending");
  expect(booking).toMatchObject(details);
});

test("an unchanged stay cannot be saved", async () => {
  await openStay();

  await pressButton("Modify");
  await pressButton("Choose Waterfront Room");

  expect(await screen.findByText("This is the same as your current booking.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Save changes" })).toBeDisabled();
});

test("another room type on a confirmed stay is explained as a request", async () => {
  await openStay({ status: "confirmed" });

  await pressButton("Modify");
  await pressButton("Choose Harbour Suite");

  expect(await screen.findByText(/your stay on 10–12 June remains confirmed/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Request change" })).toBeEnabled();
});

test("a request for later dates states the deadline of the confirmed stay", async () => {
  await openStay({ status: "confirmed" });

  await reviewNewDates("20 June 2027", "22 June 2027");

  expect(await screen.findByText(/^You pay at the hotel.*Wednesday 9 June/)).toBeOnTheScreen();
});

test("a change request shows its dates and total beside the confirmed stay", async () => {
  await openStayWithChangeRequest();

  expect(screen.getByText("10–13 June · 3 nights")).toBeOnTheScreen();
  expect(screen.getByText("₺18,000")).toBeOnTheScreen();
  expect(screen.getByText("Confirmed")).toBeOnTheScreen();
  expect(screen.getByLabelText("Total for 2 nights, ₺12,000")).toBeOnTheScreen();
});

test("withdrawing removes the change request and keeps the stay", async () => {
  const { booking } = await openStayWithChangeRequest();

  await pressButton("Withdraw request");
  await pressButton("Withdraw");

  expect(await screen.findByText("Your request has been withdrawn")).toBeOnTheScreen();
  expect(await screen.findByText("Confirmed")).toBeOnTheScreen();
  expect(screen.queryByText("Change requested")).not.toBeOnTheScreen();
  expect(booking).toMatchObject({ changeRequest: null, checkOut: "2027-06-12" });
});

test("a failed withdrawal offers a retry", async () => {
  const { server } = await openStayWithChangeRequest();
  await pressButton("Withdraw request");
  server.state.fault = { code: "internal_error" };

  await pressButton("Withdraw");

  expect(await screen.findByRole("button", { name: "Try again" })).toBeOnTheScreen();
});

test("offline, a change request cannot be withdrawn", async () => {
  await openStayWithChangeRequest();

  setNetwork("offline");

  expect(screen.getByRole("button", { name: "Withdraw request" })).toBeDisabled();
});
