import { createTableBooking } from "@dev/mock-server/factories/bookings";
import { createPlanDay, createVisit } from "@dev/mock-server/factories/plan";
import { client } from "@meltem/api-client/client";
import { setNetwork } from "@test/device";
import { createFamilyCatalogue, createLunchSlot } from "@test/familyCatalogue";
import { completeSignIn, pressButton, selectRadio } from "@test/interactions";
import { renderApp } from "@test/renderApp";
import { listSavedItems } from "@test/renderPlan";
import { screen, waitFor } from "@testing-library/react-native";

const BOOK_ROUTE = "POST /plan/bookings";

/** Two adults and a child of 4. The first day is Pottery, Pizzeria, Pirates and Cruise. */
async function renderDays(options = {}) {
  const path = "/plan/suggest?date=2027-06-12";
  const app = await renderApp({ path, signedIn: true, state: createFamilyCatalogue(), ...options });
  await pressButton("Add a child");
  await pressButton(/child 1/i);
  await selectRadio("Age 4");
  await pressButton("Show me some days");
  await screen.findByRole("radio", { name: /^A bit of everything/ });
  return app;
}

async function bookDay() {
  await pressButton("Book this day");
  await screen.findByText(/Your day is booked/);
}

function listBookedTitles(server) {
  return server.state.bookings.map(booking => booking.title);
}

function createStateWithLunchBooking() {
  const catalogue = createFamilyCatalogue();
  const bistro = catalogue.venues.at(-1);
  return { ...catalogue, bookings: [createTableBooking(bistro, createLunchSlot(bistro, "12:00"))] };
}

describe("booking", () => {
  test("one request books the day and saves the plan, which then opens", async () => {
    const { server } = await renderDays();

    await bookDay();

    expect(server.getRequests(BOOK_ROUTE)).toHaveLength(1);
    expect(await screen.findAllByRole("button", { name: /, Booked$/ })).toHaveLength(4);
  });

  test("a children's session books only the child, with the age", async () => {
    const { server } = await renderDays();

    await bookDay();

    expect(server.state.bookings).toMatchObject([
      { title: "Pottery", guests: 1, children: 1, childAges: [4] },
      { title: "Pizzeria", guests: 3, children: 1, childAges: [] },
      { title: "Pirates", guests: 1, children: 1, childAges: [4] },
      { title: "Cruise", guests: 3, children: 1, childAges: [] },
    ]);
  });

  test("a retry after a lost response books nothing twice", async () => {
    const { server } = await renderDays();
    const planRequestCount = server.getRequests("GET /plan").length;
    const { interceptors } = client.getConfig().axios;
    const interceptorId = interceptors.response.use(response => {
      if (response.config.method === "post") throw new Error("The response was lost");
      return response;
    });
    await pressButton("Book this day");
    await waitFor(() =>
      expect(server.getRequests("GET /plan").length).toBeGreaterThan(planRequestCount),
    );
    interceptors.response.eject(interceptorId);

    await pressButton("Try again");

    await screen.findByText(/Your day is booked/);
    expect(listBookedTitles(server)).toEqual(["Pottery", "Pizzeria", "Pirates", "Cruise"]);
  });

  test("booking is disabled offline", async () => {
    await renderDays();

    setNetwork("offline");

    expect(screen.getByRole("button", { name: "Book this day" })).toBeDisabled();
  });
});

describe("changing the day", () => {
  test("another day can be chosen", async () => {
    const { server } = await renderDays();

    await selectRadio(/^Learn something new/);
    await bookDay();

    expect(listBookedTitles(server)).toEqual(["Baking", "Grill"]);
  });

  test("a swapped stop is booked instead", async () => {
    const { server } = await renderDays();

    await pressButton("Swap Pottery");
    await pressButton(/^Baking/);
    await bookDay();

    expect(listBookedTitles(server)).toEqual(["Baking", "Pizzeria", "Pirates", "Cruise"]);
  });

  test("a dropped stop is not booked", async () => {
    const { server } = await renderDays();

    await pressButton("Drop Pirates");
    await bookDay();

    expect(listBookedTitles(server)).toEqual(["Pottery", "Pizzeria", "Cruise"]);
  });

  test("undo brings a dropped stop back", async () => {
    await renderDays();
    await pressButton("Drop Pirates");

    await pressButton("Undo");

    expect(screen.getByRole("button", { name: /^Pirates, 14:00/ })).toBeOnTheScreen();
  });
});

describe("a stop that was just taken", () => {
  async function bookWithFullPizzeria() {
    const app = await renderDays();
    app.server.state.tableSlots[0].remainingCapacity = 0;
    await pressButton("Book this day");
    await screen.findByRole("heading", { name: "Pizzeria was just taken" });
    return app;
  }

  test("books nothing, and blocks the day until it is resolved", async () => {
    const { server } = await bookWithFullPizzeria();

    await pressButton("Close");

    expect(server.state.bookings).toEqual([]);
    expect(await screen.findByRole("button", { name: "Book this day" })).toBeDisabled();
  });

  test("gets a replacement while the other stops stay", async () => {
    const { server } = await bookWithFullPizzeria();

    await pressButton(/^Grill/);
    await bookDay();

    expect(listBookedTitles(server)).toEqual(["Pottery", "Grill", "Pirates", "Cruise"]);
  });
});

describe("what the visitor already has", () => {
  test("a guest's changes survive signing in", async () => {
    const { server } = await renderDays({ signedIn: false });
    await pressButton("Drop Pirates");

    await pressButton("Sign in to book");
    await completeSignIn();
    await bookDay();

    expect(listBookedTitles(server)).toEqual(["Pottery", "Pizzeria", "Cruise"]);
  });

  test("after signing in, the day is planned around the account's booking", async () => {
    const { server } = await renderDays({ signedIn: false, state: createStateWithLunchBooking() });

    await pressButton("Sign in to book");
    await completeSignIn();
    await bookDay();

    expect(listSavedItems(server)).toEqual([
      "Pottery 10:30–11:30",
      "Bistro 12:00–13:00",
      "Pirates 14:00–15:00",
      "Cruise 16:00–17:00",
    ]);
  });

  test("a stop added on another device is kept, and the days are suggested again", async () => {
    const { server } = await renderDays();
    server.state.planDays = [
      createPlanDay([createVisit(server.state.venues.at(-1), "12:00", "13:00")]),
    ];

    await pressButton("Book this day");
    await screen.findByText(/planned around what you already have/);
    await bookDay();

    expect(listSavedItems(server)).toContain("Bistro 12:00–13:00");
  });
});

test("too short a visit offers times that work", async () => {
  const path = "/plan/suggest/days?date=2027-06-12&startMinute=780&endMinute=990";
  await renderApp({ path, state: createFamilyCatalogue() });

  await pressButton("Try 12:00–17:30");

  expect(await screen.findByRole("radio", { name: /^Out on the water/ })).toBeChecked();
});
