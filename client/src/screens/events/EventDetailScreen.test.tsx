import { createEvent, createVenue } from "@dev/mock-server/factories/catalogue";
import { createSessionAt } from "@dev/mock-server/factories/events";
import { openLink, setNetwork, setNow } from "@test/device";
import { completeSignIn, findQrCode, pressButton, selectRadio } from "@test/interactions";
import { renderApp } from "@test/renderApp";
import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { Share } from "react-native";
import { addDays, createInstant } from "@/domain/time";

const venue = createVenue({ type: "attraction", name: "Amphitheatre" });
const event = createEvent({ venueId: venue.id, items: ["A cushion"] });
const path = `/events/${event.id}`;

function createSaturdaySession(remainingCapacity = 40, time = "21:00") {
  return createSessionAt(event, "2027-06-12", time, { remainingCapacity });
}

function renderEvent(eventSessions, { state, ...options } = {}) {
  return renderApp({
    path,
    signedIn: true,
    state: { venues: [venue], events: [event], eventSessions, ...state },
    ...options,
  });
}

function findSession(name) {
  return screen.findByRole("radio", { name });
}

test("acceptance check 5: a sold-out session shows Sold out and disables the button", async () => {
  await renderEvent([createSaturdaySession(0)]);

  expect(await findSession("Saturday 12 June, 21:00–22:30, Sold out")).toBeDisabled();
  expect(screen.getByRole("button", { name: "Sold out" })).toBeDisabled();
  expect(screen.queryByRole("button", { name: /^Reserve/ })).not.toBeOnTheScreen();
});

test("shows the description, the price note and what is included", async () => {
  await renderEvent([createSaturdaySession()]);

  expect(await screen.findByText(event.description)).toBeOnTheScreen();
  expect(screen.getByText(`Amphitheatre · ${event.priceNote}`)).toBeOnTheScreen();
  expect(screen.getByText("A cushion")).toBeOnTheScreen();
});

test("shares a link to the event", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  await renderEvent([]);

  await pressButton("Share");

  expect(share).toHaveBeenCalledWith({ message: expect.stringContaining(`events/${event.id}`) });
});

test("offers the selected session to the plan", async () => {
  await renderEvent([createSaturdaySession()]);

  await pressButton("Add to plan");

  expect(await screen.findByRole("heading", { name: "Add to plan" })).toBeOnTheScreen();
});

test("a link to a removed event says so", async () => {
  await renderApp({ path });

  expect(await screen.findByText("We couldn’t find that")).toBeOnTheScreen();
});

test("an event without sessions cannot be reserved", async () => {
  await renderEvent([]);

  expect(await screen.findByText("No upcoming dates")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: /^Reserve/ })).toBeDisabled();
});

test("Notify me on a sold-out session waits for the whole party", async () => {
  const session = createSaturdaySession(0);
  const { server } = await renderEvent([session]);

  await pressButton("Add an adult");
  await pressButton(/^Notify me/);

  await waitFor(() =>
    expect(server.getRequests("POST /waitlist")).toMatchObject([
      { body: { sessionId: session.id, quantity: 3 } },
    ]),
  );
});

test("a link that arrives while the screen is open selects its session with fresh capacity", async () => {
  const sessions = [createSaturdaySession(0, "18:00"), createSaturdaySession()];
  const { server } = await renderEvent(sessions);
  await findSession(/Sold out/);
  server.state.eventSessions[0].remainingCapacity = 2;

  openLink(`${path}?sessionId=${sessions[0].id}`);

  expect(await findSession(/18:00.*2 places left/)).toBeChecked();
});

