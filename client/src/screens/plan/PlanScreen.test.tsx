import { createTableSlot } from "@dev/mock-server/factories/availability";
import { createTableBooking } from "@dev/mock-server/factories/bookings";
import { createPlanDay, createVisit } from "@dev/mock-server/factories/plan";
import { pressButton, selectTab } from "@test/interactions";
import { createTerraceSite, loadMap } from "@test/map";
import { cafe, renderPlan, restaurant, shop } from "@test/renderPlan";
import { fireEventAsync, screen } from "@testing-library/react-native";
import { Share } from "react-native";
import { createBookingItem } from "@/domain/plan/items";
import { createInstant } from "@/domain/time";

const visits = [createVisit(shop, "10:00", "11:00"), createVisit(cafe, "14:00", "14:30")];

/** The walk takes 2 minutes by the stairs and 4 by the ramp. */
function renderWalk(secondStart: string) {
  const site = createTerraceSite(["stairs", "ramp"]);
  const items = [
    createVisit(site.hotel, "12:00", "13:00"),
    createVisit(site.restaurant, secondStart, "15:00"),
  ];
  return renderPlan(items, { state: site.state });
}

/** The plan was saved with a 19:30 dinner, which has since got `slot` and `status`. */
function renderChangedDinner({ slot = {}, status = "confirmed" }) {
  const dinner = createTableBooking(restaurant, createTableSlot());
  const bookings = [
    createTableBooking(restaurant, createTableSlot(slot), { id: dinner.id, status }),
  ];
  return renderPlan([...visits, createBookingItem(dinner)], { state: { bookings } });
}

describe("states", () => {
  test("a guest is asked to sign in", async () => {
    await renderPlan([], { signedIn: false });

    await pressButton("Sign in");

    expect(await screen.findByText("Sign in to plan your day")).toBeOnTheScreen();
  });

  test("an empty day offers a suggestion for its date", async () => {
    await renderPlan([]);

    await pressButton("Suggest a day");

    await screen.findByRole("button", { name: "Show me some days" });
    expect(screen.getByRole("radio", { name: "Saturday 12 June" })).toBeChecked();
  });

  test("a failed load can be retried", async () => {
    const fault = { code: "internal_error", route: "GET /plan" };
    const { server } = await renderPlan(visits, { state: { fault } });
    await screen.findByText("This didn’t load");

    server.state.fault = null;
    await pressButton("Try again");

    expect(await screen.findByRole("button", { name: /^Keten/ })).toBeOnTheScreen();
  });

  test("the plan is readable after an offline launch", async () => {
    const { restartApp } = await renderPlan(visits);
    await screen.findByRole("button", { name: /^Keten/ });

    await restartApp({ network: "offline" });

    expect(await screen.findByRole("button", { name: /^Keten/ })).toBeOnTheScreen();
    expect(screen.getByText("You’re offline. This is your saved plan.")).toBeOnTheScreen();
  });

  test("without a valid date it opens the next planned day, which is marked", async () => {
    await renderPlan(visits, { path: "/plan?date=soon" });

    expect(await screen.findByRole("radio", { name: "Saturday 12 June, has plans" })).toBeChecked();
  });

  test("the stop in progress is marked on the day itself", async () => {
    await renderPlan(visits, { now: createInstant("2027-06-12", "14:10") });

    expect(await screen.findByText("Now")).toBeOnTheScreen();
  });
});

describe("walks", () => {
  test("too short a gap is a warning", async () => {
    await renderWalk("13:01");

    expect(await screen.findByText("2 min walk, but only 1 min between stops")).toBeOnTheScreen();
  });

  test("a walk opens its directions, whose step-free switch re-times it", async () => {
    await renderWalk("14:00");
    await pressButton("2 min walk, directions to İskele Balık");

    await fireEventAsync.press(await screen.findByRole("switch", { name: "Step-free" }));
    await pressButton("Back");

    expect(await screen.findByText("4 min walk · step-free")).toBeOnTheScreen();
  });

  test("the map numbers the stops", async () => {
    await renderWalk("14:00");

    await pressButton("Show the day on the map");
    await loadMap();

    expect(screen.getByRole("button", { name: "2. İskele Balık, 14:00–15:00" })).toBeOnTheScreen();
  });

  test("the day is shared as text", async () => {
    const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
    await renderWalk("14:00");
    await screen.findByText("2 min walk");

    await pressButton("Share");

    expect(share.mock.calls[0][0].message.split("\n")).toEqual([
      "My day at Meltem, Saturday 12 June",
      "",
      "12:00–13:00 Meltem Palas · West Quay",
      "  2 min walk",
      "14:00–15:00 İskele Balık · West Quay",
    ]);
  });
});

test("a stop at a venue that has left the catalogue is flagged", async () => {
  await renderPlan(visits, { state: { venues: [cafe] } });

  expect(await screen.findByText(/^This place is no longer in the guide/)).toBeOnTheScreen();
});

describe("changed bookings", () => {
  test("a cancelled booking is flagged and can be removed", async () => {
    await renderChangedDinner({ status: "cancelled" });
    await screen.findByText("This booking was cancelled.");

    await pressButton("Remove from plan");

    expect(screen.queryByRole("button", { name: /^Forno Blu/ })).toBeNull();
  });

  test("a booking that moved onto another item names both", async () => {
    await renderChangedDinner({ slot: { time: "13:00" } });

    expect(await screen.findByRole("alert")).toHaveTextContent(
      /A booking has moved.*Forno Blu \(13:00–15:00\) overlaps Telve/,
    );
  });

  test("a booking that moved to another day names its new date", async () => {
    await renderChangedDinner({ slot: { date: "2027-06-13" } });

    expect(await screen.findByRole("alert")).toHaveTextContent(/moved to Sun 13 June, 19:30/);
  });
});

test("returning to the tab shows a change that was made on the server", async () => {
  const { server } = await renderPlan(visits);
  await screen.findByRole("button", { name: /^Keten/ });
  await selectTab("Bookings");
  server.state.planDays = [
    createPlanDay([createVisit(restaurant, "19:00", "20:00")], { version: 2 }),
  ];

  await selectTab("Plan");

  expect(await screen.findByRole("button", { name: /^Forno Blu/ })).toBeOnTheScreen();
});
