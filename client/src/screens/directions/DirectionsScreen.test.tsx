import { createDestination } from "@dev/mock-server/factories/catalogue";
import { createMapClosure, createMapGraph, createPosition } from "@dev/mock-server/factories/map";
import { setNow } from "@test/device";
import { pressButton } from "@test/interactions";
import { emitPosition } from "@test/location";
import { createTerraceSite, loadMap } from "@test/map";
import { renderApp } from "@test/renderApp";
import { fireEventAsync, screen } from "@testing-library/react-native";
import { requestForegroundPermissionsAsync } from "expo-location";
import { Linking } from "react-native";
import { Polyline } from "react-native-maps";

function renderHotelToRestaurant({ hotel, restaurant, state }, options = {}) {
  const path = `/directions?fromId=${hotel.id}&toId=${restaurant.id}`;
  return renderApp({ path, ...options, state: { ...state, ...options.state } });
}

function renderFromLocation(location) {
  const { restaurant, state } = createTerraceSite();
  return renderApp({ path: `/directions?toId=${restaurant.id}`, state, location });
}

async function toggleStepFree() {
  await fireEventAsync.press(await screen.findByRole("switch", { name: "Step-free" }));
}

async function findStepLabels(name = /^Step \d/) {
  const steps = await screen.findAllByRole("button", { name });
  return steps.map(step => step.props.accessibilityLabel);
}

describe("a route between two venues", () => {
  test("shows the distance and the minutes, rounded up", async () => {
    await renderHotelToRestaurant(createTerraceSite());

    expect(await screen.findByText("130 m")).toBeOnTheScreen();
    expect(screen.getByText("2 min")).toBeOnTheScreen();
  });

  test("lists numbered steps for a screen reader", async () => {
    await renderHotelToRestaurant(createTerraceSite());

    expect(await findStepLabels()).toEqual([
      "Step 1 of 4, Walk east along Terrace Street, 60 m · Level 1",
      "Step 2 of 4, Take the lift down to ground level, Bazaar Lift",
      "Step 3 of 4, Walk east along West Quay, 50 m",
      "Step 4 of 4, Arrive at İskele Balık, İskele Balık is on your right",
    ]);
  });

  test("reverses turns, sides and levels after a swap", async () => {
    await renderHotelToRestaurant(createTerraceSite(["stairs"]));

    await pressButton("Swap start and destination");

    expect(await findStepLabels()).toEqual([
      "Step 1 of 4, Walk west along West Quay, 50 m, İskele Balık is on your left",
      "Step 2 of 4, Turn right and take the stairs up to level 1, Grand Steps · 40 m",
      "Step 3 of 4, Turn left onto Terrace Street, 60 m",
      "Step 4 of 4, Arrive at Meltem Palas",
    ]);
  });

  test("words the steps in Turkish", async () => {
    await renderHotelToRestaurant(createTerraceSite(["ramp"]), { deviceLanguages: ["tr"] });

    expect(await screen.findByText("Sağa dönün ve rampadan zemin kata inin")).toBeOnTheScreen();
  });

  test("highlights a tapped step in the list and on the map", async () => {
    const site = createTerraceSite();
    await renderHotelToRestaurant(site);
    await loadMap();

    await pressButton(/^Step 3/);

    expect(screen.getByRole("button", { name: /^Step 3/ })).toBeSelected();
    expect(screen.UNSAFE_getAllByType(Polyline).at(-1).props.coordinates).toEqual(
      site.mapGraph.nodes.slice(2).map(node => ({ latitude: node.lat, longitude: node.lon })),
    );
  });

  test("says so when the start is the destination", async () => {
    await renderHotelToRestaurant(createTerraceSite());

    await pressButton("From, Meltem Palas");
    await pressButton(/^İskele Balık, Restaurant/);

    expect(await screen.findByText("You’re already there")).toBeOnTheScreen();
  });

  test("asks for another destination when a link names a removed venue", async () => {
    await renderApp({ path: "/directions?toId=removed", state: createTerraceSite().state });

    expect(await screen.findByText("That place isn’t on the map")).toBeOnTheScreen();
  });

  test("refers to the information desk before a map has been imported", async () => {
    await renderHotelToRestaurant(createTerraceSite(), { state: { mapGraph: createMapGraph() } });

    expect(await screen.findByText(/^Directions aren’t available yet/)).toBeOnTheScreen();
  });
});

