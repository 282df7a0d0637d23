import { Router } from "express";
import type { MockState } from "../state";

export type MapState = object;

export function createMapState(): MapState {
  return {};
}

export function createMapRouter(_state: MockState): Router {
  return Router();
}
