import type {
  EventSession,
  NextAvailableDate,
  OpenMeals,
  RoomAvailability,
  RoomType,
  TableSlot,
} from "@meltem/api-client";
import { zEventKind, zMeal } from "@meltem/api-client/zod";
import { type Response, Router } from "express";
import { z } from "zod";
import { countNights, getIstanbulDate } from "@/domain/time";
import { listRoomNights, type RoomNight } from "../capacity";
import { sumRates } from "../factories/bookings";
import type { MockState } from "../state";

export interface AvailabilityState {
  roomNights: RoomNight[];
  tableSlots: TableSlot[];
  eventSessions: EventSession[];
}

const roomQuerySchema = z.object({
  venueId: z.uuid().optional(),
  checkIn: z.iso.date(),
  checkOut: z.iso.date(),
  adults: z.coerce.number(),
  children: z.coerce.number().default(0),
});

const slotQuerySchema = z.object({
  venueId: z.uuid().optional(),
  date: z.iso.date(),
  partySize: z.coerce.number(),
  meal: zMeal.optional(),
});

const sessionQuerySchema = z.object({
  startDate: z.iso.date(),
  endDate: z.iso.date(),
  eventId: z.uuid().optional(),
  kind: zEventKind.optional(),
});

export function createAvailabilityState(): AvailabilityState {
  return { roomNights: [], tableSlots: [], eventSessions: [] };
}

function listFutureItems<Item extends { startsAt: string }>(items: Item[]): Item[] {
  return items
    .filter(item => Date.parse(item.startsAt) > Date.now())
    .sort((first, second) => Date.parse(first.startsAt) - Date.parse(second.startsAt));
}

export function listRoomTypes(state: MockState): RoomType[] {
  return state.venues.flatMap(venue => venue.hotel?.roomTypes ?? []);
}

export function searchRooms(state: MockState, rawQuery: unknown): RoomAvailability[] {
  const { venueId, adults, children, ...dates } = roomQuerySchema.parse(rawQuery);
  return listRoomTypes(state)
    .filter(roomType => !venueId || roomType.venueId === venueId)
    .filter(roomType => roomType.maxGuests >= adults + children)
    .map(roomType => {
      const nights = listRoomNights(state, roomType.id, dates);
      return {
        roomType,
        nights: nights.map(({ date, rate }) => ({ date, rate })),
        totalPrice: sumRates(nights),
        availableCount: Math.min(...nights.map(night => night.remainingCapacity)),
      };
    })
    .filter(room => room.nights.length === countNights(dates.checkIn, dates.checkOut))
    .filter(room => room.availableCount > 0);
}

/** On every date, not only `query.date`. */
function listFreeSlots(state: MockState, query: z.output<typeof slotQuerySchema>): TableSlot[] {
  return listFutureItems(state.tableSlots)
    .filter(slot => !query.venueId || slot.venueId === query.venueId)
    .filter(slot => !query.meal || slot.meal === query.meal)
    .filter(slot => slot.remainingCapacity >= query.partySize);
}

export function searchTableSlots(state: MockState, rawQuery: unknown): TableSlot[] {
  const query = slotQuerySchema.parse(rawQuery);
  return listFreeSlots(state, query).filter(slot => slot.date === query.date);
}

export function createAvailabilityRouter(state: MockState): Router {
  const router = Router();

  router.get("/rooms/availability", (request, response: Response<RoomAvailability[]>) => {
    response.json(searchRooms(state, request.query));
  });

  router.get("/tables/slots", (request, response: Response<TableSlot[]>) => {
    response.json(searchTableSlots(state, request.query));
  });

  router.get("/tables/open-meals", (request, response: Response<OpenMeals>) => {
    const slots = searchTableSlots(state, { ...request.query, partySize: 0 });
    response.json({ meals: [...new Set(slots.map(slot => slot.meal))] });
  });

  router.get("/tables/next-available-date", (request, response: Response<NextAvailableDate>) => {
    const query = slotQuerySchema.parse(request.query);
    const nextSlot = listFreeSlots(state, query).find(slot => slot.date > query.date);
    response.json({ date: nextSlot?.date ?? null });
  });

  router.get("/event-sessions", (request, response: Response<EventSession[]>) => {
    const { startDate, endDate, eventId, kind } = sessionQuerySchema.parse(request.query);
    const eventsOfKind = state.events.filter(event => event.kind === kind);
    response.json(
      listFutureItems(state.eventSessions)
        .filter(session => !eventId || session.eventId === eventId)
        .filter(session => !kind || eventsOfKind.some(({ id }) => id === session.eventId))
        .filter(session => getIstanbulDate(session.startsAt) >= startDate)
        .filter(session => getIstanbulDate(session.startsAt) <= endDate),
    );
  });

  return router;
}
