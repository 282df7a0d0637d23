import { Router } from "express";
import type { MockState } from "../state";

export type AvailabilityState = object;

export function createAvailabilityState(): AvailabilityState {
  return {};
}

export function createAvailabilityRouter(_state: MockState): Router {
  return Router();
}