describe("step-free", () => {
  test("acceptance check 8: shows the no-route message when only stairs join two venues", async () => {
    await renderHotelToRestaurant(createTerraceSite(["stairs"]));

    await toggleStepFree();

    expect(
      await screen.findByText("No step-free route; contact information desk"),
    ).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /^Step 1/ })).toBeNull();
  });

  test("calls the information desk when there is no route", async () => {
    const destination = createDestination({ phone: "+902521234567" });
    await renderHotelToRestaurant(createTerraceSite(["stairs"]), { state: { destination } });
    await toggleStepFree();

    await pressButton("Call information desk");

    expect(Linking.openURL).toHaveBeenCalledWith("tel:+902521234567");
  });

  test("shows what the detour adds", async () => {
    await renderHotelToRestaurant(createTerraceSite(["stairs", "ramp"]));

    await toggleStepFree();

    expect(await screen.findByText("2 min longer than by the stairs")).toBeOnTheScreen();
  });

  test("is remembered after a restart", async () => {
    const { restartApp } = await renderHotelToRestaurant(createTerraceSite());
    await toggleStepFree();

    await restartApp();

    expect(await screen.findByRole("switch", { name: "Step-free" })).toBeChecked();
  });
});

describe("closures", () => {
  function createSiteWithClosedLift() {
    const site = createTerraceSite();
    site.mapGraph.closures = [
      createMapClosure("lift", { reason: "Maintenance", endsAt: "2027-06-10T15:00:00.000Z" }),
    ];
    return site;
  }

  test("reroutes around a closed lift and names it", async () => {
    await renderHotelToRestaurant(createSiteWithClosedLift());

    expect(await screen.findByText("Bazaar Lift closed, route changed")).toBeOnTheScreen();
    expect(screen.getByText("Maintenance · Until Thu 10 June, 18:00")).toBeOnTheScreen();
    expect(screen.getByText("Grand Steps · 40 m")).toBeOnTheScreen();
  });

  test("takes the ramp around a closed lift when step-free", async () => {
    await renderHotelToRestaurant(createSiteWithClosedLift());

    await toggleStepFree();

    expect(await screen.findByText("Garden Ramp · 150 m")).toBeOnTheScreen();
  });

  test("uses the lift again once its closure has ended", async () => {
    await renderHotelToRestaurant(createSiteWithClosedLift());
    await screen.findByText("Bazaar Lift closed, route changed");

    setNow("2027-06-10T15:00:00Z");

    expect(await screen.findByText("Take the lift down to ground level")).toBeOnTheScreen();
  });

  test("routes offline after a restart, and gives the age of the closure list", async () => {
    const { restartApp } = await renderHotelToRestaurant(createTerraceSite(), {
      now: "2027-06-10T09:00:00Z",
    });
    await screen.findByText("130 m");
    await restartApp({ network: "offline" });

    setNow("2027-06-10T12:00:00Z");

    expect(
      await screen.findByText("You’re offline. The closure list is 3 h old."),
    ).toBeOnTheScreen();
    expect(screen.getByText("130 m")).toBeOnTheScreen();
  });
});

describe("from the visitor's location", () => {
  const nearHotel = createPosition(-58, 3);

  test("does not ask for permission on opening", async () => {
    await renderFromLocation({ position: nearHotel });

    await screen.findByRole("button", { name: "Use my location", disabled: false });

    expect(requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });

  test("routes from the nearest path once permission is given", async () => {
    await renderFromLocation({ position: nearHotel });

    await pressButton("Use my location");

    expect(await screen.findByText("130 m")).toBeOnTheScreen();
  });

  test("drops the steps that the visitor has walked", async () => {
    await renderFromLocation({ permission: "granted", position: nearHotel });
    await screen.findByText("130 m");

    emitPosition(createPosition(2, -15));

    expect((await findStepLabels())[0]).toBe("Step 1 of 2, Walk east along West Quay, 50 m");
  });

  test("starts from a chosen venue when permission is denied", async () => {
    await renderFromLocation({ permission: "denied" });
    await screen.findByText("Location access is off");

    await pressButton("From, Choose a starting point");
    await pressButton(/^Meltem Palas, Hotel/);

    expect(await screen.findByText("130 m")).toBeOnTheScreen();
  });

  test("offers Getting here when off site", async () => {
    await renderFromLocation({ permission: "granted", position: createPosition(20_000, 0) });

    await pressButton("Getting here");

    expect(await screen.findByRole("heading", { name: "Getting here" })).toBeOnTheScreen();
  });

  test("says so when location services are off", async () => {
    await renderFromLocation({ permission: "granted" });

    expect(await screen.findByText("We couldn’t find your location")).toBeOnTheScreen();
  });
});
