import { createAmenity, createDestination } from "@dev/mock-server/factories/catalogue";
import { createPosition } from "@dev/mock-server/factories/map";
import { pressButton, selectRadio } from "@test/interactions";
import { renderApp } from "@test/renderApp";
import { fireEventAsync, screen } from "@testing-library/react-native";
import { Linking, Platform } from "react-native";

const destination = createDestination({
  ...createPosition(0, 0),
  origins: [
    { name: "Bodrum", ...createPosition(0, 15_000), roadDistanceKm: 20, drivingMinutes: 30 },
    { name: "Muğla", ...createPosition(0, 100_000), roadDistanceKm: 128, drivingMinutes: 115 },
  ],
  arrivalOptions: [
    { kind: "sea", title: "By sea", text: "Sea taxis call at the pier." },
    { kind: "parking", title: "Parking", text: "Two hours are free." },
  ],
});
const carPark = createAmenity({ kind: "parking", title: "Main car park" });

function renderGettingHere(location = {}) {
  return renderApp({
    path: "/getting-here",
    state: { destination, amenities: [carPark] },
    location,
  });
}

async function submitAddress(address: string) {
  await fireEventAsync.changeText(await screen.findByLabelText("Starting address"), address);
  await pressButton("Show driving time");
}

describe("GettingHereScreen", () => {
  test("describes each way to arrive", async () => {
    await renderGettingHere();

    expect(await screen.findByText("Sea taxis call at the pier.")).toBeOnTheScreen();
    expect(screen.getByText("Two hours are free.")).toBeOnTheScreen();
  });

  test("shows a car park on the map", async () => {
    await renderGettingHere();

    await pressButton("Show Main car park on the map");

    expect(await screen.findByRole("heading", { name: "Main car park" })).toBeOnTheScreen();
  });

  test("estimates the drive from the visitor's location", async () => {
    await renderGettingHere({ position: createPosition(0, 30_000) });

    await pressButton("Route from my location");

    expect(await screen.findByText("About 1 h")).toBeOnTheScreen();
    expect(screen.getByText(/^About 40 km by road/)).toBeOnTheScreen();
  });

  test("labels the distance as a straight line far from every origin", async () => {
    await renderGettingHere({ position: createPosition(0, -300_000) });

    await pressButton("Route from my location");

    expect(await screen.findByText("300 km in a straight line")).toBeOnTheScreen();
  });

  test("estimates from a typed address when permission is denied", async () => {
    await renderGettingHere({ promptResponse: "denied" });
    await pressButton("Route from my location");

    await submitAddress("MUGLA");

    expect(await screen.findByText("About 1 h 55 min")).toBeOnTheScreen();
  });

  test("uses the phone's geocoder for an address that names no origin", async () => {
    await renderGettingHere({
      permission: "granted",
      addresses: { Torba: createPosition(0, 30_000) },
    });
    await pressButton("Type an address");

    await submitAddress(" Torba ");

    expect(await screen.findByText("About 1 h")).toBeOnTheScreen();
  });

  test("lets the visitor choose when an address names two origins", async () => {
    await renderGettingHere();
    await pressButton("Type an address");
    await submitAddress("Bodrum, Muğla");

    await selectRadio("Bodrum");

    expect(await screen.findByText("About 30 min")).toBeOnTheScreen();
  });

  test("keeps an unknown address and says that it wasn't found", async () => {
    await renderGettingHere();
    await pressButton("Type an address");

    await submitAddress("Atlantis");

    expect(await screen.findByText(/^We couldn’t find that address/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue("Atlantis")).toBeOnTheScreen();
  });

  test("opens driving directions in the platform's maps app", async () => {
    await renderGettingHere();

    await pressButton("Open in Maps");

    expect(Linking.openURL).toHaveBeenCalledWith(
      Platform.select({
        ios: "https://maps.apple.com/?daddr=37.03,27.42&dirflg=d",
        android:
          "https://www.google.com/maps/dir/?api=1&destination=37.03,27.42&travelmode=driving",
      }),
    );
  });

  test("says that there is no information on an unseeded server", async () => {
    await renderApp({
      path: "/getting-here",
      state: { destination: createDestination({ lat: null, lon: null }) },
    });

    expect(await screen.findByText("No travel information yet")).toBeOnTheScreen();
  });
});
