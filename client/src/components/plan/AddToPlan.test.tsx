import { createEventSession, createTableSlot } from "@dev/mock-server/factories/availability";
import { createStayBooking, createTableBooking } from "@dev/mock-server/factories/bookings";
import { createEvent, createHotel, createRoomType } from "@dev/mock-server/factories/catalogue";
import { createPlanDay, createVisit } from "@dev/mock-server/factories/plan";
import { setNetwork } from "@test/device";
import { completeSignIn, findQrCode, pressButton, selectRadio } from "@test/interactions";
import { cafe, listSavedItems, pickTime, renderPlan, restaurant, shop } from "@test/renderPlan";
import { screen } from "@testing-library/react-native";

const ADD_TO_SATURDAY = "Add to Sat 12 June";

/** Saturday's plan has Keten from 12:00 to 13:00. */
async function openCafeSheet(options = {}) {
  const app = await renderPlan([createVisit(shop, "12:00", "13:00")], {
    path: `/venues/${cafe.id}`,
    ...options,
  });
  await pressButton("Add to plan");
  return app;
}

async function confirmAddition(buttonName = ADD_TO_SATURDAY) {
  await pressButton(buttonName);
  await screen.findByText(/^Added to your plan/);
}

test("a venue is saved on the chosen date and time", async () => {
  const { server } = await openCafeSheet();

  await selectRadio("Sunday 13 June");
  await pickTime("From", "15:15");
  await confirmAddition("Add to Sun 13 June");

  expect(listSavedItems(server, "2027-06-13")).toEqual(["Telve 15:15–16:15"]);
});

test("a guest continues after signing in, on their next planned day", async () => {
  const { server } = await openCafeSheet({ signedIn: false });

  await completeSignIn();
  await confirmAddition();

  expect(listSavedItems(server)).toEqual(["Telve 10:00–11:00", "Keten 12:00–13:00"]);
});

test("an overlap names both items and blocks adding", async () => {
  await openCafeSheet();

  await pickTime("From", "12:30");

  expect(await screen.findByText(/Keten .* overlaps Telve/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: ADD_TO_SATURDAY })).toBeDisabled();
});

test("an overlap can be taken to the plan as an unsaved edit", async () => {
  await openCafeSheet();
  await pickTime("From", "12:30");

  await pressButton("Sort it out in my plan");

  expect(await screen.findByRole("button", { name: /^Telve, 12:30/ })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Save plan" })).toBeDisabled();
});

test("a stale day is refreshed, so the second attempt keeps the other device's stop", async () => {
  const { server } = await openCafeSheet();
  await screen.findByRole("button", { name: ADD_TO_SATURDAY });
  server.state.planDays = [
    createPlanDay([createVisit(restaurant, "19:00", "20:00")], { version: 2 }),
  ];

  await pressButton(ADD_TO_SATURDAY);
  await screen.findByText(/changed on another device/);
  await confirmAddition();

  expect(listSavedItems(server)).toEqual(["Telve 10:00–11:00", "Forno Blu 19:00–20:00"]);
});

test("adding is disabled offline", async () => {
  await openCafeSheet();
  await screen.findByRole("button", { name: ADD_TO_SATURDAY });

  setNetwork("offline");

  expect(await screen.findByRole("button", { name: ADD_TO_SATURDAY })).toBeDisabled();
});

test("an added booking links to its day", async () => {
  const booking = createTableBooking(restaurant, createTableSlot());
  await renderPlan([], { path: `/bookings/${booking.id}`, state: { bookings: [booking] } });
  await pressButton("Add to plan");
  await confirmAddition();

  await pressButton("View in plan");

  expect(
    await screen.findByRole("button", { name: /^Dinner at Forno Blu, 19:30/ }),
  ).toBeOnTheScreen();
});

test("an event is saved at its session's times", async () => {
  const event = createEvent({ title: "Jazz", venueId: restaurant.id });
  const state = { events: [event], eventSessions: [createEventSession({ eventId: event.id })] };
  const { server } = await renderPlan([], { path: `/events/${event.id}`, state });

  await pressButton("Add to plan");
  await confirmAddition();

  expect(listSavedItems(server)).toEqual(["Jazz 21:00–22:30"]);
});

test("a stay whose check-in day has passed is not offered for the plan", async () => {
  const stay = createStayBooking(createHotel(), createRoomType(), {
    status: "confirmed",
    checkIn: "2027-06-08",
    checkOut: "2027-06-12",
  });

  await renderPlan([], { path: `/bookings/${stay.id}`, state: { bookings: [stay] } });
  await findQrCode();

  expect(screen.queryByRole("button", { name: "Add to plan" })).not.toBeOnTheScreen();
});
