import type {
  BookedPlan,
  PlanDay,
  PlanItem,
  SavePlanItem,
  SavePlanRequest,
} from "@meltem/api-client";
import { zBookPlanRequest, zSavePlanRequest } from "@meltem/api-client/zod";
import { type Response, Router } from "express";
import { getPlanDay } from "@/domain/plan/dates";
import { createBookingItem, createSessionItem, createVenueItem } from "@/domain/plan/items";
import type { StoredPlanDay } from "../factories/plan";
import { ProblemError } from "../problems";
import { getById } from "../resolveBooking";
import type { MockState } from "../state";
import { requireAccount } from "./auth";
import { addBookings } from "./bookings";

export interface PlanState {
  planDays: StoredPlanDay[];
}

export function createPlanState(): PlanState {
  return { planDays: [] };
}

/** A booked item takes its times and status from its booking. */
function resolveItem(state: MockState, item: SavePlanItem): PlanItem {
  const { id, startTime, endTime, venueId, bookingId, eventSessionId } = item;
  if (bookingId) return { ...createBookingItem(getById(state.bookings, bookingId)), id };
  if (venueId) return createVenueItem(id, getById(state.venues, venueId), { startTime, endTime });
  const session = getById(state.eventSessions, eventSessionId ?? "");
  return createSessionItem(id, getById(state.events, session.eventId), session);
}

function listDays(state: MockState, userId: string): PlanDay[] {
  return state.planDays
    .filter(day => day.userId === userId)
    .map(({ date, version, items }) => ({
      date,
      version,
      // A visit stays as it was saved, also after its venue has left the catalogue.
      items: items.map((item, order) => ({
        ...(item.venueId ? item : resolveItem(state, item)),
        order,
      })),
    }));
}

function assertCurrentVersion(state: MockState, userId: string, request: SavePlanRequest): void {
  const { version } = getPlanDay(listDays(state, userId), request.date);
  if (version !== request.version) throw new ProblemError("stale_version");
}

function replaceDay(state: MockState, userId: string, request: SavePlanRequest): void {
  const { date, version } = request;
  const items = request.items.map(item => resolveItem(state, item));
  const otherDays = state.planDays.filter(day => day.userId !== userId || day.date !== date);
  state.planDays = [...otherDays, { userId, date, version: version + 1, items }];
}

export function createPlanRouter(state: MockState): Router {
  const router = Router();

  router.get("/plan", (request, response: Response<PlanDay[]>) => {
    response.json(listDays(state, requireAccount(state, request).id));
  });

  router.put("/plan", (request, response: Response<PlanDay>) => {
    const userId = requireAccount(state, request).id;
    const body = zSavePlanRequest.parse(request.body);
    assertCurrentVersion(state, userId, body);
    replaceDay(state, userId, body);
    response.json(getPlanDay(listDays(state, userId), body.date));
  });

  router.post("/plan/bookings", (request, response: Response<BookedPlan>) => {
    const userId = requireAccount(state, request).id;
    const body = zBookPlanRequest.parse(request.body);
    const isRetry = state.bookingsByIdempotencyKey.has(request.get("Idempotency-Key") ?? "");
    if (!isRetry) assertCurrentVersion(state, userId, body);

    const bookingRequests = body.items.flatMap(item => item.booking ?? []);
    const bookings = addBookings(state, request, bookingRequests);
    const items = body.items.map(item => {
      const booking = bookings.find(({ refId }) => refId === item.booking?.refId);
      return booking ? { ...item, bookingId: booking.id } : item;
    });
    if (!isRetry) replaceDay(state, userId, { ...body, items });
    response.status(201).json({ day: getPlanDay(listDays(state, userId), body.date), bookings });
  });

  return router;
}