describe("reserving", () => {
  test("sends the chosen session, party and note, and opens the ticket", async () => {
    const sessions = [createSaturdaySession(40, "18:00"), createSaturdaySession()];
    const { server } = await renderEvent(sessions);

    await selectRadio(/21:00/);
    await pressButton("Add a child");
    await fireEventAsync.changeText(screen.getByLabelText(/^Note/), " Aisle seats ");
    await pressButton("Reserve 3 places");

    expect(await findQrCode()).toBeOnTheScreen();
    expect(server.getRequests("POST /bookings")[0].body).toEqual({
      kind: "event",
      refId: sessions[1].id,
      guests: 3,
      children: 1,
      childAges: [],
      note: "Aisle seats",
    });
  });

  test("a guest keeps the selection through sign-in", async () => {
    const { server } = await renderEvent([createSaturdaySession()], { signedIn: false });

    await pressButton("Add an adult");
    await pressButton("Reserve 3 places");
    await completeSignIn();

    await findQrCode();
    expect(server.state.bookings).toMatchObject([{ guests: 3 }]);
  });

  test.each([
    { remainingCapacity: 40, expectedMax: 10 },
    { remainingCapacity: 3, expectedMax: 3 },
  ])(
    "with $remainingCapacity places left, the party stops at $expectedMax",
    async ({ remainingCapacity, expectedMax }) => {
      await renderEvent([createSaturdaySession(remainingCapacity)]);
      await findSession(/21:00/);

      expect(screen.getByRole("adjustable", { name: "Adults" })).toHaveAccessibilityValue({
        min: 1,
        max: expectedMax,
      });
    },
  );

  test("a party larger than the places left is told how many there are", async () => {
    await renderEvent([createSaturdaySession(1)]);

    expect(await screen.findByText("Only 1 place is left at this time")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Reserve 2 places" })).toBeDisabled();
  });

  test("a session that was just taken stays selected as sold out", async () => {
    const { server } = await renderEvent([
      createSaturdaySession(2, "18:00"),
      createSaturdaySession(),
    ]);
    await findSession(/18:00/);
    server.state.eventSessions[0].remainingCapacity = 0;

    await pressButton("Reserve 2 places");

    expect(await screen.findByRole("button", { name: "Sold out" })).toBeDisabled();
    expect(screen.getByText("Just taken, pick another")).toBeOnTheScreen();
  });

  test("a session that starts while it is selected is not replaced silently", async () => {
    await renderEvent([createSaturdaySession(40, "18:00"), createSaturdaySession()], {
      now: createInstant("2027-06-12", "17:59"),
    });
    await findSession(/18:00/);

    setNow(createInstant("2027-06-12", "18:00"));

    expect(await screen.findByText(/^That time is no longer available/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Reserve 2 places" })).toBeDisabled();
  });

  test("states the change deadline", async () => {
    await renderEvent([createSaturdaySession()]);

    expect(await screen.findByText(/until 21:00 on Friday 11 June/)).toBeOnTheScreen();
  });

  test("says beside the button when the deadline has already passed", async () => {
    await renderEvent([createSaturdaySession()], { now: createInstant("2027-06-11", "21:01") });

    expect(await screen.findByText(/change or cancel by phone only/)).toBeOnTheScreen();
  });
});

describe("with many sessions", () => {
  function createWeeklySessions() {
    return [0, 7, 14, 21, 28, 35].map(offset =>
      createSessionAt(event, addDays("2027-06-12", offset), "21:00"),
    );
  }

  test("a link opens the day of its session", async () => {
    const sessions = createWeeklySessions();
    await renderEvent(sessions, { path: `${path}?sessionId=${sessions[3].id}` });

    expect(await findSession(/21:00/)).toHaveAccessibleName(/^Saturday 3 July/);
  });

  test("a day picked in the calendar selects its session", async () => {
    await renderEvent(createWeeklySessions());

    await pressButton("Calendar");
    await pressButton("26 June 2027, has sessions");

    expect(await findSession(/^Saturday 26 June, 21:00/)).toBeChecked();
  });

  test("a day without sessions offers the next one that has some", async () => {
    await renderEvent(createWeeklySessions());

    await selectRadio("Monday 14 June");
    await pressButton("Go to 19 June");

    expect(await findSession(/^Saturday 19 June, 21:00/)).toBeChecked();
  });
});

describe("without live capacity", () => {
  test("offline, the saved dates show no places and cannot be reserved", async () => {
    const { restartApp } = await renderEvent([createSaturdaySession(4)]);
    await findSession(/4 places left/);

    await restartApp({ network: "offline" });

    expect(await findSession("Saturday 12 June, 21:00–22:30")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Reserve 2 places" })).toBeDisabled();
  });

  test("losing the connection hides the places left", async () => {
    await renderEvent([createSaturdaySession(4)]);
    await findSession(/4 places left/);

    setNetwork("offline");

    expect(await findSession("Saturday 12 June, 21:00–22:30")).toBeOnTheScreen();
  });

  test("a failed request can be retried", async () => {
    const { server, restartApp } = await renderEvent([createSaturdaySession(4)]);
    await findSession(/4 places left/);
    server.state.fault = { code: "internal_error", route: "GET /event-sessions" };
    await restartApp();
    await screen.findByText("We couldn’t check how many places are left.");
    server.state.fault = null;

    await pressButton("Try again");

    expect(await findSession(/4 places left/)).toBeOnTheScreen();
  });
});
