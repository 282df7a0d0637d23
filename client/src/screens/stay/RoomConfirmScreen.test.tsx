import { setNetwork } from "@test/device";
import { pressButton, selectTab } from "@test/interactions";
import { renderApp } from "@test/renderApp";
import { applyStayDates, createHotelFixture, STAY_QUERY } from "@test/stay";
import { fireEventAsync, screen } from "@testing-library/react-native";

const NOTE_LABEL = "Note for the hotel (optional)";

async function openConfirmStep(query = STAY_QUERY) {
  const { state, roomType } = createHotelFixture([{}, { name: "Harbour Suite" }]);
  const path = `/room-types/${roomType.id}/confirm?${query}`;
  const { server } = await renderApp({ path, signedIn: true, state });
  await screen.findByLabelText(NOTE_LABEL);
  const firstNight = state.roomNights.find(night => night.date === "2027-06-18");
  return { server, firstNight };
}

test("acceptance check 3: the last room is booked as pending, at the sum of its rates, and is upcoming", async () => {
  const { state } = createHotelFixture([{ nightlyRate: "6000.00" }]);
  state.roomNights.find(night => night.date === "2027-06-18").rate = "7500.00";
  await renderApp({ path: "/explore?tab=stay", signedIn: true, state });

  await pressButton("See rooms at Meltem Palas");
  await applyStayDates("17 June 2027", "19 June 2027");
  await pressButton("Choose Waterfront Room");
  await pressButton("Confirm");

  expect(await screen.findByText("Pending")).toBeOnTheScreen();
  expect(screen.getByLabelText("Total for 2 nights, ₺13,500")).toBeOnTheScreen();
  await pressButton("Back");
  await selectTab("Bookings");
  expect(await screen.findByRole("tab", { name: "Upcoming" })).toBeSelected();
  expect(await screen.findByRole("button", { name: /Waterfront Room.*Pending/ })).toBeOnTheScreen();
});

test("the confirm step states each night's rate and the total", async () => {
  await openConfirmStep();

  expect(screen.getByLabelText("Friday 18 June, ₺6,000")).toBeOnTheScreen();
  expect(screen.getByLabelText("Saturday 19 June, ₺6,000")).toBeOnTheScreen();
  expect(screen.getByLabelText("Total for 2 nights, ₺12,000")).toBeOnTheScreen();
});

test("the confirm step states who confirms, where to pay and the change deadline", async () => {
  await openConfirmStep();

  expect(screen.getByText(/held until the hotel confirms/)).toBeOnTheScreen();
  expect(
    screen.getByText("You pay at the hotel. Change or cancel until 15:00 on Thursday 17 June."),
  ).toBeOnTheScreen();
});

test("a stay from tonight warns that the change deadline has passed", async () => {
  await openConfirmStep("checkIn=2027-06-10&checkOut=2027-06-11");

  expect(screen.getByRole("alert")).toHaveTextContent(/deadline for changes has already passed/);
});

test("the request counts children among the guests and carries the note", async () => {
  const { server } = await openConfirmStep(`${STAY_QUERY}&adults=1&children=1`);

  await fireEventAsync.changeText(screen.getByLabelText(NOTE_LABEL), " A cot, please ");
  await pressButton("Confirm");

  await screen.findByText("Pending");
  expect(server.getRequests("POST /bookings")[0].body).toMatchObject({
    guests: 2,
    children: 1,
    note: "A cot, please",
  });
});

test("a changed price shows the new total and books nothing", async () => {
  const { server, firstNight } = await openConfirmStep();
  firstNight.rate = "7500.00";

  await pressButton("Confirm");

  expect(await screen.findByLabelText("Total for 2 nights, ₺13,500")).toBeOnTheScreen();
  expect(screen.getByText("New total, was ₺12,000")).toBeOnTheScreen();
  expect(screen.getByRole("alert")).toHaveTextContent(/The price has changed/);
  expect(server.state.bookings).toEqual([]);
});

test("confirming again accepts the new total", async () => {
  const { server, firstNight } = await openConfirmStep();
  firstNight.rate = "7500.00";
  await pressButton("Confirm");
  await screen.findByText("New total, was ₺12,000");

  await pressButton("Confirm");

  await screen.findByText("Pending");
  expect(server.state.bookings).toMatchObject([{ totalPrice: "13500.00" }]);
});

test("a room that was just taken gives way to the rooms that are still free", async () => {
  const { firstNight } = await openConfirmStep();
  firstNight.remainingCapacity = 0;

  await pressButton("Confirm");

  expect(await screen.findByRole("button", { name: /^Harbour Suite/ })).toBeOnTheScreen();
  expect(screen.getByRole("alert")).toHaveTextContent("Just taken, pick another");
  expect(screen.getByRole("button", { name: "Confirm" })).toBeDisabled();
});

test("picking another room after a conflict keeps the note", async () => {
  const { firstNight } = await openConfirmStep();
  await fireEventAsync.changeText(screen.getByLabelText(NOTE_LABEL), "Arriving late");
  firstNight.remainingCapacity = 0;
  await pressButton("Confirm");

  await pressButton(/^Harbour Suite/);

  expect(await screen.findByLabelText(NOTE_LABEL)).toHaveDisplayValue("Arriving late");
});

test("picking other dates after a conflict clears its message", async () => {
  const { firstNight } = await openConfirmStep();
  firstNight.remainingCapacity = 0;
  await pressButton("Confirm");

  await pressButton(/^Dates/);
  await applyStayDates("21 June 2027", "22 June 2027");

  await screen.findByText("Monday 21 June, from 15:00");
  expect(screen.queryByRole("alert")).not.toBeOnTheScreen();
});

test("going back with a typed note asks first", async () => {
  await openConfirmStep();
  await fireEventAsync.changeText(screen.getByLabelText(NOTE_LABEL), "Arriving late");

  await pressButton("Back");

  expect(await screen.findByRole("button", { name: "Keep editing" })).toBeOnTheScreen();
});

test("offline, Confirm is disabled with the reason", async () => {
  await openConfirmStep();

  setNetwork("offline");

  expect(screen.getByRole("button", { name: "Confirm" })).toBeDisabled();
  expect(screen.getByRole("alert")).toHaveTextContent(/You’re offline/);
});
