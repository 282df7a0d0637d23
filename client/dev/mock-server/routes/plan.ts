import { Router } from "express";
import type { MockState } from "../state";

export type PlanState = object;

export function createPlanState(): PlanState {
  return {};
}

export function createPlanRouter(_state: MockState): Router {
  return Router();
}
