import { createEventSession, createTableSlot } from "@dev/mock-server/factories/availability";
import { createTableBooking } from "@dev/mock-server/factories/bookings";
import { createEvent } from "@dev/mock-server/factories/catalogue";
import { createPlanDay, createVisit } from "@dev/mock-server/factories/plan";
import { setNetwork } from "@test/device";
import { pressButton, selectRadio, selectTab } from "@test/interactions";
import {
  cafe,
  listSavedItems,
  pickTime,
  renderPlan,
  restaurant,
  savePlan,
  shop,
} from "@test/renderPlan";
import { act, fireEventAsync, screen } from "@testing-library/react-native";
import { BackHandler, Platform } from "react-native";

async function runStopAction(name: RegExp, actionName: string) {
  const stop = await screen.findByRole("button", { name });
  await fireEventAsync(stop, "accessibilityAction", { nativeEvent: { actionName } });
}

async function addCafe(time: string) {
  await pressButton("Add a stop");
  await pressButton(/^Telve/);
  await pickTime("From", time);
  await pressButton("Add stop");
}

/** The saved day has Keten and Telve. The unsaved edit removes Telve. */
async function renderEditedPlan() {
  const app = await renderPlan([
    createVisit(shop, "10:00", "11:00"),
    createVisit(cafe, "14:00", "14:30"),
  ]);
  await runStopAction(/^Telve/, "remove");
  return app;
}

describe("overlaps", () => {
  test("acceptance check 9: an item at 12:30 overlaps one from 12:00 to 13:00 and blocks saving", async () => {
    await renderPlan([createVisit(shop, "12:00", "13:00")]);

    await addCafe("12:30");

    expect(await screen.findByRole("button", { name: "Save plan" })).toBeDisabled();
    expect(screen.getByRole("alert")).toHaveTextContent(
      /Keten \(12:00–13:00\) overlaps Telve \(12:30–13:30\)/,
    );
  });

  test("editing a time resolves an overlap", async () => {
    const { server } = await renderPlan([createVisit(shop, "12:00", "13:00")]);
    await addCafe("12:30");

    await pressButton(/^Keten/);
    await pickTime("Until", "12:30");
    await pressButton("Done");
    await savePlan();

    expect(listSavedItems(server)).toEqual(["Keten 12:00–12:30", "Telve 12:30–13:30"]);
  });
});

describe("adding", () => {
  test("a visit after closing time warns, crosses midnight and saves", async () => {
    const { server } = await renderPlan([]);

    await addCafe("23:30");
    await savePlan();

    expect(screen.getByRole("alert")).toHaveTextContent(/Open 09:00–18:00/);
    expect(listSavedItems(server)).toEqual(["Telve 23:30–00:30"]);
  });

  test("the search narrows the venues", async () => {
    await renderPlan([]);
    await pressButton("Add a stop");

    await fireEventAsync.changeText(await screen.findByRole("searchbox"), " TELV");

    expect(screen.getAllByRole("button", { name: /West Quay/ })).toHaveLength(1);
  });

  test("an event is added at its session's times", async () => {
    const event = createEvent({ title: "Jazz", venueId: restaurant.id });
    const state = { events: [event], eventSessions: [createEventSession({ eventId: event.id })] };
    const { server } = await renderPlan([], { state });

    await pressButton("Add a stop");
    await selectTab("Events");
    await pressButton(/^Jazz/);
    await savePlan();

    expect(listSavedItems(server)).toEqual(["Jazz 21:00–22:30"]);
  });

  test("one tap adds all of the day's bookings", async () => {
    const slots = [{ time: "12:00" }, { time: "19:30" }, { date: "2027-06-13" }];
    const bookings = slots.map(slot => createTableBooking(restaurant, createTableSlot(slot)));
    const { server } = await renderPlan([], { state: { bookings } });

    await pressButton("Add all");
    await savePlan();

    expect(listSavedItems(server)).toEqual(["Forno Blu 12:00–14:00", "Forno Blu 19:30–21:30"]);
  });
});

