import { Router } from "express";
import type { MockState } from "../state";

export type BookingsState = object;

export function createBookingsState(): BookingsState {
  return {};
}

export function createBookingsRouter(_state: MockState): Router {
  return Router();
}
