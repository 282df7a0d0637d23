import { fillField, press, scrollPages } from "../support/actions";
import type { Translations } from "../support/translations";
import type { Scenario } from "./Scenario";

export function listMapScenarios({ arrival, directions, map }: Translations): Scenario[] {
  return [
    {
      name: "map",
      path: "/map",
      networkStates: true,
      largeText: true,
      states: {
        "search-sheet": [press(map.search.title)],
        "search-empty": [fillField(map.search.placeholder, "zeppelin")],
        "pin-sheet": [fillField(map.search.placeholder, "Sedef"), press("Sedef")],
      },
    },
    { name: "map-focus", path: "/map/focus?poiId={Keten}" },
    {
      name: "directions",
      path: "/directions?fromId={Meltem Palas}&toId={İskele Balık}",
      preferences: { stepFree: true },
      networkStates: true,
      largeText: true,
      states: { steps: [press(directions.expandSteps)] },
    },
    {
      name: "directions-no-route",
      path: "/directions?fromId={Keten}&toId={Mahzen}",
      preferences: { stepFree: true },
    },
    { name: "directions-no-start", path: "/directions?toId={Sedef}" },
    { name: "amenities-empty", path: "/amenities", emptyResource: "amenities" },
    { name: "amenities", path: "/amenities", networkStates: true, largeText: true },
    {
      name: "getting-here",
      path: "/getting-here",
      networkStates: true,
      states: {
        estimate: [
          press(arrival.typeAddress),
          fillField(arrival.address.label, "İzmir"),
          press(arrival.address.submit),
        ],
        options: [scrollPages(1)],
      },
    },
  ];
}