describe("reordering and removing", () => {
  const items = [createVisit(shop, "10:00", "11:00"), createVisit(cafe, "14:00", "14:30")];

  test("an accessibility action reorders and re-times", async () => {
    const { server } = await renderPlan(items);

    await runStopAction(/^Telve/, "moveEarlier");
    await savePlan();

    expect(listSavedItems(server)).toEqual(["Telve 10:00–10:30", "Keten 14:00–15:00"]);
  });

  test("dropping a dragged stop reorders and re-times", async () => {
    await renderPlan(items);

    await fireEventAsync(await screen.findByRole("button", { name: /^Keten/ }), "reorder", {
      from: 0,
      to: 1,
    });

    expect(screen.getByRole("button", { name: /^Keten, 14:00–15:00/ })).toBeOnTheScreen();
  });

  test("undo restores a removed stop and leaves nothing to save", async () => {
    await renderPlan(items);
    await pressButton(/^Telve/);
    await pressButton("Remove from plan");

    await pressButton("Undo");

    expect(await screen.findByRole("button", { name: /^Telve, 14:00/ })).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Save plan" })).toBeNull();
  });
});

describe("saving", () => {
  test("a stale save is refused, and the next one has both devices' changes", async () => {
    const { server } = await renderEditedPlan();
    const remoteItems = [
      ...server.state.planDays[0].items,
      createVisit(restaurant, "19:00", "20:00"),
    ];
    server.state.planDays = [createPlanDay(remoteItems, { version: 2 })];

    await pressButton("Save plan");
    await screen.findByText(/changed on another device/);
    await savePlan();

    expect(listSavedItems(server)).toEqual(["Keten 10:00–11:00", "Forno Blu 19:00–20:00"]);
  });

  test("a failed save can be retried", async () => {
    const { server } = await renderEditedPlan();
    server.state.fault = { code: "internal_error", route: "PUT /plan" };
    await pressButton("Save plan");
    await screen.findByText(/Something went wrong on our side/);

    server.state.fault = null;
    await pressButton("Try again");

    await screen.findByText("Your plan is saved");
    expect(listSavedItems(server)).toEqual(["Keten 10:00–11:00"]);
  });

  test("saving is disabled offline", async () => {
    await renderEditedPlan();

    setNetwork("offline");

    expect(screen.getByRole("button", { name: "Save plan" })).toBeDisabled();
  });

  test("unsaved edits survive a restart", async () => {
    const { server, restartApp } = await renderEditedPlan();

    await restartApp({ path: "/plan" });
    await savePlan();

    expect(listSavedItems(server)).toEqual(["Keten 10:00–11:00"]);
  });
});

describe("leaving unsaved edits", () => {
  test("another tab asks first, and the visitor can keep editing", async () => {
    await renderEditedPlan();

    await selectTab("Home");
    await pressButton("Keep editing");

    expect(await screen.findByRole("tab", { name: "Plan" })).toBeSelected();
    expect(screen.getByRole("button", { name: "Save plan" })).toBeEnabled();
  });

  test("Android's back button asks first", async () => {
    const addEventListener = jest.spyOn(BackHandler, "addEventListener");
    await renderPlan([createVisit(cafe, "14:00", "14:30")]);
    const platform = jest.replaceProperty(Platform, "OS", "android");
    await runStopAction(/^Telve/, "remove");
    platform.restore();

    await act(async () => addEventListener.mock.lastCall[1]());

    expect(await screen.findByRole("heading", { name: "Discard your changes?" })).toBeOnTheScreen();
  });

  test("discarding opens the other tab", async () => {
    await renderEditedPlan();

    await selectTab("Bookings");
    await pressButton("Discard changes");

    expect(await screen.findByRole("tab", { name: "Bookings" })).toBeSelected();
  });

  test("discarding for another date restores the saved day", async () => {
    await renderEditedPlan();

    await selectRadio("Sunday 13 June");
    await pressButton("Discard changes");
    await screen.findByText("Nothing planned yet");
    await selectRadio(/^Saturday 12 June/);

    expect(await screen.findByRole("button", { name: /^Telve/ })).toBeOnTheScreen();
  });
});
