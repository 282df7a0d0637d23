import type {
  Account,
  Booking,
  BookingChangeRequest,
  CreateBookingRequest,
  RoomAvailability,
  TableSlot,
  UpdateBookingRequest,
} from "@meltem/api-client";
import {
  zBookingChangeRequest,
  zCreateBookingRequest,
  zUpdateBookingRequest,
} from "@meltem/api-client/zod";
import { type Request, type Response, Router } from "express";
import { z } from "zod";
import { compareStartTimes, isUpcoming } from "@/domain/bookings/bookingRules";
import { copyCounters, releaseCapacity, reserveCapacity } from "../capacity";
import { ProblemError } from "../problems";
import { getById, resolveBooking } from "../resolveBooking";
import type { MockState } from "../state";
import { requireAccount } from "./auth";
import { searchRooms, searchTableSlots } from "./availability";

export interface BookingsState {
  /** Fixtures take no capacity: set `remainingCapacity` to what they leave free. */
  bookings: Booking[];
  bookingsByIdempotencyKey: Map<string, Booking[]>;
}

const listQuerySchema = z.object({
  scope: z.enum(["upcoming", "past"]).default("upcoming"),
  cursor: z.uuid().optional(),
  limit: z.coerce.number().default(20),
});

export function createBookingsState(): BookingsState {
  return { bookings: [], bookingsByIdempotencyKey: new Map() };
}

function listOwnBookings(state: MockState, account: Account): Booking[] {
  return state.bookings.filter(({ userId }) => userId === account.id).sort(compareStartTimes);
}

/** Books all of `bodies` or none. A repeated `Idempotency-Key` returns the first result. */
export function addBookings(
  state: MockState,
  request: Request,
  bodies: CreateBookingRequest[],
): Booking[] {
  const account = requireAccount(state, request);
  const idempotencyKey = z.string().parse(request.get("Idempotency-Key"));
  const earlierBookings = state.bookingsByIdempotencyKey.get(idempotencyKey);
  if (earlierBookings) return earlierBookings;
  if (!account.name) throw new ProblemError("name_required");

  const bookings = bodies.map(body => ({ ...resolveBooking(state, body), userId: account.id }));
  const dryRunState = copyCounters(state);
  for (const booking of bookings) reserveCapacity(dryRunState, booking);
  for (const booking of bookings) reserveCapacity(state, booking);
  state.bookings = [...state.bookings, ...bookings];
  state.bookingsByIdempotencyKey.set(idempotencyKey, bookings);
  return bookings;
}

function copyStateWithout(state: MockState, booking: Booking): MockState {
  const stateCopy = copyCounters(state);
  releaseCapacity(stateCopy, booking);
  return stateCopy;
}

function getChangeRequest(booking: Booking, target: Booking): BookingChangeRequest | null {
  const isConfirmedStay = booking.kind === "room" && booking.status === "confirmed";
  const stayFields = ["refId", "checkIn", "checkOut"] as const;
  const isOtherStay = stayFields.some(field => target[field] !== booking[field]);
  return isConfirmedStay && isOtherStay ? zBookingChangeRequest.parse(target) : null;
}

/** Moves the capacity that `edits` need, and returns the fields of `booking` that change. */
function applyEdits(
  state: MockState,
  booking: Booking,
  edits: UpdateBookingRequest,
): Partial<Booking> {
  if (edits.status) {
    releaseCapacity(state, booking);
    return { status: edits.status, changeRequest: null };
  }
  if (Object.keys(edits).every(field => field === "note")) return { note: edits.note || null };

  const selection = { ...booking, expectedTotalPrice: booking.totalPrice, ...edits };
  const target = resolveBooking(state, zCreateBookingRequest.parse(selection));
  reserveCapacity(copyStateWithout(state, booking), target);
  const changeRequest = getChangeRequest(booking, target);
  if (changeRequest) return { changeRequest, note: target.note };

  releaseCapacity(state, booking);
  reserveCapacity(state, target);
  const { id, userId, code, status, createdAt, ...changedFields } = target;
  return changedFields;
}

export function createBookingsRouter(state: MockState): Router {
  const router = Router();

  function getOwnBooking(request: Request<{ id: string }>): Booking {
    return getById(listOwnBookings(state, requireAccount(state, request)), request.params.id);
  }

  router.get("/bookings", (request, response: Response<Booking[]>) => {
    const { scope, cursor, limit } = listQuerySchema.parse(request.query);
    const bookings = listOwnBookings(state, requireAccount(state, request));
    if (scope === "upcoming") {
      response.json(bookings.filter(booking => isUpcoming(booking, new Date())));
    } else {
      const pastBookings = bookings.filter(booking => !isUpcoming(booking, new Date())).reverse();
      const startIndex = pastBookings.findIndex(({ id }) => id === cursor) + 1;
      response.json(pastBookings.slice(startIndex, startIndex + limit));
    }
  });

  router.post("/bookings", (request, response: Response<Booking>) => {
    const [booking] = addBookings(state, request, [zCreateBookingRequest.parse(request.body)]);
    response.status(201).json(booking);
  });

  router.get("/bookings/:id", (request, response: Response<Booking>) => {
    response.json(getOwnBooking(request));
  });

  router.patch("/bookings/:id", (request, response: Response<Booking>) => {
    const booking = getOwnBooking(request);
    const changes = applyEdits(state, booking, zUpdateBookingRequest.parse(request.body));
    response.json(Object.assign(booking, changes, { updatedAt: new Date().toISOString() }));
  });

  router.delete("/bookings/:id/change-request", (request, response: Response<Booking>) => {
    response.json(Object.assign(getOwnBooking(request), { changeRequest: null }));
  });

  router.get(
    "/bookings/:id/room-availability",
    (request, response: Response<RoomAvailability[]>) => {
      const booking = getOwnBooking(request);
      const query = { ...request.query, venueId: booking.venueId };
      response.json(searchRooms(copyStateWithout(state, booking), query));
    },
  );

  router.get("/bookings/:id/table-slots", (request, response: Response<TableSlot[]>) => {
    const booking = getOwnBooking(request);
    const query = { ...request.query, venueId: booking.venueId };
    response.json(searchTableSlots(copyStateWithout(state, booking), query));
  });

  return router;
}
