import type { CreateBookingRequest, CreatePhoneBookingRequest } from "@meltem/api-client";
import {
  zCreatePhoneBookingRequest,
  zSeatBookingRequest,
  zStayBookingRequest,
} from "@meltem/api-client/zod";
import type { TFunction } from "i18next";
import { z } from "zod";
import type { BookingCatalogue } from "./CatalogueLoader";
import type { OfferChoice } from "./offers";
import { clampParty, getPartyRules, type Party } from "./party";
import type { Selection } from "./selection";

const DEFAULT_PARTY: Party = { guests: 2, children: 0, childAges: [] };

export interface PhoneBookingValues extends Selection {
  guestName: string;
  guestPhone: string;
}

/** The request with its `booking` flattened, so that an error has the path of its input. */
export type PhoneBookingFields = CreateBookingRequest & Omit<CreatePhoneBookingRequest, "booking">;

export function createPhoneBookingSchema(t: TFunction): z.ZodType<PhoneBookingFields> {
  const { guestName, guestPhone } = zCreatePhoneBookingRequest.shape;
  const refId = z.string(t("bookings.options.required"));
  // The keys are in the order of the inputs, since the first invalid one gets the focus.
  return z
    .discriminatedUnion("kind", [
      z.object({ offerId: z.string(), ...zStayBookingRequest.shape, refId, guestName, guestPhone }),
      z.object({ offerId: z.string(), ...zSeatBookingRequest.shape, refId, guestName, guestPhone }),
    ])
    .transform(({ offerId: _offerId, ...fields }) => fields);
}

export function toGuestRequest({
  guestName,
  guestPhone,
}: PhoneBookingValues): Omit<CreatePhoneBookingRequest, "booking"> {
  return { guestName, guestPhone: guestPhone.trim() || null };
}

/** The values that change when another hotel, restaurant or event is chosen. */
export function createOfferValues(
  { kind, offerId }: OfferChoice,
  { events, limits }: BookingCatalogue,
  previousParty = DEFAULT_PARTY,
): OfferChoice & Party & { refId: null } {
  const event = events.find(({ id }) => id === offerId);
  // A party without adults was probably forced by a children-only event, so it is not kept.
  const hasAdults = previousParty.guests > previousParty.children;
  const party = clampParty(
    hasAdults ? previousParty : DEFAULT_PARTY,
    getPartyRules(kind, event, limits),
  );
  return { kind, offerId, refId: null, ...party };
}
