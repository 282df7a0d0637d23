import { createVenue } from "@dev/mock-server/factories/catalogue";
import { createKidsEvent, createPackage, createSessionAt } from "@dev/mock-server/factories/events";
import { renderAppWithChildAges } from "@test/childAges";
import { findQrCode, pressButton, selectRadio } from "@test/interactions";
import { screen } from "@testing-library/react-native";

const venue = createVenue({ type: "family" });
const workshop = createKidsEvent({ venueId: venue.id, ageMin: 4, ageMax: 9 });

function renderEvent(event, savedAges = []) {
  const state = {
    venues: [venue],
    events: [event],
    eventSessions: [createSessionAt(event, "2027-06-12", "10:30")],
  };
  return renderAppWithChildAges(savedAges, { path: `/events/${event.id}`, signedIn: true, state });
}

async function selectAge(position, age) {
  await pressButton(new RegExp(`^Age of child ${position}`));
  await selectRadio(`Age ${age}`);
}

test("a workshop books the remembered children and no adults", async () => {
  const { server } = await renderEvent(workshop, [4, 9]);

  await pressButton("Reserve 2 places");

  await findQrCode();
  expect(server.getRequests("POST /bookings")[0].body).toMatchObject({
    kind: "event",
    guests: 2,
    children: 2,
    childAges: [4, 9],
  });
});

test("a workshop has no field for adults", async () => {
  await renderEvent(workshop);

  expect(await screen.findByRole("adjustable")).toHaveAccessibleName("Children");
});

test("a package books adults and children", async () => {
  const { server } = await renderEvent(createPackage({ venueId: venue.id }), [4]);

  await pressButton("Add a child");
  await selectAge(2, 7);
  await pressButton("Reserve 4 places");

  await findQrCode();
  expect(server.getRequests("POST /bookings")[0].body).toMatchObject({
    kind: "package",
    guests: 4,
    children: 2,
    childAges: [4, 7],
  });
});

test("every child needs an age", async () => {
  await renderEvent(workshop, [4]);

  await pressButton("Add a child");

  expect(await screen.findByText("Choose each child’s age to continue")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /^Reserve/ })).toBeNull();
});

test("the footer leads to a missing age without scrolling", async () => {
  await renderEvent(workshop);

  await pressButton("Choose ages");
  await screen.findByRole("heading", { name: "Who’s coming?" });
  await selectAge(1, 5);
  await pressButton("Done");

  expect(await screen.findByRole("button", { name: "Reserve 1 place" })).toBeEnabled();
});

test("an age outside the range names the range and blocks the booking", async () => {
  await renderEvent(workshop);

  await selectAge(1, 10);

  expect(await screen.findByText("Ages 4–9 only: check each child’s age")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Reserve 1 place" })).toBeDisabled();
});

test("says why a remembered child is left out", async () => {
  await renderEvent(workshop, [2, 9]);

  expect(
    await screen.findByText("Ages 4–9 only, so your child aged 2 isn’t included."),
  ).toBeOnTheScreen();
});

test("the first ages entered are remembered", async () => {
  const { restartApp } = await renderEvent(workshop);
  await selectAge(1, 6);

  await restartApp();

  expect(await screen.findByRole("button", { name: "Age of child 1, Age 6" })).toBeOnTheScreen();
});

test("booking for another child leaves the remembered ages alone", async () => {
  const { restartApp } = await renderEvent(workshop, [4]);
  await selectAge(1, 6);

  await restartApp();

  expect(await screen.findByRole("button", { name: "Age of child 1, Age 4" })).toBeOnTheScreen();
});
