import { randomUUID } from "node:crypto";
import type { CreateWaitlistEntryRequest, WaitlistEntry } from "@meltem/api-client";
import { zCreateWaitlistEntryRequest } from "@meltem/api-client/zod";
import { type Request, type Response, Router } from "express";
import { getById } from "../resolveBooking";
import type { MockState } from "../state";
import { requireAccount } from "./auth";

export interface WaitlistState {
  waitlistEntries: (WaitlistEntry & { userId: string })[];
}

export function createWaitlistState(): WaitlistState {
  return { waitlistEntries: [] };
}

function resolveEntry(state: MockState, body: CreateWaitlistEntryRequest): WaitlistEntry {
  const id = randomUUID();
  if (body.kind === "table")
    return { ...body, id, title: getById(state.venues, body.venueId).name };
  const { eventId, startsAt } = getById(state.eventSessions, body.sessionId);
  return { ...body, id, eventId, startsAt, title: getById(state.events, eventId).title };
}

export function createWaitlistRouter(state: MockState): Router {
  const router = Router();

  function listOwnEntries(request: Request): WaitlistEntry[] {
    const { id } = requireAccount(state, request);
    return state.waitlistEntries.filter(({ userId }) => userId === id);
  }

  router.get("/waitlist", (request, response: Response<WaitlistEntry[]>) => {
    response.json(listOwnEntries(request));
  });

  router.post("/waitlist", (request, response: Response<WaitlistEntry>) => {
    const userId = requireAccount(state, request).id;
    const entry = resolveEntry(state, zCreateWaitlistEntryRequest.parse(request.body));
    state.waitlistEntries.push({ ...entry, userId });
    response.status(201).json(entry);
  });

  router.delete("/waitlist/:id", (request, response) => {
    const deletedEntry = listOwnEntries(request).find(({ id }) => id === request.params.id);
    state.waitlistEntries = state.waitlistEntries.filter(entry => entry !== deletedEntry);
    response.sendStatus(204);
  });

  return router;
}
