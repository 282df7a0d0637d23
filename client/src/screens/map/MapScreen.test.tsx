import { createAmenity, createHotel, createVenue } from "@dev/mock-server/factories/catalogue";
import { createMapClosure, createPosition } from "@dev/mock-server/factories/map";
import { openLink } from "@test/device";
import { pressButton, selectRadio } from "@test/interactions";
import { createTerraceSite, loadMap } from "@test/map";
import { renderApp } from "@test/renderApp";
import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { requestForegroundPermissionsAsync } from "expo-location";
import MapView from "react-native-maps";

const hotel = createHotel(createPosition(0, 0));
const restaurant = createVenue(createPosition(100, 0));
const toilets = createAmenity({
  kind: "toilets",
  title: "Quay toilets",
  ...createPosition(0, 150),
});
const state = { venues: [hotel, restaurant], amenities: [toilets] };

async function renderMap(options = {}) {
  const app = await renderApp({ path: "/map", state, ...options });
  await loadMap();
  return app;
}

async function pressPin(name: string) {
  await fireEventAsync.press(screen.getByRole("button", { name }), { stopPropagation: jest.fn() });
}

describe("MapScreen", () => {
  test("opens directions from a pin's sheet", async () => {
    await renderMap();

    await pressPin("İskele Balık");
    await pressButton("Directions");

    expect(await screen.findByRole("button", { name: "To, İskele Balık" })).toBeOnTheScreen();
  });

  test("opens a venue's details from its pin's sheet", async () => {
    await renderMap();

    await pressPin("İskele Balık");
    await pressButton("Details");

    expect(await screen.findByText(restaurant.description)).toBeOnTheScreen();
  });

  test("closes the sheet on a tap beside the pins", async () => {
    await renderMap();
    await pressPin("İskele Balık");

    await fireEventAsync.press(screen.getByTestId("map-view"), {
      nativeEvent: { action: "press" },
    });

    expect(screen.queryByRole("button", { name: "Details" })).toBeNull();
  });

  test("shows only the pins of the chosen category", async () => {
    await renderMap();

    await selectRadio("Stay");

    expect(screen.getByRole("button", { name: "Meltem Palas" })).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "İskele Balık" })).toBeNull();
  });

  test("selects an amenity found by a synonym", async () => {
    await renderMap();
    await pressButton("Search the map");

    await fireEventAsync.changeText(await screen.findByRole("searchbox"), "WC");
    await pressButton(/^Quay toilets, Toilets/);

    expect(await screen.findByRole("heading", { name: "Quay toilets" })).toBeOnTheScreen();
  });

  test("says when a search matches nothing", async () => {
    await renderMap();
    await pressButton("Search the map");

    await fireEventAsync.changeText(await screen.findByRole("searchbox"), "zzz");

    expect(await screen.findByText("Nothing matches")).toBeOnTheScreen();
  });

  test("selects the pin named by a link while the tab is open", async () => {
    await renderMap();

    openLink(`/map?poiId=${toilets.id}`);

    expect(await screen.findByRole("heading", { name: "Quay toilets" })).toBeOnTheScreen();
  });

  test("shows a labelled point from a link", async () => {
    await renderMap({ path: "/map?lat=37.04&lon=27.43&label=Windmills" });

    expect(await screen.findByRole("heading", { name: "Windmills" })).toBeOnTheScreen();
  });

  test("ignores a point with invalid coordinates", async () => {
    await renderMap({ path: "/map?lat=north&lon=27.43&label=Windmills" });

    expect(screen.queryByRole("heading", { name: "Windmills" })).toBeNull();
  });

  test("does not ask for location permission on opening", async () => {
    await renderMap();

    expect(requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });

  test("centres on the visitor after My location", async () => {
    const animateToRegion = jest.spyOn(MapView.prototype, "animateToRegion");
    const position = createPosition(-80, 0);
    await renderMap({ location: { position } });

    await pressButton("My location");

    await waitFor(() => expect(animateToRegion.mock.lastCall?.[0].longitude).toBe(position.lon));
  });

  test("offers the phone's settings once location is denied", async () => {
    await renderMap({ location: { promptResponse: "denied" } });

    await pressButton("My location");

    expect(await screen.findByRole("button", { name: "Open settings" })).toBeOnTheScreen();
  });

  test("shows cached pins under a banner when offline", async () => {
    const { restartApp } = await renderMap();

    await restartApp({ network: "offline" });
    await loadMap();

    expect(screen.getByText("You’re offline. Showing saved information.")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "İskele Balık" })).toBeOnTheScreen();
  });

  test("retries every failed request with one tap", async () => {
    const { server } = await renderApp({
      path: "/map",
      state: { ...state, fault: { code: "internal_error" } },
    });
    await screen.findByText("This didn’t load");
    server.state.fault = null;

    await pressButton("Try again");

    expect(await screen.findByRole("button", { name: "Search the map" })).toBeOnTheScreen();
  });

  test("names a closed lift", async () => {
    const { mapGraph } = createTerraceSite();
    mapGraph.closures = [createMapClosure("lift")];

    await renderMap({ state: { ...state, mapGraph } });

    expect(screen.getByText("Closed for now: Bazaar Lift")).toBeOnTheScreen();
  });

  test("explains pins on a map whose paths were never imported", async () => {
    await renderMap();

    expect(screen.getByText("Paths and buildings aren’t on the map yet.")).toBeOnTheScreen();
  });

  test("says that the map isn't ready on an unseeded server", async () => {
    await renderApp({ path: "/map" });

    expect(await screen.findByText("The map isn’t ready yet")).toBeOnTheScreen();
  });
});
