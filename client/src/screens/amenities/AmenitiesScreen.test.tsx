import { createAmenity } from "@dev/mock-server/factories/catalogue";
import { createMapClosure, createPosition } from "@dev/mock-server/factories/map";
import { pressButton } from "@test/interactions";
import { createTerraceSite } from "@test/map";
import { renderApp } from "@test/renderApp";
import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";

const amenities = [
  createAmenity({ kind: "toilets", title: "Quay toilets", mapNodeId: "restaurant", note: "" }),
  createAmenity({ kind: "toilets", title: "Terrace toilets", mapNodeId: "top", note: "" }),
  createAmenity({
    kind: "atm",
    title: "Cash machine",
    locationName: "Upper Terrace",
    level: 1,
    hours: "24 hours",
    note: "",
  }),
];
const atFootOfStairs = { position: createPosition(0, -15) };

function renderAmenities({
  path = "/amenities?kind=toilets",
  connectorKinds = ["stairs", "ramp"],
  location = atFootOfStairs,
} = {}) {
  return renderApp({
    path,
    state: { ...createTerraceSite(connectorKinds).state, amenities },
    location,
  });
}

async function pressControl(role, name) {
  await fireEventAsync.press(await screen.findByRole(role, { name }));
}

/** The title and the walk of each toilet, in list order. */
function listToiletWalks() {
  return screen
    .getAllByRole("button", { name: /^\w+ toilets, / })
    .map(card => card.props.accessibilityLabel.split(", ").slice(0, 2).join(", "));
}

describe("AmenitiesScreen", () => {
  test("lists each amenity with its location and hours", async () => {
    await renderAmenities({ path: "/amenities" });

    expect(
      await screen.findByRole("button", {
        name: "Cash machine, Upper Terrace · Level 1, 24 hours",
      }),
    ).toBeOnTheScreen();
  });

  test.each([
    ["lift", "Temporarily closed, Repairs · Until further notice"],
    ["stairs", "24 hours, Takes a buggy."],
  ])("with the %s closed, describes the lift as %s", async (edgeId, expectedText) => {
    const { mapGraph } = createTerraceSite();
    mapGraph.closures = [createMapClosure(edgeId, { reason: "Repairs" })];
    const lift = createAmenity({
      kind: "stepfree",
      mapNodeId: "foot",
      hours: "24 hours",
      note: "Takes a buggy.",
    });
    await renderApp({ path: "/amenities", state: { mapGraph, amenities: [lift] } });

    expect(await screen.findByRole("button", { name: new RegExp(expectedText) })).toBeOnTheScreen();
  });

  test("says that admission is free and pets are welcome", async () => {
    await renderAmenities();

    expect(await screen.findByText("Admission is free")).toBeOnTheScreen();
    expect(screen.getByText("Pets are welcome")).toBeOnTheScreen();
  });

  test("filters by kind", async () => {
    await renderAmenities({ path: "/amenities" });

    await pressControl("checkbox", "ATM");

    expect(screen.getByText("Cash machine")).toBeOnTheScreen();
    expect(screen.queryByText("Quay toilets")).toBeNull();
  });

  test("shows a tapped amenity on the map", async () => {
    await renderAmenities();

    await pressButton(/^Quay toilets, /);

    expect(await screen.findByRole("heading", { name: "Quay toilets" })).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Search the map" })).toBeOnTheScreen();
  });

  test("sorts by walking distance for Nearest", async () => {
    await renderAmenities();

    await pressControl("checkbox", "Nearest");

    await waitFor(() =>
      expect(listToiletWalks()).toEqual([
        "Terrace toilets, 1 min · 40 m",
        "Quay toilets, 1 min · 50 m",
      ]),
    );
  });

  test("measures along step-free routes when step-free is on", async () => {
    await renderAmenities();
    await pressControl("checkbox", "Nearest");

    await pressControl("switch", "Step-free");

    await waitFor(() =>
      expect(listToiletWalks()).toEqual([
        "Quay toilets, 1 min · 50 m",
        "Terrace toilets, 2 min · 150 m",
      ]),
    );
  });

  test("lists an amenity without a step-free route last", async () => {
    await renderAmenities({ connectorKinds: ["stairs"] });
    await pressControl("checkbox", "Nearest");

    await pressControl("switch", "Step-free");

    await waitFor(() => expect(listToiletWalks()[1]).toBe("Terrace toilets, No step-free route"));
  });

  test("measures from a chosen venue when location is denied", async () => {
    await renderAmenities({ location: { permission: "denied" } });
    await pressControl("checkbox", "Nearest");

    await pressButton("Walking from, Choose a starting point");
    await pressButton(/^Meltem Palas, Hotel/);

    await waitFor(() => expect(listToiletWalks()[0]).toBe("Terrace toilets, 1 min · 60 m"));
  });

  test("says that nothing is listed on an unseeded server", async () => {
    await renderApp({ path: "/amenities" });

    expect(await screen.findByText("Nothing listed yet")).toBeOnTheScreen();
  });
});
