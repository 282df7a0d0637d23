import { createMockState, type MockState } from "../state";
import { seedCatalogue } from "./catalogue";

/** The data that `npm run dev:mock` starts with. Its dates are relative to `now`. */
export function createSeededState(now: Date): MockState {
  const state = createMockState();
  seedCatalogue(state, now);
  return state;
}
