import { NavigationContainer } from "@react-navigation/native";
import { createTerraceSite, loadMap } from "@test/map";
import { renderWithProviders } from "@test/renderWithProviders";
import { screen, waitFor } from "@testing-library/react-native";
import { Polyline } from "react-native-maps";
import { StopsMap } from "./StopsMap";

async function renderStops(venues, state) {
  const stops = venues.map(venue => ({ venue, departsAt: "2027-06-10T09:00:00Z" }));
  await renderWithProviders(
    <NavigationContainer>
      <StopsMap stops={stops} />
    </NavigationContainer>,
    { state },
  );
  await loadMap();
}

describe("StopsMap", () => {
  test("draws the walking route between two stops", async () => {
    const { hotel, restaurant, mapGraph, state } = createTerraceSite();

    await renderStops([hotel, restaurant], state);

    await waitFor(() =>
      expect(screen.UNSAFE_getAllByType(Polyline).at(-1).props.coordinates).toEqual(
        mapGraph.nodes.map(node => ({ latitude: node.lat, longitude: node.lon })),
      ),
    );
  });

  test("puts both numbers on a venue that is visited twice", async () => {
    const { hotel, restaurant, state } = createTerraceSite();

    await renderStops([hotel, restaurant, hotel], state);

    expect(screen.getByText("1, 3", { includeHiddenElements: true })).toBeOnTheScreen();
  });
});
