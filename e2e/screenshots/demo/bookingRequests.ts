import * as api from "@meltem/api-client";
import { getFirstItem } from "../../support/getFirstItem";
import { getId, TODAY } from "./demo";

const NEXT_WEEK = { startDate: "2027-06-14", endDate: "2027-06-20" };
const PARTY_SIZE = 2;

/** Builds booking requests from the English names of the demo catalogue. */
export class BookingRequests {
  constructor(
    private readonly baseURL: string,
    private readonly catalogueIds: Record<string, string>,
  ) {}

  async findTable(venue: string, time: string, guests: number): Promise<api.SeatBookingRequest> {
    const query = { venueId: getId(this.catalogueIds, venue), date: TODAY, partySize: guests };
    const { data: slots } = await api.listTableSlots({ baseURL: this.baseURL, query });
    const slot = getFirstItem(slots.filter(candidate => candidate.time >= time));
    return { kind: "table", refId: slot.id, guests };
  }

  async findSession(event: string, kind: api.EventKind): Promise<api.SeatBookingRequest> {
    const query = { eventId: getId(this.catalogueIds, event), ...NEXT_WEEK };
    const { data: sessions } = await api.listEventSessions({ baseURL: this.baseURL, query });
    const session = getFirstItem(sessions.toReversed());
    return { kind, refId: session.id, guests: PARTY_SIZE };
  }

  async findRoom(room: string, checkIn: string, checkOut: string): Promise<api.StayBookingRequest> {
    const refId = getId(this.catalogueIds, room);
    const query = { checkIn, checkOut, adults: PARTY_SIZE };
    const { data: offers } = await api.listRoomAvailability({ baseURL: this.baseURL, query });
    const offer = getFirstItem(offers.filter(({ roomType }) => roomType.id === refId));
    const stay = { checkIn, checkOut, expectedTotalPrice: offer.totalPrice };
    return { kind: "room", refId, guests: PARTY_SIZE, ...stay };
  }
}
