import type { MapGraph } from "@meltem/api-client";
import type { Action } from "../support/actions";

/** One launch of the app, which is captured on arrival and then in each of its `states`. */
export interface Scenario {
  name: string;
  /** `{…}` stands for the id of a catalogue item, by its English name, or of a seeded booking. */
  path: string;
  /** The default is a visitor with bookings. A newcomer is signed in and has no data. */
  account?: "guest" | "newcomer";
  /** Values of the app's persisted atoms. */
  preferences?: Record<string, unknown>;
  /** Bodies that replace the server's, by API path without the leading slash. */
  responses?: Record<string, unknown>;
  /** The launch must log an error. */
  crashes?: true;
  /** Changes the map that the server answers with. */
  transformMapGraph?: (graph: MapGraph) => MapGraph;
  /** Also captures the screen loading, failed, and offline without and with a cache. */
  networkStates?: true;
  /** Also runs the scenario with text at 200%. */
  largeText?: true;
  /** In order: each list of actions continues from the state before it. */
  states?: Record<string, Action[]>;
}
