import { atom } from "jotai";
import { z } from "zod";
import { createPersistedAtom } from "./persistedAtom";

/** Most recently saved first. Guests have a list too. It is cleared when a session ends. */
export const savedVenueIdsAtom = createPersistedAtom("savedVenueIds", z.array(z.string()), []);

/** The list of a session that expired, hidden until the next sign-in. No other copy exists. */
export const retainedVenuesAtom = createPersistedAtom(
  "retainedVenues",
  z.object({ accountId: z.string(), venueIds: z.array(z.string()) }).nullable(),
  null,
);

/** Adds the retained venues to the saved ones if they belong to `accountId`, and discards them. */
export const restoreSavedVenuesAtom = atom(null, (get, set, accountId: string) => {
  const retained = get(retainedVenuesAtom);
  if (!retained) return;
  if (retained.accountId === accountId) {
    set(savedVenueIdsAtom, [...new Set([...get(savedVenueIdsAtom), ...retained.venueIds])]);
  }
  set(retainedVenuesAtom, null);
});
