import { createHotel, createVenue } from "@dev/mock-server/factories/catalogue";
import {
  createMapEdge,
  createMapGraph,
  createMapNode,
  createPosition,
  getNodeLocation,
} from "@dev/mock-server/factories/map";
import { fireEventAsync, screen } from "@testing-library/react-native";

/** Sends the layout and ready events that a phone would, after which the map shows its pins. */
export async function loadMap() {
  const options = { includeHiddenElements: true };
  await fireEventAsync((await screen.findAllByTestId("site-map", options)).at(-1), "layout", {
    nativeEvent: { layout: { width: 390, height: 700 } },
  });
  await fireEventAsync((await screen.findAllByTestId("map-view", options)).at(-1), "mapReady");
}

/**
 * A hotel on level 1 and a restaurant on level 0, 60 m from the top and 50 m from the foot of three
 * connectors: a 20 m lift, 40 m of stairs and a 150 m ramp. Each connector's edge id is its kind.
 */
export function createTerraceSite(
  connectorKinds: ("lift" | "stairs" | "ramp")[] = ["lift", "stairs", "ramp"],
) {
  const hotelNode = createMapNode("hotel", -60, 0, { level: 1 });
  const restaurantNode = createMapNode("restaurant", 50, -15);
  const connectors = {
    lift: createMapEdge("top", "foot", 20, { id: "lift", kind: "lift", name: "Bazaar Lift" }),
    stairs: createMapEdge("top", "foot", 40, { id: "stairs", kind: "stairs", name: "Grand Steps" }),
    ramp: createMapEdge("top", "foot", 150, { id: "ramp", kind: "ramp", name: "Garden Ramp" }),
  };
  const mapGraph = createMapGraph({
    nodes: [
      hotelNode,
      createMapNode("top", 0, 0, { level: 1 }),
      createMapNode("foot", 0, -15),
      restaurantNode,
    ],
    edges: [
      createMapEdge("hotel", "top", 60, { name: "Terrace Street" }),
      ...connectorKinds.map(kind => connectors[kind]),
      createMapEdge("foot", "restaurant", 50, { name: "West Quay" }),
    ],
  });
  const hotel = createHotel(getNodeLocation(hotelNode));
  const restaurant = createVenue({
    ...getNodeLocation(restaurantNode),
    ...createPosition(50, -25),
  });
  return { hotel, restaurant, mapGraph, state: { mapGraph, venues: [hotel, restaurant] } };
}
