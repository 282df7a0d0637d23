import { randomUUID } from "node:crypto";
import type { Enquiry, ResidenceDetails, Venue } from "@meltem/api-client";
import { DEFAULT_ACCOUNT_EMAIL, DEFAULT_ACCOUNT_ID } from "./account";
import { createPhoto, createVenue } from "./catalogue";

export type StoredEnquiry = Enquiry & { userId: string; idempotencyKey: string };

export function createResidence(
  overrides: Partial<Venue> = {},
  details: Partial<ResidenceDetails> = {},
): Venue {
  return createVenue({
    type: "residence",
    name: "Zeytin Villas",
    description: "Stone villas in the olive grove above the marina.",
    bookable: false,
    residence: { sizeM2: 240, bedrooms: 4, bathrooms: 3, features: ["Private pool"], ...details },
    photos: [createPhoto("residence-villa")],
    ...overrides,
  });
}

export function createEnquiry(overrides: Partial<StoredEnquiry> = {}): StoredEnquiry {
  return {
    id: randomUUID(),
    userId: DEFAULT_ACCOUNT_ID,
    idempotencyKey: randomUUID(),
    venueId: randomUUID(),
    venueName: "Zeytin Villas",
    name: "Deniz Aksoy",
    phone: "+905320000000",
    email: DEFAULT_ACCOUNT_EMAIL,
    message: "Could we see a villa on Saturday?",
    status: "new",
    answer: null,
    answeredAt: null,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}
