import { expectAnnouncement, fillField, press, scrollPages } from "../support/actions";
import type { Translations } from "../support/translations";
import type { Scenario } from "./Scenario";

export function listDirectoryScenarios(text: Translations): Scenario[] {
  const { catalogue, common, explore, home, search, venue } = text;
  return [
    {
      name: "home",
      path: "/",
      networkStates: true,
      largeText: true,
      states: {
        middle: [scrollPages(1)],
        end: [scrollPages(9)],
        "free-times": [press(home.shortcuts.dine)],
        "free-times-sheet": [press(explore.dine.dateAndGuests)],
      },
    },
    { name: "home-signed-out", path: "/", account: "guest" },
    {
      name: "dine",
      path: "/explore?tab=dine",
      networkStates: true,
      states: {
        "cuisine-sheet": [
          expectAnnouncement(explore.filters.resultCount_other),
          press(explore.dine.cuisine, catalogue.cuisines.grill),
        ],
        empty: [
          press(common.close, explore.dine.type, catalogue.venueTypes.bar, common.close),
          expectAnnouncement(explore.filters.noMatches),
        ],
        "style-sheet": [press(explore.dine.category)],
      },
    },
    { name: "shop-empty", path: "/explore?tab=shop", responses: { venues: [] } },
    { name: "shop", path: "/explore?tab=shop", networkStates: true, largeText: true },
    {
      name: "restaurant",
      path: "/venues/{Günbatımı}",
      networkStates: true,
      largeText: true,
      states: { hours: [press(common.today), scrollPages(0.5)], end: [scrollPages(9)] },
    },
    {
      name: "hotel",
      path: "/venues/{Meltem Palas}",
      largeText: true,
      states: { rooms: [scrollPages(1)] },
    },
    { name: "store", path: "/venues/{Keten}" },
    {
      name: "family-venue",
      path: "/venues/{Minik Atölye}",
      largeText: true,
      states: { "activity-sheet": [press(venue.bookActivity)] },
    },
    { name: "bar", path: "/venues/{Fener Bar}" },
    {
      name: "crash",
      path: "/explore?tab=dine",
      largeText: true,
      responses: { venues: [null] },
      crashes: true,
    },
    { name: "not-found", path: "/venues/{dinner}" },
    {
      name: "search",
      path: "/search",
      networkStates: true,
      largeText: true,
      preferences: { recentSearches: ["meze", "yoga"] },
      states: {
        results: [
          fillField(search.placeholder, "meltem"),
          expectAnnouncement(explore.filters.resultCount_other),
        ],
        empty: [fillField(search.placeholder, "zeppelin"), expectAnnouncement(search.noResults)],
      },
    },
    {
      name: "saved",
      path: "/saved",
      networkStates: true,
      preferences: { savedVenueIds: ["{Sedef}", "{Keten}"] },
    },
    { name: "saved-empty", path: "/saved" },
  ];
}
