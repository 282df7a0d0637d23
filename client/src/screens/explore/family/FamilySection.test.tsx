import { createVenue } from "@dev/mock-server/factories/catalogue";
import { createKidsEvent, createPackage, createSessionAt } from "@dev/mock-server/factories/events";
import { renderAppWithChildAges } from "@test/childAges";
import { setNow } from "@test/device";
import { pressButton, toggleCheckbox } from "@test/interactions";
import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { createInstant } from "@/domain/time";

const studio = createVenue({ type: "family", name: "Studio", category: ["workshop"] });
const playground = createVenue({ type: "family", name: "Cove", category: ["play"] });
const sailing = createKidsEvent({
  venueId: studio.id,
  title: "Sailing",
  ageMin: 7,
  ageMax: 14,
  items: ["Dinghy", "Life jacket"],
  priceNote: "₺1,100 per child",
});
const pirates = createKidsEvent({ venueId: playground.id, title: "Pirates", ageMin: 4, ageMax: 9 });
const picnic = createPackage({ venueId: playground.id, title: "Picnic", ageMin: 2, ageMax: 3 });

async function renderSection(savedAges = []) {
  const eventSessions = [
    createSessionAt(sailing, "2027-06-11", "09:00", { remainingCapacity: 0 }),
    createSessionAt(sailing, "2027-06-12", "09:30"),
    createSessionAt(pirates, "2027-06-12", "10:00", { remainingCapacity: 1 }),
    createSessionAt(pirates, "2027-06-12", "14:00"),
    createSessionAt(picnic, "2027-06-13", "12:00"),
  ];
  const state = { venues: [studio, playground], events: [sailing, pirates, picnic], eventSessions };
  const app = await renderAppWithChildAges(savedAges, { path: "/explore?tab=family", state });
  await screen.findByText(/^\d results?$|^Nothing matches$/);
  return app;
}

function listTitles() {
  return screen
    .queryAllByText(/^(Sailing|Pirates|Picnic)$/)
    .map(element => element.props.children)
    .sort();
}

async function selectDay(name) {
  await pressButton("Day, Any day");
  await pressButton(name);
  await pressButton(/^Show/);
}

test("a card has the age range, what is included and the price note", async () => {
  await renderSection();

  expect(
    screen.getByRole("button", { name: /^Sailing, Ages 7–14, Workshop, Studio/ }),
  ).toBeOnTheScreen();
  expect(screen.getByText("Dinghy · Life jacket")).toBeOnTheScreen();
  expect(screen.getByText("₺1,100 per child")).toBeOnTheScreen();
});

test("a sold-out session is not among the next free ones", async () => {
  await renderSection();

  expect(await screen.findByRole("button", { name: /, Sailing$/ })).toHaveAccessibleName(
    "12 June, 09:30, Sailing",
  );
});

test("a session without a place for each child is not offered", async () => {
  await renderSection([4, 9]);

  expect(await screen.findByRole("button", { name: /, Pirates$/ })).toHaveAccessibleName(
    "12 June, 14:00, Pirates",
  );
});

test("a tap on a session opens the activity with it selected", async () => {
  await renderSection();

  await pressButton("12 June, 14:00, Pirates");

  expect(await screen.findByRole("radio", { name: /14:00/ })).toBeChecked();
});

test.each([
  ["Workshops", "Sailing"],
  ["Play venues", "Pirates"],
  ["Packages", "Picnic"],
])("the filter %s leaves only %s", async (type, expectedTitle) => {
  await renderSection();

  await toggleCheckbox(type);

  await waitFor(() => expect(listTitles()).toEqual([expectedTitle]));
});

test("filters by day", async () => {
  await renderSection();

  await selectDay("13 June 2027, has sessions");

  await waitFor(() => expect(listTitles()).toEqual(["Picnic"]));
});

test("an activity that is full on the chosen day says so", async () => {
  await renderSection();

  await selectDay("11 June 2027, has sessions");

  expect(await screen.findByText("Sold out")).toBeOnTheScreen();
});

test("a chosen day is dropped once it has passed", async () => {
  await renderSection();
  await selectDay("11 June 2027, has sessions");

  setNow(createInstant("2027-06-12", "08:00"));

  expect(await screen.findByRole("button", { name: "Day, Any day" })).toBeOnTheScreen();
});

test("the children's ages still filter the list after a restart", async () => {
  const { restartApp } = await renderSection();
  await pressButton("Children’s ages");
  await pressButton("Add a child: Age 9");
  await pressButton("Add a child: Age 4");

  await restartApp();

  expect(
    await screen.findByRole("button", { name: "Children’s ages, Ages 4, 9" }),
  ).toBeOnTheScreen();
  await waitFor(() => expect(listTitles()).toEqual(["Pirates"]));
});

test("removing one twin keeps the other", async () => {
  await renderSection([4, 4]);
  await pressButton(/^Children’s ages/);

  await fireEventAsync.press(
    (await screen.findAllByRole("button", { name: "Remove a child: Age 4" }))[0],
  );

  expect(screen.getAllByRole("button", { name: "Remove a child: Age 4" })).toHaveLength(1);
});

test("an activity for only some of the children can be included, and names who it is not for", async () => {
  await renderSection([4, 9]);

  await pressButton(/^Children’s ages/);
  await fireEventAsync.press(await screen.findByRole("switch"));
  await pressButton("Show 2 results");

  expect(await screen.findByText("Not for your child aged 4")).toBeOnTheScreen();
});

test("resetting the filters does not forget the ages", async () => {
  await renderSection([16]);

  await pressButton("Reset filters");
  await screen.findByText("3 results");
  await pressButton("Children’s ages");

  expect(await screen.findByRole("button", { name: "Remove a child: Age 16" })).toBeOnTheScreen();
});

test("Suggest a day opens on the chosen day", async () => {
  await renderSection();
  await selectDay("13 June 2027, has sessions");

  await pressButton(/^Suggest a day/);

  expect(await screen.findByRole("radio", { name: "Sunday 13 June" })).toBeChecked();
});

test("offline, sessions are not called free", async () => {
  const { restartApp } = await renderSection();

  await restartApp({ network: "offline" });

  expect(await screen.findAllByText("Next sessions")).toHaveLength(3);
});

test("a baby does not hide the children-only activities that suit an older child", async () => {
  await renderSection([1, 5]);

  expect(listTitles()).toEqual(["Pirates"]);
});

test("if no activity suits every child, those that suit some are one tap away", async () => {
  await renderSection([3, 13]);

  await pressButton("Show what suits some of them");

  await waitFor(() => expect(listTitles()).toEqual(["Picnic", "Sailing"]));
});
