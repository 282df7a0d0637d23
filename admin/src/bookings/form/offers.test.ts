import type { AccessibleVenue } from "@meltem/api-client";
import { expect, it } from "vitest";
import { getDefaultChoice, listOfferKinds, listOffers } from "./offers";

const CONCERT = { id: "concert", kind: "event", title: "Jazz", venueId: "bar" } as const;

function buildVenue(overrides: Partial<AccessibleVenue> = {}): AccessibleVenue {
  return { id: "hotel", name: "Palas", type: "hotel", isArchived: false, ...overrides };
}

it("offers a bar's events, but no table there", () => {
  const offers = listOffers([buildVenue({ id: "bar", type: "bar" })], [CONCERT]);

  expect(listOfferKinds(offers)).toEqual(["event"]);
});

it("omits the events of other venues", () => {
  expect(listOfferKinds(listOffers([buildVenue()], [CONCERT]))).toEqual(["room"]);
});

it("omits an archived venue", () => {
  expect(listOffers([buildVenue({ isArchived: true })], [])).toEqual([]);
});

it("preselects the only hotel", () => {
  expect(getDefaultChoice("room", listOffers([buildVenue()], [])).offerId).toBe("hotel");
});

it("preselects neither of two hotels", () => {
  const offers = listOffers([buildVenue(), buildVenue({ id: "other" })], []);

  expect(getDefaultChoice("room", offers).offerId).toBeNull();
});
