import type { MapGraph } from "@meltem/api-client";
import { Router } from "express";
import { createMapGraph } from "../factories/map";

export interface MapState {
  mapGraph: MapGraph;
}

export function createMapState(): MapState {
  return { mapGraph: createMapGraph() };
}

export function createMapRouter(state: MapState): Router {
  const router = Router();
  router.get("/map/graph", (_request, response) => response.json(state.mapGraph));
  return router;
}
