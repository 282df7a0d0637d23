import type { MapGraph } from "@meltem/api-client";
import { createMockState, type MockState } from "../state";
import { seedCatalogue } from "./catalogue";
import { seedInventory } from "./inventory";
import { seedMap } from "./map";

/** The data that `npm run dev:mock` starts with. Its dates are relative to `now`. */
export function createSeededState(now: Date, mapGraph: MapGraph): MockState {
  const state = createMockState();
  seedCatalogue(state, now);
  seedInventory(state, now);
  seedMap(state, mapGraph);
  return state;
}
