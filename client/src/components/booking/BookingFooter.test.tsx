import { createAccount } from "@dev/mock-server/factories/account";
import { createBooking } from "@dev/mock-server/factories/bookings";
import { setNetwork } from "@test/device";
import { completeSignIn, findQrCode, pressButton, selectRadio } from "@test/interactions";
import { renderTableBooking } from "@test/renderTableBooking";
import { fireEventAsync, screen } from "@testing-library/react-native";
import { notificationAsync } from "expo-haptics";
import { createInstant } from "@/domain/time";

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  notificationAsync: jest.fn(),
}));

const NOTE_LABEL = "Note for the restaurant (optional)";
const SERVER_FAULT = { code: "internal_error", route: "POST /bookings" } as const;

async function renderSelection(options: Parameters<typeof renderTableBooking>[0] = {}) {
  const app = await renderTableBooking({
    slots: [{ time: "19:30" }, { time: "20:00" }],
    ...options,
  });
  await selectRadio("19:30");
  return app;
}

function listIdempotencyKeys(server) {
  return server.getRequests("POST /bookings").map(({ headers }) => headers["idempotency-key"]);
}

describe("a confirmed booking", () => {
  test("gives a haptic tap and opens its ticket", async () => {
    await renderSelection();

    await pressButton("Confirm");

    expect(await findQrCode()).toBeOnTheScreen();
    expect(notificationAsync).toHaveBeenCalledWith("success");
  });

  test("goes back to the tabs, not to the form", async () => {
    await renderSelection();
    await pressButton("Confirm");
    await findQrCode();

    await pressButton("Back");

    expect(await screen.findByRole("tab", { name: "Home" })).toBeOnTheScreen();
  });

  test("is listed and opens offline, even if no refresh ever succeeded", async () => {
    const fault = { code: "internal_error", route: "GET /bookings" } as const;
    const { restartApp } = await renderSelection({ state: { fault } });
    await pressButton("Confirm");
    await findQrCode();

    await restartApp({ path: "/bookings", network: "offline" });
    await pressButton(/^İskele Balık, Table/);

    expect(await findQrCode()).toBeOnTheScreen();
  });
});

describe("a guest", () => {
  test("is asked to sign in, and then gets the booking that they chose", async () => {
    await renderSelection({ signedIn: false });

    await pressButton("Confirm");
    await completeSignIn();

    expect(await screen.findByLabelText("Time, 19:30")).toBeOnTheScreen();
  });

  test("who leaves sign-in returns to the same selection, with nothing sent", async () => {
    const { server } = await renderSelection({ signedIn: false });

    await pressButton("Confirm");
    await pressButton("Keep browsing");

    expect(await screen.findByRole("radio", { name: "19:30" })).toBeChecked();
    expect(server.getRequests("POST /bookings")).toEqual([]);
  });
});

describe("the first booking", () => {
  async function openNamePrompt() {
    const app = await renderSelection({ state: { accounts: [createAccount({ name: "" })] } });
    await pressButton("Confirm");
    await screen.findByRole("heading", { name: "Who is the booking for?" });
    return app;
  }

  async function submitProfile(name: string, phone: string) {
    await fireEventAsync.changeText(screen.getByLabelText("Full name"), name);
    await fireEventAsync.changeText(screen.getByLabelText("Phone (optional)"), phone);
    await pressButton("Save and confirm");
  }

  test("asks for a name, needs no phone number, and then books", async () => {
    const { server } = await openNamePrompt();

    await submitProfile(" Ada Yılmaz ", "");

    await findQrCode();
    expect(server.state.accounts).toMatchObject([{ name: "Ada Yılmaz", phone: null }]);
  });

  test("refuses a blank name", async () => {
    const { server } = await openNamePrompt();

    await submitProfile("  ", "");

    expect(await screen.findByText(/^Enter your name/)).toBeOnTheScreen();
    expect(server.getRequests("PATCH /account")).toEqual([]);
  });

  test("refuses an incomplete phone number", async () => {
    const { server } = await openNamePrompt();

    await submitProfile("Ada Yılmaz", "0532 00");

    expect(await screen.findByText(/^Check the number/)).toBeOnTheScreen();
    expect(server.state.bookings).toEqual([]);
  });
});

describe("after a failure", () => {
  test("a retry sends the same idempotency key", async () => {
    const { server } = await renderSelection({ state: { fault: SERVER_FAULT } });
    await pressButton("Confirm");
    await screen.findByRole("button", { name: "Try again" });
    server.state.fault = null;

    await pressButton("Try again");

    await findQrCode();
    const [firstKey, secondKey] = listIdempotencyKeys(server);
    expect(secondKey).toBe(firstKey);
  });

  test("another selection gets a new idempotency key", async () => {
    const { server } = await renderSelection({ state: { fault: SERVER_FAULT } });
    await pressButton("Confirm");
    await screen.findByRole("button", { name: "Try again" });
    server.state.fault = null;

    await selectRadio("20:00");
    await pressButton("Confirm");

    await findQrCode();
    expect(new Set(listIdempotencyKeys(server)).size).toBe(2);
  });

  test("a booking that the server made regardless is pointed out", async () => {
    const { server, tableSlots } = await renderSelection({ state: { fault: SERVER_FAULT } });
    server.state.bookings.push(createBooking({ refId: tableSlots[0].id }));

    await pressButton("Confirm");

    expect(await screen.findByText(/^You’ve already booked this/)).toBeOnTheScreen();
  });

  test("the conflict notice stays until another time is picked", async () => {
    const { tableSlots } = await renderSelection();
    tableSlots[0].remainingCapacity = 0;
    await pressButton("Confirm");
    await screen.findByText("Pick another time");
    expect(screen.getByText("Just taken, pick another")).toBeOnTheScreen();

    await selectRadio("20:00");

    expect(screen.queryByText("Just taken, pick another")).not.toBeOnTheScreen();
  });
});

describe("the button", () => {
  test("ignores taps while the request is pending", async () => {
    const fault = { code: "timeout", route: "POST /bookings" } as const;
    await renderSelection({ state: { fault } });

    await pressButton("Confirm");

    expect(await screen.findByRole("button", { name: "Confirm", busy: true })).toBeDisabled();
  });

  test("is disabled offline, with the reason", async () => {
    await renderSelection();

    setNetwork("offline");

    expect(await screen.findByText("You’re offline. Reconnect to continue.")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Confirm" })).toBeDisabled();
  });

  test("is enabled, with no offline banner, while reachability is still unknown", async () => {
    await renderSelection({ network: "reachabilityUnknown" });

    expect(screen.getByRole("button", { name: "Confirm" })).toBeEnabled();
    expect(screen.queryByText(/offline/)).not.toBeOnTheScreen();
  });

  test("is disabled while the note is too long", async () => {
    await renderSelection();

    await fireEventAsync.changeText(screen.getByLabelText(NOTE_LABEL), "a".repeat(301));

    expect(screen.getByText("This note is too long. Please shorten it.")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Confirm" })).toBeDisabled();
  });
});

test.each([
  ["2027-06-10", "12:00", /Change or cancel until 17:30 on Saturday 12 June/],
  ["2027-06-12", "17:30", /Change or cancel until 17:30 today/],
  ["2027-06-12", "17:31", /The deadline for changes has already passed/],
])("on %s at %s the confirm step says %s", async (date, time, expectedText) => {
  await renderSelection({ now: createInstant(date, time) });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
