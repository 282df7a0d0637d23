import { Router } from "express";
import type { MockState } from "../state";

export type EnquiriesState = object;

export function createEnquiriesState(): EnquiriesState {
  return {};
}

export function createEnquiriesRouter(_state: MockState): Router {
  return Router();
}
