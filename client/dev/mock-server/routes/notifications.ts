import { Router } from "express";
import type { MockState } from "../state";

export type NotificationsState = object;

export function createNotificationsState(): NotificationsState {
  return {};
}

export function createNotificationsRouter(_state: MockState): Router {
  return Router();
}
